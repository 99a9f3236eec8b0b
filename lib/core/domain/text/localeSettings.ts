import type { Weekday } from '@/lib/core/domain/time/localDate';

export interface LocaleSettings {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  decimalSeparator: '.' | ',';
}
