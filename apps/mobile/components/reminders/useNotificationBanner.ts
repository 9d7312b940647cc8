import type { AppState } from '../../lib/store/appStore';
import { selectHasOpenDueDate, selectHasOpenReminder } from '../../lib/store/reminderSelectors';
import { useActions, useAppStore, useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import type { BannerProps } from '../ui';

function selectReminderProblem(state: AppState): 'denied' | 'undetermined' | 'failure' | null {
  switch (state.notificationPermission) {
    case 'denied':
      return selectHasOpenDueDate(state) ? 'denied' : null;
    // A reminder that was set on another device has caused no prompt on this one.
    case 'undetermined':
      return selectHasOpenReminder(state) ? 'undetermined' : null;
    default:
      return state.hasReminderFailure && selectHasOpenReminder(state) ? 'failure' : null;
  }
}

/** Returns the banner that says why reminders will not arrive, or null when nothing prevents them. */
export function useNotificationBanner(): BannerProps | null {
  const problem = useAppStore(selectReminderProblem);
  const { openSystemSettings } = useServices();
  const { requestNotificationPermission, reconcileReminders } = useActions();
  const runAction = useRunAction();

  switch (problem) {
    case 'denied':
      return {
        tone: 'warning',
        icon: 'notifications-off-outline',
        message: 'Notifications are off, so you won’t get reminders.',
        actionLabel: 'Open settings',
        onAction: () => runAction(openSystemSettings),
      };
    case 'undetermined':
      return {
        tone: 'info',
        icon: 'notifications-outline',
        message: 'Allow notifications to get your reminders on this phone.',
        actionLabel: 'Allow',
        onAction: () => runAction(requestNotificationPermission),
      };
    case 'failure':
      return {
        tone: 'warning',
        icon: 'notifications-off-outline',
        message: 'Some reminders couldn’t be set on this phone.',
        actionLabel: 'Try again',
        onAction: () => runAction(reconcileReminders),
      };
    case null:
      return null;
  }
}
