/** Puts a no-break space after each number, so that "5 mg" never wraps before its unit. */
export function preventUnitWrap(text: string): string {
  return text.replace(/(\d) (?=\D)/g, '$1\u00A0');
}
