import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListDragEndEvent,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { OrderedEntity, RecordOf } from '../../lib/store/entities';
import { contentStyles, playHaptic, type MenuOption } from '../ui';
import { LIST_WINDOW_SIZE } from './listWindowSize';
import { DROP_ANIMATION_MS, useDropHandlers } from './useDropHandlers';
import { useOptimisticOrder } from './useOptimisticOrder';
import { buildMoveOptions, RowPositionContext, type RowPosition } from './useReorderableRow';
import { useSyncRefresh } from './useSyncRefresh';

/** Just after Pressable's 500 ms long press. Until then a touch is free to scroll, swipe, refresh or go back. */
const PAN_ACTIVATION_DELAY_MS = 520;
const PAN_ACTIVATION_DISTANCE = 10;
/** A lifted row stays opaque, so that the text of the rows under it does not show through. */
const CELL_ANIMATIONS = { opacity: 1 };

type ReorderableRecordListProps<E extends OrderedEntity> = Pick<
  ReorderableListProps<RecordOf<E>>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'contentContainerStyle' | 'testID'
> & {
  entity: E;
  /** Siblings in their saved order. A filter may have left some out. */
  records: readonly RecordOf<E>[];
  /** Names that filter. A drag uses layouts stored by index, so rows remount and report them when it changes. */
  filterKey?: string;
  /** Returns a component that calls `useReorderableRow`. Space rows with padding: a drag ignores `gap`. */
  renderRow(record: RecordOf<E>): ReactElement;
  /** Lets a drag start without a long press. Turns off pull to refresh, which Android cannot combine with that. */
  hasDragHandles?: boolean;
  /** Called when a row is lifted and released at the same index, which is a plain long press. */
  onOpenRowMenu?(record: RecordOf<E>, moveOptions: MenuOption[]): void;
};

interface RecordCellProps<Row> extends RowPosition {
  record: Row;
  renderRow(record: Row): ReactElement;
}

function RecordCell<Row>({
  record,
  renderRow,
  index,
  rowCount,
  onReorder,
}: RecordCellProps<Row>): ReactElement {
  return <RowPositionContext value={{ index, rowCount, onReorder }}>{renderRow(record)}</RowPositionContext>;
}

/** A virtualized list of records that saves the order into which they are dragged. */
export function ReorderableRecordList<E extends OrderedEntity>({
  entity,
  records,
  filterKey = '',
  renderRow,
  hasDragHandles = false,
  onOpenRowMenu,
  ...listProps
}: ReorderableRecordListProps<E>): ReactElement {
  const { orderedRecords, moveRecord } = useOptimisticOrder(entity, records);
  const { refreshing, onRefresh } = useSyncRefresh();
  const [isDragging, setIsDragging] = useState(false);
  const rowCount = orderedRecords.length;

  // The list attaches its callbacks through the builder API, so `usePanGesture` does not fit.
  const panGesture = useMemo(
    () =>
      hasDragHandles
        ? Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
        : Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS),
    [hasDragHandles],
  );

  const { handleDrop, handleReorder, remountCount } = useDropHandlers({
    onMove: moveRecord,
    onDropAtSameIndex: (index) => {
      const record = orderedRecords[index];
      if (record) onOpenRowMenu?.(record, buildMoveOptions({ index, rowCount, onReorder: moveRecord }));
    },
  });

  const handleDragStart = (): void => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
    scheduleOnRN(playHaptic, 'medium');
  };
  const handleIndexChange = (): void => {
    'worklet';
    scheduleOnRN(playHaptic, 'selection');
  };
  const handleDragEnd = (event: ReorderableListDragEndEvent): void => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
    scheduleOnRN(handleDrop, event);
  };

  // While enabled, Android's control would read a downward drag of a row as a pull.
  const refreshControl = (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} enabled={refreshing || !isDragging} />
  );

  return (
    <ReorderableList
      data={orderedRecords}
      keyExtractor={(record) => `${filterKey}:${remountCount}:${record.id}`}
      renderItem={({ item, index }) => (
        <RecordCell
          record={item}
          renderRow={renderRow}
          index={index}
          rowCount={rowCount}
          onReorder={moveRecord}
        />
      )}
      // Without it, FlatList wraps `renderItem` anew at each render, which re-renders every cell.
      strictMode
      animationDuration={DROP_ANIMATION_MS}
      cellAnimations={CELL_ANIMATIONS}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={contentStyles.list}
      refreshControl={hasDragHandles ? undefined : refreshControl}
      // @ts-expect-error The list's types predate gesture-handler 3, which renamed this type LegacyPanGesture.
      panGesture={panGesture}
      onDragStart={handleDragStart}
      onIndexChange={handleIndexChange}
      onDragEnd={handleDragEnd}
      onReorder={handleReorder}
      {...listProps}
    />
  );
}
