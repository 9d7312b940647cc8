/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Android delivers up to an hour late without it. iOS has no such permission. */
export type ExactAlarmPermission = 'granted' | 'denied' | 'notApplicable';

export interface ScheduledReminder {
  id: string;
  /** The item that a tap opens. */
  itemId: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
}

export interface Reminder extends ScheduledReminder {
  title: string;
  body: string;
}

export interface ScheduleOptions {
  /** Defaults to `itemId`. */
  reminderId?: string;
  body?: string;
}

/** The device's local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  getExactAlarmPermission(): Promise<ExactAlarmPermission>;
  /** Opens the system's screen for exact alarms, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<void>;
  /** Replaces any reminder with the same id, and resolves to that id. Rejects a `fireAt` in the past. */
  schedule(itemId: string, title: string, fireAt: Date, options?: ScheduleOptions): Promise<string>;
  cancel(reminderId: string): Promise<void>;
  listScheduled(): Promise<ScheduledReminder[]>;
  /** Removes the notifications that have already been delivered. */
  dismissDelivered(): Promise<void>;
  /** Also reports, once, a tap made before there was a listener. Returns a function that unsubscribes. */
  addTapListener(listener: (itemId: string) => void): () => void;
}
