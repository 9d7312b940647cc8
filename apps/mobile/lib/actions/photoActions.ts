import type { PickerTarget } from '../photos/photoFiles';
import type { PhotoLoadResult } from '../photos/photoLoader';
import type { PhotoUploader } from '../photos/photoUploader';
import type { PhotoSource } from '../services/photoPicker';
import { buildCreateEdit } from '../store/edits';
import type { ActionContext } from './actionContext';

export interface AddPhotosResult {
  itemId: string;
  addedCount: number;
  /** The images that could not be decoded. They do not prevent the others from being added. */
  unreadableCount: number;
}

export interface PhotoActions {
  /** Opens the camera or the library and adds what the user picks. The camera needs its permission first. */
  addPhotos(target: PickerTarget, source: PhotoSource): Promise<AddPhotosResult>;
  /** Completes an `addPhotos` call that Android interrupted. Resolves to null when there is none. */
  recoverPhotos(): Promise<AddPhotosResult | null>;
  loadPhoto(photoId: string): Promise<PhotoLoadResult>;
  retryPhotoUpload(photoId: string): Promise<void>;
}

export function createPhotoActions({
  services,
  sessions,
  saveEdits,
  getTimestamp,
}: ActionContext): PhotoActions {
  const { photoPicker, createId } = services;

  async function saveImages(
    uploader: PhotoUploader,
    target: PickerTarget,
    uris: readonly string[],
  ): Promise<AddPhotosResult> {
    let addedCount = 0;
    for (const uri of uris) {
      const image = await photoPicker.encodeImage(uri).catch(() => null);
      if (!image) continue;
      const { bytes, width, height } = image;
      const edit = buildCreateEdit('photo', createId(), {
        ...target,
        width,
        height,
        createdAt: getTimestamp(),
      });
      await uploader.enqueuePhoto(edit.recordId, bytes, () => saveEdits([edit]));
      addedCount += 1;
    }
    return { itemId: target.itemId, addedCount, unreadableCount: uris.length - addedCount };
  }

  return {
    async addPhotos(target, source) {
      const { files, uploader } = sessions.getSession().photos;
      await files.writePickerTarget(target);
      return saveImages(uploader, target, await photoPicker.pickImages(source));
    },
    async recoverPhotos() {
      const uris = await photoPicker.recoverImages();
      if (uris.length === 0) return null;
      const { files, uploader } = sessions.getSession().photos;
      return saveImages(uploader, await files.readPickerTarget(), uris);
    },
    // A photo can still be mounted while its session closes.
    loadPhoto: async (photoId) =>
      sessions.findSession()?.photos.loader.loadPhoto(photoId) ?? { status: 'offline' },
    async retryPhotoUpload(photoId) {
      const { photos, scheduler } = sessions.getSession();
      photos.uploader.clearRefusal(photoId);
      await scheduler.requestSync();
    },
  };
}
