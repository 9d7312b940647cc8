import Big from 'big.js';
import { getCurrencyExponent } from '../money/currency';
import { ENTITIES, type EntityName, type Fields } from './entities';

function shiftAmounts(fields: Fields, moneyFields: readonly string[], exponentShift: number): Fields {
  const result = { ...fields };
  for (const field of moneyFields) {
    const amountMinor = fields[field];
    if (typeof amountMinor !== 'number') continue;
    result[field] = Big(10).pow(exponentShift).times(amountMinor).round(0, Big.roundHalfUp).toNumber();
  }
  return result;
}

/** Returns `fields` with each amount at the same face value in `toCurrency`, rounded half up. */
export function rescaleFields(
  entity: EntityName,
  fields: Fields,
  fromCurrency: string,
  toCurrency: string,
): Fields {
  const exponentShift = getCurrencyExponent(toCurrency) - getCurrencyExponent(fromCurrency);
  if (exponentShift === 0) return fields;

  const { moneyFields = [], nestedMoneyFields = {} } = ENTITIES[entity];
  const result = shiftAmounts(fields, moneyFields, exponentShift);
  for (const [field, elementMoneyFields] of Object.entries(nestedMoneyFields)) {
    const elements = fields[field];
    if (!Array.isArray(elements)) continue;
    result[field] = elements.map((element: Fields) =>
      shiftAmounts(element, elementMoneyFields, exponentShift),
    );
  }
  return result;
}
