import { ENTITIES } from './entities';
import type { StoredRecord } from './recordStore';
import type { Edit } from './schemas';

/**
 * Returns the record with each field of `edit` that is no older than the field's stored value, so
 * a tie goes to the later arrival. Returns undefined when the edit sets no field.
 */
export function mergeEdit(record: StoredRecord | undefined, edit: Edit, now: Date): StoredRecord | undefined {
  // The cap keeps a device with a fast clock from overriding later edits. It is never below the
  // record's timestamp, which an instance whose clock is ahead of this one may have written.
  const maxTimestamp = Math.max(now.getTime(), record ? Date.parse(record.updatedAt) : 0);
  const editTimestamp = Math.min(Date.parse(edit.updatedAt), maxTimestamp);
  const fieldTimestamps = { ...record?.fieldTimestamps };
  const newerEntries = Object.entries(edit.fields).filter(
    ([field]) => editTimestamp >= (fieldTimestamps[field] ?? -Infinity),
  );
  if (newerEntries.length === 0) return undefined;

  for (const [field] of newerEntries) fieldTimestamps[field] = editTimestamp;
  return {
    // A default has no timestamp, so any edit of that field replaces it.
    ...ENTITIES[edit.entity].addedFieldDefaults,
    ...record,
    ...Object.fromEntries(newerEntries),
    id: edit.recordId,
    fieldTimestamps,
    updatedAt: new Date(Math.max(...Object.values(fieldTimestamps))).toISOString(),
  };
}
