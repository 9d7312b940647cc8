import {
  applyPriceOperation,
  formatAmount,
  MAX_AMOUNT_MINOR,
  type MoneyFormat,
  type PriceOperation,
} from '@lintel/budget';
import * as z from 'zod';

import { MAX_PRICE_REASON_LENGTH } from '../../lib/api/fieldLimits';
import { createRequiredAmountSchema, createTextSchema, type FormSchema } from '../forms/fieldSchemas';

export interface PriceChangeValues {
  operation: PriceOperation;
  amountMinor: string;
  reason: string;
}

export interface PriceChangeInput {
  actualMinor: number;
  reason: string;
}

export function createPriceChangeSchema(
  currentMinor: number,
  format: MoneyFormat,
): FormSchema<PriceChangeInput, PriceChangeValues> {
  return z
    .object({
      operation: z.custom<PriceOperation>(),
      amountMinor: createRequiredAmountSchema(format),
      reason: createTextSchema(MAX_PRICE_REASON_LENGTH),
    })
    .transform(({ operation, amountMinor, reason }) => ({
      actualMinor: applyPriceOperation(currentMinor, operation, amountMinor),
      reason,
    }))
    .refine(({ actualMinor }) => actualMinor !== currentMinor, {
      path: ['amountMinor'],
      message: 'That leaves the price as it is.',
    })
    .refine(({ actualMinor }) => actualMinor >= 0, {
      path: ['amountMinor'],
      message: `You can’t take off more than ${formatAmount(currentMinor, format)}.`,
    })
    .refine(({ actualMinor }) => actualMinor <= MAX_AMOUNT_MINOR, {
      path: ['amountMinor'],
      message: `The price can’t be more than ${formatAmount(MAX_AMOUNT_MINOR, format)}.`,
    });
}
