/** The code point of zero in each script; the digits 1 to 9 follow it. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  nko: 0x07c0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  mongolian: 0x1810,
  olChiki: 0x1c50,
});

const BIDI_AND_ZERO_WIDTH_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

export const ARABIC_DECIMAL_SEPARATOR = '\u066b';

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Maps digits, separators, spaces and dashes to ASCII, and removes invisible marks.
 * NFKC normalization is unsuitable, because it turns `5²` into `52`.
 */
export function normalizeNumberText(text: string): string {
  return text
    .replace(BIDI_AND_ZERO_WIDTH_MARKS, '')
    .replace(FULL_WIDTH_ASCII, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[^ -~]/g, toAsciiDigit)
    .replace(/[\u066b。]/g, '.')
    .replace(/[\u060c、]/g, ',')
    .replace(/[\u066c‘’ʼ´]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
