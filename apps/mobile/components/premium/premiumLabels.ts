import type { Tone } from '../../constants/theme';
import type { FreeLimit } from '../../lib/actions/freeLimits';
import { ApiError } from '../../lib/api/apiErrors';
import type { Limits } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { BillingError, type BillingErrorCode } from '../../lib/services/billing';
import { describeError } from '../common/describeError';

export interface PurchaseNotice {
  tone: Tone;
  message: string;
}

const BILLING_NOTICES: Record<BillingErrorCode, PurchaseNotice> = {
  pending: {
    tone: 'info',
    message: 'Your payment is pending. Premium unlocks as soon as the store confirms it.',
  },
  unverified: {
    tone: 'warning',
    message:
      'Your purchase is safe, but Lintel couldn’t confirm it yet. Try Restore purchase in a moment. You won’t pay twice.',
  },
  network: { tone: 'danger', message: 'Couldn’t reach the store. Check your connection and try again.' },
  unavailable: {
    tone: 'danger',
    message:
      'Purchases aren’t available right now. Check that this phone is signed in to its store and allows them.',
  },
  failed: { tone: 'danger', message: 'The store couldn’t complete that. Please try again.' },
};

const REFUSAL_MESSAGES: Partial<Record<string, string>> = {
  purchase_owned_by_another_account:
    'This purchase belongs to another Lintel account. Sign in to that account to use Premium.',
  purchase_refunded: 'This purchase was refunded, so it no longer unlocks Premium.',
  purchase_invalid: 'Lintel couldn’t verify this purchase. If you were charged, ask the store for a refund.',
};

export function describePurchaseReason(limit: FreeLimit | null, limits: Limits | null): string {
  if (!limit || !limits) return 'Get Lintel Premium';
  const count = limits[limit];
  if (limit === 'aiMessages') return `You’ve used this month’s ${formatCount(count, 'free message')}`;
  const noun = limit === 'homes' ? 'free home' : 'free project';
  return `You’ve used your ${count === 1 ? noun : formatCount(count, noun)}`;
}

export function describeFreePlan({ homes, projects, aiMessages }: Limits): string {
  const messages = formatCount(aiMessages, 'assistant message');
  return `${formatCount(homes, 'home')}, ${formatCount(projects, 'project')} and ${messages} a month`;
}

export function describePurchaseError(error: unknown): PurchaseNotice {
  if (error instanceof BillingError) return BILLING_NOTICES[error.code];
  const refusalMessage = error instanceof ApiError ? REFUSAL_MESSAGES[error.code] : undefined;
  return { tone: 'danger', message: refusalMessage ?? describeError(error) };
}

/** Returns null when the restore unlocked Premium, which has its own toast. */
export function describeRestoreResult({
  isFound,
  wasPremium,
}: {
  isFound: boolean;
  wasPremium: boolean;
}): PurchaseNotice | null {
  if (wasPremium) return { tone: 'success', message: 'Your account already has Premium.' };
  return isFound ? null : { tone: 'info', message: 'No purchase was found for this phone’s store account.' };
}
