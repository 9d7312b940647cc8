import Big from 'big.js';
import { getCurrencyExponent } from '../money/currency';

export function formatMajorUnits(amountMinor: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return Big(amountMinor)
    .div(10 ** exponent)
    .toFixed(exponent);
}

export function convertToMinorUnits(amountMajor: number, currency: string): number {
  const exponent = getCurrencyExponent(currency);
  return Big(amountMajor)
    .times(10 ** exponent)
    .round(0, Big.roundHalfUp)
    .toNumber();
}
