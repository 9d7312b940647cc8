import { and, eq, isNotNull, sum, type SQL } from 'drizzle-orm';
import { lockUser } from '../account/user';
import type { Database, Transaction } from '../db/client';
import { photoFiles } from '../db/photoFiles';
import { photos } from '../db/records';
import { ApiError } from '../http/errors';

export const MAX_PHOTO_BYTES = 5 * 1024 ** 2;
const MAX_ACCOUNT_PHOTO_BYTES = 1024 ** 3;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

interface PhotoKey {
  ownerId: string;
  photoId: string;
}

function buildFileCondition({ ownerId, photoId }: PhotoKey): SQL | undefined {
  return and(eq(photoFiles.ownerId, ownerId), eq(photoFiles.photoId, photoId));
}

async function countStoredBytes(transaction: Transaction, ownerId: string): Promise<number> {
  const [row] = await transaction
    .select({ byteCount: sum(photoFiles.byteCount) })
    .from(photoFiles)
    .where(eq(photoFiles.ownerId, ownerId));
  return Number(row?.byteCount ?? 0);
}

/** A stored file is immutable, so devices cache it indefinitely and a repeated upload changes nothing. */
export async function savePhotoFile(
  database: Database,
  key: PhotoKey,
  content: Buffer<ArrayBuffer>,
): Promise<void> {
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError(415, 'not_jpeg', 'body: expected a JPEG file');
  }

  await database.transaction(async (transaction) => {
    // The lock keeps parallel uploads from passing the quota check together.
    await lockUser(transaction, key.ownerId);
    const isRecord = and(eq(photos.ownerId, key.ownerId), eq(photos.id, key.photoId));
    if ((await transaction.$count(photos, isRecord)) === 0) {
      throw new ApiError(404, 'not_found', 'photoId: the account has no photo record with this id');
    }
    const isStoredFile = and(buildFileCondition(key), isNotNull(photoFiles.content));
    if ((await transaction.$count(photoFiles, isStoredFile)) > 0) return;

    if ((await countStoredBytes(transaction, key.ownerId)) + content.length > MAX_ACCOUNT_PHOTO_BYTES) {
      const message = `body: exceeds the account's limit of ${MAX_ACCOUNT_PHOTO_BYTES} bytes of photos`;
      throw new ApiError(409, 'quota_exceeded', message);
    }
    const file = { content, byteCount: content.length, deletionRevision: null, deletionSeenAt: null };
    await transaction
      .insert(photoFiles)
      .values({ ...key, ...file })
      .onConflictDoUpdate({ target: [photoFiles.ownerId, photoFiles.photoId], set: file });
  });
}

export async function readPhotoFile(database: Database, key: PhotoKey): Promise<Buffer<ArrayBuffer>> {
  const [file] = await database
    .select({ content: photoFiles.content })
    .from(photoFiles)
    .where(buildFileCondition(key));
  if (!file) throw new ApiError(404, 'not_found', 'photoId: the account has no file with this id');
  if (!file.content) throw new ApiError(410, 'erased', 'photoId: the file was erased after its deletion');
  return file.content;
}
