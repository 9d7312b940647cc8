import { createContext, use } from 'react';
import { useReorderableDrag, type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import type { MenuOption } from '../ui';

export interface RowPosition {
  index: number;
  rowCount: number;
  onReorder(move: ReorderableListReorderEvent): void;
}

export const RowPositionContext = createContext<RowPosition | null>(null);

interface ReorderableRow {
  /** For the `onLongPress` of the row or of its drag handle. */
  startDrag(): void;
  /** The alternative to dragging: for the row's menu and for `buildAccessibilityActionProps`. */
  moveOptions: MenuOption[];
  isLast: boolean;
}

/** Returns "Move up" and "Move down", without the one that would leave the list. */
export function buildMoveOptions({ index, rowCount, onReorder }: RowPosition): MenuOption[] {
  const moves = [
    { label: 'Move up', icon: 'arrow-up-outline', to: index - 1 },
    { label: 'Move down', icon: 'arrow-down-outline', to: index + 1 },
  ] as const;
  return moves
    .filter(({ to }) => to >= 0 && to < rowCount)
    .map(({ label, icon, to }) => ({ label, icon, onPress: () => onReorder({ from: index, to }) }));
}

/** Call from a row of `ReorderableRecordList`. */
export function useReorderableRow(): ReorderableRow {
  const startDrag = useReorderableDrag();
  const position = use(RowPositionContext);
  if (!position) throw new Error('useReorderableRow was called outside a row of ReorderableRecordList');
  return {
    startDrag,
    moveOptions: buildMoveOptions(position),
    isLast: position.index === position.rowCount - 1,
  };
}
