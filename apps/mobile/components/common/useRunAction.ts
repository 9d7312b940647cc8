import { LimitReachedError } from '../../lib/actions/freeLimits';
import { usePurchaseSheet } from '../premium/usePurchaseSheet';
import { useToast } from '../ui';
import { describeError } from './describeError';

/** Resolves to whether `action` succeeded, and never rejects. */
type RunAction = (action: () => unknown) => Promise<boolean>;

/**
 * Every action that a screen starts goes through the returned function, so no failure is silent.
 * An action that reaches a free limit opens the purchase sheet, and runs again after a purchase.
 */
export function useRunAction(): RunAction {
  const openPurchaseSheet = usePurchaseSheet();
  const showToast = useToast();

  async function runWithPurchaseOffer(action: () => unknown): Promise<boolean> {
    try {
      await action();
    } catch (error) {
      if (!(error instanceof LimitReachedError)) throw error;
      if (!(await openPurchaseSheet(error.limit))) return false;
      await action();
    }
    return true;
  }

  return (action) =>
    runWithPurchaseOffer(action).catch((error: unknown) => {
      showToast(describeError(error));
      return false;
    });
}
