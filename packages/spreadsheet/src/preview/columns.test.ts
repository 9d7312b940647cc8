import { expect, it } from 'vitest';

import { listItemValues, previewRows } from '../../test/importFixtures';

const ROWS = [
  ['Item', 'Budget', 'Actual'],
  ['Tiles', 10, 12],
];

it.each([
  [['Item', 'Cost'], { title: 0, budget: 1 }],
  [['Item', 'Budget', 'Cost'], { title: 0, budget: 1, actual: 2 }],
  [['Item', 'Cost', 'Paid to date'], { title: 0, actual: 1, paid: 2 }],
  [['Item', 'Qty', 'Price', 'Total'], { title: 0, quantity: 1, unitPrice: 2, actual: 3 }],
  [['item_name', 'unitPrice', 'ESTIMATED COST ($)'], { title: 0, unitPrice: 1, budget: 2 }],
  [['Concepto', 'Gastado', 'Presupuesto'], { title: 0, actual: 1, budget: 2 }],
])('guesses the roles of %j', (header, expectedIndexes) => {
  expect(previewRows([header, ['Tiles', 3, 5, 7].slice(0, header.length)]).columnIndexes).toEqual(
    expectedIndexes,
  );
});

it('does not take a column of item numbers for the title', () => {
  const preview = previewRows([
    ['Item', 'Description', 'Budget'],
    [1, 'Tiles', 10],
  ]);

  expect(preview.items[0].title).toBe('Tiles');
});

it('describes each column with its header, role and samples', () => {
  expect(previewRows(ROWS).columns[1]).toMatchObject({
    columnIndex: 1,
    header: 'Budget',
    role: 'budget',
    samples: ['10'],
  });
});

it('lets columnIndexes override some roles and guesses the others', () => {
  expect(previewRows(ROWS, { columnIndexes: { budget: 2, actual: 1 } }).items).toMatchObject([
    { title: 'Tiles', budgetMinor: 1200, actualMinor: 1000 },
  ]);
});

it('moves a column to the notes when its role is set to null', () => {
  expect(previewRows(ROWS, { columnIndexes: { actual: null } }).items).toMatchObject([
    { actualMinor: null, notes: 'Actual: 12' },
  ]);
});

it('reads the first row as an item when headerRowIndex is null', () => {
  const rows = [
    ['Range hood', 'ask the fitter'],
    ['Tiles', 10],
  ];

  expect(listItemValues(previewRows(rows, { headerRowIndex: null }), 'title')).toEqual([
    'Range hood',
    'Tiles',
  ]);
});

it('does not take a first item without a price for the header', () => {
  const preview = previewRows([
    ['Range hood', 'TBD'],
    ['Tiles', 10],
  ]);

  expect(preview.headerRowIndex).toBeNull();
});

it('merges project names that differ only in letter case', () => {
  const preview = previewRows([
    ['Room', 'Item'],
    ['Kitchen', 'Tiles'],
    ['kitchen', 'Grout'],
  ]);

  expect(preview.projectNames).toEqual(['Kitchen']);
});
