import { hasBooleanValues, hasKindValues, isPlaceholder, type ColumnProfile } from './columnProfiles';
import { listHeaderMeanings, type HeaderMeaning } from './headerMeaning';
import { isNumberCell } from './numberCell';

const AMOUNT_MEANINGS: readonly HeaderMeaning[] = [
  'budget',
  'actual',
  'total',
  'price',
  'cost',
  'unitPrice',
  'unitBudget',
  'quantity',
  'paid',
];
const TEXT_MEANINGS: readonly HeaderMeaning[] = ['title', 'description', 'section', 'supplier', 'unit'];

/** Returns the likeliest meaning of `header` that the column's values allow. */
export function findColumnMeaning(header: string, profile: ColumnProfile): HeaderMeaning | null {
  const { contentType, values } = profile;
  const meanings = listHeaderMeanings(header);
  if (contentType === 'empty') return meanings[0] ?? null;
  if (meanings[0] === 'paid' && contentType === 'date') return 'paidDate';
  if (meanings[0] === 'paid' && hasBooleanValues(profile)) return 'paid';

  const hasAmounts =
    contentType !== 'date' && values.some((value) => isNumberCell(value) || isPlaceholder(value));
  const meaning = meanings.find((candidate) => {
    if (candidate === 'kind') return hasKindValues(profile);
    if (candidate === 'section' && hasKindValues(profile)) return false;
    if (TEXT_MEANINGS.includes(candidate)) return contentType !== 'number';
    return !AMOUNT_MEANINGS.includes(candidate) || hasAmounts;
  });
  if (meaning) return meaning;
  // An amount column stays mapped when none of its values can be read, so that each one is reported.
  const hasDigits = contentType === 'text' && values.some((value) => /[\d#]/.test(String(value)));
  return hasDigits ? (meanings.find((candidate) => AMOUNT_MEANINGS.includes(candidate)) ?? null) : null;
}
