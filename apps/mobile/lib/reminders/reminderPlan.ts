import type { Reminder, ScheduledReminder } from '../services/notifier';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

export interface ReminderPlan {
  /** The earliest future reminders: what the system should hold. */
  upcomingReminders: Reminder[];
  /** What the system holds and should not. */
  obsoleteReminders: ScheduledReminder[];
}

/** Runs after every edit. Sorting only the times is several times faster than sorting every reminder. */
function listEarliestReminders(reminders: readonly Reminder[]): Reminder[] {
  const sortedTimes = new Float64Array(reminders.map(({ fireAt }) => fireAt)).sort();
  const cutoffTime = sortedTimes[MAX_SCHEDULED_REMINDERS - 1] ?? Infinity;
  return reminders
    .filter(({ fireAt }) => fireAt <= cutoffTime)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

export function planReminders(
  expectedReminders: readonly Reminder[],
  scheduledReminders: readonly ScheduledReminder[],
  now: number,
): ReminderPlan {
  const upcomingReminders = listEarliestReminders(expectedReminders.filter(({ fireAt }) => fireAt > now));

  // An inexact Android alarm stays pending past its time, and will still be delivered.
  const scheduledTimes = new Map(scheduledReminders.map(({ id, fireAt }) => [id, fireAt]));
  const lateReminders = expectedReminders.filter(
    ({ id, fireAt }) => fireAt <= now && scheduledTimes.get(id) === fireAt,
  );

  const retainedIds = new Set([...upcomingReminders, ...lateReminders].map(({ id }) => id));
  return {
    upcomingReminders,
    obsoleteReminders: scheduledReminders.filter(({ id }) => !retainedIds.has(id)),
  };
}
