import { getDecimalSeparator } from './locale';
import { parseDecimal, type ParseErrorCode } from './parseDecimal';

export const MAX_QUANTITY = 999_999_999;
export const QUANTITY_DECIMAL_PLACES = 3;

type QuantityResult = { ok: true; quantity: number } | { ok: false; errorCode: ParseErrorCode };

export function parseQuantity(text: string, { locale }: { locale: string }): QuantityResult {
  const result = parseDecimal(text, {
    locale,
    maxDecimalPlaces: QUANTITY_DECIMAL_PLACES,
    allowCurrencyLabel: false,
  });
  if (!result.ok) return result;
  if (result.value.lt(0)) return { ok: false, errorCode: 'negative' };
  if (result.value.gt(MAX_QUANTITY)) return { ok: false, errorCode: 'too_large' };
  return { ok: true, quantity: result.value.toNumber() };
}

/** Returns text for a label or an editable field: no grouping or trailing zeros. */
export function formatQuantity(quantity: number, { locale }: { locale: string }): string {
  return String(quantity).replace('.', getDecimalSeparator(locale));
}
