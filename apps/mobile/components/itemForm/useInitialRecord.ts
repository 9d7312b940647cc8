import { useState } from 'react';

import type { Entity, RecordOf } from '../../lib/store/entities';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';

/** Returns the record as it was when first visible, so that a later change or delete cannot disturb a form. */
export function useInitialRecord<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
  const record = useAppStore((state) => selectVisibleRecord(state, entity, id));
  const [initialRecord, setInitialRecord] = useState(record);
  if (initialRecord?.id === id) return initialRecord;
  if (record) setInitialRecord(record);
  return record;
}
