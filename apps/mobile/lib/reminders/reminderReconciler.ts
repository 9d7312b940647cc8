import { shallow } from 'zustand/vanilla/shallow';

import { CoalescedTask } from '../async/coalescedTask';
import type { Reminder, ScheduledReminder } from '../services/notifier';
import type { Services, Unsubscribe } from '../services/services';
import type { AppState, AppStore } from '../store/appStore';
import { listExpectedReminders } from './expectedReminders';
import { planReminders } from './reminderPlan';

/** Until the download is complete, a record that is missing from the local copy may still exist. */
function isAwaitingDownload(state: AppState, { id, itemId }: ScheduledReminder): boolean {
  if (state.account === null || state.lastSyncedAt !== null) return false;
  const isPaymentMissing = id !== itemId && !state.tables.payment.getRecord(id);
  return isPaymentMissing || !state.tables.item.getRecord(itemId);
}

/** Keeps the system's scheduled notifications equal to the reminders that the records define. */
export class ReminderReconciler {
  /**
   * What this process has scheduled, by id. The system's list is not proof of an alarm: after a
   * force stop, Android still lists the requests whose alarms it has dropped.
   */
  private readonly confirmedReminders = new Map<string, Reminder>();
  private readonly task = new CoalescedTask(() => this.attemptReconcile());

  constructor(
    private readonly services: Pick<Services, 'notifier' | 'getTime' | 'locale'>,
    private readonly store: AppStore,
  ) {}

  /** Reconciles after the launch, each sync and each change to the records, the end of a session included. */
  subscribeToStore(): Unsubscribe {
    return this.store.subscribe((state, previousState) => {
      const hasLaunched = state.launchStatus !== previousState.launchStatus;
      const hasSynced = previousState.isSyncing && !state.isSyncing;
      if (hasLaunched || hasSynced || state.tables !== previousState.tables) void this.requestReconcile();
    });
  }

  /** Resolves after a run that starts after this call, and never rejects. Waiting callers share one run. */
  requestReconcile(): Promise<void> {
    return this.task.requestRun();
  }

  private async attemptReconcile(): Promise<void> {
    // Before the local copy has loaded, the store looks signed out.
    if (this.store.getState().launchStatus !== 'ready') return;
    const hasReminderFailure = !(await this.reconcileReminders().catch(() => false));
    if (hasReminderFailure !== this.store.getState().hasReminderFailure)
      this.store.setState({ hasReminderFailure });
  }

  /** Resolves to whether every change succeeded. A failed change is retried by the next run. */
  private async reconcileReminders(): Promise<boolean> {
    const { notifier, getTime, locale } = this.services;
    // These native calls come first so that the edit that caused this run renders before the scan.
    const [scheduledReminders] = await Promise.all([notifier.listScheduled(), this.refreshPermissions()]);
    const state = this.store.getState();
    const { upcomingReminders, obsoleteReminders } = planReminders(
      listExpectedReminders(state, locale),
      scheduledReminders,
      getTime(),
    );

    // Cancelling first keeps the pending count under the iOS limit.
    const cancellableReminders = obsoleteReminders.filter((reminder) => !isAwaitingDownload(state, reminder));
    const cancelResults = await Promise.allSettled(
      cancellableReminders.map(({ id }) => this.cancelReminder(id)),
    );
    if (state.account === null) await notifier.dismissDelivered();

    const scheduledIds = new Set(scheduledReminders.map(({ id }) => id));
    const isOutdated = (reminder: Reminder): boolean =>
      !scheduledIds.has(reminder.id) || !shallow(this.confirmedReminders.get(reminder.id), reminder);
    const outdatedReminders =
      state.notificationPermission === 'granted' ? upcomingReminders.filter(isOutdated) : [];
    const scheduleResults = await Promise.allSettled(
      outdatedReminders.map((reminder) => this.scheduleReminder(reminder)),
    );

    return [...cancelResults, ...scheduleResults].every(({ status }) => status === 'fulfilled');
  }

  private async refreshPermissions(): Promise<void> {
    const { notifier } = this.services;
    const [notificationPermission, exactAlarmPermission] = await Promise.all([
      notifier.getPermission(),
      notifier.getExactAlarmPermission(),
    ]);
    const state = this.store.getState();
    if (
      notificationPermission === state.notificationPermission &&
      exactAlarmPermission === state.exactAlarmPermission
    )
      return;
    // An alarm that was set before exact alarms were granted stays inexact until it is set again.
    this.confirmedReminders.clear();
    this.store.setState({ notificationPermission, exactAlarmPermission });
  }

  private async scheduleReminder(reminder: Reminder): Promise<void> {
    const { id, itemId, title, body, fireAt } = reminder;
    await this.services.notifier.schedule(itemId, title, new Date(fireAt), { reminderId: id, body });
    this.confirmedReminders.set(id, reminder);
  }

  private async cancelReminder(reminderId: string): Promise<void> {
    this.confirmedReminders.delete(reminderId);
    await this.services.notifier.cancel(reminderId);
  }
}
