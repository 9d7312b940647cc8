import { useEffect, useState } from 'react';

import type { PhotoLoadResult } from '../../lib/photos/photoLoader';
import { useActions, useAppStore } from '../app/runtimeContext';

type PhotoFile = PhotoLoadResult | { status: 'loading' };

/** Loads a photo's file, and after a failure tries again with each sync. Key the component by `photoId`. */
export function usePhotoFile(photoId: string): PhotoFile {
  const { loadPhoto } = useActions();
  const [file, setFile] = useState<PhotoFile>({ status: 'loading' });
  // A completed upload moves the file, which changes its URI.
  const isPending = useAppStore((state) => photoId in state.photoUploads);
  const isSettled = file.status === 'ready' || file.status === 'erased';
  const retryKey = useAppStore((state) => (isSettled ? null : state.lastSyncedAt));

  useEffect(() => {
    let isCurrent = true;
    void loadPhoto(photoId).then((result) => {
      if (isCurrent) setFile(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [loadPhoto, photoId, isPending, retryKey]);

  return file;
}
