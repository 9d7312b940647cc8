import { Semaphore } from 'async-mutex';

import type { ApiClient } from '../api/apiClient';
import { ApiError, ConnectionError } from '../api/apiErrors';
import { StorageWriteError } from '../storage/keyValueStorage';
import type { PhotoFiles } from './photoFiles';
import { downloadPhoto } from './photoRequests';

/** A phone opens as few as four connections to a host. This leaves one for an upload and one for the sync. */
const MAX_PARALLEL_DOWNLOADS = 2;

export type PhotoLoadFailure = 'offline' | 'notUploaded' | 'erased' | 'storage' | 'server';

export type PhotoLoadResult = { status: 'ready'; uri: string } | { status: PhotoLoadFailure };

function classifyLoadError(error: unknown): PhotoLoadFailure {
  if (error instanceof ConnectionError) return 'offline';
  if (error instanceof StorageWriteError) return 'storage';
  if (error instanceof ApiError && error.code === 'not_found') return 'notUploaded';
  return error instanceof ApiError && error.code === 'erased' ? 'erased' : 'server';
}

/** Finds a photo's file on the device, or downloads it into the cache. */
export class PhotoLoader {
  private readonly semaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  private readonly downloadsByPhotoId = new Map<string, Promise<string | null>>();

  constructor(
    private readonly api: ApiClient,
    private readonly files: PhotoFiles,
  ) {}

  /** Never rejects. */
  async loadPhoto(photoId: string): Promise<PhotoLoadResult> {
    try {
      const uri = (await this.files.findPhotoUri(photoId)) ?? (await this.requestDownload(photoId));
      return uri ? { status: 'ready', uri } : { status: 'storage' };
    } catch (error) {
      return { status: classifyLoadError(error) };
    }
  }

  /** A thumbnail and the viewer share one download. */
  private requestDownload(photoId: string): Promise<string | null> {
    const download =
      this.downloadsByPhotoId.get(photoId) ??
      this.downloadToCache(photoId).finally(() => this.downloadsByPhotoId.delete(photoId));
    this.downloadsByPhotoId.set(photoId, download);
    return download;
  }

  private async downloadToCache(photoId: string): Promise<string | null> {
    const bytes = await this.semaphore.runExclusive(() => downloadPhoto(this.api, photoId));
    await this.files.writePhoto('cache', photoId, bytes);
    return this.files.findPhotoUri(photoId);
  }
}
