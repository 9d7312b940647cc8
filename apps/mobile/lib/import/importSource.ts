import type { SliceOptions } from '@lintel/slices';
import { ImportError, MAX_FILE_BYTES, readPastedText, readWorkbook, type Sheet } from '@lintel/spreadsheet';

import type { PickedDocument } from '../services/documents';

export interface ImportSource {
  /** Null for pasted cells. */
  fileName: string | null;
  sheets: readonly Sheet[];
}

export class EmptyClipboardError extends Error {
  constructor() {
    super('The clipboard holds no text, or access to it was denied');
  }
}

export async function readDocumentSource(
  document: PickedDocument,
  options: SliceOptions,
): Promise<ImportSource> {
  // Checked before `readBytes`, which loads the whole file into memory.
  if (document.sizeBytes > MAX_FILE_BYTES) throw new ImportError('file_too_large');
  const sheets = await readWorkbook(await document.readBytes(), document.name, options);
  return { fileName: document.name, sheets };
}

export async function readPastedSource(text: string, options: SliceOptions): Promise<ImportSource> {
  if (text.trim() === '') throw new EmptyClipboardError();
  return { fileName: null, sheets: [await readPastedText(text, options)] };
}
