// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { TranslateText } from '@/lib/core/domain/text/translateText';

import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React renders strings as text, and the report escapes its own HTML.
  interpolation: { escapeValue: false },
});

export const translateText: TranslateText = i18n.t;
