/** HTML that is safe to insert without escaping. */
export interface Markup {
  source: string;
}

type Interpolation = Markup | string | number | false | null | undefined | Interpolation[];

/** Template tag that escapes strings, joins arrays, and omits `false` and nullish values. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}

function serializeValue(value: Interpolation): string {
  if (value === undefined || value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (typeof value === 'object') {
    return value.source;
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
