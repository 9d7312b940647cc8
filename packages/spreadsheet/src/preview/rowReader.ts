import { getCurrencyExponent, MAX_AMOUNT_MINOR, MAX_QUANTITY } from '@lintel/budget';
import type Big from 'big.js';

import type { ColumnFormats, DateRole, NumberRole } from './columnFormats';
import { readDate } from './dateCell';
import { isBlankValue, readNumber, splitUnit } from './numberCell';
import { getCell, toRowReference, type CellValue, type SourceRow } from './sourceRow';
import type {
  CellIssue,
  CellIssueReason,
  ColumnIndexes,
  ColumnRole,
  FieldLimits,
  ImportColumn,
} from './types';

export interface SheetLayout {
  columnIndexes: ColumnIndexes;
  columns: readonly ImportColumn[];
  formats: ColumnFormats;
  currency: string;
  fieldLimits: FieldLimits;
  /** Whether the app exported this sheet. */
  isExport: boolean;
  /** Whether the user answered that the amounts are spent, so that a row's status, not its date, says if it is paid. */
  isExpenseLog: boolean;
}

/** Returns a prefix that leaves room for an ellipsis and does not split a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
}

/** Reads one row's cells by role. Whatever does not fit its field becomes an issue and a line of the notes. */
export class RowReader {
  readonly issues: CellIssue[] = [];
  private readonly noteLines: string[] = [];

  constructor(
    private readonly row: SourceRow,
    private readonly layout: SheetLayout,
  ) {}

  getCell(role: ColumnRole): CellValue {
    return getCell(this.row, this.layout.columnIndexes[role]);
  }

  addNoteLine(text: string, columnIndex: number | undefined): void {
    const header = this.layout.columns.find((column) => column.columnIndex === columnIndex)?.header;
    this.noteLines.push(header ? `${header}: ${text}` : text);
  }

  /** Returns null, which is the value of the field that could not be read. */
  reportIssue(
    role: ColumnRole,
    reason: CellIssueReason,
    text = String(this.getCell(role)),
    columnIndex = this.layout.columnIndexes[role],
  ): null {
    this.issues.push({ ...toRowReference(this.row), columnIndex: columnIndex ?? null, role, reason, text });
    this.addNoteLine(text, columnIndex);
    return null;
  }

  readText(role: ColumnRole, maxLength = Infinity, text = String(this.getCell(role))): string {
    if (text.length <= maxLength) return text;
    this.reportIssue(role, 'too_long', text);
    return `${truncateText(text, maxLength)}…`;
  }

  /** Returns the sum of the columns that have `role`: usually one, but labour and materials may be apart. */
  readSignedNumber(role: NumberRole): Big | null {
    const values: Big[] = [];
    for (const { columnIndex, role: columnRole, multiplier } of this.layout.columns) {
      if (columnRole !== role) continue;
      const cell = getCell(this.row, columnIndex);
      if (isBlankValue(cell)) continue;
      const value = readNumber(splitUnit(cell, role).numeral, this.layout.formats[role] === ',' ? ',' : '.');
      if (value) values.push(value.times(multiplier));
      else this.reportIssue(role, 'not_a_number', String(cell), columnIndex);
    }
    return values.length === 0 ? null : values.reduce((sum, value) => sum.plus(value));
  }

  /** Returns signed, unrounded minor units. */
  readExactAmount(role: NumberRole): Big | null {
    return this.readSignedNumber(role)?.times(10 ** getCurrencyExponent(this.layout.currency)) ?? null;
  }

  /** Rounds `value` half up, and reports it if it is outside the range of its field. */
  roundValue(role: NumberRole, value: Big | null, decimalPlaces = 0): number | null {
    if (value === null) return null;
    const roundedValue = value.round(decimalPlaces).toNumber();
    if (roundedValue < 0) return this.reportIssue(role, 'negative');
    if (roundedValue > (role === 'quantity' ? MAX_QUANTITY : MAX_AMOUNT_MINOR))
      return this.reportIssue(role, 'too_large');
    // A tiny negative value rounds to -0.
    return Math.abs(roundedValue);
  }

  readDate(role: DateRole): string | null {
    const cell = this.getCell(role);
    if (isBlankValue(cell)) return null;
    const dateOrder = this.layout.formats[role] === 'month_first' ? 'month_first' : 'day_first';
    return readDate(cell, dateOrder) ?? this.reportIssue(role, 'not_a_date');
  }

  /** Must be called last, since the notes include the cells that the other methods could not use. */
  readNotes(): string {
    for (const { columnIndex, role, isDerived } of this.layout.columns) {
      const cell = getCell(this.row, columnIndex);
      if (role === null && !isDerived && cell !== '') this.addNoteLine(String(cell), columnIndex);
    }
    const notes = [String(this.getCell('notes')), ...this.noteLines].filter(Boolean).join('\n');
    const maxLength = this.layout.fieldLimits.notes ?? Infinity;
    if (notes.length <= maxLength) return notes;
    const keptText = truncateText(notes, maxLength);
    this.reportIssue('notes', 'notes_too_long', notes.slice(keptText.length));
    return `${keptText}…`;
  }
}
