/** Longer text that cannot wrap would exceed a line of the smallest screen at the largest text size. */
const MAX_UNWRAPPED_LENGTH = 14;

/** A word that ends in a digit with the word after it, or the space before a separator. */
const UNWRAPPED_PATTERN = /(?<!\S)\S*\d [^\d\s]\S*| ·/g;

/** Inserts no-break spaces, so that "5 mg" never wraps before its unit and no line starts with "·". */
export function preventUnitWrap(text: string): string {
  return text.replace(UNWRAPPED_PATTERN, (match) =>
    match.length > MAX_UNWRAPPED_LENGTH ? match : match.replace(' ', '\u00A0'),
  );
}
