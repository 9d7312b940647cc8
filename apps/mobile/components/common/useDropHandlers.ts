import { useEffect, useRef, useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';

export const DROP_ANIMATION_MS = 150;
const REORDER_TIMEOUT_MS = 3 * DROP_ANIMATION_MS;

interface DropCallbacks {
  onMove(move: ReorderableListReorderEvent): void;
  onDropAtSameIndex(index: number): void;
}

interface DropHandlers {
  handleDrop(drop: ReorderableListReorderEvent): void;
  handleReorder(): void;
  /** Belongs in each row's key. It changes when the rows must remount to lose their drag offsets. */
  remountCount: number;
}

/**
 * Reports each drop once, after its animation. react-native-reorderable-list 0.18 skips `onReorder` when
 * a row is released exactly at its new offset, and then shows an unsaved order. A timeout covers that case.
 */
export function useDropHandlers({ onMove, onDropAtSameIndex }: DropCallbacks): DropHandlers {
  const [remountCount, setRemountCount] = useState(0);
  const pendingMoveRef = useRef<ReorderableListReorderEvent | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleReorder(): void {
    clearTimeout(timerRef.current);
    if (pendingMoveRef.current) onMove(pendingMoveRef.current);
    pendingMoveRef.current = null;
  }

  function handleReorderTimeout(): void {
    handleReorder();
    setRemountCount((count) => count + 1);
  }

  function handleDrop(drop: ReorderableListReorderEvent): void {
    if (drop.from === drop.to) {
      timerRef.current = setTimeout(() => onDropAtSameIndex(drop.from), DROP_ANIMATION_MS);
    } else {
      pendingMoveRef.current = drop;
      timerRef.current = setTimeout(handleReorderTimeout, REORDER_TIMEOUT_MS);
    }
  }

  return { handleDrop, handleReorder, remountCount };
}
