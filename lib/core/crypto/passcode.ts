import type { WebCrypto } from '@/lib/core/services/webCrypto';

export const PASSCODE_DIGIT_COUNT = 6;

const PASSCODE_COUNT = 10 ** PASSCODE_DIGIT_COUNT;
/** A sample from this value up is discarded, because its remainder would favour the low passcodes. */
const SAMPLE_LIMIT = 2 ** 32 - (2 ** 32 % PASSCODE_COUNT);

/** Zero-width and text direction characters, which messaging apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
/** Arabic-Indic and Persian digits, which number pads in those locales type. Each range starts at a multiple of 16. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function generatePasscode(crypto: WebCrypto): string {
  for (;;) {
    const [sample = SAMPLE_LIMIT] = crypto.getRandomValues(new Uint32Array(1));
    if (sample < SAMPLE_LIMIT) return String(sample % PASSCODE_COUNT).padStart(PASSCODE_DIGIT_COUNT, '0');
  }
}

export function isNumericPasscode(text: string): boolean {
  return text.length === PASSCODE_DIGIT_COUNT && /^\d+$/.test(text);
}

/**
 * Returns the text from which the key is derived, so that one passcode or passphrase typed on two keyboards
 * gives one key. It is part of the file format: a change makes existing files unreadable.
 */
export function normalizePasscode(typedText: string): string {
  const text = typedText
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2018-\u201B]/g, "'")
    .replace(/[\u201C-\u201F]/g, '"')
    .replace(/[\u2010-\u2015-]+/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const digits = text.replace(/[ .,-]/g, '');
  return isNumericPasscode(digits) ? digits : text;
}
