import type { AddPhotosResult } from '../../lib/actions/photoActions';
import { formatCount } from '../../lib/format/counts';
import type { PhotoLoadFailure } from '../../lib/photos/photoLoader';
import type { PhotoUploadStatus } from '../../lib/store/appStore';
import { RESTORE_PERIOD_DAYS } from '../../lib/store/deletedSelectors';
import type { RecordOf } from '../../lib/store/entities';
import type { IconName } from '../ui';

export type PhotoKind = RecordOf<'photo'>['kind'];

interface StatusLabel {
  icon: IconName;
  title: string;
  message: string;
}

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = { receipt: 'Receipt', progress: 'Progress' };

const REFUSAL = { tone: 'danger', icon: 'alert-circle-outline' } as const;

export const UPLOAD_STATUS_LABELS: Record<PhotoUploadStatus, StatusLabel & { tone: 'info' | 'danger' }> = {
  waiting: {
    tone: 'info',
    icon: 'cloud-upload-outline',
    title: 'Waiting to upload',
    message: 'This photo is only on this phone for now. It uploads while Lintel is open and connected.',
  },
  quotaExceeded: {
    ...REFUSAL,
    title: 'Not uploaded: account full',
    message: `This photo is only on this phone, because your account’s 1 GB for photos is full. Delete photos you don’t need; their space is freed after ${RESTORE_PERIOD_DAYS} days.`,
  },
  tooLarge: {
    ...REFUSAL,
    title: 'Not uploaded: too large',
    message: 'This photo is over 5 MB, so it’s only on this phone. Crop the original and add it again.',
  },
  corrupt: {
    ...REFUSAL,
    title: 'Not uploaded: damaged',
    message: 'This photo’s file is damaged, so it can’t be uploaded. Delete it and add it again.',
  },
};

export const LOAD_FAILURE_LABELS: Record<PhotoLoadFailure, StatusLabel> = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Needs a connection',
    message: 'This photo isn’t on this phone yet. It will appear when you’re back online.',
  },
  notUploaded: {
    icon: 'time-outline',
    title: 'Not uploaded yet',
    message: 'Open Lintel on the phone that added this photo, and connect it to the internet.',
  },
  erased: {
    icon: 'trash-outline',
    title: 'No longer available',
    message: `This photo was erased ${RESTORE_PERIOD_DAYS} days after it was deleted.`,
  },
  storage: {
    icon: 'alert-circle-outline',
    title: 'No room on this phone',
    message: 'Free up storage on your phone to see this photo.',
  },
  server: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t load',
    message: 'Lintel is having trouble, and will try again in a moment.',
  },
};

/** Returns null when the user picked nothing. */
export function describeAddedPhotos({ addedCount, unreadableCount }: AddPhotosResult): string | null {
  const added = addedCount > 0 ? `${formatCount(addedCount, 'photo')} added` : null;
  if (unreadableCount === 0) return added;
  const unreadable = `${formatCount(unreadableCount, 'photo')} couldn’t be read.`;
  return added ? `${added}. ${unreadable}` : `${unreadable} Try another, or free up storage on your phone.`;
}
