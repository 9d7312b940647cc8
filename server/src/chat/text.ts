const ELLIPSIS = '…';

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength - ELLIPSIS.length).replace(/\p{Surrogate}$/u, '') + ELLIPSIS;
}

/**
 * The model's tokenizer is unknown, so this errs high: a token per 3 ASCII letters or spaces, per
 * other ASCII character, and per 2 UTF-8 bytes of the rest.
 */
export function estimateTokenCount(text: string): number {
  const nonAsciiText = text.replace(/\p{ASCII}+/gu, '');
  const letterCount = text.replace(/[^A-Za-z ]+/g, '').length;
  const symbolCount = text.length - nonAsciiText.length - letterCount;
  return Math.ceil(letterCount / 3 + symbolCount + Buffer.byteLength(nonAsciiText) / 2);
}
