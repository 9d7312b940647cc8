import {
  COLUMN_ROLES,
  type ColumnRole,
  type FormatAnswer,
  type ImportColumn,
  type ImportOptions,
  type RowOverride,
} from '@lintel/spreadsheet';
import omit from 'lodash/omit';

/** What the user has decided instead of the guesses. */
export type ImportOverrides = Pick<
  ImportOptions,
  'columnIndexes' | 'headerRowIndex' | 'formatAnswers' | 'rowOverrides'
>;

type FixedIndexes = NonNullable<ImportOptions['columnIndexes']>;

interface RoleAssignment {
  columnIndex: number;
  role: ColumnRole | null;
  /** The preview's columns before the change. */
  columns: readonly ImportColumn[];
}

export type OverrideAction =
  | { type: 'setRows'; rowIndexes: readonly number[]; override: RowOverride }
  | { type: 'setHeaderRow'; rowIndex: number | null }
  | { type: 'setFormat'; columnIndex: number; answer: FormatAnswer }
  | ({ type: 'setColumnRole' } & RoleAssignment);

/** Also fixes the other roles, so that a change to one column does not move the guess for another. */
function assignColumnRole(fixedIndexes: FixedIndexes, assignment: RoleAssignment): FixedIndexes {
  const columnIndexes: FixedIndexes = {};
  for (const role of COLUMN_ROLES) {
    const indexes =
      role in fixedIndexes
        ? [fixedIndexes[role]]
        : assignment.columns.filter((column) => column.role === role).map((column) => column.columnIndex);
    const remainingIndexes = indexes.filter((index) => index !== assignment.columnIndex);
    // Only the guess can sum several columns, such as Labour and Materials, into one role.
    const isIntactSum = indexes.length > 1 && remainingIndexes.length === indexes.length;
    if (role === assignment.role) columnIndexes[role] = assignment.columnIndex;
    else if (!isIntactSum) columnIndexes[role] = remainingIndexes[0] ?? null;
  }
  return columnIndexes;
}

export function reduceOverrides(overrides: ImportOverrides, action: OverrideAction): ImportOverrides {
  switch (action.type) {
    case 'setRows': {
      const changes = Object.fromEntries(action.rowIndexes.map((rowIndex) => [rowIndex, action.override]));
      return { ...overrides, rowOverrides: { ...overrides.rowOverrides, ...changes } };
    }
    case 'setHeaderRow':
      return {
        ...overrides,
        headerRowIndex: action.rowIndex,
        rowOverrides: omit(overrides.rowOverrides, action.rowIndex ?? []),
      };
    case 'setFormat':
      return {
        ...overrides,
        formatAnswers: { ...overrides.formatAnswers, [action.columnIndex]: action.answer },
      };
    case 'setColumnRole':
      return { ...overrides, columnIndexes: assignColumnRole(overrides.columnIndexes ?? {}, action) };
  }
}
