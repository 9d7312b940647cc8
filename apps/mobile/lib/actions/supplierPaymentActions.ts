import { splitSupplierPayment, type SupplierBalance } from '@lintel/budget';

import type { Item } from '../api/generated/client';
import type { ActionContext } from './actionContext';
import { buildOverlappingPaymentEdits, type PaymentInput } from './paymentEdits';
import { saveReversibleEdits, type Undo } from './reversibleEdits';

export type SupplierPaymentInput = Pick<PaymentInput, 'amountMinor' | 'date'>;

export interface SupplierPaymentActions {
  /** Splits the amount over the supplier's items, and records each share as an ordinary payment. */
  paySupplier(supplier: SupplierBalance<Item>, input: SupplierPaymentInput): Promise<Undo>;
}

export function createSupplierPaymentActions(context: ActionContext): SupplierPaymentActions {
  return {
    async paySupplier(supplier, { amountMinor: totalMinor, date }) {
      const { tables } = context.store.getState();
      const shares = splitSupplierPayment(supplier, totalMinor, (item) =>
        tables.payment.listChildren(item.id),
      );
      const edits = shares.flatMap(({ item, amountMinor, overlapMinor }) => {
        const input: PaymentInput = { kind: 'payment', status: 'paid', amountMinor, date, note: '' };
        return buildOverlappingPaymentEdits(context, item.id, input, overlapMinor);
      });
      return saveReversibleEdits(context, edits);
    },
  };
}
