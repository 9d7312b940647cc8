import { Mutex } from 'async-mutex';

import type { Bytes, FileStore } from '../services/fileStore';
import type { Services } from '../services/services';
import { StorageWriteError } from '../storage/keyValueStorage';
import type { FieldsOf } from '../store/entities';

const PHOTO_EXTENSION = '.jpg';
const PICKER_TARGET_FILE_NAME = 'picker-target.json';

/** `pending` is the durable upload queue. The system may evict files from `cache`. */
export type PhotoLocation = 'pending' | 'cache';

/** The fields that the user chooses before the picker opens. */
export type PickerTarget = Pick<FieldsOf<'photo'>, 'itemId' | 'kind'>;

/** One user's photo files. A path derives from the user's and the photo's ids and is never stored. */
export class PhotoFiles {
  private readonly mutex = new Mutex();
  private readonly stores: Record<PhotoLocation, FileStore>;
  private readonly directoryPath: string;
  private isErased = false;

  constructor(services: Pick<Services, 'documentFiles' | 'cacheFiles'>, userId: string) {
    this.stores = { pending: services.documentFiles, cache: services.cacheFiles };
    this.directoryPath = `photos/${userId}`;
  }

  async listPhotoIds(location: PhotoLocation): Promise<string[]> {
    const names = await this.stores[location].listFileNames(this.directoryPath);
    return names
      .filter((name) => name.endsWith(PHOTO_EXTENSION))
      .map((name) => name.slice(0, -PHOTO_EXTENSION.length));
  }

  async findPhotoUri(photoId: string): Promise<string | null> {
    const path = this.getPhotoPath(photoId);
    return (await this.stores.cache.findFileUri(path)) ?? this.stores.pending.findFileUri(path);
  }

  readPhoto(location: PhotoLocation, photoId: string): Promise<Bytes> {
    return this.stores[location].readFile(this.getPhotoPath(photoId));
  }

  writePhoto(location: PhotoLocation, photoId: string, bytes: Bytes): Promise<void> {
    return this.writeFile(location, this.getPhotoPath(photoId), bytes);
  }

  deletePhoto(location: PhotoLocation, photoId: string): Promise<void> {
    return this.stores[location].deleteFile(this.getPhotoPath(photoId));
  }

  async readPickerTarget(): Promise<PickerTarget> {
    const bytes = await this.stores.pending.readFile(`${this.directoryPath}/${PICKER_TARGET_FILE_NAME}`);
    return JSON.parse(new TextDecoder().decode(bytes)) as PickerTarget;
  }

  writePickerTarget(target: PickerTarget): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(target));
    return this.writeFile('pending', `${this.directoryPath}/${PICKER_TARGET_FILE_NAME}`, bytes);
  }

  /** Also refuses later writes, so that a transfer still in progress leaves no file. */
  eraseFiles(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isErased = true;
      await Promise.all(Object.values(this.stores).map((store) => store.deleteDirectory(this.directoryPath)));
    });
  }

  private getPhotoPath(photoId: string): string {
    return `${this.directoryPath}/${photoId}${PHOTO_EXTENSION}`;
  }

  private writeFile(location: PhotoLocation, path: string, bytes: Bytes): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isErased) throw new Error(`Cannot write ${path} after sign-out`);
      await this.stores[location].writeFile(path, bytes).catch((cause: unknown) => {
        throw new StorageWriteError(cause);
      });
    });
  }
}
