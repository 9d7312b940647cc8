import { useRef } from 'react';

/**
 * Returns a function that runs its task unless an earlier one is still running. A busy button is not
 * enough against a double tap, because the second tap can arrive before the button re-renders.
 */
export function useSingleFlight(): (task: () => Promise<unknown>) => Promise<void> {
  const isRunning = useRef(false);
  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await task().finally(() => {
      isRunning.current = false;
    });
  };
}
