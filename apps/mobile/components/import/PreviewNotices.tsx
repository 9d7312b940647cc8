import type { ImportPreview } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';

import { formatCount, formatInteger } from '../../lib/format/counts';
import { useMoney } from '../common/useMoney';
import { Banner } from '../ui';
import { describeMismatch, describeUncountedColumns, isUnreadableRow } from './importLabels';
import type { ImportPlanState } from './useImportPlan';

/** The rest are on their rows under "To check". */
const MAX_MISMATCH_BANNERS = 2;

interface PreviewNoticesProps {
  preview: ImportPreview;
  planState: ImportPlanState;
  flaggedRowCount: number;
  onShowFlaggedRows(): void;
  onSkipDuplicates(): void;
}

/** With a quantity but no per-unit column, a sheet does not say whether "Cost" is for one or for all. */
function hasUnmultipliedQuantity({ columnIndexes, items }: ImportPreview): boolean {
  if ('unitPrice' in columnIndexes || 'unitBudget' in columnIndexes) return false;
  return items.some(
    (item) => (item.quantity ?? 1) !== 1 && (item.budgetMinor > 0 || item.actualMinor !== null),
  );
}

export function PreviewNotices({
  preview,
  planState: { plan, duplicateRowIndexes },
  flaggedRowCount,
  onShowFlaggedRows,
  onSkipDuplicates,
}: PreviewNoticesProps): ReactElement {
  const { formatAmount } = useMoney();
  const unreadableCount = preview.skippedRows.filter(isUnreadableRow).length;
  const homeCount = new Set(preview.items.flatMap((item) => item.homeName ?? [])).size;
  const uncountedColumnsMessage = describeUncountedColumns(preview);
  const hasUnlistedFlags =
    unreadableCount > 0 ||
    preview.cellIssues.length > 0 ||
    preview.totalMismatches.length > MAX_MISMATCH_BANNERS;

  return (
    <>
      {duplicateRowIndexes.size > 0 && (
        <Banner
          isInline
          tone="warning"
          message={`“${plan.home.name}” already has ${formatInteger(duplicateRowIndexes.size)} of these items.`}
          actionLabel="Skip repeats"
          onAction={onSkipDuplicates}
        />
      )}
      {preview.totalMismatches.slice(-MAX_MISMATCH_BANNERS).map((mismatch) => (
        <Banner
          key={`${mismatch.rowIndex}:${mismatch.role}`}
          isInline
          tone="warning"
          message={`Row ${mismatch.rowNumber}: ${describeMismatch(mismatch, formatAmount)} Lintel goes by the rows.`}
        />
      ))}
      {hasUnlistedFlags && (
        <Banner
          isInline
          tone="warning"
          message={
            unreadableCount > 0
              ? `${formatCount(unreadableCount, 'row')} can’t be read and won’t be imported.`
              : `${formatCount(flaggedRowCount, 'row')} to check before you import.`
          }
          actionLabel="Show"
          onAction={onShowFlaggedRows}
        />
      )}
      {uncountedColumnsMessage && <Banner isInline tone="warning" message={uncountedColumnsMessage} />}
      {!uncountedColumnsMessage && hasUnmultipliedQuantity(preview) && (
        <Banner
          isInline
          message="Each amount is read as the total for its row. If it’s the price of one, change that in Check columns."
        />
      )}
      {homeCount > 1 && (
        <Banner
          isInline
          message={`The sheet names ${formatInteger(homeCount)} homes. All of its items go into “${plan.home.name}”.`}
        />
      )}
    </>
  );
}
