/** Longer text that cannot wrap would exceed a row of the smallest screen at the largest text size. */
const MAX_UNWRAPPED_LENGTH = 12;
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/**
 * A number other than a time with the next word ("5 mg"), a word with a closing number ("June 7"), or the space
 * before "·".
 */
const UNWRAPPED_PATTERN = /(?<!\S)(\S*\d(?<!:\d\d) [^\d\s]\S*|\S+ \d\d?(?=, |$))| ·/g;
const RANGE_PATTERN = /(?<!\S)\S*\d–\d\S*/g;

function replaceInShortMatches(
  text: string,
  pattern: RegExp,
  separator: string,
  replacement: string,
): string {
  return text.replace(pattern, (match) =>
    match.length > MAX_UNWRAPPED_LENGTH ? match : match.replace(separator, replacement),
  );
}

/** Keeps each number on one line with its unit, and with the other end of its range. No line starts with "·". */
export function preventUnitWrap(text: string): string {
  const spacedText = replaceInShortMatches(text, UNWRAPPED_PATTERN, ' ', NO_BREAK_SPACE);
  return replaceInShortMatches(spacedText, RANGE_PATTERN, '–', `–${WORD_JOINER}`);
}
