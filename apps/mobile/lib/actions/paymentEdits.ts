import { buildCreateEdit, type EditDraft } from '../store/edits';
import type { FieldsOf } from '../store/entities';
import type { ActionContext } from './actionContext';

/** The fields of a payment that the user enters. */
export type PaymentInput = Omit<FieldsOf<'payment'>, 'itemId' | 'createdAt'>;

export function buildPaymentCreateEdit(
  { services, getTimestamp }: ActionContext,
  itemId: string,
  input: PaymentInput,
): EditDraft {
  return buildCreateEdit('payment', services.createId(), { ...input, itemId, createdAt: getTimestamp() });
}
