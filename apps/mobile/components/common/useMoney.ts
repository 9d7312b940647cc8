import { formatAmount, formatVariance, type MoneyFormat } from '@lintel/budget';

import { useAppStore, useServices } from '../app/runtimeContext';

export interface Money extends MoneyFormat {
  formatAmount(amountMinor: number): string;
  formatVariance(varianceMinor: number): string;
}

/** Returns the user's currency and locale, with the formatters bound to them. */
export function useMoney(): Money {
  const { locale, defaultCurrency } = useServices();
  const currency = useAppStore((state) => state.account?.user.currency ?? defaultCurrency);
  const format = { currency, locale };
  return {
    ...format,
    formatAmount: (amountMinor) => formatAmount(amountMinor, format),
    formatVariance: (varianceMinor) => formatVariance(varianceMinor, format),
  };
}
