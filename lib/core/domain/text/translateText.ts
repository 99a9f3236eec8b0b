import type { TFunction } from 'i18next';

/** Resolves a key of the typed resources in `lib/i18n`. */
export type TranslateText = TFunction;
