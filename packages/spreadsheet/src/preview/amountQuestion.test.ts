import { describe, expect, it } from 'vitest';

import { listItemValues, previewRows } from '../../test/importFixtures';

const EXPENSE_LOG = [
  ['Date', 'Description', 'Amount', 'Store'],
  ['2026-03-14', 'Studs', '84.12', 'Timber yard'],
  ['2026-03-18', 'Primer', '45.99', 'Paint shop'],
];

const previewHeader = (header, extraCells = [], options = {}) =>
  previewRows([header, ['2026-03-14', 'Studs', '84.12', ...extraCells]], options);

describe('the question', () => {
  it('names the amount and date columns of an expense log', () => {
    expect(previewRows(EXPENSE_LOG).amountQuestion).toEqual({
      amountColumnIndexes: [2],
      dateColumnIndex: 0,
      answer: null,
    });
  });

  it.each([
    [['Date', 'Item', 'Cost']],
    [['Transaction date', 'Item', 'Total']],
    [['Day', 'Item', 'Price']],
    [['Datum', 'Beschreibung', 'Betrag']],
    [['Date', 'Item', 'USD']],
  ])('is asked for the header %j', (header) => {
    expect(previewHeader(header).amountQuestion).toMatchObject({ answer: null });
  });

  it('is asked for a log without a header', () => {
    expect(previewRows(EXPENSE_LOG.slice(1)).amountQuestion).toMatchObject({ answer: null });
  });

  it.each(['Budget', 'Estimated cost', 'Quote', 'Spent', 'Amount paid', 'Amount due'])(
    'is not asked for the amount header "%s"',
    (amountHeader) => {
      expect(previewHeader(['Date', 'Item', amountHeader]).amountQuestion).toBeNull();
    },
  );

  it.each(['Due date', 'Start date', 'Planned date', 'Scheduled date', 'Date paid'])(
    'is not asked for the date header "%s"',
    (dateHeader) => {
      expect(previewHeader([dateHeader, 'Item', 'Amount']).amountQuestion).toBeNull();
    },
  );

  it.each([
    ['Budget', '90'],
    ['Actual', '90'],
    ['Unit price', '4'],
    ['Paid?', 'yes'],
    ['Due date', '2026-04-01'],
    ['Date paid', '2026-04-01'],
  ])('is not asked beside the column "%s"', (extraHeader, cell) => {
    expect(previewHeader(['Date', 'Item', 'Amount', extraHeader], [cell]).amountQuestion).toBeNull();
  });

  it('is not asked without a date column', () => {
    expect(previewRows(EXPENSE_LOG.map((row) => row.slice(1))).amountQuestion).toBeNull();
  });

  it('is not asked for an empty amount column', () => {
    expect(previewRows([EXPENSE_LOG[0], ['2026-03-14', 'Studs']]).amountQuestion).toBeNull();
  });

  it('stays listed after it is answered', () => {
    expect(previewRows(EXPENSE_LOG, { amountAnswer: 'spent' }).amountQuestion).toMatchObject({
      answer: 'spent',
    });
  });
});

it.each([undefined, 'planned'] as const)(
  'gives a budget and a due date for the answer %s',
  (amountAnswer) => {
    expect(previewRows(EXPENSE_LOG, { amountAnswer }).items[0]).toMatchObject({
      budgetMinor: 8412,
      actualMinor: null,
      dueAt: new Date(2026, 2, 14, 9).toISOString(),
      payments: [],
    });
  },
);

describe('the answer "spent"', () => {
  it('gives the actual, the paid amount and the paid date', () => {
    expect(previewRows(EXPENSE_LOG, { amountAnswer: 'spent' }).items[0]).toMatchObject({
      budgetMinor: 0,
      actualMinor: 8412,
      paidMinor: 8412,
      paidDate: '2026-03-14',
      dueAt: null,
      payments: [{ status: 'paid', amountMinor: 8412, date: '2026-03-14' }],
    });
  });

  it('counts a row without a date as paid', () => {
    const preview = previewRows([...EXPENSE_LOG, ['', 'Brushes', '12.50']], { amountAnswer: 'spent' });

    expect(listItemValues(preview, 'paidMinor')).toEqual([8412, 4599, 1250]);
  });

  it.each([
    ['Paid', 8412],
    ['', 8412],
    ['Unpaid', 0],
    ['Pending', 0],
  ])('counts a row with the status "%s" as %i paid', (status, paidMinor) => {
    const preview = previewHeader(['Date', 'Item', 'Amount', 'Status'], [status], { amountAnswer: 'spent' });

    expect(preview.items).toMatchObject([{ actualMinor: 8412, paidMinor }]);
  });

  it('applies to every part of a summed amount', () => {
    const { totals } = previewHeader(['Date', 'Item', 'Labour cost', 'Parts cost'], ['9'], {
      amountAnswer: 'spent',
    });

    expect(totals).toMatchObject({ budgetMinor: 0, actualMinor: 9312, paidMinor: 9312 });
  });

  it('combines with the format answers for the same columns', () => {
    const { items } = previewRows([EXPENSE_LOG[0], ['02/04/2026', 'Boiler', '1.500']], {
      amountAnswer: 'spent',
      formatAnswers: { 0: 'day_first', 2: ',' },
    });

    expect(items).toMatchObject([{ paidMinor: 150_000, paidDate: '2026-04-02' }]);
  });

  it('is ignored by a sheet without the question', () => {
    const { totals } = previewHeader(['Date', 'Item', 'Budget'], [], { amountAnswer: 'spent' });

    expect(totals).toMatchObject({ budgetMinor: 8412, paidMinor: 0 });
  });

  it.each([{ budget: 2 }, { dueDate: 0 }, { actual: null }, { paidDate: null }])(
    'is overridden by the columnIndexes %j',
    (columnIndexes) => {
      expect(previewRows(EXPENSE_LOG, { amountAnswer: 'spent', columnIndexes })).toMatchObject({
        amountQuestion: null,
        totals: { budgetMinor: 13_011, actualMinor: 0, paidMinor: 0 },
      });
    },
  );

  it('applies beside columnIndexes for other roles', () => {
    const { totals } = previewRows(EXPENSE_LOG, { amountAnswer: 'spent', columnIndexes: { notes: 3 } });

    expect(totals.paidMinor).toBe(13_011);
  });
});
