import {
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '@lintel/spreadsheet';

import { formatInteger } from '../../lib/format/counts';
import { EmptyClipboardError } from '../../lib/import/importSource';

const formatMegabytes = (byteCount: number): string => `${byteCount / (1024 * 1024)} MB`;

/** Returns why a file or a paste could not be read, and what to do about it. */
export function describeImportError(error: unknown): string {
  if (error instanceof EmptyClipboardError)
    return 'There’s nothing to paste. Copy the cells in your spreadsheet first, and allow pasting if your phone asks.';
  if (!(error instanceof ImportError))
    return 'Your phone didn’t let Lintel read that. Save a copy of the spreadsheet on your phone, then choose the copy.';

  switch (error.code) {
    case 'file_too_large':
      return `That’s more than the ${formatMegabytes(MAX_FILE_BYTES)} Lintel can import. Save just the budget sheet as CSV UTF-8, or split it in two.`;
    case 'unpacked_too_large':
      return `This workbook unpacks to more than the ${formatMegabytes(MAX_UNPACKED_BYTES)} Lintel can open. Save just the budget sheet as CSV UTF-8.`;
    case 'too_many_rows':
      return `That’s more than the ${formatInteger(MAX_ROW_COUNT)} rows Lintel can import at once. Split the sheet and import each part.`;
    case 'row_number_too_large':
      return `A sheet has something in row ${formatInteger(error.rowNumber!)}, far past the ${formatInteger(MAX_ROW_COUNT)} rows Lintel can import. Delete the rows below your table and try again.`;
    case 'too_many_columns':
      return `That’s more than the ${MAX_COLUMN_COUNT} columns Lintel can read. Delete the columns you don’t need and try again.`;
    case 'empty_file':
      return 'Every cell is empty. Check that you chose the right file or cells.';
    case 'undecodable_text':
      return 'Lintel can’t read the text in this file. In your spreadsheet app, choose Save As, then CSV UTF-8 or Excel Workbook (.xlsx).';
    case 'malformed_quotes':
      return `A quotation mark (") in row ${error.rowNumber} is never closed, so the rows after it run together. Fix that cell, or save the file as Excel Workbook (.xlsx).`;
    case 'xls_file':
      return 'This is an older Excel file (.xls). In Excel, choose Save As, then Excel Workbook (.xlsx).';
    case 'numbers_file':
      return 'This is a Numbers file. In Numbers, choose Export, then Excel, and import that copy.';
    case 'ods_file':
      return 'This is an OpenDocument file (.ods). Choose Save As, then Excel (.xlsx), and import that copy.';
    case 'encrypted_file':
      return 'This workbook has a password. Save a copy without one and import the copy.';
    case 'unreadable_workbook':
      return 'This file is damaged, or isn’t a spreadsheet. Open it in your spreadsheet app and save it again as Excel Workbook (.xlsx).';
  }
}
