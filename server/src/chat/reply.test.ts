import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sanitizeReply } from './reply';
import { chatReplySchema } from './schemas';

const GENERAL_REQUEST = { currency: 'USD', project: null };

function buildSuggestion(overrides = {}) {
  return { title: 'Paint', kind: 'task', budget: 100, ...overrides };
}

function sanitizeSuggestions(suggestions, { currency = 'USD', items = [] } = {}) {
  return sanitizeReply({ text: 'A plan.', suggestions }, { currency, project: { items } }).suggestedTasks;
}

function sanitizeText(text) {
  return sanitizeReply({ text, suggestions: [] }, GENERAL_REQUEST).text;
}

it.each([
  [1.005, 'USD', 101],
  [9_999_999.99, 'USD', 999_999_999],
  [1_500.5, 'JPY', 1_501],
  [1.5, 'KWD', 1_500],
])('converts a budget of %d %s to %d minor units', (budget, currency, budgetMinor) => {
  expect(sanitizeSuggestions([buildSuggestion({ budget })], { currency })).toMatchObject([{ budgetMinor }]);
});

it.each([
  ['a blank title', buildSuggestion({ title: ' \0 ' })],
  ['an unknown kind', buildSuggestion({ kind: 'permit' })],
  ['an infinite budget', buildSuggestion({ budget: Infinity })],
  ['a string for an object', 'Paint'],
])('drops a suggestion with %s', (_name, suggestion) => {
  expect(sanitizeSuggestions([suggestion])).toBeNull();
});

it('puts a title on one line', () => {
  expect(sanitizeSuggestions([buildSuggestion({ title: ' Paint\n the  walls ' })])).toMatchObject([
    { title: 'Paint the walls' },
  ]);
});

it('truncates a title to 120 characters', () => {
  expect(sanitizeSuggestions([buildSuggestion({ title: 'a'.repeat(121) })])).toMatchObject([
    { title: `${'a'.repeat(119)}…` },
  ]);
});

it('drops a repeat of an existing item, whatever its case and punctuation', () => {
  const items = [{ title: 'Rough-in wiring', kind: 'task' }];

  expect(sanitizeSuggestions([buildSuggestion({ title: 'rough in WIRING.' })], { items })).toBeNull();
});

it('keeps the first of two equal suggestions', () => {
  const suggestions = [buildSuggestion({ budget: 1 }), buildSuggestion({ budget: 2 })];

  expect(sanitizeSuggestions(suggestions)).toMatchObject([{ budgetMinor: 100 }]);
});

it('keeps a task and a material with the same title', () => {
  expect(sanitizeSuggestions([buildSuggestion({ kind: 'material' }), buildSuggestion()])).toHaveLength(2);
});

it('keeps the first 12 suggestions in order', () => {
  const titles = Array.from({ length: 200 }, (_, index) => `Step ${index}`);

  const tasks = sanitizeSuggestions(titles.map((title) => buildSuggestion({ title })));

  expect(tasks.map(({ title }) => title)).toEqual(titles.slice(0, 12));
});

it('removes NUL and lone surrogates from the text', () => {
  expect(sanitizeText('Ti\0le\ud83d 🏠')).toBe('Tile 🏠');
});

it('truncates the text without splitting a surrogate pair', () => {
  expect(sanitizeText('🏠'.repeat(5_000))).toBe(`${'🏠'.repeat(1_999)}…`);
});

it('fits a chatMessage record for any output', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', '\0', '\ud83d', '\ude00', '🏠'.repeat(700)) });
  const suggestion = fc.record({
    title: text,
    kind: fc.constantFrom('task', 'material'),
    budget: fc.double(),
  });
  const output = fc.record({
    text: text.map((suffix) => `Text${suffix}`),
    suggestions: fc.array(fc.oneof(suggestion, fc.jsonValue())),
  });

  fc.assert(
    fc.property(output, (value) => {
      expect(chatReplySchema.safeParse(sanitizeReply(value, GENERAL_REQUEST)).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
