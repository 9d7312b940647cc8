import { createCheckpoint, type SliceOptions } from '@lintel/slices';

import { isEmptyCell, type Sheet } from '../sheet';
import { ImportError, MAX_FILE_BYTES } from './importError';
import { readDelimitedText } from './readDelimitedText';
import { readXlsx } from './readXlsx';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of both XLS files and password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function hasValues({ rows }: Sheet): boolean {
  return rows.some((row) => !row.every(isEmptyCell));
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('undecodable_text', { cause });
  }
}

/** Reads cells copied from a spreadsheet, or any delimited text. Rejects with an `ImportError`. */
export async function readPastedText(text: string, options: SliceOptions = {}): Promise<Sheet> {
  if (text.length > MAX_FILE_BYTES) throw new ImportError('file_too_large');
  if (text.includes('\0')) throw new ImportError('undecodable_text');
  const sheet = { name: '', rows: await readDelimitedText(text, createCheckpoint(options)) };
  if (!hasValues(sheet)) throw new ImportError('empty_file');
  return sheet;
}

async function readArchive(bytes: Uint8Array, options: SliceOptions): Promise<Sheet[]> {
  const sheets = await readXlsx(bytes, createCheckpoint(options)).catch((cause: unknown) => {
    if (cause instanceof ImportError || options.signal?.aborted) throw cause;
    throw new ImportError('unreadable_workbook', { cause });
  });
  if (!sheets.some(hasValues)) throw new ImportError('empty_file');
  return sheets.filter(hasValues);
}

/**
 * Returns the non-empty sheets of an XLSX, CSV or TSV file. A text file is one sheet, named after the file.
 * Rejects with an `ImportError`.
 */
export async function readWorkbook(
  bytes: Uint8Array,
  fileName: string,
  options: SliceOptions = {},
): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('file_too_large');
  if (bytes.length === 0) throw new ImportError('empty_file');
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readArchive(bytes, options);

  const baseName = fileName.replace(/\.\w+$/, '');
  const extension = fileName.slice(baseName.length).toLowerCase();
  const isCompoundFile = hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
  if (extension === '.xlsx' || extension === '.xlsm') {
    throw new ImportError(isCompoundFile ? 'encrypted_file' : 'unreadable_workbook');
  }
  if (extension === '.xls' || isCompoundFile) throw new ImportError('xls_file');
  if (extension === '.numbers') throw new ImportError('numbers_file');
  if (extension === '.ods' || extension === '.fods') throw new ImportError('ods_file');

  const { rows } = await readPastedText(decodeText(bytes), options);
  return [{ name: baseName, rows }];
}
