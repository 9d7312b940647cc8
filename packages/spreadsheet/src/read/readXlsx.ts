import { scaleCheckpoint, type Checkpoint } from '@lintel/slices';
import { strToU8, zipSync } from 'fflate';
import sumBy from 'lodash/sumBy';
import readExcelFile from 'read-excel-file/universal';

import { countNonEmptyRows, type Cell, type Sheet } from '../sheet';
import { assertRowCount } from './importError';
import { unpackWorkbook } from './unpackWorkbook';
import { buildWorksheetXml, iterateElements, iterateRowBatches } from './worksheetXml';

const UNPACK_PROGRESS_FRACTION = 0.2;
const SHARED_STRINGS_PER_STEP = 1000;

const WORKSHEET_PATH = /^xl\/(?:worksheets\/|sheet)/;
const SHARED_STRINGS_PATH = /^xl\/sharedStrings/i;

/** The library returns a date cell's wall-clock time as UTC, up to a millisecond early. */
function toCell(value: unknown): Cell {
  if (!(value instanceof Date)) return value as Cell;
  const roundedDate = new Date(Math.round(value.getTime() / 1000) * 1000);
  if (Number.isNaN(roundedDate.getTime())) return '#VALUE!';
  return roundedDate
    .toISOString()
    .replace(/(?:T00:00:00)?\.000Z$/, '')
    .replace('T', ' ');
}

async function listSharedStrings(xml: string, checkpoint: Checkpoint): Promise<string[]> {
  const sharedStrings: string[] = [];
  for (const { content } of iterateElements(xml, 'si')) {
    if (sharedStrings.length % SHARED_STRINGS_PER_STEP === 0) await checkpoint(UNPACK_PROGRESS_FRACTION);
    sharedStrings.push(content);
  }
  return sharedStrings;
}

function buildEmptyWorkbook(parts: ReadonlyMap<string, string>): Record<string, Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const [path, xml] of parts) {
    if (WORKSHEET_PATH.test(path)) files[path] = strToU8(buildWorksheetXml(''));
    else files[path] = strToU8(SHARED_STRINGS_PATH.test(path) ? '<sst></sst>' : xml);
  }
  return files;
}

/**
 * read-excel-file parses a workbook in one blocking pass, and inflates large entries in a Worker, which
 * React Native lacks. It is therefore given a series of uncompressed workbooks, each with one batch of rows.
 */
export async function readXlsx(bytes: Uint8Array, checkpoint: Checkpoint): Promise<Sheet[]> {
  const parts = await unpackWorkbook(bytes, scaleCheckpoint(checkpoint, [0, UNPACK_PROGRESS_FRACTION]));
  const [, sharedStringsXml = ''] = [...parts].find(([path]) => SHARED_STRINGS_PATH.test(path)) ?? [];
  const sharedStrings = await listSharedStrings(sharedStringsXml, checkpoint);
  const emptyWorkbook = buildEmptyWorkbook(parts);
  const worksheets = [...parts].filter(([path]) => WORKSHEET_PATH.test(path));
  const totalLength = sumBy(worksheets, ([, xml]) => xml.length);
  const rowCheckpoint = scaleCheckpoint(checkpoint, [UNPACK_PROGRESS_FRACTION, 1]);

  const sheets: Sheet[] = [];
  let completedLength = 0;
  for (const [path, xml] of worksheets) {
    let nonEmptyRowCount = 0;
    for (const { rowsXml, endOffset } of iterateRowBatches(xml, sharedStrings)) {
      const files = { ...emptyWorkbook, [path]: strToU8(buildWorksheetXml(rowsXml)) };
      const batchSheets = await readExcelFile(zipSync(files, { level: 0 }), { trim: false });
      for (const [sheetIndex, { sheet: name, data = [] }] of batchSheets.entries()) {
        const rows = sheets[sheetIndex]?.rows ?? [];
        // Rows keep their numbers, so a batch starts with an empty row for each row already read.
        const newRows = data.slice(rows.length).map((row) => row.map(toCell));
        nonEmptyRowCount += countNonEmptyRows(newRows);
        for (const row of newRows) rows.push(row);
        sheets[sheetIndex] = { name, rows };
      }
      assertRowCount(nonEmptyRowCount);
      await rowCheckpoint((completedLength + endOffset) / totalLength);
    }
    completedLength += xml.length;
  }
  return sheets;
}
