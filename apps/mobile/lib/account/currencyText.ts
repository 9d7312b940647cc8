import {
  formatAmount,
  getCurrencyExponent,
  hasItemActual,
  listCurrencies,
  MAX_AMOUNT_MINOR,
  type MoneyFormat,
} from '@lintel/budget';

import type { Item } from '../api/generated/client';

const EXAMPLE_FACE_VALUE = 1_000;

/** Returns "US Dollar (USD)". */
export function formatCurrencyName(code: string): string {
  const currency = listCurrencies().find((candidate) => candidate.code === code);
  return currency ? `${currency.name} (${code})` : code;
}

function formatExampleAmount(currency: string, locale: string): string {
  return formatAmount(EXAMPLE_FACE_VALUE * 10 ** getCurrencyExponent(currency), { currency, locale });
}

function describeRounding(oldCurrency: string, newCurrency: string): string {
  const exponent = getCurrencyExponent(newCurrency);
  if (exponent > getCurrencyExponent(oldCurrency)) {
    return `${newCurrency} has more decimal places, so amounts may be rounded if you switch back.`;
  }
  const precision = exponent === 0 ? 'whole numbers' : `${exponent} decimal places`;
  return `Amounts will be rounded to ${precision}, and switching back won’t undo that.`;
}

function describeErasure(format: MoneyFormat): string {
  const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
  return `Anything you deleted that has an amount over ${maximum} will be erased for good, with everything in it.`;
}

/** Returns what the user must know before confirming a change of currency. */
export function describeCurrencyChange(oldCurrency: string, newCurrency: string, locale: string): string {
  const example = `${formatExampleAmount(oldCurrency, locale)} becomes ${formatExampleAmount(newCurrency, locale)}`;
  const summary = `No exchange rate is applied: ${example}.`;
  const exponentShift = getCurrencyExponent(newCurrency) - getCurrencyExponent(oldCurrency);
  if (exponentShift === 0) return summary;
  return [
    summary,
    describeRounding(oldCurrency, newCurrency),
    ...(exponentShift > 0 ? [describeErasure({ currency: newCurrency, locale })] : []),
    'You’ll need to sign in again on your other devices.',
  ].join('\n\n');
}

function describeOversizedHistory(item: Item): string {
  const instruction = `The price history of “${item.title}” has such an amount. Tap each change to or from it and choose Delete from history.`;
  return hasItemActual(item)
    ? instruction
    : `${instruction} Give the item an actual cost to see its history.`;
}

/** `historyItem` is an item whose price history is above the maximum, which lowering its price does not fix. */
export function describeAmountTooLarge(format: MoneyFormat, historyItem: Item | undefined): string {
  const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
  const summary = `Nothing was changed. One of your amounts would be over the limit of ${maximum}. Lower or delete every such amount, then try again.`;
  return historyItem ? `${summary}\n\n${describeOversizedHistory(historyItem)}` : summary;
}
