import { createDisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { translateText } from '@/lib/i18n';
import { LOCALES } from '@/test/fakes/locales';

export function createTextContext(languageTag: keyof typeof LOCALES = 'en-GB') {
  return { formatter: createDisplayFormatter(LOCALES[languageTag], translateText), translateText };
}
