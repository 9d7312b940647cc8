import type { PhotoPicker, PhotoSource } from '../lib/services/photoPicker';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
export const CORRUPT_IMAGE_URI = 'file:///picker/corrupt.heic';

export function createFakePhotoPicker() {
  const controls = {
    hasCameraPermission: true,
    /** The result of `pickImages`; an empty array cancels. */
    pickedUris: ['file:///picker/photo.heic'],
    /** The next result of `recoverImages`. */
    pendingUris: [] as string[],
    openedSources: [] as PhotoSource[],
  };

  const photoPicker: PhotoPicker = {
    isCameraSupported: true,
    requestCameraPermission: async () => controls.hasCameraPermission,
    async pickImages(source) {
      controls.openedSources.push(source);
      return controls.pickedUris;
    },
    recoverImages: async () => controls.pendingUris.splice(0),
    async encodeImage(uri) {
      if (uri === CORRUPT_IMAGE_URI) throw new Error(`Cannot decode ${uri}`);
      return { bytes: JPEG_BYTES, width: 1536, height: 2048 };
    },
  };
  return Object.assign(controls, photoPicker);
}
