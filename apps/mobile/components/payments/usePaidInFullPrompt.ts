import { calculateFinalBalance, calculateItemForecast, hasItemActual } from '@lintel/budget';

import type { Item } from '../../lib/api/generated/client';
import { selectHasRecordedPayments, selectItemPayments } from '../../lib/store/paymentSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { useConfirm } from '../ui';

/**
 * The returned function asks whether a completed item's balance has been paid. It resolves to false
 * without asking when there is no balance, or when the user does not record payments.
 */
export function usePaidInFullPrompt(): (item: Item) => Promise<boolean> {
  const { store } = useRuntime();
  const confirm = useConfirm();
  const money = useMoney();

  return async (item) => {
    const state = store.getState();
    const payments = selectItemPayments(state, item.id);
    const balanceMinor = calculateFinalBalance({ ...item, status: 'done' }, payments);
    if (balanceMinor === 0 || !selectHasRecordedPayments(state)) return false;

    const { forecastMinor } = calculateItemForecast(item, payments);
    const balanceText = `“${item.title}” is ${item.kind === 'task' ? 'done' : 'bought'}, with ${money.formatAmount(balanceMinor)}`;
    return confirm({
      title: 'Has it been paid?',
      message: hasItemActual(item)
        ? `${balanceText} still owed.`
        : `${balanceText} still estimated. Paying in full makes ${money.formatAmount(forecastMinor)} its actual cost.`,
      confirmLabel: 'Paid in full',
      cancelLabel: 'Not yet',
    });
  };
}
