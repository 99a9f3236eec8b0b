import { z } from 'zod';

import type { TranslateText } from './translateText';

/** Pasted text can carry these. Joiners are absent from the list because scripts and emoji need them. */
const INVISIBLE_PATTERN = /(?!\s)\p{Cc}|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Removes invisible characters and surrounding whitespace, and collapses whitespace in a single line. */
export function normalizeText(text: string, isMultiline = false): string {
  const visibleText = text.replace(INVISIBLE_PATTERN, '').normalize('NFC').trim();
  return isMultiline ? visibleText.replace(/\r\n?/g, '\n') : visibleText.replace(/\s+/g, ' ');
}

/** Normalizes the text; empty text gives null. `maxLength` counts code points, as SQLite's `length` does. */
export function createOptionalTextSchema(
  maxLength: number,
  translateText: TranslateText,
  { isMultiline = false } = {},
): z.ZodType<string | null, string> {
  return z.string().transform((input, { addIssue }) => {
    const text = normalizeText(input, isMultiline);
    const length = [...text].length;
    if (length > maxLength) addIssue(translateText('common.textTooLong', { maxLength, length }));
    return text || null;
  });
}
