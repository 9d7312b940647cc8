import Papa from 'papaparse';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildItem, buildPayment, buildSource, USD } from '../../test/exportFixtures';
import { writeCsv } from './index';

async function writeText(fields, format = USD) {
  return new TextDecoder().decode(await writeCsv(buildSource([buildItem(fields)]), format));
}

async function writeRow(fields, format = USD) {
  return Papa.parse(await writeText(fields, format), { header: true, skipEmptyLines: true }).data[0];
}

afterEach(() => vi.unstubAllEnvs());

it('starts with a UTF-8 byte order mark', async () => {
  const bytes = await writeCsv(buildSource([]), USD);

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('writes every column of an item', async () => {
  vi.stubEnv('TZ', 'America/New_York');

  const row = await writeRow({
    kind: 'material',
    status: 'in_progress',
    title: 'Tiles',
    quantity: 4.5,
    unit: 'm²',
    unitPriceMinor: 2000,
    budgetMinor: 10_000,
    supplier: 'Tile Depot',
    dueAt: '2027-01-15T14:00:00.000Z',
    reminderOffsetMin: 1440,
    notes: 'Matte\nWhite',
    entries: [
      { text: 'Measure', done: true },
      { text: 'Order', done: false },
    ],
    payments: [buildPayment(3000)],
  });

  expect(row).toEqual({
    Home: 'Main house',
    Project: 'Kitchen',
    Item: 'Tiles',
    Type: 'Material',
    Status: 'In progress',
    Quantity: '4.5',
    Unit: 'm²',
    'Unit price': '20.00',
    Budget: '100.00',
    Actual: '90.00',
    Paid: '30.00',
    'Date paid': '2027-01-04',
    Supplier: 'Tile Depot',
    'Due date': '2027-01-15 09:00',
    Reminder: '1 day before',
    Checklist: '[x] Measure\n[ ] Order',
    Notes: 'Matte\nWhite',
  });
});

it.each([
  ['en-US', 'USD', ',1234.56,'],
  ['de-DE', 'EUR', ';1234,56;'],
  ['de-CH', 'CHF', ';1234.56;'],
  ['ja-JP', 'JPY', ',123456,'],
  ['ar-KW', 'KWD', ',123.456,'],
])('uses the separators of %s for %s', async (locale, currency, expectedText) => {
  expect(await writeText({ budgetMinor: 123_456 }, { locale, currency })).toContain(expectedText);
});

describe('text', () => {
  it('quotes a Greek title with a comma and an inch mark', async () => {
    expect(await writeText({ title: 'Πλακάκια, 1/2"' })).toContain(',"Πλακάκια, 1/2""",');
  });

  it.each(['=1+1', '+1 day', '-5 mm', '@home', '\t=1', '＝1', '007', '1/2', "'=1"])(
    'puts an apostrophe before %j',
    async (title) => {
      expect((await writeRow({ title })).Item).toBe(`'${title}`);
    },
  );

  it.each(['2 doors', "'Oslo' tap", 'A=B'])('leaves %j unchanged', async (title) => {
    expect((await writeRow({ title })).Item).toBe(title);
  });

  it('quotes text that holds another locale’s delimiter', async () => {
    expect(await writeText({ notes: 'a;=1+1' })).toContain('"a;=1+1"');
  });
});

describe('Paid', () => {
  it('is net of received refunds and leaves out scheduled payments', async () => {
    const payments = [
      buildPayment(5000),
      buildPayment(1000, { kind: 'refund' }),
      buildPayment(700, { status: 'scheduled' }),
    ];

    expect((await writeRow({ payments })).Paid).toBe('40.00');
  });

  it('has the date of the latest payment made', async () => {
    const payments = [
      buildPayment(1, { date: '2027-02-01' }),
      buildPayment(1, { date: '2027-01-01' }),
      buildPayment(1, { date: '2027-03-01', status: 'scheduled' }),
    ];

    expect((await writeRow({ payments }))['Date paid']).toBe('2027-02-01');
  });

  it('has no date after a full refund', async () => {
    const payments = [buildPayment(5000), buildPayment(5000, { kind: 'refund' })];

    expect(await writeRow({ payments })).toMatchObject({ Paid: '0.00', 'Date paid': '' });
  });

  it('is the full cost of a bought material without payments', async () => {
    expect((await writeRow({ kind: 'material', status: 'done', actualMinor: 8640 })).Paid).toBe('86.40');
  });

  it('is empty for a finished task without payments', async () => {
    expect((await writeRow({ status: 'done', actualMinor: 8640 })).Paid).toBe('');
  });
});
