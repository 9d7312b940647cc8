import type { SliceOptions } from '@lintel/slices';
import { useEffect, useRef, useState } from 'react';

interface SlicedTask {
  /** The fraction complete, or null while no task runs. */
  progress: number | null;
  /** Resolves to null if the task is cancelled, which unmounting also does. */
  runTask<Result>(task: (options: SliceOptions) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
}

export function useSlicedTask(): SlicedTask {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress,
    cancelTask: () => controller.current?.abort(),
    runTask(task) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      setProgress(0);
      return task({ signal, onProgress: setProgress })
        .catch((error: unknown) => (signal.aborted ? null : Promise.reject(error)))
        .finally(() => setProgress(null));
    },
  };
}
