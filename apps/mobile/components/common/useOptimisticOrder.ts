import { useLayoutEffect, useRef, useState } from 'react';
import { reorderItems, type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import type { OrderedEntity } from '../../lib/store/entities';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from './useRunAction';

interface OptimisticOrder<Row> {
  orderedRecords: Row[];
  moveRecord(move: ReorderableListReorderEvent): Promise<void>;
}

/**
 * The store changes only after the write, so a dropped row would jump back until then. This shows the
 * new order while the write runs, and the store's order afterwards, whether it succeeded or not.
 */
export function useOptimisticOrder<Row extends { id: string }>(
  entity: OrderedEntity,
  records: readonly Row[],
): OptimisticOrder<Row> {
  const { reorderRecord } = useActions();
  const runAction = useRunAction();
  const [pendingRecords, setPendingRecords] = useState<Row[] | null>(null);
  // The list's types ask for a mutable array, but it never mutates one.
  const orderedRecords = pendingRecords ?? (records as Row[]);

  // Every row holds `moveRecord`. Closing over the records would re-render them all on each edit.
  const orderedRecordsRef = useRef(orderedRecords);
  useLayoutEffect(() => {
    orderedRecordsRef.current = orderedRecords;
  }, [orderedRecords]);

  async function moveRecord({ from, to }: ReorderableListReorderEvent): Promise<void> {
    const record = orderedRecordsRef.current[from];
    const target = orderedRecordsRef.current[to];
    // A sync can remove rows during a drag.
    if (!record || !target) return;
    const movedRecords = reorderItems(orderedRecordsRef.current, from, to);
    setPendingRecords(movedRecords);
    await runAction(() => reorderRecord(entity, record.id, target.id));
    setPendingRecords((latestRecords) => (latestRecords === movedRecords ? null : latestRecords));
  }

  return { orderedRecords, moveRecord };
}
