import { CoalescedTask } from '../async/coalescedTask';

/** Lets a burst of edits share one push. */
const EDIT_DELAY_MS = 300;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/**
 * Returns the time until the next sync. `random`, from 0 to 1, spreads the retries of devices that
 * all lost the server at the same moment.
 */
export function calculateSyncDelay(failureCount: number, random: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + random / 2);
}

/** Runs one sync at a time: on request, after an edit, periodically, and with backoff after a failure. */
export class SyncScheduler {
  private readonly task = new CoalescedTask(() => this.runRequestedSync());
  private editTimer: Timer;
  private pollTimer: Timer;
  private failureCount = 0;
  private isForeground = true;
  private isStopped = false;

  /** `attemptSync` resolves to whether it succeeded, and never rejects. */
  constructor(private readonly attemptSync: () => Promise<boolean>) {}

  /** Resolves to the success of a sync that starts after this call. Waiting callers share one sync. */
  requestSync(): Promise<boolean> {
    return this.task.requestRun();
  }

  scheduleSyncAfterEdit(): void {
    clearTimeout(this.editTimer);
    if (!this.isStopped) this.editTimer = setTimeout(() => void this.requestSync(), EDIT_DELAY_MS);
  }

  /** Also syncs on leaving the foreground, to send the queue before the system suspends the app. */
  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    void this.requestSync();
  }

  stop(): void {
    this.isStopped = true;
    this.clearTimers();
  }

  private async runRequestedSync(): Promise<boolean> {
    if (this.isStopped) return false;
    this.clearTimers();
    const hasSucceeded = await this.attemptSync();
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    if (this.isForeground && !this.isStopped) {
      const delayMs = calculateSyncDelay(this.failureCount, Math.random());
      this.pollTimer = setTimeout(() => void this.requestSync(), delayMs);
    }
    return hasSucceeded;
  }

  private clearTimers(): void {
    clearTimeout(this.editTimer);
    clearTimeout(this.pollTimer);
  }
}
