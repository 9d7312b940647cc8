/**
 * Text that a spreadsheet would run as a formula (`=1+1`) or convert to a number or a date (`007`, `1/2`).
 * Leading apostrophes match too, which makes the escape reversible.
 */
const CONVERTIBLE_TEXT = /^'*\s*(?:[=+\-@＝＋－＠]|\d[\d\s.,:/%-]*$)/;

export function escapeCsvText(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCsvText`. It does not apply to XLSX cells. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && CONVERTIBLE_TEXT.test(text) ? text.slice(1) : text;
}
