import type { AxiosResponseHeaders } from 'axios';

import type { ApiClient } from '../api/apiClient';
import { ConnectionError } from '../api/apiErrors';
import type { Bytes } from '../services/fileStore';

/** Allows 1 MB at about 50 kbit/s. */
const TRANSFER_TIMEOUT_MS = 180_000;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

// The generated client types a binary body as Blob, but React Native's Blob cannot be built from
// bytes. Both requests therefore carry an ArrayBuffer.

/** Resolves only when our server has confirmed this photo, since the caller then deletes its durable copy. */
export async function uploadPhoto(api: ApiClient, photoId: string, bytes: Bytes): Promise<void> {
  const body = bytes.slice().buffer as unknown as Blob;
  const { data } = await api.uploadPhoto(photoId, body, {
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (data.photoId !== photoId) throw new ConnectionError();
}

/** `responseType` also applies to an error's JSON body. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

export async function downloadPhoto(api: ApiClient, photoId: string): Promise<Bytes> {
  const { data } = await api.downloadPhoto(photoId, {
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(data as unknown as ArrayBuffer);
  // A Wi-Fi portal answers with 200 and a page.
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) throw new ConnectionError();
  return bytes;
}
