import { createProfileStore } from '@/dev/web/profile';
import type { Weekday } from '@/lib/core/domain/time/localDate';
import type { LocaleProvider } from '@/lib/core/services/localeProvider';

export const useLocaleStore = createProfileStore('locale', {
  languageTag: new Intl.DateTimeFormat().resolvedOptions().locale,
});

export const browserLocaleProvider: LocaleProvider = {
  getLocaleSettings() {
    const { languageTag } = useLocaleStore.getState();
    const locale = new Intl.Locale(languageTag) as {
      region?: string;
      getWeekInfo?: () => { firstDay: Weekday };
    };
    return {
      languageTag,
      regionCode: locale.region ?? null,
      uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
      firstWeekday: locale.getWeekInfo?.().firstDay ?? 1,
      decimalSeparator: (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    };
  },
};
