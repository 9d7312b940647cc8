import escape from 'lodash/escape';

/** Markup that `html` inserts unchanged. */
export interface SafeHtml {
  markup: string;
}

type Interpolation = string | number | SafeHtml | false | null | undefined | Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every interpolated string, so that users' text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): SafeHtml {
  return { markup: literals.map((literal, index) => literal + renderInterpolation(values[index])).join('') };
}
