import { HEADER_PATTERNS, type HeaderConcept } from '../vocabulary/headerPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import type { ColumnRole } from './types';

/** Beyond the roles, these are headers whose role depends on the other columns, or that have none. */
export type HeaderMeaning =
  ColumnRole | 'description' | 'section' | 'total' | 'price' | 'cost' | 'date' | 'derived' | 'ancillary';

const MAX_HEADER_LENGTH = 60;
const CAMEL_CASE_BOUNDARY = /([a-z]{2})([A-Z][a-z]{2})/g;

/** Each rule is a meaning, then the concepts that must all occur in the header. Likeliest first. */
const MEANING_RULES: readonly [HeaderMeaning, ...HeaderConcept[]][] = [
  ['ancillary', 'ancillary'],
  ['paid', 'paidBalance'],
  ['derived', 'derived'],
  ['notes', 'notes'],
  ['dueDate', 'due', 'date'],
  ['dueDate', 'due', 'paid'],
  ['paidDate', 'paid', 'date'],
  ['unitBudget', 'budget', 'perUnit'],
  ['unitPrice', 'unitPrice'],
  ['unitPrice', 'price', 'perUnit'],
  ['unitPrice', 'cost', 'perUnit'],
  ['quantity', 'quantity'],
  ['date', 'date'],
  ['supplier', 'supplier', 'paid'],
  ['paid', 'paid'],
  ['kind', 'kind'],
  ['budget', 'budget'],
  ['actual', 'actual'],
  ['total', 'total'],
  ['price', 'price'],
  ['cost', 'cost'],
  ['total', 'withTax'],
  ['dueDate', 'due'],
  ['supplier', 'supplier'],
  ['status', 'status'],
  ['unit', 'unit'],
  ['reminder', 'reminder'],
  ['checklist', 'checklist'],
  ['home', 'home'],
  ['section', 'section'],
  ['title', 'title'],
  ['project', 'project'],
  ['description', 'description'],
];

const THOUSANDS_LABEL =
  /(?:^|[\s([])(?:[kt][€$£]|[€$£]k|[kt]eur|tchf|tkr|[€$£]'?000s?|in thousands)(?:$|[\s)\]])|千[円元]/i;
const TEN_THOUSANDS_LABEL = /[万萬][円元]|만 ?원/;

/** Returns the factor that a header such as "Budget (k€)" applies to the amounts below it. */
export function getHeaderMultiplier(header: string): number {
  if (TEN_THOUSANDS_LABEL.test(header)) return 10_000;
  return THOUSANDS_LABEL.test(header) ? 1000 : 1;
}

export function hasConcept(header: string, concept: HeaderConcept): boolean {
  return HEADER_PATTERNS[concept].test(normalizePhrase(header));
}

/** Returns the possible meanings of `header`, likeliest first. */
export function listHeaderMeanings(header: string): HeaderMeaning[] {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
  // "% of budget" is no amount, but "Total incl. 20% VAT" is.
  if (header.includes('%') && !/\d ?%/.test(header)) return ['ancillary'];
  // "Paid to date" is an amount.
  const phrase = normalizePhrase(header.replace(CAMEL_CASE_BOUNDARY, '$1 $2')).replace(' to date', '');
  return MEANING_RULES.filter(([, ...concepts]) =>
    concepts.every((concept) => HEADER_PATTERNS[concept].test(phrase)),
  ).map(([meaning]) => meaning);
}
