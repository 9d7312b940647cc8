import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { afterEach, expect, it, vi } from 'vitest';

import { buildItem, buildPayment, buildSource, USD } from '../../../test/exportFixtures';
import { CellTooLongError, writeXlsx } from '../index';

async function writeRow(fields) {
  const [{ data }] = await readExcelFile(await writeXlsx(buildSource([buildItem(fields)]), USD));
  const [headers, cells] = data;
  return Object.fromEntries(headers.map((header, index) => [header, cells[index]]));
}

async function writePart(path, fields = {}, format = USD) {
  return strFromU8(unzipSync(await writeXlsx(buildSource([buildItem(fields)]), format))[path]);
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

it('writes amounts and quantities as numbers', async () => {
  const row = await writeRow({ kind: 'material', budgetMinor: 8060, quantity: 4.1, unitPriceMinor: 1995 });

  expect(row).toMatchObject({ Budget: 80.6, Quantity: 4.1, 'Unit price': 19.95, Actual: 81.8 });
});

it('writes dates as date cells in local time', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  const row = await writeRow({
    dueAt: '2027-08-01T16:00:00.000Z',
    payments: [buildPayment(1, { date: '2027-08-01' })],
  });

  expect(row).toMatchObject({
    'Due date': new Date('2027-08-01T09:00:00Z'),
    'Date paid': new Date('2027-08-01T00:00:00Z'),
  });
});

it.each(['Πλακάκια, 1/2"', '=1+1', '007', '</t></si> & more'])(
  'writes the title %j as text',
  async (title) => {
    expect((await writeRow({ title })).Item).toBe(title);
  },
);

it.each([
  ['a\x0bb', 'a_x000B_b'],
  ['_x0041_', '_x005F_x0041_'],
])('escapes %j as Excel does', async (notes, expectedText) => {
  expect(await writePart('xl/sharedStrings.xml', { notes })).toContain(expectedText);
});

it.each([
  ['en-US', 'USD', '&quot;$&quot;#,##0.00'],
  ['de-DE', 'EUR', '#,##0.00&quot;\u00a0€&quot;'],
  ['en-US', 'JPY', '&quot;¥&quot;#,##0'],
  ['ar-KW', 'KWD', '&quot;KWD &quot;#,##0.000'],
])('formats amounts for %s in %s', async (locale, currency, formatCode) => {
  expect(await writePart('xl/styles.xml', {}, { locale, currency })).toContain(`formatCode="${formatCode}"`);
});

it('freezes the header row', async () => {
  expect(await writePart('xl/worksheets/sheet1.xml')).toMatch(/<pane ySplit="1" [^>]*state="frozen"/);
});

it('makes a row as tall as its notes', async () => {
  expect(await writePart('xl/worksheets/sheet1.xml', { notes: 'a\nb\nc' })).toContain('<row r="2" ht="45"');
});

it('rejects a checklist that exceeds Excel’s cell limit', async () => {
  const entries = Array.from({ length: 170 }, () => ({ text: 'a'.repeat(200), done: false }));

  await expect(writeRow({ entries })).rejects.toThrow(CellTooLongError);
});

it('runs without Worker and Blob', async () => {
  vi.stubGlobal('Worker', undefined);
  vi.stubGlobal('Blob', undefined);

  expect(await writePart('xl/sharedStrings.xml')).toContain('Wiring');
});
