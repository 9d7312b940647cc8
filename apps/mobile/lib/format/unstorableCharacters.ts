// With the u flag, the surrogate range matches only halves that are not in a pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Removes NUL characters and lone surrogates. They arrive invisibly in pasted text, and the server refuses them. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
