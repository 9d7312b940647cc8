import type { ReactElement } from 'react';

import { useActions, useAppStore, useServices } from '../app/runtimeContext';
import { useNow } from '../common/useNow';
import { useRunAction } from '../common/useRunAction';
import { Banner } from '../ui';

/** Says why a reminder at `fireAt` would not arrive, or would arrive late. */
export function ReminderWarning({ fireAt }: { fireAt: number }): ReactElement | null {
  const now = useNow();
  const permission = useAppStore((state) => state.notificationPermission);
  const exactAlarmPermission = useAppStore((state) => state.exactAlarmPermission);
  const { openSystemSettings } = useServices();
  const { requestExactAlarmPermission } = useActions();
  const runAction = useRunAction();

  if (fireAt <= now) {
    return (
      <Banner isInline tone="warning" message="This reminder time has passed, so you won’t be notified." />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        isInline
        tone="warning"
        icon="notifications-off-outline"
        message="This reminder needs notifications."
        actionLabel="Turn on"
        onAction={() => runAction(openSystemSettings)}
      />
    );
  }
  if (permission === 'granted' && exactAlarmPermission === 'denied') {
    return (
      <Banner
        isInline
        icon="alarm-outline"
        message="This may arrive up to an hour late unless you allow alarms."
        actionLabel="Allow alarms"
        onAction={() => runAction(requestExactAlarmPermission)}
      />
    );
  }
  return null;
}
