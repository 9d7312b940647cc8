import { describe, expect, it } from 'vitest';

import { previewRows } from '../../test/importFixtures';
import { EXPORT_COLUMNS } from '../export/columns';

const previewCells = (cells, options = {}) =>
  previewRows(
    [
      ['Item', ...Object.keys(cells)],
      ['Tiles', ...Object.values(cells)],
    ],
    options,
  );

describe('amounts', () => {
  it.each([
    [
      'a line total overrides quantity × price',
      { Qty: 4, 'Unit price': 25, Total: 90 },
      { actualMinor: 9000 },
    ],
    ['a per-unit budget is multiplied out', { Qty: 4.1, 'Budget per unit': 19.95 }, { budgetMinor: 8180 }],
    [
      'a line budget overrides a per-unit budget',
      { Qty: 4, 'Budget per unit': 20, Budget: 75 },
      { budgetMinor: 7500 },
    ],
    ['0 on an unfinished row is no cost yet', { Actual: 0, Status: 'Ordered' }, { actualMinor: null }],
    ['0 on a finished row is the cost', { Actual: 0, Status: 'Done' }, { actualMinor: 0 }],
    [
      "a task's hours × rate is its cost",
      { Type: 'Labour', Hours: 8, Rate: 45 },
      { kind: 'task', actualMinor: 36_000 },
    ],
    [
      'a price below a cent is multiplied before it is rounded',
      { Qty: 1000, 'Unit price': 0.034 },
      { actualMinor: 3400 },
    ],
    ['a tick in the paid column pays in full', { Actual: 80, 'Paid?': '✓' }, { paidMinor: 8000 }],
    [
      'a date in the paid column pays in full',
      { Actual: 80, Paid: '2027-03-14' },
      { paidMinor: 8000, paidDate: '2027-03-14' },
    ],
    [
      'a bought material with 0 paid stays unpaid',
      { Qty: 1, Actual: 80, Status: 'Done', Paid: 0 },
      { paidMinor: 0, payments: [{ status: 'scheduled' }] },
    ],
  ])('%s', (_name, cells, expectedFields) => {
    expect(previewCells(cells).items).toMatchObject([expectedFields]);
  });
});

describe('text', () => {
  it('reports an unknown status', () => {
    expect(previewCells({ Status: 'On hold' }).cellIssues).toMatchObject([
      { role: 'status', reason: 'unknown_value', text: 'On hold' },
    ]);
  });

  it('reports an overlong title and keeps it whole in the notes', () => {
    const preview = previewCells({ Budget: 5 }, { fieldLimits: { title: 4 } });

    expect(preview.items).toMatchObject([{ title: 'Til…', notes: 'Item: Tiles' }]);
    expect(preview.cellIssues).toMatchObject([{ role: 'title', reason: 'too_long', text: 'Tiles' }]);
  });

  it('reports the part of a note that does not fit, without splitting an emoji', () => {
    const preview = previewCells({ Notes: 'Matte🙂 white' }, { fieldLimits: { notes: 7 } });

    expect(preview.items[0].notes).toBe('Matte…');
    expect(preview.cellIssues).toMatchObject([{ reason: 'notes_too_long', text: '🙂 white' }]);
  });

  it('replaces the characters that the server cannot store', () => {
    expect(previewCells({ Notes: 'a\0b\ud800' }).items[0].notes).toBe('a\ufffdb\ufffd');
  });
});

describe("the app's own export", () => {
  const previewExportedRow = (cells) =>
    previewRows([
      EXPORT_COLUMNS.map(({ header }) => header),
      EXPORT_COLUMNS.map(({ key }) => ({ title: 'Tiles', kind: 'Material', status: 'To do', ...cells })[key]),
    ]);

  it.each([
    ['keeps an item titled Total', { title: 'Total' }, { title: 'Total' }],
    ['keeps a cost of 0 on an unfinished item', { actual: 0 }, { actualMinor: 0 }],
    ['has no digit grouping', { quantity: '1,125' }, { quantity: 1.125 }],
    [
      'sets no actual where it equals quantity × unit price',
      { quantity: 2, unitPrice: 5, actual: 10 },
      { actualMinor: null },
    ],
  ])('%s', (_name, cells, expectedFields) => {
    expect(previewExportedRow(cells).items).toMatchObject([expectedFields]);
  });
});
