import type { StoredRecord } from './recordStore';
import type { Edit } from './schemas';

/**
 * Returns the record with each field of `edit` that is no older than the field's stored value, so
 * a tie goes to the later arrival. Returns undefined when the edit sets no field.
 */
export function mergeEdit(record: StoredRecord | undefined, edit: Edit, now: Date): StoredRecord | undefined {
  // Otherwise a device with a fast clock would override later edits from other devices.
  const editTimestamp = Math.min(Date.parse(edit.updatedAt), now.getTime());
  const fieldTimestamps = { ...record?.fieldTimestamps };
  const newerEntries = Object.entries(edit.fields).filter(
    ([field]) => editTimestamp >= (fieldTimestamps[field] ?? -Infinity),
  );
  if (newerEntries.length === 0) return undefined;

  for (const [field] of newerEntries) fieldTimestamps[field] = editTimestamp;
  return {
    ...record,
    ...Object.fromEntries(newerEntries),
    id: edit.recordId,
    fieldTimestamps,
    updatedAt: new Date(Math.max(...Object.values(fieldTimestamps))).toISOString(),
  };
}
