import type { ApiClient } from '../api/apiClient';
import type { Services } from '../services/services';
import type { AppStore } from '../store/appStore';
import { PhotoFiles } from './photoFiles';
import { PhotoLoader } from './photoLoader';
import { PhotoUploader } from './photoUploader';

export interface SessionPhotos {
  files: PhotoFiles;
  loader: PhotoLoader;
  uploader: PhotoUploader;
}

export async function openSessionPhotos(
  services: Services,
  store: AppStore,
  api: ApiClient,
  userId: string,
): Promise<SessionPhotos> {
  const files = new PhotoFiles(services, userId);
  const uploader = new PhotoUploader(api, store, files);
  await uploader.loadFromStorage();
  return { files, loader: new PhotoLoader(api, files), uploader };
}
