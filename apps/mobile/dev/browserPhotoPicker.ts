import { JPEG_QUALITY, MAX_PHOTO_EDGE_PX, type PhotoPicker } from '../lib/services/photoPicker';

/** A file input stands in for both the camera and the library, and a canvas for the encoder. */
export const browserPhotoPicker: PhotoPicker = {
  isCameraSupported: true,
  requestCameraPermission: async () => true,
  recoverImages: async () => [],
  pickImages(source) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = source === 'library';
    return new Promise((resolve) => {
      input.onchange = () => resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },
  async encodeImage(uri) {
    const original = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    const bitmap = await createImageBitmap(original);
    const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
  },
};
