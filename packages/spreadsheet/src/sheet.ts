/** A date cell is wall-clock text, `2027-03-14` or `2027-03-14 09:30:00`, so no time zone can shift it. */
export type Cell = string | number | boolean | null | undefined;

export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  /** Includes the empty rows, so index + 1 is the row number that a spreadsheet program shows. */
  rows: Row[];
}

/** The serial number that a spreadsheet stores for 1970-01-01. */
export const UNIX_EPOCH_SERIAL = 25_569;

export function isEmptyCell(cell: Cell): boolean {
  return cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

export function countNonEmptyRows(rows: readonly Row[]): number {
  return rows.filter((row) => !row.every(isEmptyCell)).length;
}
