/** Runs a task on request, one run at a time. The requests made during a run share the next one. */
export class CoalescedTask<Result> {
  private lastRun: Promise<unknown> = Promise.resolve();
  private waitingRun: Promise<Result> | null = null;

  /** `runTask` must never reject. */
  constructor(private readonly runTask: () => Promise<Result>) {}

  /** Resolves to the result of a run that starts after this call. */
  requestRun(): Promise<Result> {
    this.waitingRun ??= this.lastRun.then(() => {
      this.waitingRun = null;
      return this.runTask();
    });
    this.lastRun = this.waitingRun;
    return this.waitingRun;
  }

  /** Resolves when the runs requested so far have ended. */
  async waitUntilIdle(): Promise<void> {
    await this.lastRun;
  }
}
