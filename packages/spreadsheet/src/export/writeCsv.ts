import { formatAmountInput, formatQuantity, getDecimalSeparator, type MoneyFormat } from '@lintel/budget';
import { createCheckpoint } from '@lintel/slices';
import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { escapeCsvText } from '../csvText';
import { forEachBatch } from './batches';
import { concatenateBytes } from './bytes';
import { EXPORT_COLUMNS, type ExportColumn } from './columns';
import { listExportRows, type ExportRow } from './exportRows';
import type { ExportOptions, ExportSource } from './exportSource';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Unquoted, `a;=1+1` would become a formula in a program that splits on another delimiter. */
const QUOTED_COLUMNS = EXPORT_COLUMNS.map(({ type }) => type === 'text');

/** Excel splits on the region's list separator. Switzerland's is a semicolon despite its decimal point. */
function getDelimiter(locale: string): string {
  return getDecimalSeparator(locale) === ',' || /-(CH|LI)\b/.test(locale) ? ';' : ',';
}

function formatCell(column: ExportColumn, row: ExportRow, format: MoneyFormat): string | null {
  const value = column.getValue(row);
  if (value === null || value === '') return null;
  if (typeof value === 'number') {
    return column.type === 'amount' ? formatAmountInput(value, format) : formatQuantity(value, format);
  }
  if (column.type === 'dateTime') return lightFormat(new Date(value), 'yyyy-MM-dd HH:mm');
  return column.type === 'date' ? value : escapeCsvText(value);
}

export async function writeCsv(source: ExportSource, options: ExportOptions): Promise<Uint8Array> {
  const delimiter = getDelimiter(options.locale);
  const headerLine = EXPORT_COLUMNS.map(({ header }) => header).join(delimiter);
  const chunks = [strToU8(`${BYTE_ORDER_MARK}${headerLine}\r\n`)];

  function appendRows(rows: ExportRow[]): void {
    const cells = rows.map((row) => EXPORT_COLUMNS.map((column) => formatCell(column, row, options)));
    chunks.push(strToU8(`${Papa.unparse(cells, { delimiter, quotes: QUOTED_COLUMNS })}\r\n`));
  }

  await forEachBatch(listExportRows(source), appendRows, createCheckpoint(options));
  return concatenateBytes(chunks);
}
