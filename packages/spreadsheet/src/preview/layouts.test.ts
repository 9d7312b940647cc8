import { describe, expect, it } from 'vitest';

import { listItemValues, previewRows } from '../../test/importFixtures';

describe('a header below group labels', () => {
  it('takes the line totals, not the per-unit amounts of the same name', () => {
    const { totals } = previewRows([
      ['', '', 'Itemized cost', '', 'Total cost', ''],
      ['Item', 'Quantity', 'Estimated', 'Actual', 'Estimated', 'Actual'],
      ['Cabinets', 25, 120, 130, 3000, 3250],
    ]);

    expect(totals).toMatchObject({ budgetMinor: 300_000, actualMinor: 325_000 });
  });

  it('sums materials and labour within each group', () => {
    const { totals } = previewRows([
      ['', 'Estimated', '', 'Actual', ''],
      ['Item', 'Materials', 'Labor', 'Materials', 'Labor'],
      ['Deck', 1500, 1000, 1600, 1100],
    ]);

    expect(totals).toMatchObject({ budgetMinor: 250_000, actualMinor: 270_000 });
  });
});

describe('payments', () => {
  it.each([
    ['Deposit paid', 'Final payment'],
    ['Payment 1', 'Payment 2'],
    ['Deposit', 'Balance paid'],
    ['1. Abschlag', 'Schlusszahlung'],
  ])('sums the instalment columns %s and %s', (...headers) => {
    const { totals } = previewRows([
      ['Job', 'Quote', ...headers],
      ['Roof', 6000, 1000, 2000],
    ]);

    expect(totals.paidMinor).toBe(300_000);
  });

  it('takes a paid column to include the deposit beside it', () => {
    const { totals } = previewRows([
      ['Job', 'Quote', 'Deposit', 'Paid'],
      ['Roof', 6000, 1000, 2500],
    ]);

    expect(totals.paidMinor).toBe(250_000);
  });

  it('reads the status "Paid" as paid in full', () => {
    const preview = previewRows([
      ['Job', 'Actual', 'Status'],
      ['Roof', 6000, 'Paid'],
      ['Gutters', 900, 'Done'],
    ]);

    expect(listItemValues(preview, 'paidMinor')).toEqual([600_000, 0]);
  });

  it('does not date a payment with the start date', () => {
    const { items } = previewRows([
      ['Job', 'Cost', 'Paid', 'Start date'],
      ['Roof', 6000, 1000, '2027-03-20'],
    ]);

    expect(items[0].paidDate).toBeNull();
  });
});

describe('titles', () => {
  it('prefers the title column that is filled on more rows', () => {
    const preview = previewRows([
      ['Partida', 'Concepto', 'Presupuesto'],
      ['Cocina', 'Muebles', 4500],
      ['', 'Encimera', 1900],
    ]);

    expect(listItemValues(preview, 'title')).toEqual(['Muebles', 'Encimera']);
  });

  it('prefers "Details" to the supplier', () => {
    const { items } = previewRows([
      ['Supplier', 'Details', 'Amount'],
      ['Timber yard', 'Joists', 300],
    ]);

    expect(items).toMatchObject([{ title: 'Joists', supplier: 'Timber yard' }]);
  });
});

describe('amounts', () => {
  it.each([
    ['Subtotal', 'Total'],
    ['Cost ex VAT', 'Cost with VAT'],
    ['Original budget', 'Revised budget'],
  ])('ignores "%s" beside "%s"', (...headers) => {
    const { totals } = previewRows([
      ['Item', ...headers],
      ['Boiler', 1000, 1200],
    ]);

    expect(totals.budgetMinor).toBe(120_000);
  });

  it('takes neither "Cost code" nor "Cost to complete" for the actual', () => {
    const { totals } = previewRows([
      ['Cost code', 'Description', 'Budget', 'Cost to complete', 'Cost to date'],
      [3100, 'Concrete', 8500, 2500, 6000],
    ]);

    expect(totals.actualMinor).toBe(600_000);
  });

  it('does not take cost codes before the title for an amount', () => {
    const { totals } = previewRows([
      [211, 'Masonry', 12_500],
      [230, 'Wiring', 8000],
    ]);

    expect(totals).toMatchObject({ budgetMinor: 2_050_000, actualMinor: 0 });
  });

  it('reads amounts before the title when there are no others', () => {
    const { totals } = previewRows([
      [450, 'Dumpster'],
      [1200, 'Drywall'],
    ]);

    expect(totals.budgetMinor).toBe(165_000);
  });

  it('reads "Amount due" when it is the only amount', () => {
    const { totals } = previewRows([
      ['Item', 'Amount due'],
      ['Roof', 6000],
    ]);

    expect(totals.budgetMinor).toBe(600_000);
  });

  it.each([
    ['Budget (k€)', 250_000],
    ['Budget ($000)', 250_000],
    ['Budget tkr', 250_000],
    ['予算（万円）', 2_500_000],
    ['Budget HT €', 250],
    ['Budget (max $5,000)', 250],
  ])('reads 2.5 under "%s" as %i minor units', (header, expectedMinor) => {
    const { totals } = previewRows([
      ['Item', header],
      ['Roof', 2.5],
    ]);

    expect(totals.budgetMinor).toBe(expectedMinor);
  });
});

it('reports a row that is skipped as a total for its amount alone', () => {
  const { cellIssues } = previewRows([
    ['Item', 'Budget'],
    ['Sink', 500],
    ['Tap', 350],
    ['Waste', 150],
    ['Plumber', 1000],
  ]);

  expect(cellIssues).toMatchObject([{ rowNumber: 5, reason: 'possible_item' }]);
});

it.each(['March 5-12', '5 – 12 March'])('does not read the end of the range "%s" as a year', (range) => {
  const { cellIssues } = previewRows([
    ['Item', 'Budget', 'Due'],
    ['Roof', 6000, range],
  ]);

  expect(cellIssues).toMatchObject([{ reason: 'not_a_date' }]);
});

it('sums the columns that columnIndexes lists for one role', () => {
  const rows = [
    ['Item', 'Spring', 'Autumn'],
    ['Garden', 100, 250],
  ];

  expect(previewRows(rows, { columnIndexes: { budget: [1, 2] } }).totals).toMatchObject({
    budgetMinor: 35_000,
    actualMinor: 0,
  });
});
