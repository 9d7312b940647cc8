import { and, isNotNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/client';
import { photoFiles } from '../db/photoFiles';

const RETENTION_DAYS = 30;

/**
 * Starts, restarts or clears each file's retention period. A deletion is identified by the lowest
 * revision among the deleted records from the photo up to its home, so a restore and a second
 * deletion between two runs restart the period.
 */
async function recordDeletions(database: Database): Promise<void> {
  await database.execute(sql`
    update photo_files
    set deletion_revision = deletions.revision,
        deletion_seen_at = case when deletions.revision is not null then now() end
    from (
      select photos.owner_id, photos.id, least(
        case when photos.deleted_at is not null then photos.revision end,
        case when items.deleted_at is not null then items.revision end,
        case when projects.deleted_at is not null then projects.revision end,
        case when homes.deleted_at is not null then homes.revision end
      ) as revision
      from photos
      join items on (items.owner_id, items.id) = (photos.owner_id, photos.item_id)
      join projects on (projects.owner_id, projects.id) = (items.owner_id, items.project_id)
      join homes on (homes.owner_id, homes.id) = (projects.owner_id, projects.home_id)
    ) as deletions
    where (photo_files.owner_id, photo_files.photo_id) = (deletions.owner_id, deletions.id)
      and photo_files.deletion_revision is distinct from deletions.revision
  `);
}

/** Measures the period on the database's clock, because a device chooses `deletedAt` and can be wrong. */
export async function eraseDeletedPhotoFiles(database: Database): Promise<number> {
  await recordDeletions(database);
  const cutoff = sql`now() - make_interval(days => ${RETENTION_DAYS})`;
  const { rowCount } = await database
    .update(photoFiles)
    .set({ content: null, byteCount: 0 })
    .where(and(isNotNull(photoFiles.content), lte(photoFiles.deletionSeenAt, cutoff)));
  return rowCount ?? 0;
}
