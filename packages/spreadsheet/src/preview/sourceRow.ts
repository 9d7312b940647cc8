import type { Cell, Row } from '../sheet';
import type { RowReference } from './types';

/** Trimmed text or a finite number. An empty cell is the empty string. */
export type CellValue = string | number;

export interface SourceRow {
  rowIndex: number;
  cells: CellValue[];
}

/** NUL and unpaired surrogates, which the server cannot store. A valid pair matches with a length of 2. */
const UNSTORABLE_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

function toCellValue(cell: Cell): CellValue {
  if (typeof cell === 'number' && Number.isFinite(cell)) return cell;
  return String(cell ?? '')
    .replace(UNSTORABLE_CHARACTER, (match) => (match.length === 2 ? match : '\ufffd'))
    .trim();
}

export function toSourceRow(row: Row, rowIndex: number): SourceRow {
  return { rowIndex, cells: Array.from(row, toCellValue) };
}

export function getCell(row: SourceRow, columnIndex: number | undefined): CellValue {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

export function listFilledCells(row: SourceRow): CellValue[] {
  return row.cells.filter((cell) => cell !== '');
}

export function toRowReference({ rowIndex }: SourceRow): RowReference {
  return { rowIndex, rowNumber: rowIndex + 1 };
}
