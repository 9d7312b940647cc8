import deburr from 'lodash/deburr';

import { truncateText } from './truncateText';

const EXCERPT_WORDS_BEFORE_MATCH = 3;
const MAX_EXCERPT_LENGTH = 90;

/**
 * Folds case, accents and typographic punctuation, and drops apostrophes. The result is upper case,
 * because lower case has two forms of the Greek sigma.
 */
export function normalizeSearchText(text: string): string {
  return deburr(
    text
      .replace(/['‘’ʼ`´′]/g, '')
      .replace(/[“”„″]/g, '"')
      .normalize('NFKD'),
  )
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/×/g, 'x')
    .toUpperCase();
}

/** Returns the normalized words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns one short line of `text` that starts a few words before the first word that contains a term. */
export function createExcerpt(text: string, terms: readonly string[]): string {
  const words = text.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => normalizeSearchText(word).includes(term)),
  );
  const startIndex =
    text.length > MAX_EXCERPT_LENGTH ? Math.max(0, matchIndex - EXCERPT_WORDS_BEFORE_MATCH) : 0;
  return (startIndex > 0 ? '…' : '') + truncateText(words.slice(startIndex).join(' '), MAX_EXCERPT_LENGTH);
}
