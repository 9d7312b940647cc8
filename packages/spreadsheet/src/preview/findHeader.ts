import { EXPORT_COLUMNS } from '../export/columns';
import { getContentType, isPlaceholder, profileColumns } from './columnProfiles';
import { listHeaderMeanings } from './headerMeaning';
import { getCell, listFilledCells, type SourceRow } from './sourceRow';

export interface Header {
  rowIndex: number;
  /** Greater than `rowIndex` when the header has a second row. */
  lastRowIndex: number;
  labels: string[];
}

const SEARCHED_ROW_COUNT = 30;

function countNumbersAndDates(row: SourceRow): number {
  return row.cells.map(getContentType).filter((type) => type === 'number' || type === 'date').length;
}

function countMeanings(row: SourceRow): number {
  return new Set(row.cells.flatMap((cell) => listHeaderMeanings(String(cell)).slice(0, 1))).size;
}

function findFirstColumnIndex(row: SourceRow): number {
  return row.cells.findIndex((cell) => cell !== '');
}

/** Returns the row that names the most kinds of column. */
function findKnownHeaderRow(rows: readonly SourceRow[]): SourceRow | undefined {
  const scores = rows.map(
    (row) =>
      countMeanings(row) -
      2 * countNumbersAndDates(row) -
      listFilledCells(row).slice(1).filter(isPlaceholder).length,
  );
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) return rows[scores.indexOf(bestScore)];
  const isSingleColumn = rows.every((row) => listFilledCells(row).length === 1);
  const isSingleWord = /^\S+$/.test(rows[0]?.cells.join('') ?? '');
  return isSingleColumn && isSingleWord && scores[0] === 1 ? rows[0] : undefined;
}

/** In an unknown language, the header is the last row before the data that has words above the numbers. */
function findForeignHeaderRow(rows: readonly SourceRow[]): SourceRow | undefined {
  const dataRows = rows.filter((row) => countNumbersAndDates(row) > 0);
  const numberColumns = profileColumns(dataRows).filter(({ contentType }) => contentType === 'number');
  let headerRow: SourceRow | undefined;
  let maxDataWidth = 0;
  for (const row of rows) {
    const width = listFilledCells(row).length;
    if (dataRows.includes(row)) {
      maxDataWidth = Math.max(maxDataWidth, width);
    } else if (width > maxDataWidth && width >= (headerRow ? listFilledCells(headerRow).length : 2)) {
      const labels = numberColumns.map(({ columnIndex }) => getCell(row, columnIndex));
      if (labels.some((label) => !isPlaceholder(label) && !/\d/.test(String(label)))) headerRow = row;
    }
  }
  return headerRow;
}

/** A second header row splits a merged cell, as "Estimated" and "Actual" do below "Cost". */
function splitsMergedCell(upperRow: SourceRow, lowerRow: SourceRow): boolean {
  return (
    getCell(lowerRow, findFirstColumnIndex(upperRow)) === '' &&
    lowerRow.cells.some((cell, index) => cell !== '' && getCell(upperRow, index) === '') &&
    countMeanings(upperRow) >= 2 &&
    countMeanings(lowerRow) >= 2
  );
}

/** Group labels distinguish repeated labels, as "Estimated" and "Actual" do above two "Labour" columns. */
function groupsRepeatedLabels(upperRow: SourceRow, lowerRow: SourceRow): boolean {
  const labels = listFilledCells(lowerRow);
  return (
    new Set(labels).size < labels.length &&
    countMeanings(lowerRow) >= 2 &&
    listFilledCells(upperRow).length >= 2 &&
    findFirstColumnIndex(upperRow) > findFirstColumnIndex(lowerRow)
  );
}

function joinHeaderRows(upperRow: SourceRow | undefined, lowerRow: SourceRow | undefined): Header | null {
  if (!upperRow || !lowerRow || countNumbersAndDates(upperRow) + countNumbersAndDates(lowerRow) > 0)
    return null;
  if (!splitsMergedCell(upperRow, lowerRow) && !groupsRepeatedLabels(upperRow, lowerRow)) return null;

  const length = Math.max(upperRow.cells.length, lowerRow.cells.length);
  let groupLabel = '';
  const labels = Array.from({ length }, (_, index) => {
    const upperLabel = String(getCell(upperRow, index));
    groupLabel = upperLabel || groupLabel;
    return getCell(lowerRow, index) === '' ? upperLabel : `${groupLabel} ${getCell(lowerRow, index)}`;
  });
  return { rowIndex: upperRow.rowIndex, lastRowIndex: lowerRow.rowIndex, labels };
}

/** `rows` are the non-empty rows. An undefined `headerRowIndex` is guessed. */
export function findHeader(
  rows: readonly SourceRow[],
  headerRowIndex: number | null | undefined,
): Header | null {
  const searchedRows = rows.slice(0, SEARCHED_ROW_COUNT);
  const row =
    headerRowIndex === undefined
      ? (findKnownHeaderRow(searchedRows) ?? findForeignHeaderRow(searchedRows))
      : rows.find(({ rowIndex }) => rowIndex === headerRowIndex);
  if (!row) return null;
  const index = rows.indexOf(row);
  const singleRowHeader = {
    rowIndex: row.rowIndex,
    lastRowIndex: row.rowIndex,
    labels: row.cells.map(String),
  };
  return joinHeaderRows(row, rows[index + 1]) ?? joinHeaderRows(rows[index - 1], row) ?? singleRowHeader;
}

/** Returns whether the app exported this sheet, in which case its rows need no guessing. */
export function isExportHeader(labels: readonly string[]): boolean {
  return EXPORT_COLUMNS.every(({ header }, index) => labels[index] === header);
}
