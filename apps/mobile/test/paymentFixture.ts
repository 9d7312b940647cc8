import { calculateItemForecast } from '@lintel/budget';

import type { NewItemInput } from '../lib/actions/itemActions';
import type { PaymentInput } from '../lib/actions/paymentEdits';
import { selectItemPayments } from '../lib/store/paymentSelectors';
import { createKitchenApp } from './appFixture';

export const TODAY = '2027-01-08';
export const DEPOSIT: PaymentInput = {
  kind: 'payment',
  amountMinor: 150_000,
  date: '2027-01-04',
  status: 'paid',
  note: 'Deposit',
};
export const BALANCE: PaymentInput = {
  kind: 'payment',
  amountMinor: 235_000,
  date: '2027-01-22',
  status: 'scheduled',
  note: 'Balance',
};
export const REFUND: PaymentInput = {
  kind: 'refund',
  amountMinor: 2000,
  date: TODAY,
  status: 'paid',
  note: '',
};
export const BOUGHT_TILE: NewItemInput = {
  kind: 'material',
  title: 'Tile',
  status: 'done',
  actualMinor: null,
  quantity: 4,
  unitPriceMinor: 2550,
};

/** Returns an app at noon on `TODAY` with one item: by default "Wiring", budget 3,200 and actual 3,850. */
export async function createPaymentApp(payments: PaymentInput[] = [], fields: Partial<NewItemInput> = {}) {
  jest.setSystemTime(new Date(`${TODAY}T12:00`));
  const app = await createKitchenApp();
  const itemId = await app.addItem({
    title: 'Wiring',
    budgetMinor: 320_000,
    actualMinor: 385_000,
    ...fields,
  });
  for (const payment of payments) await app.actions.createPayment(itemId, payment);
  await app.actions.requestSync();

  const listPayments = () => selectItemPayments(app.getState(), itemId);
  const getForecast = () => calculateItemForecast(app.getItem(itemId), listPayments());
  return { ...app, itemId, listPayments, getForecast };
}
