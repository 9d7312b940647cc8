import type { CellIssue, ImportedItem, ImportPreview, SkippedRow, TotalMismatch } from '@lintel/spreadsheet';
import groupBy from 'lodash/groupBy';

import { isUnreadableRow } from './importLabels';

export interface PreviewEntry {
  row: ImportedItem | SkippedRow;
  issues: readonly CellIssue[] | undefined;
  mismatches: readonly TotalMismatch[] | undefined;
}

export type PreviewFilter = 'items' | 'skipped' | 'flagged';

export function isSkippedRow(row: PreviewEntry['row']): row is SkippedRow {
  return 'reason' in row;
}

/** A flagged entry is one that the user should check. It is also among the items or the skipped rows. */
export function groupPreviewEntries(preview: ImportPreview): Record<PreviewFilter, PreviewEntry[]> {
  const issuesByRow = groupBy(preview.cellIssues, 'rowIndex');
  const mismatchesByRow = groupBy(preview.totalMismatches, 'rowIndex');
  const createEntry = (row: PreviewEntry['row']): PreviewEntry => ({
    row,
    issues: issuesByRow[row.rowIndex],
    mismatches: mismatchesByRow[row.rowIndex],
  });
  const items = preview.items.map(createEntry);
  const skipped = preview.skippedRows.map(createEntry);
  const flagged = [...skipped, ...items].filter(
    ({ row, issues, mismatches }) => issues || mismatches || (isSkippedRow(row) && isUnreadableRow(row)),
  );
  return { items, skipped, flagged };
}
