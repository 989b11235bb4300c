/** HTML or SVG source that needs no further escaping. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | readonly MarkupValue[] | string | number | false | undefined;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function serializeValue(value: MarkupValue): string {
  if (value === undefined || value === false) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string')
    return value.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string. `false` and `undefined` give no output. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
