import type { ReminderReconciler } from '../reminders/reminderReconciler';
import type { ActionContext } from './actionContext';

export interface ReminderActions {
  /** Shows the system's prompt, unless the user has already answered it. */
  requestNotificationPermission(): Promise<void>;
  requestExactAlarmPermission(): Promise<void>;
  /** A failure is in the store's `hasReminderFailure`. */
  reconcileReminders(): Promise<void>;
}

export function createReminderActions(
  { services }: ActionContext,
  reminders: ReminderReconciler,
): ReminderActions {
  return {
    async requestNotificationPermission() {
      await services.notifier.requestPermission();
      await reminders.requestReconcile();
    },
    async requestExactAlarmPermission() {
      await services.notifier.requestExactAlarmPermission();
      await reminders.requestReconcile();
    },
    reconcileReminders: () => reminders.requestReconcile(),
  };
}
