import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';
import { describe, expect, it } from 'vitest';

import { readWorkbook } from '.';
import {
  buildXlsx,
  listItemValues,
  listSkipReasons,
  previewFixture,
  previewRows,
  readFixture,
} from '../test/importFixtures';

const SAMPLE_TOTALS = {
  'clean.csv': { itemCount: 4, budgetMinor: 1_413_000, actualMinor: 1_404_200 },
  'semicolons.csv': { itemCount: 3, budgetMinor: 347_000, actualMinor: 152_726 },
  'sections.csv': { itemCount: 5, budgetMinor: 707_000, actualMinor: 531_549 },
  'headerless.tsv': { itemCount: 3, budgetMinor: 216_333, actualMinor: 0 },
  'deposits.csv': {
    itemCount: 3,
    budgetMinor: 960_000,
    actualMinor: 775_000,
    paidMinor: 411_000,
    forecastMinor: 955_000,
  },
  'dutch-pasted.tsv': { itemCount: 3, budgetMinor: 0, actualMinor: 62_390 },
  'expense-log.csv': { itemCount: 3, actualMinor: 161_011, paidMinor: 13_011 },
  'french-quote.csv': { itemCount: 3, budgetMinor: 0, actualMinor: 194_880 },
  'japanese.csv': { itemCount: 2, budgetMinor: 0, actualMinor: 13_300_000 },
  'labour-materials.csv': { itemCount: 3, budgetMinor: 346_000, actualMinor: 0 },
  'polish.csv': { itemCount: 2, budgetMinor: 0, actualMinor: 221_400 },
  'repeated-headers.csv': { itemCount: 4, budgetMinor: 170_500, actualMinor: 160_500 },
  'summary-above.csv': { itemCount: 4, budgetMinor: 230_000, actualMinor: 145_000 },
  'summing-headings.csv': { itemCount: 4, budgetMinor: 735_000, actualMinor: 425_000 },
  'swedish.csv': { itemCount: 3, budgetMinor: 4_550_000, actualMinor: 1_345_000 },
  'two-row-header.csv': { itemCount: 3, budgetMinor: 184_000, actualMinor: 138_000 },
  'unknown-language.csv': { itemCount: 3, budgetMinor: 354_000, actualMinor: 325_050 },
};

const saveCsv = (rows, options = {}) => strToU8(unparse(rows, { newline: '\n', ...options }));
const mapCells = (rows, mapCell) => rows.map((row) => row.map(mapCell));
const reformatDates = (rows, replacement) =>
  mapCells(rows, (cell) =>
    cell.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$2-$1').replace(/^(\d{4})-(\d\d)-(\d\d)$/, replacement),
  );

const VARIANTS = {
  'with commas': (rows) => saveCsv(rows),
  'with semicolons': (rows) => saveCsv(rows, { delimiter: ';' }),
  'with tabs': (rows) => saveCsv(rows, { delimiter: '\t' }),
  'with every cell quoted': (rows) => saveCsv(rows, { quotes: true }),
  'with CRLF': (rows) => saveCsv(rows, { newline: '\r\n' }),
  'with CR': (rows) => saveCsv(rows, { newline: '\r' }),
  'in upper case': (rows) => saveCsv(mapCells(rows, (cell) => cell.toUpperCase())),
  'in lower case': (rows) => saveCsv(mapCells(rows, (cell) => cell.toLowerCase())),
  'with day-first dates': (rows) => saveCsv(reformatDates(rows, '$3.$2.$1')),
  'with month-first dates': (rows) => saveCsv(reformatDates(rows, '$2/$3/$1')),
  'with empty rows': (rows) => saveCsv(rows.flatMap((row) => [[''], row])),
  'without empty rows': (rows) => saveCsv(rows.filter((row) => row.some(Boolean))),
  'with empty columns': (rows) => saveCsv(rows.map((row) => row.flatMap((cell) => ['', cell]))),
  'as XLSX text': (rows) => buildXlsx(rows),
  'as XLSX numbers': (rows) =>
    buildXlsx(mapCells(rows, (cell) => (/^\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell))),
};

const listComparedFields = ({ items }) =>
  items.map((item) => [
    item.title.toUpperCase(),
    item.projectName?.toUpperCase(),
    item.status,
    item.quantity,
    item.dueAt,
    item.paidDate,
  ]);

describe.each(['en-US', 'de-DE'])('in %s', (locale) => {
  describe.each(Object.entries(SAMPLE_TOTALS))('%s', (fileName, expectedTotals) => {
    it('gives its totals', async () => {
      expect((await previewFixture(fileName, { locale })).totals).toMatchObject(expectedTotals);
    });

    it('raises no amount question', async () => {
      expect((await previewFixture(fileName, { locale })).amountQuestion).toBeNull();
    });

    it.each(Object.entries(VARIANTS))('gives the same items when saved %s', async (_name, saveRows) => {
      const [original] = await readFixture(fileName);
      const [variant] = await readWorkbook(saveRows(original.rows), 'variant');

      const preview = previewRows(variant.rows, { locale });

      expect(preview.totals).toMatchObject(expectedTotals);
      expect(listComparedFields(preview)).toEqual(listComparedFields(previewRows(original.rows, { locale })));
    });
  });
});

it('makes projects of section headings', async () => {
  expect(listItemValues(await previewFixture('sections.csv'), 'projectName')).toEqual([
    'KITCHEN',
    'KITCHEN',
    'KITCHEN',
    'LAUNDRY',
    'LAUNDRY',
  ]);
});

it.each([
  ['clean.csv', ['Kitchen', 'Bathroom']],
  ['french-quote.csv', ['Démolition', 'Plomberie']],
  ['repeated-headers.csv', ['Kitchen', 'Porch']],
  ['summing-headings.csv', ['Site work', 'Finishes']],
  ['summary-above.csv', []],
])('finds the projects of %s', async (fileName, expectedNames) => {
  expect((await previewFixture(fileName)).projectNames).toEqual(expectedNames);
});

it.each(['semicolons.csv', 'sections.csv', 'deposits.csv', 'swedish.csv'])(
  'agrees with the total rows of %s',
  async (fileName) => {
    expect((await previewFixture(fileName)).totalMismatches).toEqual([]);
  },
);

it('imports the payment, supplier, unit and unmapped text, but not the balance', async () => {
  expect((await previewFixture('deposits.csv')).items[0]).toMatchObject({
    supplier: 'Window firm',
    unit: 'each',
    notes: 'Colour: Grey',
    payments: [{ kind: 'payment', status: 'paid', amountMinor: 156_000, date: '2027-03-14' }],
  });
});

describe('a workbook saved by LibreOffice', () => {
  it('has one entry for each non-empty sheet', async () => {
    expect((await readFixture('libreoffice.xlsx')).map(({ name }) => name)).toEqual(['Budget', 'Garten']);
  });

  it('gives the results of its formulas', async () => {
    expect((await previewFixture('libreoffice.xlsx')).totals).toMatchObject({
      budgetMinor: 111_833,
      actualMinor: 36_250,
    });
  });

  it('applies a merged room cell to each of its rows', async () => {
    expect(listItemValues(await previewFixture('libreoffice.xlsx'), 'projectName')).toEqual([
      'Kitchen',
      'Kitchen',
      'Hall',
    ]);
  });

  it('lists the row whose formula has failed', async () => {
    expect(listSkipReasons(await previewFixture('libreoffice.xlsx'))).toContain('unreadable_amount');
  });
});
