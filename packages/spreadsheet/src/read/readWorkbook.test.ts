import { strToU8, zipSync } from 'fflate';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildXlsx, buildXlsxFromXml, readFixture } from '../../test/importFixtures';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from './importError';
import { readPastedText, readWorkbook } from './readWorkbook';

const COMPOUND_FILE = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1);
const oversizedWorkbook = buildXlsxFromXml(' '.repeat(MAX_UNPACKED_BYTES));

const buildRows = (itemCount) => [
  ['Item', 'Budget'],
  ...Array.from({ length: itemCount }, (_, index) => [`Item ${index}`, index]),
];
const toCsvBytes = (rows) => strToU8(rows.map((row) => row.join()).join('\n'));

/** Overwrites the unpacked size of the last entry in the archive's central directory. */
function setDeclaredSize(archive, sizeBytes) {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(sizeBytes, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('readPastedText', () => {
  it.each([
    [
      'tabs beside commas',
      'Tiles, white\t1,200\nGrout, grey\t15',
      [
        ['Tiles, white', '1,200'],
        ['Grout, grey', '15'],
      ],
    ],
    [
      'semicolons beside decimal commas',
      'Fliesen;12,50\nFarbe;8,20',
      [
        ['Fliesen', '12,50'],
        ['Farbe', '8,20'],
      ],
    ],
    ['a declared separator', 'sep=;\nTiles,white;5', [['Tiles,white', '5']]],
    ['a line break in a quoted cell', '"Tiles\r\nwhite",5\r\n', [['Tiles\nwhite', '5']]],
    ['a space before a quoted cell', 'Tiles, "1,200"', [['Tiles', '1,200']]],
    [
      'an unescaped quote from the clipboard',
      'Sink\t9\n"Oslo" tap\t5\nHose\t2',
      [
        ['Sink', '9'],
        ['"Oslo" tap', '5'],
        ['Hose', '2'],
      ],
    ],
    [
      'an apostrophe that escapes a formula character',
      "'=1+1,5\n'70s lamp,6",
      [
        ['=1+1', '5'],
        ["'70s lamp", '6'],
      ],
    ],
    ['a Markdown code block', '```csv\nTiles,5\n```\n', [[''], ['Tiles', '5']]],
    [
      'a typed list with prices',
      'Paint $45\nPlasterer: $1,200\nPipe 15',
      [['Paint', '$45'], ['Plasterer', '$1,200'], ['Pipe 15']],
    ],
    ['a typed list with a comma', 'Paint\nTape, wide\nBrushes', [['Paint'], ['Tape, wide'], ['Brushes']]],
  ])('reads %s', async (_name, text, expectedRows) => {
    expect((await readPastedText(text)).rows).toEqual(expectedRows);
  });

  it('names the row of an unclosed quote', async () => {
    await expect(readPastedText('Item,Budget\n"Tiles,5\nGrout,6')).rejects.toMatchObject({
      code: 'malformed_quotes',
      rowNumber: 2,
    });
  });
});

describe('readWorkbook', () => {
  it('names a text sheet after its file', async () => {
    expect(await readWorkbook(strToU8('Tiles,5'), 'Our kitchen.CSV')).toEqual([
      { name: 'Our kitchen', rows: [['Tiles', '5']] },
    ]);
  });

  it('reads every CSV row at the row limit', async () => {
    const rows = buildRows(MAX_ROW_COUNT).map((row) => row.map(String));

    expect((await readWorkbook(toCsvBytes(rows), 'a.csv'))[0].rows).toEqual(rows);
  });

  it('reads every XLSX row at the row limit', async () => {
    const rows = buildRows(MAX_ROW_COUNT);

    expect((await readWorkbook(buildXlsx(rows), 'a.xlsx'))[0].rows).toEqual(rows);
  });

  it('ignores formatted but empty XLSX cells', async () => {
    const bytes = buildXlsxFromXml(
      '<row r="1"><c r="A1"><v>5</v></c><c r="XFD1" s="1"/></row><row r="1048576"><c r="A1048576" s="1"/></row>',
    );

    expect((await readWorkbook(bytes, 'a.xlsx'))[0].rows).toEqual([[5]]);
  });

  it('joins the runs of rich text', async () => {
    const bytes = buildXlsxFromXml('<row r="1"><c r="A1" t="s"><v>0</v></c></row>', [
      '<r><rPr><b/></rPr><t>Oak</t></r><r><t xml:space="preserve"> door</t></r>',
    ]);

    expect((await readWorkbook(bytes, 'a.xlsx'))[0].rows).toEqual([['Oak door']]);
  });

  it('shows a formula that has no saved result', async () => {
    const bytes = buildXlsxFromXml('<row r="1"><c r="A1"><f>B1*C1</f><v></v></c></row>');

    expect((await readWorkbook(bytes, 'a.xlsx'))[0].rows).toEqual([['=B1*C1']]);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps XLSX dates as they are shown, in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      const [{ rows }] = await readFixture('libreoffice.xlsx');

      expect([rows[4][6], rows[5][6]]).toEqual(['2027-03-14', '2027-08-01 14:30:00']);
    },
  );

  it.each([
    ['file_too_large', 'a.csv', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['too_many_rows', 'a.csv', () => toCsvBytes(buildRows(MAX_ROW_COUNT + 1))],
    ['too_many_rows', 'a.xlsx', () => buildXlsx(buildRows(MAX_ROW_COUNT + 1))],
    [
      'row_number_too_large',
      'a.xlsx',
      () => buildXlsxFromXml('<row r="1000000"><c r="A1000000"><v>1</v></c></row>'),
    ],
    ['too_many_columns', 'a.csv', () => strToU8('x,'.repeat(800))],
    ['too_many_columns', 'a.xlsx', () => buildXlsxFromXml('<row r="1"><c r="XFD1"><v>1</v></c></row>')],
    ['unpacked_too_large', 'declared.xlsx', () => oversizedWorkbook],
    ['unpacked_too_large', 'undeclared.xlsx', () => setDeclaredSize(oversizedWorkbook, 100)],
    ['empty_file', 'a.csv', () => strToU8(',,\n\n')],
    ['empty_file', 'a.xlsx', () => buildXlsx([])],
    ['undecodable_text', 'latin1.csv', () => Buffer.from('Küche;5', 'latin1')],
    ['undecodable_text', 'utf16.csv', () => Buffer.from('Tiles\t5', 'utf16le')],
    ['xls_file', 'a.xls', () => COMPOUND_FILE],
    ['encrypted_file', 'a.xlsx', () => COMPOUND_FILE],
    ['numbers_file', 'a.numbers', () => zipSync({ 'Index/Document.iwa': strToU8('x') })],
    ['ods_file', 'a.ods', () => zipSync({ 'content.xml': strToU8('x') })],
    ['unreadable_workbook', 'truncated.xlsx', () => buildXlsx([['Tiles']]).slice(0, 300)],
    ['unreadable_workbook', 'a.docx', () => zipSync({ 'word/document.xml': strToU8('x') })],
  ])('rejects with %s for %s', async (code, fileName, buildBytes) => {
    await expect(readWorkbook(buildBytes(), fileName)).rejects.toMatchObject({ code });
  });
});
