import { useState } from 'react';

import type { ExportTaskOptions } from '../../lib/actions/exportActions';
import { useSingleFlight } from '../forms/useSingleFlight';
import type { BannerProps } from '../ui';
import { describeExportError } from './describeExportError';

/** Resolves to a warning if the shared file is incomplete. */
export type ExportTask = (options: ExportTaskOptions) => Promise<string | void>;

interface ExportTaskState {
  /** Null while no task is running. */
  progress: number | null;
  notice: Pick<BannerProps, 'message' | 'tone'> | null;
  runTask: (task: ExportTask) => Promise<void>;
}

/** Calls `onDone` after a task that ends without a warning or an error. */
export function useExportTask(signal: AbortSignal, onDone: () => void): ExportTaskState {
  const [progress, setProgress] = useState<number | null>(null);
  const [notice, setNotice] = useState<ExportTaskState['notice']>(null);
  const runOnce = useSingleFlight();

  function showNotice(message: string, tone: BannerProps['tone']): void {
    // A cancelled task rejects while its sheet is sliding away.
    if (signal.aborted) return;
    setNotice({ message, tone });
    setProgress(null);
  }

  function startTask(task: ExportTask): Promise<void> {
    setProgress(0);
    return task({ onProgress: setProgress, signal }).then(
      (warning) => (warning ? showNotice(warning, 'warning') : onDone()),
      (error: unknown) => showNotice(describeExportError(error), 'danger'),
    );
  }

  return { progress, notice, runTask: (task) => runOnce(() => startTask(task)) };
}
