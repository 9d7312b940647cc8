import maxBy from 'lodash/maxBy';

import { EXPORT_COLUMNS } from '../export/columns';
import {
  hasBooleanValues,
  hasKindValues,
  hasStatusValues,
  isPlaceholder,
  isRowCounter,
  profileColumns,
  type ColumnProfile,
} from './columnProfiles';
import { isExportHeader } from './findHeader';
import { getHeaderMultiplier, hasConcept, listHeaderMeanings, type HeaderMeaning } from './headerMeaning';
import { isNumberCell } from './numberCell';
import { findProductColumns } from './productColumns';
import { RoleAssignment, type Column } from './roleAssignment';
import type { SourceRow } from './sourceRow';
import { COLUMN_ROLES, type ColumnIndexes, type ImportColumn, type ImportOptions } from './types';

const DISPLAYED_SAMPLE_COUNT = 3;
const AMOUNT_MEANINGS = [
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
const TEXT_MEANINGS = ['title', 'description', 'section', 'supplier', 'unit'];

/** Returns the likeliest meaning of `header` that the column's values allow. */
function findMeaning(header: string, profile: ColumnProfile): HeaderMeaning | null {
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
    assignment.assignRole(
      'title',
      assignment
        .listUnassigned('notes')
        .find((column) => isTextColumn(column) && hasConcept(column.header, 'details')),
    );
  }
  const countDistinct = ({ values }: Column) => new Set(values).size;
  for (const meaning of [null, 'section', 'project', 'supplier', 'notes'] as const) {
    const textColumns = assignment.listUnassigned(meaning).filter(isTextColumn);
    const maxCount = Math.max(...textColumns.map(countDistinct));
    assignment.assignRole(
      'title',
      textColumns.find((column) => countDistinct(column) >= maxCount * 0.8),
    );
  }
}

function assignNamedRoles(assignment: RoleAssignment): void {
  // "Paid" beside "Deposit" includes the deposit.
  assignment.assignRole(
    'paid',
    pickColumn(
      assignment
        .listUnassigned('paid')
        .filter((column) => column.contentType === 'number' && !isInstalment(column)),
    ),
  );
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

export function guessColumns(
  labels: readonly string[],
  rows: readonly SourceRow[],
  overrides: ImportOptions['columnIndexes'],
): { columnIndexes: ColumnIndexes; columns: ImportColumn[] } {
  const columns = profileColumns(rows, labels.length).map((profile): Column => {
    const header = labels[profile.columnIndex] ?? '';
    return { ...profile, header, meaning: findMeaning(header, profile) };
  });

  const assignment = new RoleAssignment(columns, overrides);
  if (isExportHeader(labels)) {
    for (const role of COLUMN_ROLES)
      assignment.assignRole(role, columns[EXPORT_COLUMNS.findIndex(({ key }) => key === role)]);
  } else {
    assignTitleRole(assignment);
    assignNamedRoles(assignment);
    assignAmountRoles(assignment, rows);
    assignment.assignOtherParts('budget', isCostComponent);
    assignment.assignOtherParts('actual', isCostComponent);
    assignment.assignOtherParts('paid', isInstalment);
    assignDateRoles(assignment);
  }

  const { columnIndexes } = assignment;
  const visibleColumns = columns.filter(({ header, values }) => header !== '' || values.length > 0);
  return {
    columnIndexes,
    columns: visibleColumns.map((column) => {
      const { columnIndex, header, meaning, contentType, values } = column;
      const role = assignment.rolesByColumnIndex.get(columnIndex) ?? null;
      const samples = [...new Set(values.map(String))].slice(0, DISPLAYED_SAMPLE_COUNT);
      const isDerived = role === null && meaning === 'derived' && contentType === 'number';
      return {
        columnIndex,
        header,
        role,
        isDerived,
        contentType,
        multiplier: getHeaderMultiplier(header),
        samples,
      };
    }),
  };
}
