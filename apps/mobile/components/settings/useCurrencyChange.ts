import { useNavigation } from 'expo-router';
import { useState } from 'react';

import {
  describeAmountTooLarge,
  describeCurrencyChange,
  formatCurrencyName,
} from '../../lib/account/currencyText';
import { ApiError } from '../../lib/api/apiErrors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { describeError, NEEDS_CONNECTION_MESSAGE } from '../common/describeError';
import { useMoney } from '../common/useMoney';
import { useSingleFlight } from '../forms/useSingleFlight';
import { goBack } from '../navigation/routes';
import { useConfirm, useToast } from '../ui';

interface CurrencyChange {
  /** Asks for confirmation, changes the account's currency and closes the screen. */
  selectCurrency(currency: string): void;
  isChanging: boolean;
  errorMessage: string | null;
}

export function useCurrencyChange(): CurrencyChange {
  const { changeCurrency } = useActions();
  const { currency: currentCurrency, locale } = useMoney();
  const isOnline = useAppStore((state) => state.isOnline);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runOnce = useSingleFlight();
  const [isChanging, setIsChanging] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleSuccess(currency: string, isSynced: boolean): void {
    showToast(
      isSynced ? `Currency changed to ${currency}` : `Amounts will show in ${currency} after the next sync`,
    );
    // The user can leave during the request, and going back then would close another screen.
    if (navigation.isFocused()) goBack();
  }

  function handleFailure(currency: string, error: unknown): void {
    const isAmountTooLarge = error instanceof ApiError && error.code === 'amount_too_large';
    setErrorMessage(isAmountTooLarge ? describeAmountTooLarge({ currency, locale }) : describeError(error));
    setIsChanging(false);
    if (!navigation.isFocused()) showToast('The currency wasn’t changed');
  }

  async function confirmChange(currency: string): Promise<void> {
    setErrorMessage(null);
    const isConfirmed = await confirm({
      title: `Change to ${formatCurrencyName(currency)}?`,
      message: describeCurrencyChange(currentCurrency, currency, locale),
      confirmLabel: 'Change currency',
    });
    if (!isConfirmed) return;
    setIsChanging(true);
    await changeCurrency(currency).then(
      (isSynced) => handleSuccess(currency, isSynced),
      (error: unknown) => handleFailure(currency, error),
    );
  }

  function selectCurrency(currency: string): void {
    if (currency === currentCurrency) return;
    if (isOnline) void runOnce(() => confirmChange(currency));
    else setErrorMessage(NEEDS_CONNECTION_MESSAGE);
  }

  return { selectCurrency, isChanging, errorMessage };
}
