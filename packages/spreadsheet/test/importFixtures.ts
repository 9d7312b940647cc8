import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape';
import { readFileSync } from 'node:fs';

import { previewImport, readWorkbook, type ImportOptions, type ImportPreview, type Row } from '../src';

export function readFixture(fileName: string) {
  return readWorkbook(readFileSync(new URL(`fixtures/${fileName}`, import.meta.url)), fileName);
}

export function previewRows(rows: readonly Row[], options: Partial<ImportOptions> = {}) {
  return previewImport(rows, { currency: 'USD', locale: 'en-US', ...options });
}

export async function previewFixture(fileName: string, options: Partial<ImportOptions> = {}) {
  const [sheet] = await readFixture(fileName);
  return previewRows(sheet.rows, options);
}

export function listSkipReasons({ skippedRows }: ImportPreview) {
  return skippedRows.map(({ reason }) => reason);
}

export function listItemValues({ items }: ImportPreview, field: keyof ImportPreview['items'][number]) {
  return items.map((item) => item[field]);
}

export function buildXlsxFromXml(rowsXml: string, sharedStrings: readonly string[] = []) {
  const relationshipType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationshipType}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${relationshipType}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings.map((content) => `<si>${content}</si>`).join('')}</sst>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}

export function buildXlsx(rows: readonly Row[]) {
  const sharedStrings: string[] = [];
  const rowsXml = rows.map((row, rowIndex) => {
    const cellsXml = row.map((cell, columnIndex) => {
      const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
      if (!cell) return `<c r="${address}"/>`;
      sharedStrings.push(`<t>${escape(String(cell))}</t>`);
      return `<c r="${address}" t="s"><v>${sharedStrings.length - 1}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return buildXlsxFromXml(rowsXml.join(''), sharedStrings);
}
