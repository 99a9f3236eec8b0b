/** HTML in which all interpolated text is escaped. */
export interface Markup {
  readonly html: string;
}

type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'html' in value ? value.html : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string. `false` and `null` render nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join('') };
}
