import { hasConcept, type HeaderMeaning } from './headerMeaning';
import type { Column, RoleAssignment } from './roleAssignment';
import { AMOUNT_QUESTION_ROLES, type AmountQuestion, type ImportOptions } from './types';

/** Null is the meaning of a missing or unknown header. */
const AMBIGUOUS_MEANINGS: readonly (HeaderMeaning | null)[] = ['total', 'cost', 'price', 'date', null];
const PLANNING_CONCEPTS = ['budget', 'schedule', 'prospective'] as const;

/** Returns whether the column has values and its header says neither "planned" nor "spent". */
function isAmbiguousColumn({ header, meaning, contentType }: Column): boolean {
  return (
    contentType !== 'empty' &&
    AMBIGUOUS_MEANINGS.includes(meaning) &&
    !PLANNING_CONCEPTS.some((concept) => hasConcept(header, concept))
  );
}

/** `assignment` holds the guessed roles, in which a sheet's only amount is the budget unless its header says otherwise. */
export function findAmountQuestion(
  assignment: RoleAssignment,
  { columnIndexes = {}, amountAnswer }: ImportOptions,
): AmountQuestion | null {
  if (AMOUNT_QUESTION_ROLES.some((role) => columnIndexes[role] !== undefined)) return null;
  if (assignment.hasRole('actual', 'unitPrice', 'unitBudget', 'paid', 'paidDate')) return null;

  const amountColumns = assignment.listAssigned('budget');
  const dateColumn =
    assignment.listAssigned('dueDate')[0] ??
    assignment.listUnassigned(null).find(({ contentType }) => contentType === 'date');
  if (amountColumns.length === 0 || !dateColumn) return null;
  if (!amountColumns.every(isAmbiguousColumn) || !isAmbiguousColumn(dateColumn)) return null;
  return {
    amountColumnIndexes: amountColumns.map((column) => column.columnIndex),
    dateColumnIndex: dateColumn.columnIndex,
    answer: amountAnswer ?? null,
  };
}
