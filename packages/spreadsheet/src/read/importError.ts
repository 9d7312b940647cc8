const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
/** Non-empty rows in one sheet, not counting one header row. */
export const MAX_ROW_COUNT = 10_000;
/** Columns A to ZZ. */
export const MAX_COLUMN_COUNT = 702;

const ERROR_MESSAGES = {
  file_too_large: `the input exceeds ${MAX_FILE_BYTES / MEGABYTE} MB`,
  unpacked_too_large: `the workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB`,
  too_many_rows: `a sheet has more than ${MAX_ROW_COUNT} rows`,
  row_number_too_large: 'a sheet exceeds the largest supported row number',
  too_many_columns: `a sheet has more than ${MAX_COLUMN_COUNT} columns`,
  empty_file: 'the input has no non-empty cell',
  undecodable_text: 'the file is not UTF-8 text; save it as CSV UTF-8 or XLSX',
  malformed_quotes: 'a quoted cell has no matching closing quote',
  xls_file: 'the XLS format is unsupported; save the file as XLSX',
  numbers_file: 'the Numbers format is unsupported; export the file as XLSX',
  ods_file: 'the ODS format is unsupported; save the file as XLSX',
  encrypted_file: 'the workbook is encrypted; save it without a password',
  unreadable_workbook: 'the file is damaged or is not an XLSX workbook',
};

type ImportErrorCode = keyof typeof ERROR_MESSAGES;

export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** One-based. Set for `malformed_quotes` and `row_number_too_large`. */
  readonly rowNumber: number | undefined;

  constructor(code: ImportErrorCode, { rowNumber, cause }: { rowNumber?: number; cause?: unknown } = {}) {
    super(ERROR_MESSAGES[code] + (rowNumber === undefined ? '' : ` in row ${rowNumber}`), { cause });
    this.name = 'ImportError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

export function assertRowCount(nonEmptyRowCount: number): void {
  const headerRowCount = 1;
  if (nonEmptyRowCount > MAX_ROW_COUNT + headerRowCount) throw new ImportError('too_many_rows');
}
