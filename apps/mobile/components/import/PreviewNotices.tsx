import type { ImportPreview } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';

import { formatCount } from '../../lib/format/counts';
import { useMoney } from '../common/useMoney';
import { Banner } from '../ui';
import { describeMismatch, isUnreadableRow } from './importLabels';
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
          message={`“${plan.home.name}” already has ${duplicateRowIndexes.size} of these items.`}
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
      {homeCount > 1 && (
        <Banner
          isInline
          message={`The sheet names ${homeCount} homes. All of its items go into “${plan.home.name}”.`}
        />
      )}
    </>
  );
}
