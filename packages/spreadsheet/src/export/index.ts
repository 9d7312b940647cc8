export { writeAccountArchive, writeAccountJson } from './accountData';
export type { AccountData, AccountPhotos } from './accountData';
export * from './exportSource';
export { buildExportFileName } from './fileName';
export { getReportPage } from './report/reportStyles';
export { writeReportHtml } from './report/writeReportHtml';
export { writeCsv } from './writeCsv';
export { CellTooLongError } from './xlsx/worksheet';
export { writeXlsx } from './xlsx/writeXlsx';
