import { EXPORT_COLUMNS } from '../export/columns';
import { findAmountQuestion } from './amountQuestion';
import { findColumnMeaning } from './columnMeaning';
import { profileColumns } from './columnProfiles';
import { isExportHeader } from './findHeader';
import { getHeaderMultiplier } from './headerMeaning';
import { RoleAssignment, type Column } from './roleAssignment';
import { assignGuessedRoles } from './roleRules';
import type { SourceRow } from './sourceRow';
import {
  COLUMN_ROLES,
  type AmountQuestion,
  type ColumnIndexes,
  type ColumnRole,
  type ImportColumn,
  type ImportOptions,
} from './types';

const DISPLAYED_SAMPLE_COUNT = 3;

function toImportColumn(column: Column, role: ColumnRole | null): ImportColumn {
  const { columnIndex, header, meaning, contentType, values } = column;
  return {
    columnIndex,
    header,
    role,
    isDerived: role === null && meaning === 'derived' && contentType === 'number',
    contentType,
    multiplier: getHeaderMultiplier(header),
    samples: [...new Set(values.map(String))].slice(0, DISPLAYED_SAMPLE_COUNT),
  };
}

export function guessColumns(
  labels: readonly string[],
  rows: readonly SourceRow[],
  options: ImportOptions,
): { columnIndexes: ColumnIndexes; columns: ImportColumn[]; amountQuestion: AmountQuestion | null } {
  const columns = profileColumns(rows, labels.length).map((profile): Column => {
    const header = labels[profile.columnIndex] ?? '';
    return { ...profile, header, meaning: findColumnMeaning(header, profile) };
  });

  const assignment = new RoleAssignment(columns, options.columnIndexes);
  if (isExportHeader(labels)) {
    for (const role of COLUMN_ROLES)
      assignment.assignRole(role, columns[EXPORT_COLUMNS.findIndex(({ key }) => key === role)]);
  } else {
    assignGuessedRoles(assignment, rows);
  }

  const amountQuestion = findAmountQuestion(assignment, options);
  if (amountQuestion?.answer === 'spent') {
    assignment.reassignColumns(amountQuestion.amountColumnIndexes, 'actual');
    assignment.reassignColumns([amountQuestion.dateColumnIndex], 'paidDate');
  }

  return {
    amountQuestion,
    columnIndexes: assignment.columnIndexes,
    columns: columns
      .filter(({ header, values }) => header !== '' || values.length > 0)
      .map((column) => toImportColumn(column, assignment.rolesByColumnIndex.get(column.columnIndex) ?? null)),
  };
}
