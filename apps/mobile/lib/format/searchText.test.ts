import { normalizeSearchText, parseSearchTerms } from './searchText';

it.each([
  ['Façade', 'facade'],
  ['Cafe\u0301', 'café'],
  ['Køkken', 'kokken'],
  ['Łazienka', 'lazienka'],
  ['Fußboden', 'fussboden'],
  ['Işık', 'isik'],
  ['Đèn trần', 'den tran'],
  ['ΤΟΙΧΟΣ', 'τοίχος'],
  ['Plumber’s tape', "plumber's tape"],
  ['Plumber’s tape', 'plumbers tape'],
  ['3 × 6', '3 x 6'],
  ['½” rough–in', '1/2" rough-in'],
])('treats "%s" and "%s" as equal', (storedText, query) => {
  expect(normalizeSearchText(storedText)).toBe(normalizeSearchText(query));
});

it('has no terms for a blank query', () => {
  expect(parseSearchTerms(' \u00a0\n')).toEqual([]);
});
