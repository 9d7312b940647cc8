import type { Reminder, ScheduledReminder } from '../services/notifier';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

export interface ReminderPlan {
  /** The earliest future reminders: what the system should hold. */
  upcoming: Reminder[];
  /** What the system holds and should not. */
  obsolete: ScheduledReminder[];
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
  expected: readonly Reminder[],
  scheduled: readonly ScheduledReminder[],
  now: number,
): ReminderPlan {
  const upcoming = listEarliestReminders(expected.filter(({ fireAt }) => fireAt > now));

  // An inexact Android alarm stays pending past its time, and will still be delivered.
  const scheduledTimes = new Map(scheduled.map(({ id, fireAt }) => [id, fireAt]));
  const late = expected.filter(({ id, fireAt }) => fireAt <= now && scheduledTimes.get(id) === fireAt);

  const retainedIds = new Set([...upcoming, ...late].map(({ id }) => id));
  return { upcoming, obsolete: scheduled.filter(({ id }) => !retainedIds.has(id)) };
}
