import type { ReactElement } from 'react';

import type { Tone } from '../../constants/theme';
import type { NotificationPermission } from '../../lib/services/notifier';
import { useActions, useAppStore, useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { Badge, ListRow, type IconName } from '../ui';

interface PermissionStatus {
  label: string;
  tone: Tone;
  caption: string;
}

const NOTIFICATION_STATUSES: Record<NotificationPermission, PermissionStatus> = {
  granted: { label: 'On', tone: 'success', caption: 'Reminders arrive on this phone' },
  denied: { label: 'Off', tone: 'warning', caption: 'Turn on in your phone’s settings' },
  undetermined: { label: 'Not set up', tone: 'info', caption: 'Allow them to get reminders' },
};

const EXACT_ALARM_STATUSES: Record<'granted' | 'denied', PermissionStatus> = {
  granted: { label: 'On', tone: 'success', caption: 'Reminders arrive on the minute' },
  denied: { label: 'Off', tone: 'warning', caption: 'Reminders may be up to an hour late' },
};

interface PermissionRowProps {
  title: string;
  icon: IconName;
  status: PermissionStatus;
  onPress?: () => void;
}

function PermissionRow({ title, icon, status, onPress }: PermissionRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      icon={icon}
      captions={[status.caption]}
      trailing={<Badge label={status.label} tone={status.tone} />}
      hasChevron={onPress !== undefined}
      aria-label={`${title}: ${status.label}`}
      accessibilityHint={status.caption}
      onPress={onPress}
    />
  );
}

/** The Settings rows for the notification permission and, on Android, for exact alarms. */
export function NotificationStatusRows(): ReactElement {
  const permission = useAppStore((state) => state.notificationPermission ?? 'undetermined');
  const exactAlarmPermission = useAppStore((state) => state.exactAlarmPermission);
  const { openSystemSettings } = useServices();
  const { requestNotificationPermission, requestExactAlarmPermission } = useActions();
  const runAction = useRunAction();

  return (
    <>
      <PermissionRow
        title="Notifications"
        icon="notifications-outline"
        status={NOTIFICATION_STATUSES[permission]}
        onPress={() =>
          runAction(permission === 'undetermined' ? requestNotificationPermission : openSystemSettings)
        }
      />
      {permission === 'granted' && exactAlarmPermission !== 'notApplicable' && (
        <PermissionRow
          title="On-time reminders"
          icon="alarm-outline"
          status={EXACT_ALARM_STATUSES[exactAlarmPermission]}
          onPress={
            exactAlarmPermission === 'denied' ? () => runAction(requestExactAlarmPermission) : undefined
          }
        />
      )}
    </>
  );
}
