import maxBy from 'lodash/maxBy';

import { hasKindValues, hasStatusValues, isRowCounter } from './columnProfiles';
import { hasConcept } from './headerMeaning';
import { findProductColumns } from './productColumns';
import type { Column, RoleAssignment } from './roleAssignment';
import type { SourceRow } from './sourceRow';
import { COLUMN_ROLES } from './types';

/** An unnamed title is the leftmost text column that has at least this share of the most distinct values. */
const MIN_DISTINCT_FRACTION = 0.8;

/** Among like-named columns, the one with values, revised, with tax included or with a total is the one to import. */
function pickColumn(columns: readonly Column[]): Column | undefined {
  const filledColumns = columns.filter(({ contentType }) => contentType !== 'empty');
  return (
    filledColumns.find(({ header }) => hasConcept(header, 'revised')) ??
    filledColumns.find(({ header }) => hasConcept(header, 'withTax')) ??
    filledColumns.find(({ header }) => hasConcept(header, 'total') && !hasConcept(header, 'subtotal')) ??
    filledColumns[0] ??
    columns[0]
  );
}

function isTextColumn({ contentType }: Column): boolean {
  return contentType === 'text';
}

function isCostComponent({ header, contentType }: Column): boolean {
  return contentType === 'number' && hasConcept(header, 'costComponent');
}

function isInstalment({ header, contentType }: Column): boolean {
  return contentType === 'number' && hasConcept(header, 'instalment') && !hasConcept(header, 'total');
}

function assignTitleRole(assignment: RoleAssignment): void {
  const namedColumns = assignment.listUnassigned('title', 'description');
  const fullestColumn = maxBy(assignment.listUnassigned('title'), ({ values }) => values.length);
  assignment.assignRole('title', fullestColumn?.values.length ? fullestColumn : pickColumn(namedColumns));
  if (!assignment.listUnassigned(null, 'section', 'project').some(isTextColumn)) {
    const notesColumns = assignment.listUnassigned('notes').filter(isTextColumn);
    const detailsColumn = notesColumns.find(({ header }) => hasConcept(header, 'details'));
    assignment.assignRole('title', detailsColumn);
  }
  const countDistinctValues = ({ values }: Column) => new Set(values).size;
  for (const meaning of [null, 'section', 'project', 'supplier', 'notes'] as const) {
    const textColumns = assignment.listUnassigned(meaning).filter(isTextColumn);
    const maxCount = Math.max(...textColumns.map(countDistinctValues));
    assignment.assignRole(
      'title',
      textColumns.find((column) => countDistinctValues(column) >= maxCount * MIN_DISTINCT_FRACTION),
    );
  }
}

function assignNamedRoles(assignment: RoleAssignment): void {
  // "Paid" beside "Deposit" includes the deposit.
  const paidTotalColumns = assignment
    .listUnassigned('paid')
    .filter((column) => column.contentType === 'number' && !isInstalment(column));
  assignment.assignRole('paid', pickColumn(paidTotalColumns));
  for (const role of COLUMN_ROLES) assignment.assignRole(role, pickColumn(assignment.listUnassigned(role)));
  assignment.assignRole('project', pickColumn(assignment.listUnassigned('section')));
  assignment.assignRole('notes', pickColumn(assignment.listUnassigned('description')));
  assignment.assignRole('kind', assignment.listUnassigned(null).find(hasKindValues));
  assignment.assignRole('status', assignment.listUnassigned(null).find(hasStatusValues));
}

/** Assigns the amounts whose header does not say whether they are planned or spent: "Cost", "Total", or none. */
function assignAmountRoles(assignment: RoleAssignment, rows: readonly SourceRow[]): void {
  if (!assignment.hasRole('quantity', 'unitPrice')) {
    const candidates = assignment.listUnassigned('total', 'cost', 'price', null);
    const [quantity, unitPrice, lineTotal] = findProductColumns(candidates, rows);
    assignment.assignRole('quantity', quantity);
    assignment.assignRole('unitPrice', unitPrice);
    assignment.assignRole('actual', lineTotal);
  }
  if (assignment.hasRole('quantity')) {
    const hasLineTotal = assignment.listUnassigned('total').length > 0;
    assignment.assignRole('unitPrice', pickColumn(assignment.listUnassigned('price')));
    if (hasLineTotal) assignment.assignRole('unitPrice', pickColumn(assignment.listUnassigned('cost')));
  }

  const isSpent =
    assignment.hasRole('budget', 'unitBudget', 'unitPrice', 'paid') && !assignment.hasRole('actual');
  assignment.assignRole(
    isSpent ? 'actual' : 'budget',
    pickColumn(assignment.listUnassigned('total', 'cost', 'price')),
  );
  if (assignment.hasRole('budget', 'unitBudget', 'unitPrice', 'actual')) return;
  const numberColumns = assignment
    .listUnassigned(null, 'derived')
    .filter((column) => column.contentType === 'number' && !isRowCounter(column));
  // Numbers before the title are cost codes, unless the sheet has no others.
  const trailingColumns = numberColumns.filter(
    ({ columnIndex }) => columnIndex > (assignment.columnIndexes.title ?? -1),
  );
  const [firstAmount, secondAmount] = trailingColumns.length > 0 ? trailingColumns : numberColumns;
  assignment.assignRole('budget', firstAmount);
  if (secondAmount?.meaning === null && !isCostComponent(secondAmount))
    assignment.assignRole('actual', secondAmount);
}

function assignDateRoles(assignment: RoleAssignment): void {
  const [column] = assignment
    .listUnassigned('date', null)
    .filter(
      ({ contentType, meaning, header }) => contentType === 'date' && (meaning === 'date' || header === ''),
    );
  if (!column) return;
  const isPaidDate =
    assignment.hasRole('paid') && !assignment.hasRole('paidDate') && !hasConcept(column.header, 'schedule');
  assignment.assignRole(isPaidDate ? 'paidDate' : 'dueDate', column);
}

/** The order matters, because a role keeps the first column that it is given. */
export function assignGuessedRoles(assignment: RoleAssignment, rows: readonly SourceRow[]): void {
  assignTitleRole(assignment);
  assignNamedRoles(assignment);
  assignAmountRoles(assignment, rows);
  assignment.assignOtherParts('budget', isCostComponent);
  assignment.assignOtherParts('actual', isCostComponent);
  assignment.assignOtherParts('paid', isInstalment);
  assignDateRoles(assignment);
}
