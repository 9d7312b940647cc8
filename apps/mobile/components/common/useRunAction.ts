import { useToast } from '../ui';
import { describeError } from './describeError';

/** Resolves to whether `action` succeeded, and never rejects. */
export type RunAction = (action: () => unknown) => Promise<boolean>;

/** Every action that a screen starts goes through the returned function, so no failure is silent. */
export function useRunAction(): RunAction {
  const showToast = useToast();
  return async (action) => {
    try {
      await action();
      return true;
    } catch (error) {
      showToast(describeError(error));
      return false;
    }
  };
}
