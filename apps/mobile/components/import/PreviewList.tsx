import type { ImportPreview } from '@lintel/spreadsheet';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { formatInteger } from '../../lib/format/counts';
import type { OverrideAction } from '../../lib/import/importOverrides';
import { contentStyles, EmptyState, SegmentedControl, Stack } from '../ui';
import { AmountQuestionCard } from './AmountQuestionCard';
import { ColumnsRow } from './ColumnsRow';
import { DestinationRows } from './DestinationRows';
import { FormatQuestionCard } from './FormatQuestionCard';
import { groupPreviewEntries, type PreviewEntry, type PreviewFilter } from './previewEntries';
import { PreviewNotices } from './PreviewNotices';
import { PreviewRow } from './PreviewRow';
import { PreviewTotals } from './PreviewTotals';
import type { ImportPlanState } from './useImportPlan';
import { useRowMenu } from './useRowMenu';

const EMPTY_STATES = {
  items: {
    icon: 'search-outline',
    title: 'No items to import',
    message: 'Check that one column is the Title, or tap a skipped row to bring it in.',
  },
  skipped: { icon: 'checkmark-circle-outline', title: 'No rows are skipped' },
  flagged: { icon: 'checkmark-circle-outline', title: 'Nothing needs checking' },
} as const;

/** In screen heights. Every override re-renders all the mounted rows. */
const PREVIEW_WINDOW_SIZE = 5;

interface PreviewListProps {
  preview: ImportPreview;
  planState: ImportPlanState;
  onOverride(action: OverrideAction): void;
}

export function PreviewList({ preview, planState, onOverride }: PreviewListProps): ReactElement {
  const [filter, setFilter] = useState<PreviewFilter>('items');
  const listRef = useRef<FlatList<PreviewEntry>>(null);
  const filterOffsetRef = useRef(0);
  const showRowMenu = useRowMenu(preview.headerRowIndex, onOverride);
  const entries = groupPreviewEntries(preview);
  const { duplicateRowIndexes } = planState;

  function showFlaggedRows(): void {
    setFilter('flagged');
    listRef.current?.scrollToOffset({ offset: filterOffsetRef.current });
  }

  return (
    <FlatList
      ref={listRef}
      data={entries[filter]}
      keyExtractor={({ row }) => String(row.rowIndex)}
      renderItem={({ item: entry }) => (
        <PreviewRow
          entry={entry}
          isDuplicate={duplicateRowIndexes.has(entry.row.rowIndex)}
          onPress={showRowMenu}
        />
      )}
      windowSize={PREVIEW_WINDOW_SIZE}
      contentContainerStyle={contentStyles.list}
      ListEmptyComponent={<EmptyState {...EMPTY_STATES[filter]} />}
      ListHeaderComponent={
        <Stack>
          {preview.amountQuestion && (
            <AmountQuestionCard
              question={preview.amountQuestion}
              onAnswer={(answer) => onOverride({ type: 'setAmountAnswer', answer })}
            />
          )}
          {preview.formatQuestions.map((question) => (
            <FormatQuestionCard
              key={question.columnIndex}
              question={question}
              column={preview.columns.find((column) => column.columnIndex === question.columnIndex)}
              onAnswer={(answer) =>
                onOverride({ type: 'setFormat', columnIndex: question.columnIndex, answer })
              }
            />
          ))}
          <PreviewTotals totals={preview.totals} />
          <PreviewNotices
            preview={preview}
            planState={planState}
            flaggedRowCount={entries.flagged.length}
            onShowFlaggedRows={showFlaggedRows}
            onSkipDuplicates={() =>
              onOverride({ type: 'setRows', rowIndexes: [...duplicateRowIndexes], override: 'skip' })
            }
          />
          <View>
            <DestinationRows
              planState={planState}
              unassignedCount={preview.items.filter((item) => item.projectName === null).length}
            />
            <ColumnsRow preview={preview} onOverride={onOverride} />
          </View>
          <View onLayout={({ nativeEvent }) => (filterOffsetRef.current = nativeEvent.layout.y)}>
            <SegmentedControl
              label="Rows"
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'items', label: `Items ${formatInteger(entries.items.length)}` },
                { value: 'skipped', label: `Skipped ${formatInteger(entries.skipped.length)}` },
                { value: 'flagged', label: `To check ${formatInteger(entries.flagged.length)}` },
              ]}
            />
          </View>
        </Stack>
      }
    />
  );
}
