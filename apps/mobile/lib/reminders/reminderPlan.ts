import type { Reminder, ScheduledReminder } from '../services/notifier';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

export interface ReminderPlan {
  /** The earliest future reminders: what the system should hold. */
  upcoming: Reminder[];
  /** What the system holds and should not. */
  obsolete: ScheduledReminder[];
}

export function planReminders(
  expected: readonly Reminder[],
  scheduled: readonly ScheduledReminder[],
  now: number,
): ReminderPlan {
  const upcoming = expected
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);

  // An inexact Android alarm stays pending past its time, and will still be delivered.
  const scheduledTimes = new Map(scheduled.map(({ id, fireAt }) => [id, fireAt]));
  const late = expected.filter(({ id, fireAt }) => fireAt <= now && scheduledTimes.get(id) === fireAt);

  const retainedIds = new Set([...upcoming, ...late].map(({ id }) => id));
  return { upcoming, obsolete: scheduled.filter(({ id }) => !retainedIds.has(id)) };
}
