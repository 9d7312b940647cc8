import { listCurrencies, type Currency } from '@lintel/budget';

import { normalizeSearchText } from '../format/searchText';

function splitIntoTerms(text: string): string[] {
  return normalizeSearchText(text).match(/\w+/g) ?? [];
}

function countMatchingTerms({ code, name }: Currency, queryTerms: readonly string[]): number {
  const terms = splitIntoTerms(`${code} ${name}`);
  return queryTerms.filter((queryTerm) => terms.some((term) => term.startsWith(queryTerm))).length;
}

/**
 * Returns the currencies that match the most terms of `query`, with `selectedCode` first. Not every
 * term has to match, because ISO 4217 names are terse: "Japanese yen" must find "Yen".
 */
export function searchCurrencies(query: string, selectedCode: string): Currency[] {
  const currencies = listCurrencies().sort(
    (first, second) => Number(second.code === selectedCode) - Number(first.code === selectedCode),
  );
  if (query.trim() === '') return currencies;

  const queryTerms = splitIntoTerms(query);
  const matchCounts = currencies.map((currency) => countMatchingTerms(currency, queryTerms));
  const requiredMatchCount = Math.max(1, ...matchCounts);
  return currencies.filter((_currency, index) => matchCounts[index] === requiredMatchCount);
}
