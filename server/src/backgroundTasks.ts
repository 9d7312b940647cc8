import type { Logger } from 'pino';

/** Tracks work that outlives its request, so that shutdown can wait for it. */
export interface BackgroundTasks {
  /** A rejection of `task` is logged to `logger`. */
  trackTask(task: Promise<void>, logger: Logger): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(): BackgroundTasks {
  const pendingTasks = new Set<Promise<unknown>>();
  return {
    trackTask(task, logger) {
      const pendingTask = task
        .catch((error: unknown) => logger.error({ error }, 'Background task failed'))
        .finally(() => pendingTasks.delete(pendingTask));
      pendingTasks.add(pendingTask);
    },
    async waitUntilIdle() {
      await Promise.all(pendingTasks);
    },
  };
}
