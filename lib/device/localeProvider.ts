import type * as Localization from 'expo-localization';

import type { Weekday } from '@/lib/core/domain/time/localDate';
import type { LocaleProvider } from '@/lib/core/services/localeProvider';

/** expo-localization numbers weekdays from Sunday as 1. */
const EXPO_MONDAY = 2;

export function createDeviceLocaleProvider(
  localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>,
): LocaleProvider {
  return {
    getLocaleSettings() {
      const [{ languageTag, regionCode, decimalSeparator }] = localization.getLocales();
      const [{ uses24hourClock, firstWeekday }] = localization.getCalendars();
      return {
        languageTag,
        regionCode,
        uses24HourClock: uses24hourClock ?? true,
        firstWeekday: ((firstWeekday ?? EXPO_MONDAY) - 1 || 7) as Weekday,
        decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      };
    },
  };
}
