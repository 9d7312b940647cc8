import { previewImport } from '@lintel/spreadsheet';

import { reduceOverrides } from './importOverrides';

const FORMAT = { currency: 'USD', locale: 'en-US' };

it('keeps labour and materials summed when another column gets a role', () => {
  const rows = [
    ['Item', 'Labour cost', 'Materials cost', 'Handed over'],
    ['Deck', 1000, 1500, 400],
  ];
  const { columns } = previewImport(rows, FORMAT);

  const overrides = reduceOverrides({}, { type: 'setColumnRole', columnIndex: 3, role: 'paid', columns });

  expect(previewImport(rows, { ...FORMAT, ...overrides }).totals).toMatchObject({
    budgetMinor: 250_000,
    paidMinor: 40_000,
  });
});
