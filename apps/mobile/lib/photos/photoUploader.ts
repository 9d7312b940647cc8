import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiErrors';
import { CoalescedTask } from '../async/coalescedTask';
import type { Bytes } from '../services/fileStore';
import type { AppStore, PhotoUploadStatus } from '../store/appStore';
import { isPhotoFileObsolete, isPhotoUploadable } from '../store/photoSelectors';
import type { PhotoFiles } from './photoFiles';
import { uploadPhoto } from './photoRequests';

/** The refusals that a retry with the next sync would only repeat. */
const STATUSES_BY_ERROR_CODE: Record<string, PhotoUploadStatus | undefined> = {
  quota_exceeded: 'quotaExceeded',
  too_large: 'tooLarge',
  not_jpeg: 'corrupt',
};

/** Uploads one session's pending files, one at a time, and publishes their statuses as `photoUploads`. */
export class PhotoUploader {
  private readonly task = new CoalescedTask(() => this.processFiles());
  private hasDeletedObsoleteFiles = false;
  private isStopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly store: AppStore,
    private readonly files: PhotoFiles,
  ) {}

  /** Refusals are not stored, so each launch tries a refused file once more. */
  async loadFromStorage(): Promise<void> {
    const photoIds = await this.files.listPhotoIds('pending');
    this.store.setState({ photoUploads: Object.fromEntries(photoIds.map((id) => [id, 'waiting'])) });
  }

  /** Calls `saveRecord` only once the file is durable, so that no record exists without its file. */
  async enqueuePhoto(photoId: string, bytes: Bytes, saveRecord: () => Promise<void>): Promise<void> {
    await this.files.writePhoto('pending', photoId, bytes);
    try {
      if (this.isStopped) throw new Error(`The session ended before photo ${photoId} was saved`);
      await saveRecord();
    } catch (error) {
      await this.files.deletePhoto('pending', photoId);
      throw error;
    }
    this.setStatus(photoId, 'waiting');
  }

  clearRefusal(photoId: string): void {
    if (this.store.getState().photoUploads[photoId]) this.setStatus(photoId, 'waiting');
  }

  /** Returns at once. A file whose upload fails stays pending until the next call. */
  requestUploads(): void {
    void this.task.requestRun();
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  stop(): void {
    this.isStopped = true;
  }

  private async processFiles(): Promise<void> {
    await this.uploadPendingFiles();
    // A failed cleanup loses nothing, and the next run repeats it.
    if (!this.hasDeletedObsoleteFiles) await this.deleteObsoleteFiles().catch(() => undefined);
  }

  private async uploadPendingFiles(): Promise<void> {
    for (const photoId of Object.keys(this.store.getState().photoUploads)) {
      const state = this.store.getState();
      if (this.isStopped || state.syncFailure === 'connection') return;
      if (!isPhotoUploadable(state, photoId)) continue;
      try {
        await this.uploadFile(photoId);
      } catch (error) {
        const refusal = error instanceof ApiError && STATUSES_BY_ERROR_CODE[error.code];
        if (refusal) this.setStatus(photoId, refusal);
      }
    }
  }

  private async uploadFile(photoId: string): Promise<void> {
    const bytes = await this.files.readPhoto('pending', photoId);
    await uploadPhoto(this.api, photoId, bytes);
    // Without a cached copy, the photo is downloaded when it is next shown.
    await this.files.writePhoto('cache', photoId, bytes).catch(() => undefined);
    await this.files.deletePhoto('pending', photoId);
    this.setStatus(photoId, null);
  }

  private async deleteObsoleteFiles(): Promise<void> {
    // The pending directory also holds any file whose record is still being saved; `photoUploads` does not.
    const pendingIds = Object.keys(this.store.getState().photoUploads);
    for (const photoId of [...pendingIds, ...(await this.files.listPhotoIds('cache'))]) {
      // After `stop`, the store can hold another user's records.
      if (this.isStopped) return;
      if (!isPhotoFileObsolete(this.store.getState(), photoId)) continue;
      await this.files.deletePhoto('pending', photoId);
      await this.files.deletePhoto('cache', photoId);
      this.setStatus(photoId, null);
    }
    this.hasDeletedObsoleteFiles = true;
  }

  /** A null `status` removes the photo from `photoUploads`. */
  private setStatus(photoId: string, status: PhotoUploadStatus | null): void {
    if (this.isStopped) return;
    const { [photoId]: _previousStatus, ...otherUploads } = this.store.getState().photoUploads;
    this.store.setState({ photoUploads: status ? { ...otherUploads, [photoId]: status } : otherUploads });
  }
}
