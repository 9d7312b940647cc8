export * from './export';
export { previewImport, previewImportInSlices } from './preview/previewImport';
export * from './preview/types';
export {
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from './read/importError';
export { readPastedText, readWorkbook } from './read/readWorkbook';
export { countNonEmptyRows, type Row, type Sheet } from './sheet';
