/** Longer text that cannot wrap would exceed a row of the smallest screen at the largest text size. */
const MAX_UNWRAPPED_LENGTH = 12;
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** A number with the next word ("5 mg"), a word with a closing number ("June 7"), or the space before "·". */
const UNWRAPPED_PATTERN = /(?<!\S)(\S*\d [^\d\s]\S*|\S+ \d\d?(?=, |$))| ·/g;

/** Keeps each number on one line with its unit, and with the other end of its range. No line starts with "·". */
export function preventUnitWrap(text: string): string {
  return text
    .replace(UNWRAPPED_PATTERN, (match) =>
      match.length > MAX_UNWRAPPED_LENGTH ? match : match.replace(' ', NO_BREAK_SPACE),
    )
    .replace(/\d–(?=\d)/g, `$&${WORD_JOINER}`);
}
