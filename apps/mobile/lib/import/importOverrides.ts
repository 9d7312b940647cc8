import {
  AMOUNT_QUESTION_ROLES,
  COLUMN_ROLES,
  type AmountAnswer,
  type AmountQuestion,
  type ColumnRole,
  type FormatAnswer,
  type ImportColumn,
  type ImportOptions,
  type RowOverride,
} from '@lintel/spreadsheet';
import omit from 'lodash/omit';

type FixedIndexes = Partial<Record<ColumnRole, readonly number[]>>;

/** What the user has decided instead of the guesses. */
export interface ImportOverrides extends Pick<
  ImportOptions,
  'headerRowIndex' | 'formatAnswers' | 'amountAnswer' | 'rowOverrides'
> {
  columnIndexes?: FixedIndexes;
}

interface RoleAssignment {
  columnIndex: number;
  role: ColumnRole | null;
  /** Whether the column is summed with those that have `role`, instead of replacing them. */
  isSummed?: boolean;
  /** The preview's columns before the change. */
  columns: readonly ImportColumn[];
  /** The preview's question before the change. */
  amountQuestion?: AmountQuestion | null;
}

export type OverrideAction =
  | { type: 'setRows'; rowIndexes: readonly number[]; override: RowOverride }
  | { type: 'setHeaderRow'; rowIndex: number | null }
  | { type: 'setFormat'; columnIndex: number; answer: FormatAnswer }
  | { type: 'setAmountAnswer'; answer: AmountAnswer }
  | ({ type: 'setColumnRole' } & RoleAssignment);

/** Returns the roles that the amount question still decides after the change. Fixing one would remove the question. */
function listQuestionRoles({ columnIndex, role, amountQuestion }: RoleAssignment): readonly ColumnRole[] {
  if (!amountQuestion) return [];
  const overridesQuestion =
    amountQuestion.amountColumnIndexes.includes(columnIndex) ||
    columnIndex === amountQuestion.dateColumnIndex ||
    (role !== null && AMOUNT_QUESTION_ROLES.includes(role));
  return overridesQuestion ? [] : AMOUNT_QUESTION_ROLES;
}

/** Also fixes the other roles, so that a change to one column does not move the guess for another. */
function assignColumnRole(fixedIndexes: FixedIndexes, assignment: RoleAssignment): FixedIndexes {
  const { columnIndex, role: newRole, isSummed, columns } = assignment;
  const questionRoles = listQuestionRoles(assignment);
  const columnIndexes: FixedIndexes = {};
  for (const role of COLUMN_ROLES) {
    if (questionRoles.includes(role) && !(role in fixedIndexes)) continue;
    // `columns` lacks the previous change until its preview has been calculated.
    const indexes =
      fixedIndexes[role] ??
      columns.filter((column) => column.role === role).map((column) => column.columnIndex);
    const otherIndexes = indexes.filter((index) => index !== columnIndex);
    if (role !== newRole) columnIndexes[role] = otherIndexes;
    else columnIndexes[role] = isSummed ? [...otherIndexes, columnIndex] : [columnIndex];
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
    case 'setAmountAnswer':
      return { ...overrides, amountAnswer: action.answer };
    case 'setColumnRole':
      return { ...overrides, columnIndexes: assignColumnRole(overrides.columnIndexes ?? {}, action) };
  }
}
