import { mapInSteps, runSteps, runStepsInSlices, type SliceOptions, type Steps } from '@lintel/slices';

import { assertRowCount } from '../read/importError';
import type { Row } from '../sheet';
import { classifyRows, type ClassifiedRow } from './classifyRows';
import { collectResults } from './collectResults';
import { decideColumnFormats } from './columnFormats';
import { findHeader, isExportHeader, type Header } from './findHeader';
import { guessColumns } from './guessColumns';
import { isLabelOnly, isRoomName } from './headingRows';
import { parseRow, type ParsedRow } from './parseRow';
import { toSourceRow } from './sourceRow';
import { findTotalMismatches } from './totalMismatches';
import type { ImportOptions, ImportPreview, RowOverride } from './types';

function applyOverride(row: ClassifiedRow, override: RowOverride | undefined): ClassifiedRow {
  if (override === 'item') return { ...row, skipReason: null };
  if (override === 'heading') return { ...row, skipReason: 'heading' };
  const isImported = row.skipReason === null || row.skipReason === 'heading';
  return override === 'skip' && isImported ? { ...row, skipReason: 'skipped_by_user' } : row;
}

/** Classifies the header and the rows above it. Either may name the first section if later rows name the others. */
function classifyLeadingRows(
  rows: readonly ParsedRow[],
  header: Header,
  bodyRows: readonly ClassifiedRow[],
): ClassifiedRow[] {
  const headingIndex = bodyRows.findIndex(({ skipReason }) => skipReason === 'heading');
  const lacksFirstHeading = headingIndex > 0;
  const repeatsHeader = bodyRows[headingIndex + 1]?.skipReason === 'header';
  return rows.map((row, index) => {
    const isHeader = row.source.rowIndex >= header.rowIndex;
    const precedesHeader = rows[index + 1]?.source.rowIndex === header.rowIndex;
    const namesSection = isHeader ? isRoomName(row) : repeatsHeader && precedesHeader && isLabelOnly(row);
    if (lacksFirstHeading && namesSection) return { ...row, skipReason: 'heading' };
    return { ...row, skipReason: isHeader ? 'header' : 'above_header' };
  });
}

function* generatePreview(rows: readonly Row[], options: ImportOptions): Steps<ImportPreview> {
  const { currency, fieldLimits = {}, rowOverrides = {} } = options;
  const sourceRows = (yield* mapInSteps(rows, [0, 0.1], toSourceRow)).filter(({ cells }) =>
    cells.some((cell) => cell !== ''),
  );
  assertRowCount(sourceRows.length);

  const header = findHeader(sourceRows, options.headerRowIndex);
  const labels = header?.labels ?? [];
  const bodyRows = sourceRows.filter(({ rowIndex }) => rowIndex > (header?.lastRowIndex ?? -1));
  yield 0.1;
  const { columnIndexes, columns, amountQuestion } = guessColumns(labels, bodyRows, options);
  const isExport = isExportHeader(labels);
  const { formats, formatQuestions } = yield* decideColumnFormats(
    bodyRows,
    { columns, isExport },
    options,
    [0.1, 0.3],
  );
  const isExpenseLog = amountQuestion?.answer === 'spent';
  const layout = { columnIndexes, columns, formats, currency, fieldLimits, isExport, isExpenseLog };

  const parsedRows = yield* mapInSteps(sourceRows, [0.3, 0.7], (row) => parseRow(row, layout));
  const leadingRowCount = sourceRows.length - bodyRows.length;
  const classifiedBody = yield* classifyRows(parsedRows.slice(leadingRowCount), labels, layout);
  const leadingRows = header
    ? classifyLeadingRows(parsedRows.slice(0, leadingRowCount), header, classifiedBody)
    : [];
  const classifiedRows = [...leadingRows, ...classifiedBody].map((row) =>
    applyOverride(row, rowOverrides[row.source.rowIndex]),
  );

  const results = yield* collectResults(classifiedRows, layout, [0.9, 0.96]);
  const totalMismatches = yield* findTotalMismatches(classifiedRows, [0.96, 1]);
  return {
    ...results,
    totalMismatches,
    headerRowIndex: header?.rowIndex ?? null,
    columnIndexes,
    columns,
    formatQuestions,
    amountQuestion,
  };
}

/** Returns what importing `rows` would create, and every row that it would not. Throws an `ImportError` past the row limit. */
export function previewImport(rows: readonly Row[], options: ImportOptions): ImportPreview {
  return runSteps(generatePreview(rows, options));
}

/** Returns the result of `previewImport`, and yields to the event loop while it works. */
export function previewImportInSlices(
  rows: readonly Row[],
  options: ImportOptions,
  sliceOptions: SliceOptions = {},
): Promise<ImportPreview> {
  return runStepsInSlices(generatePreview(rows, options), sliceOptions);
}
