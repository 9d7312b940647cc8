import { millisecondsInDay } from 'date-fns/constants';
import { weakMapMemoize } from 'reselect';

import type { AppState } from './appStore';
import { RESTORE_PERIOD_DAYS } from './deletedSelectors';
import type { QueuedEdit } from './edits';
import type { RecordOf } from './entities';
import { selectChildren } from './recordSelectors';

export function isPhotoCreateEdit(edit: QueuedEdit): boolean {
  return edit.entity === 'photo' && edit.operation === 'create';
}

function isRecordQueued({ queue }: AppState, photoId: string): boolean {
  return queue.some((edit) => edit.recordId === photoId && isPhotoCreateEdit(edit));
}

/** Ignores the ancestors, so that restoring a deleted item on any device restores its photos. */
function hasLiveRecord({ tables }: AppState, photoId: string): boolean {
  return tables.photo.getRecord(photoId)?.deletedAt === null;
}

/** The server accepts a file only after its record. */
export function isPhotoUploadable(state: AppState, photoId: string): boolean {
  return (
    state.photoUploads[photoId] === 'waiting' &&
    hasLiveRecord(state, photoId) &&
    !isRecordQueued(state, photoId)
  );
}

/** Whether no screen can show the photo again: it has no record, or its restore period is over. */
export function isPhotoFileObsolete(state: AppState, photoId: string): boolean {
  // While the records are being downloaded, a missing one may still arrive.
  if (state.lastSyncedAt === null || isRecordQueued(state, photoId)) return false;
  const photo = state.tables.photo.getRecord(photoId);
  if (!photo) return true;
  if (photo.deletedAt === null) return false;
  const deletionTime = Math.max(Date.parse(photo.deletedAt), Date.parse(photo.updatedAt));
  return Date.parse(state.lastSyncedAt) - deletionTime > RESTORE_PERIOD_DAYS * millisecondsInDay;
}

/** Counts the photos whose only copy is on this device. */
export function selectUnsentPhotoCount(state: AppState): number {
  return Object.keys(state.photoUploads).filter((photoId) => hasLiveRecord(state, photoId)).length;
}

const reversePhotos = weakMapMemoize((photos: readonly RecordOf<'photo'>[]) => [...photos].reverse());

/** Returns an item's photos, latest first, so that a new one shows without scrolling. */
export function selectItemPhotos(state: AppState, itemId: string): readonly RecordOf<'photo'>[] {
  return reversePhotos(selectChildren(state, 'photo', itemId));
}
