import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import sumBy from 'lodash/sumBy';

import { UNIX_EPOCH_SERIAL } from '../../sheet';
import { EXPORT_COLUMNS, type ExportColumn } from '../columns';
import type { ExportRow } from '../exportRows';
import type { SharedStringTable } from './sharedStrings';
import { STYLE_INDEXES } from './styles';
import { getColumnLetter, LAST_COLUMN_LETTER, MAIN_NAMESPACE, XML_DECLARATION } from './workbookParts';

/** Excel reports a workbook with a longer cell as damaged. Only a checklist can reach this. */
const MAX_CELL_LENGTH = 32_767;

const LINE_HEIGHT_PT = 15;
const MAX_ROW_HEIGHT_PT = 409;
const INDENT_CHARACTERS = 2;

export class CellTooLongError extends Error {
  constructor(readonly itemTitle: string) {
    super(`A cell of the item "${itemTitle}" exceeds ${MAX_CELL_LENGTH} characters`);
  }
}

export interface SheetContext {
  sharedStrings: SharedStringTable;
  currencyExponent: number;
}

/** A serial counts days and has no time zone, so it holds the wall-clock time at `timezoneOffsetMin`. */
function toDateSerial(date: Date, timezoneOffsetMin: number): number {
  const minutes = Math.floor(date.getTime() / millisecondsInMinute) - timezoneOffsetMin;
  return UNIX_EPOCH_SERIAL + minutes / minutesInDay;
}

/** Returns the number that the cell stores, or null for an empty cell. */
function getStoredValue(column: ExportColumn, row: ExportRow, context: SheetContext): number | null {
  const value = column.getValue(row);
  if (value === null || value === '') return null;
  if (typeof value === 'number')
    return column.type === 'amount' ? value / 10 ** context.currencyExponent : value;
  if (column.type === 'text') {
    if (value.length > MAX_CELL_LENGTH) throw new CellTooLongError(row.item.title);
    return context.sharedStrings.addText(value);
  }
  // An ISO date without a time parses as midnight UTC.
  const date = new Date(value);
  return toDateSerial(date, column.type === 'date' ? 0 : date.getTimezoneOffset());
}

/** LibreOffice does not fit a row to its wrapped text when it opens a workbook. */
function estimateRowHeight(row: ExportRow): number {
  const lineCounts = EXPORT_COLUMNS.map((column) => {
    if (column.type !== 'text') return 1;
    const paragraphs = column.getValue(row)?.split('\n');
    return sumBy(
      paragraphs,
      ({ length }) => Math.ceil(length / (column.widthCharacters - INDENT_CHARACTERS)) || 1,
    );
  });
  return Math.min(Math.max(...lineCounts) * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT);
}

export function buildRowXml(row: ExportRow, rowNumber: number, context: SheetContext): string {
  const cells = EXPORT_COLUMNS.map((column, columnIndex) => {
    const value = getStoredValue(column, row, context);
    if (value === null) return '';
    const typeAttribute = column.type === 'text' ? ' t="s"' : '';
    return `<c r="${getColumnLetter(columnIndex)}${rowNumber}" s="${STYLE_INDEXES[column.type]}"${typeAttribute}><v>${value}</v></c>`;
  });
  return `<row r="${rowNumber}" ht="${estimateRowHeight(row)}">${cells.join('')}</row>`;
}

/** Returns the XML before the first item's row. `rowCount` includes the header. */
export function buildSheetPrefix(rowCount: number, { sharedStrings }: SheetContext): string {
  const columns = EXPORT_COLUMNS.map(
    ({ widthCharacters }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${widthCharacters}" customWidth="1"/>`,
  );
  const headerCells = EXPORT_COLUMNS.map(({ header, type }, index) => {
    const styleIndex = type === 'text' ? STYLE_INDEXES.textHeader : STYLE_INDEXES.numberHeader;
    return `<c r="${getColumnLetter(index)}1" s="${styleIndex}" t="s"><v>${sharedStrings.addText(header)}</v></c>`;
  });
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
    <dimension ref="A1:${LAST_COLUMN_LETTER}${rowCount}"/>
    <sheetViews>
      <sheetView tabSelected="1" workbookViewId="0">
        <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
      </sheetView>
    </sheetViews>
    <sheetFormatPr defaultRowHeight="${LINE_HEIGHT_PT}"/>
    <cols>${columns.join('')}</cols>
    <sheetData><row r="1">${headerCells.join('')}</row>`;
}

export function buildSheetSuffix(rowCount: number): string {
  return `</sheetData>
    <autoFilter ref="A1:${LAST_COLUMN_LETTER}${rowCount}"/>
    <pageMargins left="0.4" right="0.4" top="0.5" bottom="0.5" header="0.3" footer="0.3"/>
    <pageSetup orientation="landscape" fitToWidth="2" fitToHeight="0" pageOrder="overThenDown"/>
  </worksheet>`;
}
