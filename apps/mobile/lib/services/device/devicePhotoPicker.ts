import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { JPEG_QUALITY, MAX_PHOTO_EDGE_PX, type PhotoPicker } from '../photoPicker';

const MAX_SELECTION_COUNT = 20;

/** Below Android 10, `launchCameraAsync` requires WRITE_EXTERNAL_STORAGE, which the app does not declare. */
const MIN_CAMERA_API_LEVEL = 29;

function listAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/**
 * The library applies the EXIF orientation while decoding and encodes only the pixels
 * (`UIImage.jpegData`, `Bitmap.compress`), so the location is not copied.
 */
async function saveResizedJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
  });
  // Bitmaps are native memory, which a multiple selection could exhaust before garbage collection runs.
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    isCameraSupported: Platform.OS !== 'android' || Platform.Version >= MIN_CAMERA_API_LEVEL,
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    async pickImages(source) {
      if (source === 'camera') return listAssetUris(await launchCameraAsync({ mediaTypes: 'images' }));
      return listAssetUris(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: MAX_SELECTION_COUNT,
        }),
      );
    },
    async recoverImages() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`The image picker failed with code ${result.code}`);
      return result ? listAssetUris(result) : [];
    },
    async encodeImage(uri) {
      const temporaryFiles = [new File(uri)];
      try {
        const { uri: jpegUri, width, height } = await saveResizedJpeg(uri);
        const jpegFile = new File(jpegUri);
        temporaryFiles.push(jpegFile);
        return { bytes: await jpegFile.bytes(), width, height };
      } finally {
        for (const file of temporaryFiles) if (file.exists) file.delete();
      }
    },
  };
}
