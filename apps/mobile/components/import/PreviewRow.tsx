import { calculateItemActual } from '@lintel/budget';
import type { ReactElement } from 'react';

import { truncateText } from '../../lib/format/truncateText';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { KIND_ICONS } from '../items/itemLabels';
import { ListRow, type ListRowCaption } from '../ui';
import { describeCellIssue, describeMismatch, isUnreadableRow, SKIP_REASON_LABELS } from './importLabels';
import { isSkippedRow, type PreviewEntry } from './previewEntries';

const MAX_ROW_TEXT_LENGTH = 160;

interface PreviewRowProps {
  entry: PreviewEntry;
  isDuplicate: boolean;
  onPress(row: PreviewEntry['row']): void;
}

const createWarning = (text: string): ListRowCaption => ({ text, tone: 'warning' });
const joinParts = (parts: readonly (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

export function PreviewRow({ entry, isDuplicate, onPress }: PreviewRowProps): ReactElement {
  const { row, issues = [], mismatches = [] } = entry;
  const { formatAmount } = useMoney();
  const formatDate = useFormatDate();
  const warnings = [
    ...issues.map(describeCellIssue),
    ...mismatches.map((mismatch) => describeMismatch(mismatch, formatAmount)),
  ].map(createWarning);

  if (isSkippedRow(row)) {
    const reason = `Row ${row.rowNumber} · ${SKIP_REASON_LABELS[row.reason]}`;
    return (
      <ListRow
        icon="remove-circle-outline"
        title={truncateText(row.text, MAX_ROW_TEXT_LENGTH)}
        titleColor="textSecondary"
        captions={[isUnreadableRow(row) ? createWarning(`${reason}, so it’s skipped`) : reason, ...warnings]}
        hasChevron
        onPress={() => onPress(row)}
      />
    );
  }

  return (
    <ListRow
      icon={KIND_ICONS[row.kind]}
      title={row.title}
      maxTitleLineCount={2}
      captions={[
        joinParts([
          `${formatAmount(calculateItemActual(row))} of ${formatAmount(row.budgetMinor)}`,
          row.paidMinor > 0 &&
            `${formatAmount(row.paidMinor)} paid${row.paidDate ? ` ${formatDate(row.paidDate, 'date')}` : ''}`,
        ]),
        joinParts([
          `Row ${row.rowNumber}`,
          row.projectName,
          row.supplier,
          row.dueAt && `Due ${formatDate(row.dueAt, 'date')}`,
        ]),
        isDuplicate && createWarning('Already in this home'),
        ...warnings,
      ]}
      hasChevron
      onPress={() => onPress(row)}
    />
  );
}
