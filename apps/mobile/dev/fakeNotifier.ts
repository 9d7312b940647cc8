import type {
  ExactAlarmPermission,
  NotificationPermission,
  Notifier,
  Reminder,
} from '../lib/services/notifier';

interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  exactAlarmPermission: ExactAlarmPermission;
  /** Every accepted `schedule` call, in order. */
  scheduleCalls: Reminder[];
  scheduled: Reminder[];
  delivered: Reminder[];
  /** Delivers a scheduled reminder now, whatever its time. */
  fireReminder(reminderId: string): void;
  /** Delivers every scheduled reminder whose `fireAt` is not after `time`. */
  fireRemindersUntil(time: number): void;
  /** Taps a delivered notification. */
  tapNotification(reminderId: string): void;
}

function getReminder(reminders: Reminder[], reminderId: string): Reminder {
  const reminder = reminders.find(({ id }) => id === reminderId);
  if (!reminder) throw new Error(`No reminder has reminderId ${reminderId}`);
  return reminder;
}

function omitReminder(reminders: Reminder[], reminderId: string): Reminder[] {
  return reminders.filter(({ id }) => id !== reminderId);
}

export function createFakeNotifier(): FakeNotifier {
  const tapListeners = new Set<(itemId: string) => void>();
  let pendingTapItemId: string | null = null;

  const notifier: FakeNotifier = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    exactAlarmPermission: 'notApplicable',
    scheduleCalls: [],
    scheduled: [],
    delivered: [],

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    getExactAlarmPermission: async () => notifier.exactAlarmPermission,
    async requestExactAlarmPermission() {
      notifier.exactAlarmPermission = 'granted';
    },
    async schedule(itemId, title, fireAt, { reminderId = itemId, body = '' } = {}) {
      if (fireAt.getTime() <= Date.now())
        throw new RangeError(`fireAt ${fireAt.toISOString()} is in the past`);
      const reminder = { id: reminderId, itemId, title, body, fireAt: fireAt.getTime() };
      notifier.scheduleCalls.push(reminder);
      notifier.scheduled = [...omitReminder(notifier.scheduled, reminderId), reminder];
      return reminderId;
    },
    async cancel(reminderId) {
      notifier.scheduled = omitReminder(notifier.scheduled, reminderId);
    },
    listScheduled: async () => notifier.scheduled,
    async dismissDelivered() {
      notifier.delivered = [];
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      if (pendingTapItemId !== null) listener(pendingTapItemId);
      pendingTapItemId = null;
      return () => void tapListeners.delete(listener);
    },

    fireReminder(reminderId) {
      notifier.delivered.push(getReminder(notifier.scheduled, reminderId));
      notifier.scheduled = omitReminder(notifier.scheduled, reminderId);
    },
    fireRemindersUntil(time) {
      for (const { id, fireAt } of notifier.scheduled) {
        if (fireAt <= time) notifier.fireReminder(id);
      }
    },
    tapNotification(reminderId) {
      const { itemId } = getReminder(notifier.delivered, reminderId);
      notifier.delivered = omitReminder(notifier.delivered, reminderId);
      if (tapListeners.size === 0) pendingTapItemId = itemId;
      for (const listener of tapListeners) listener(itemId);
    },
  };
  return notifier;
}
