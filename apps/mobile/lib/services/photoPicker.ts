import type { Bytes } from './fileStore';

/** Keeps a receipt's small print legible in a file far below the server's 5 MB limit. */
export const MAX_PHOTO_EDGE_PX = 2048;
export const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export interface EncodedPhoto {
  bytes: Bytes;
  width: number;
  height: number;
}

export interface PhotoPicker {
  isCameraSupported: boolean;
  /** Resolves to whether the permission is granted. The library needs none. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to the URIs of temporary copies, or to none when the user cancels. */
  pickImages(source: PhotoSource): Promise<string[]>;
  /** Resolves, once, to the result of a `pickImages` call during which Android destroyed the app's activity. */
  recoverImages(): Promise<string[]>;
  /** Encodes an upright, resized JPEG without the original's metadata, and deletes the temporary copy. */
  encodeImage(uri: string): Promise<EncodedPhoto>;
}
