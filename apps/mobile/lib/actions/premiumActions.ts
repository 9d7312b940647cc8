import { ApiError } from '../api/apiErrors';
import type { User } from '../api/generated/client';
import { BillingError, type BillingResult, type Buyer } from '../services/billing';
import { selectIsPremium } from '../store/premiumSelectors';
import type { Session } from '../sync/sessionManager';
import type { ActionContext } from './actionContext';
import { assertBelowFreeLimit, type RecordLimit } from './freeLimits';

export interface PremiumActions {
  /** Throws `LimitReachedError` unless the account has room for one more home or project. */
  assertBelowFreeLimit(limit: RecordLimit): void;
  /** Resolves to false when the user cancels the checkout. */
  buyPremium(): Promise<boolean>;
  /** Resolves to whether the store had a purchase. Finding none never ends Premium. */
  restorePremium(): Promise<boolean>;
  /** Completes a purchase that was paid but not verified or not finished. It never rejects. */
  recoverPurchases(): Promise<void>;
}

function createBuyer({ api }: Session, user: User): Buyer {
  return {
    userId: user.id,
    isPremium: user.premium,
    async verifyPurchase(request) {
      try {
        await api.verifyPurchase(request);
      } catch (error) {
        const isPurchaseRefusal = error instanceof ApiError && error.code.startsWith('purchase_');
        if (!isPurchaseRefusal) throw new BillingError('unverified', error);
        throw error.code === 'purchase_pending' ? new BillingError('pending', error) : error;
      }
    },
  };
}

export function createPremiumActions({
  services,
  store,
  sessions,
  getUser,
  assertServerReachable,
}: ActionContext): PremiumActions {
  const { billing } = services;

  async function unlockPremium(request: (buyer: Buyer) => Promise<BillingResult>): Promise<boolean> {
    const session = sessions.getSession();
    const { premium } = await request(createBuyer(session, getUser()));
    if (!premium) return false;
    // The sync resends the edits that a limit rejected. It also ends after any pull from before the
    // purchase, which would overwrite the flag. Setting the flag here covers a failed sync.
    const isSynced = await session.scheduler.requestSync();
    if (!isSynced) await session.localCopy.updateAccount({ user: { ...getUser(), premium } });
    return true;
  }

  return {
    assertBelowFreeLimit: (limit) => assertBelowFreeLimit(store.getState(), limit),
    async buyPremium() {
      // Nobody should pay while the server is unreachable, or after buying on another device.
      await sessions.getSession().scheduler.requestSync();
      if (selectIsPremium(store.getState())) return true;
      assertServerReachable();
      return unlockPremium((buyer) => billing.buy(buyer));
    },
    restorePremium: () => unlockPremium((buyer) => billing.restore(buyer)),
    async recoverPurchases() {
      const { account, isOnline } = store.getState();
      if (!account || !isOnline) return;
      // The store keeps an unfinished purchase, so the next call tries it again.
      await unlockPremium((buyer) => billing.recoverPurchases(buyer)).catch(() => undefined);
    },
  };
}
