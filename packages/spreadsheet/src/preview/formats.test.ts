import { afterEach, describe, expect, it, vi } from 'vitest';

import { listItemValues, previewRows } from '../../test/importFixtures';

const previewColumn = (header, cells, options = {}) =>
  previewRows([['Item', header], ...cells.map((cell) => ['Tiles', cell])], options);

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('numbers', () => {
  it.each(['en-US', 'de-DE'])('reads 3.000 as three thousand beside 1.111,11, in %s', (locale) => {
    const preview = previewColumn('Budget', ['3.000', '1.111,11'], { locale });

    expect(listItemValues(preview, 'budgetMinor')).toEqual([300_000, 111_111]);
    expect(preview.formatQuestions).toEqual([]);
  });

  it('decides the separator of each column separately', () => {
    const rows = [
      ['Item', 'Budget', 'Actual'],
      ['Tiles', '1.500', '1,500'],
      ['Grout', '2,50', '2.50'],
    ];

    expect(previewRows(rows).totals).toMatchObject({ budgetMinor: 150_250, actualMinor: 150_250 });
  });

  it('asks when no cell decides the separator', () => {
    expect(previewColumn('Quantity', ['1,500']).formatQuestions).toMatchObject([
      {
        type: 'decimal_separator',
        columnIndex: 1,
        sample: '1,500',
        isAnswered: false,
        choices: [
          { answer: '.', value: '1500' },
          { answer: ',', value: '1.5' },
        ],
      },
    ]);
  });

  it("asks about an amount that has three digits after the locale's decimal separator", () => {
    expect(previewColumn('Budget', ['1.500']).formatQuestions).toHaveLength(1);
  });

  it('applies the answer', () => {
    expect(previewColumn('Quantity', ['1,500'], { formatAnswers: { 1: ',' } }).items[0].quantity).toBe(1.5);
  });

  it('never reads a numeric cell by locale', () => {
    expect(previewColumn('Quantity', [1.125, '2,5'], { locale: 'de-DE' }).items[0].quantity).toBe(1.125);
  });

  it.each([
    [4.1 * 19.95, 8180],
    [1.005, 101],
    [-1e-13, 0],
    ['2.5E+03', 250_000],
    ['1 659,84 €', 165_984],
    [' $-   ', 0],
  ])('reads %j as %i minor units', (cell, expectedMinor) => {
    expect(previewColumn('Budget', [cell]).items[0].budgetMinor).toBe(expectedMinor);
  });

  it.each([
    ['JPY', '1,500', 1500],
    ['KWD', '463.872', 463_872],
  ])('uses the exponent of %s', (currency, cell, expectedMinor) => {
    expect(previewColumn('Budget', [cell], { currency }).items[0].budgetMinor).toBe(expectedMinor);
  });

  it('splits a quantity from its unit', () => {
    expect(previewColumn('Quantity', ['12,5 m2']).items[0]).toMatchObject({ quantity: 12.5, unit: 'm2' });
  });

  it('reports an amount in a second currency', () => {
    expect(previewColumn('Budget', ['$5', '€6']).cellIssues).toMatchObject([
      { rowNumber: 3, reason: 'other_currency', text: '€6' },
    ]);
  });
});

describe('dates', () => {
  it.each([
    '2027-03-14',
    '2027/3/14',
    '14.03.27',
    '3/14/2027',
    '14-Mar-27',
    'March 14th, 2027',
    '14. März 2027',
    'Sun, 14 Mar 2027',
    '2027年3月14日',
    '20270314',
    46460,
  ])('reads %j', (cell) => {
    expect(previewColumn('Due date', [cell]).items[0].dueAt).toBe(new Date(2027, 2, 14, 9).toISOString());
  });

  it.each([
    ['2027-08-01', '2027-08-01T16:00:00.000Z'],
    ['2027-08-01 2:30 PM', '2027-08-01T21:30:00.000Z'],
    ['2027-08-01T14:30:00+02:00', '2027-08-01T12:30:00.000Z'],
    ['2027-08-01T14:30:00.000Z', '2027-08-01T14:30:00.000Z'],
  ])('reads %s in Los Angeles as %s', (cell, expectedTimestamp) => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(previewColumn('Due date', [cell]).items[0].dueAt).toBe(expectedTimestamp);
  });

  it.each([
    ['en-US', 'month_first'],
    ['en-GB', 'day_first'],
  ])('asks for the order, and in %s suggests %s', (locale, answer) => {
    expect(previewColumn('Due date', ['02/04/2027'], { locale }).formatQuestions).toMatchObject([
      { type: 'date_order', answer },
    ]);
  });

  it('applies the answer', () => {
    const { items } = previewColumn('Due date', ['02/04/2027'], { formatAnswers: { 1: 'day_first' } });

    expect(items[0].dueAt).toBe(new Date(2027, 3, 2, 9).toISOString());
  });

  it.each(['next week', '31/02/2027', 'March 2027', '0000-01-01'])(
    'reports %j and keeps it in the notes',
    (text) => {
      const preview = previewColumn('Due date', [text]);

      expect(preview.cellIssues).toMatchObject([{ reason: 'not_a_date', text }]);
      expect(preview.items[0]).toMatchObject({ dueAt: null, notes: `Due date: ${text}` });
    },
  );
});
