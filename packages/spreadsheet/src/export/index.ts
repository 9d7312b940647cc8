export { writeAccountArchive, writeAccountJson, type AccountData } from './accountData';
export { getExportTitle, type ExportSource } from './exportSource';
export { buildExportFileName } from './fileName';
export { getReportPage } from './report/reportPage';
export { writeReportHtml } from './report/writeReportHtml';
export { writeCsv } from './writeCsv';
export { CellTooLongError } from './xlsx/worksheet';
export { writeXlsx } from './xlsx/writeXlsx';
