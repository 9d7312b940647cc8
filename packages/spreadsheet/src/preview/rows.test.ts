import { MAX_AMOUNT_MINOR } from '@lintel/budget';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { listItemValues, listSkipReasons, previewRows } from '../../test/importFixtures';
import { isEmptyCell } from '../sheet';

const previewBudget = (rows, options = {}) => previewRows([['Item', 'Budget'], ...rows], options);

describe('total rows', () => {
  it.each(['Sous-total', 'Zwischensumme', 'Total incl. VAT', 'ИТОГО', '合計', 'Ընդամենը', ''])(
    'skips a sum labelled %j',
    (label) => {
      const preview = previewBudget([
        ['Tiles', 120],
        ['Grout', 15],
        [label, 135],
      ]);

      expect(listSkipReasons(preview)).toEqual(['header', 'total']);
    },
  );

  it.each(['Total rewire', 'Provisional sum', 'Gesamtplanung'])('imports %j', (title) => {
    const preview = previewBudget([
      ['Tiles', 120],
      [title, 120],
    ]);

    expect(listItemValues(preview, 'title')).toEqual(['Tiles', title]);
  });

  it('imports and reports a round amount that happens to equal the sum above it', () => {
    const preview = previewBudget([
      ['Tiles', 100],
      ['Grout', 200],
      ['Tiler', 300],
    ]);

    expect(preview.items).toHaveLength(3);
    expect(preview.cellIssues).toMatchObject([{ rowNumber: 4, reason: 'possible_total' }]);
  });

  it("reports a total that disagrees with the file's rows", () => {
    const preview = previewBudget([
      ['Tiles', 120],
      ['Grout', 15],
      ['Total', 120],
    ]);

    expect(preview.totalMismatches).toEqual([
      {
        rowIndex: 3,
        rowNumber: 4,
        role: 'budget',
        text: 'Total',
        statedMinor: 12_000,
        calculatedMinor: 13_500,
      },
    ]);
  });

  it('compares a lone total with the rows of every project', () => {
    const rows = [
      ['Project', 'Item', 'Budget'],
      ['Kitchen', 'Tiles', 500],
      ['Garden', 'Fence', 490],
      ['', 'Total', 600],
    ];

    expect(previewRows(rows).totalMismatches).toMatchObject([{ calculatedMinor: 99_000 }]);
  });

  it('accepts a total of unrounded values', () => {
    const preview = previewBudget([
      ['Tiles', 1 / 3],
      ['Grout', 1 / 3],
      ['Total', '0.67'],
    ]);

    expect(preview.totalMismatches).toEqual([]);
  });

  it('accepts a total above its rows', () => {
    const preview = previewBudget([
      ['Total', 135],
      ['Tiles', 120],
      ['Grout', 15],
    ]);

    expect(preview.totalMismatches).toEqual([]);
  });

  it('reports no mismatch for a row that the user skips', () => {
    const preview = previewBudget(
      [
        ['Tiles', 120],
        ['Grout', 15],
        ['Total', 135],
      ],
      { rowOverrides: { 2: 'skip' } },
    );

    expect(preview.totalMismatches).toEqual([]);
  });
});

describe('other rows', () => {
  it.each([
    ['500-700', 'unreadable_amount'],
    ['#REF!', 'unreadable_amount'],
    ['(50.00)', 'negative_amount'],
    [10_000_000, 'amount_too_large'],
  ])('lists a row with %j as %s', (cell, reason) => {
    expect(previewBudget([['Tiles', cell]]).skippedRows[1]).toEqual({
      rowIndex: 1,
      rowNumber: 2,
      reason,
      text: `Tiles · ${cell}`,
    });
  });

  it('lists a row whose number was split by an unquoted comma', () => {
    expect(listSkipReasons(previewBudget([['Tiles', '1', '200']]))).toEqual(['header', 'shifted_cells']);
  });

  it('lists the rows of a second table that has other columns', () => {
    const preview = previewBudget([
      ['Sink', 200],
      ['Item', 'Qty'],
      ['Tiles', 20],
    ]);

    expect(listSkipReasons(preview)).toEqual(['header', 'header', 'other_table']);
  });

  it('skips the title of a sheet without a header', () => {
    expect(listSkipReasons(previewRows([['Our remodel'], [], ['Tiles', 120]]))).toEqual(['above_header']);
  });

  it('imports items without amounts', () => {
    expect(previewBudget([['Get permit'], ['Tiles', 120], ['HVAC'], ['Grout', 15]]).items).toHaveLength(4);
  });
});

describe('overrides', () => {
  it('imports a skipped row and keeps its unreadable amount in the notes', () => {
    expect(previewBudget([['Door', '400-600']], { rowOverrides: { 1: 'item' } }).items).toMatchObject([
      { title: 'Door', budgetMinor: 0, notes: 'Budget: 400-600' },
    ]);
  });

  it('skips an item', () => {
    expect(listSkipReasons(previewBudget([['Door', 400]], { rowOverrides: { 1: 'skip' } }))).toEqual([
      'header',
      'skipped_by_user',
    ]);
  });

  it('makes a heading of an item', () => {
    expect(previewBudget([['Porch'], ['Door', 400]], { rowOverrides: { 1: 'heading' } }).items).toMatchObject(
      [{ title: 'Door', projectName: 'Porch' }],
    );
  });
});

describe('any sheet', () => {
  const cellArbitrary = fc.oneof(
    fc.constantFrom('', ' ', null, true, 'TBD', '-', '1,500', '02/04/2027', 'Total', 'KITCHEN', 'Done'),
    fc.constantFrom(
      'Item',
      'Budget',
      'Actual',
      'Qty',
      'Unit price',
      'Budget per unit',
      'Paid',
      'Date',
      'Room',
      'Status',
    ),
    fc.integer({ min: -5, max: 50_000 }),
    fc.double(),
    fc.string(),
  );
  const rowsArbitrary = fc.array(fc.array(cellArbitrary, { maxLength: 6 }), { maxLength: 12 });
  const runOptions = { seed: 7, numRuns: 1000 };

  it('has each non-empty row either as an item or as a skipped row', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const { items, skippedRows } = previewRows(rows);

        const listedIndexes = [...items, ...skippedRows]
          .map(({ rowIndex }) => rowIndex)
          .sort((first, second) => first - second);
        expect(listedIndexes).toEqual(rows.flatMap((row, index) => (row.every(isEmptyCell) ? [] : [index])));
      }),
      runOptions,
    );
  });

  it('gives only amounts that can be stored', () => {
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const amounts = previewRows(rows).items.flatMap((item) => [
          item.budgetMinor,
          item.actualMinor ?? 0,
          item.unitPriceMinor ?? 0,
          item.paidMinor,
        ]);

        expect(
          amounts.filter((amount) => !Number.isInteger(amount) || amount < 0 || amount > MAX_AMOUNT_MINOR),
        ).toEqual([]);
      }),
      runOptions,
    );
  });
});
