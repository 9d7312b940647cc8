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
import { hasConcept, listHeaderMeanings, type HeaderMeaning } from './headerMeaning';
import { isNumberCell, readNumber, splitUnit } from './numberCell';
import { getCell, type SourceRow } from './sourceRow';
import {
  COLUMN_ROLES,
  type ColumnIndexes,
  type ColumnRole,
  type ImportColumn,
  type ImportOptions,
} from './types';

interface Column extends ColumnProfile {
  header: string;
  meaning: HeaderMeaning | null;
}

const DISPLAYED_SAMPLE_COUNT = 3;
const PRODUCT_SAMPLE_ROW_COUNT = 30;
const MAX_PRODUCT_COLUMN_COUNT = 6;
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

/** Returns three neighbouring number columns in which, on most rows, first × second = third. */
function findProductColumns(columns: readonly Column[], rows: readonly SourceRow[]): Column[] {
  const triples = columns
    .slice(2, MAX_PRODUCT_COLUMN_COUNT)
    .map((_, index) => columns.slice(index, index + 3));
  const productColumns = triples.find((triple) => {
    const results = rows.slice(0, PRODUCT_SAMPLE_ROW_COUNT).flatMap((row) => {
      const [quantity, price, total] = triple.map(({ columnIndex }) =>
        readNumber(splitUnit(getCell(row, columnIndex), 'quantity').numeral, '.'),
      );
      // Comparing digits alone makes the test independent of the decimal separator.
      return quantity && price && total
        ? [quantity.times(price).prec(3).c.join() === total.prec(3).c.join()]
        : [];
    });
    return results.filter(Boolean).length * 2 > results.length;
  });
  return productColumns ?? [];
}

/** Gives each role at most one column and each column at most one role. The first assignment wins. */
class RoleAssignment {
  readonly columnIndexes: ColumnIndexes = {};

  constructor(
    private readonly columns: readonly Column[],
    private readonly overrides: ImportOptions['columnIndexes'] = {},
  ) {
    for (const role of COLUMN_ROLES) {
      const columnIndex = overrides[role];
      if (typeof columnIndex === 'number') this.columnIndexes[role] = columnIndex;
    }
  }

  hasRole(...roles: ColumnRole[]): boolean {
    return roles.some((role) => role in this.columnIndexes);
  }

  listUnassigned(...meanings: (HeaderMeaning | null)[]): Column[] {
    const assignedIndexes = Object.values(this.columnIndexes);
    const columns = this.columns.filter(({ columnIndex }) => !assignedIndexes.includes(columnIndex));
    return meanings.flatMap((meaning) => columns.filter((column) => column.meaning === meaning));
  }

  assignRole(role: ColumnRole, column: Column | undefined): void {
    if (column && !this.hasRole(role) && this.overrides[role] !== null)
      this.columnIndexes[role] = column.columnIndex;
  }
}

/** Among like-named columns, the one with values, with tax included or with a total is the one to import. */
function pickColumn(columns: readonly Column[]): Column | undefined {
  const filledColumns = columns.filter(({ contentType }) => contentType !== 'empty');
  return (
    filledColumns.find(({ header }) => hasConcept(header, 'withTax')) ??
    filledColumns.find(({ header }) => hasConcept(header, 'total')) ??
    filledColumns[0] ??
    columns[0]
  );
}

function assignNamedRoles(assignment: RoleAssignment): void {
  assignment.assignRole('title', pickColumn(assignment.listUnassigned('title', 'description')));
  const countDistinct = ({ values }: Column) => new Set(values).size;
  for (const meaning of [null, 'section', 'project', 'supplier', 'notes'] as const) {
    const textColumns = assignment
      .listUnassigned(meaning)
      .filter(({ contentType }) => contentType === 'text');
    const maxCount = Math.max(...textColumns.map(countDistinct));
    assignment.assignRole(
      'title',
      textColumns.find((column) => countDistinct(column) >= maxCount * 0.8),
    );
  }
  for (const role of COLUMN_ROLES) assignment.assignRole(role, pickColumn(assignment.listUnassigned(role)));
  assignment.assignRole('project', pickColumn(assignment.listUnassigned('section')));
  assignment.assignRole('notes', pickColumn(assignment.listUnassigned('description')));
  assignment.assignRole('kind', assignment.listUnassigned(null).find(hasKindValues));
  assignment.assignRole('status', assignment.listUnassigned(null).find(hasStatusValues));
}

/** Assigns the amounts whose header does not say whether they are planned or spent: "Cost", "Total", or none. */
function assignAmountRoles(assignment: RoleAssignment, rows: readonly SourceRow[]): void {
  const listNamedAmounts = () => assignment.listUnassigned('total', 'cost', 'price');
  const listUnnamedAmounts = () =>
    assignment
      .listUnassigned(null)
      .filter(
        (column) => column.contentType === 'number' && !(column.columnIndex === 0 && isRowCounter(column)),
      );

  if (!assignment.hasRole('quantity', 'unitPrice')) {
    const amounts = [...listNamedAmounts(), ...listUnnamedAmounts()].sort(
      (first, second) => first.columnIndex - second.columnIndex,
    );
    const [quantity, unitPrice, lineTotal] = findProductColumns(amounts, rows);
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
  assignment.assignRole(isSpent ? 'actual' : 'budget', pickColumn(listNamedAmounts()));
  if (assignment.hasRole('budget', 'unitBudget', 'unitPrice', 'actual')) return;
  const [firstAmount, secondAmount] = listUnnamedAmounts().filter((column) => !isRowCounter(column));
  assignment.assignRole('budget', firstAmount);
  assignment.assignRole('actual', secondAmount);
}

function assignDateRoles(assignment: RoleAssignment): void {
  const [column] = assignment
    .listUnassigned('date', null)
    .filter(
      ({ contentType, meaning, header }) => contentType === 'date' && (meaning === 'date' || header === ''),
    );
  const followsPaidColumn = column && column.columnIndex - 1 === assignment.columnIndexes.paid;
  assignment.assignRole(followsPaidColumn ? 'paidDate' : 'dueDate', column);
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
    assignNamedRoles(assignment);
    assignAmountRoles(assignment, rows);
    assignDateRoles(assignment);
  }

  const { columnIndexes } = assignment;
  const visibleColumns = columns.filter(({ header, values }) => header !== '' || values.length > 0);
  return {
    columnIndexes,
    columns: visibleColumns.map(({ columnIndex, header, meaning, contentType, values }) => {
      const role = COLUMN_ROLES.find((candidate) => columnIndexes[candidate] === columnIndex) ?? null;
      const samples = [...new Set(values.map(String))].slice(0, DISPLAYED_SAMPLE_COUNT);
      const isDerived = role === null && meaning === 'derived' && contentType === 'number';
      return { columnIndex, header, role, isDerived, contentType, samples };
    }),
  };
}
