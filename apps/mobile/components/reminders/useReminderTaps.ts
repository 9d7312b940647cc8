import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../app/runtimeContext';

/** Opens the item of a tapped reminder, including the tap that launched the app. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  // The module-level router that `openItem` uses throws in the first render's effects, as on a cold start.
  const router = useRouter();
  useEffect(
    () => notifier.addTapListener((itemId) => router.navigate(`/items/${itemId}`)),
    [notifier, router],
  );
}
