import { bigint, customType, integer, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';

const bytea = customType<{ data: Buffer<ArrayBuffer> }>({ dataType: () => 'bytea' });

/** The JPEG of a `photo` record. It is a separate table so that a sync never reads the bytes. */
export const photoFiles = pgTable(
  'photo_files',
  {
    ownerId: createUserIdColumn('owner_id'),
    photoId: uuid('photo_id').notNull(),
    /** Null once erased. The row remains to distinguish an erased file from one not uploaded yet. */
    content: bytea('content'),
    byteCount: integer('byte_count').notNull(),
    /** The revision of the deleted record that hides the photo, and when maintenance first saw it. */
    deletionRevision: bigint('deletion_revision', { mode: 'number' }),
    deletionSeenAt: timestamp('deletion_seen_at', { withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.photoId] })],
);
