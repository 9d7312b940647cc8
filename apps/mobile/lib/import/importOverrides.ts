import {
  COLUMN_ROLES,
  type ColumnRole,
  type FormatAnswer,
  type ImportOptions,
  type ImportPreview,
  type RowOverride,
} from '@lintel/spreadsheet';
import omit from 'lodash/omit';

/** What the user has decided instead of the guesses. */
export type ImportOverrides = Pick<
  ImportOptions,
  'columnIndexes' | 'headerRowIndex' | 'formatAnswers' | 'rowOverrides'
>;

export type OverrideAction =
  | { type: 'setRows'; rowIndexes: readonly number[]; override: RowOverride }
  | { type: 'setHeaderRow'; rowIndex: number | null }
  | { type: 'setFormat'; columnIndex: number; answer: FormatAnswer }
  | {
      type: 'setColumnRole';
      columnIndex: number;
      role: ColumnRole | null;
      guessedIndexes: ImportPreview['columnIndexes'];
    };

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
    case 'setColumnRole': {
      // Every role is fixed, so that a change to one column does not move the guess for another.
      const currentIndexes = overrides.columnIndexes ?? action.guessedIndexes;
      const entries = COLUMN_ROLES.map((role) => {
        if (role === action.role) return [role, action.columnIndex];
        return [role, currentIndexes[role] === action.columnIndex ? null : (currentIndexes[role] ?? null)];
      });
      return { ...overrides, columnIndexes: Object.fromEntries(entries) };
    }
  }
}
