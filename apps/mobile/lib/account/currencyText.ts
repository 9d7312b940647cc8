import {
  formatAmount,
  getCurrencyExponent,
  listCurrencies,
  MAX_AMOUNT_MINOR,
  type MoneyFormat,
} from '@lintel/budget';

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

/** Returns what the user must know before confirming a change of currency. */
export function describeCurrencyChange(oldCurrency: string, newCurrency: string, locale: string): string {
  const example = `${formatExampleAmount(oldCurrency, locale)} becomes ${formatExampleAmount(newCurrency, locale)}`;
  const summary = `No exchange rate is applied: ${example}.`;
  if (getCurrencyExponent(oldCurrency) === getCurrencyExponent(newCurrency)) return summary;
  return [
    summary,
    describeRounding(oldCurrency, newCurrency),
    'You’ll need to sign in again on your other devices.',
  ].join('\n\n');
}

/** The server also rescales deleted records and price changes, which the user may not think of. */
export function describeAmountTooLarge(format: MoneyFormat): string {
  const maximum = formatAmount(MAX_AMOUNT_MINOR, format);
  return `Nothing was changed. One of your amounts would be over the limit of ${maximum}. It may be a current amount, one in something you deleted, or an earlier price in an item’s price history.`;
}
