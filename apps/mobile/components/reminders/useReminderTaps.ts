import { useEffect } from 'react';

import { useServices } from '../app/runtimeContext';
import { openItem } from '../navigation/routes';

/** Opens the item of a tapped reminder, including the tap that launched the app. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.addTapListener(openItem), [notifier]);
}
