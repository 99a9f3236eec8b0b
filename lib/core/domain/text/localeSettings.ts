import type { Weekday } from '@/lib/core/domain/time/localDate';

export interface LocaleSettings {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** The phone's region setting, such as `GB`. It can differ from the region in `languageTag`. */
  regionCode: string | null;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  decimalSeparator: '.' | ',';
}
