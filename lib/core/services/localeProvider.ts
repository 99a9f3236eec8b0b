import type { LocaleSettings } from '@/lib/core/domain/text/localeSettings';

export interface LocaleProvider {
  getLocaleSettings: () => LocaleSettings;
}
