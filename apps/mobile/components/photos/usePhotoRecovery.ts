import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useActions, useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useToast } from '../ui';
import { describeAddedPhotos } from './photoLabels';

/** Android can destroy the app while the camera is open. This adds that photo and reopens its item. */
export function usePhotoRecovery(): void {
  const { recoverPhotos } = useActions();
  const { addForegroundListener } = useServices();
  const router = useRouter();
  const runAction = useRunAction();
  const showToast = useToast();

  const addRecoveredPhotos = useEffectEvent(() =>
    runAction(async () => {
      const result = await recoverPhotos();
      if (!result) return;
      router.navigate(`/items/${result.itemId}`);
      const message = describeAddedPhotos(result);
      if (message) showToast(message);
    }),
  );

  useEffect(() => {
    void addRecoveredPhotos();
    return addForegroundListener((isForeground) => {
      if (isForeground) void addRecoveredPhotos();
    });
  }, [addForegroundListener]);
}
