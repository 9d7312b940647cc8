import type { ColumnProfile } from './columnProfiles';
import type { HeaderMeaning } from './headerMeaning';
import { COLUMN_ROLES, type ColumnIndexes, type ColumnRole, type ImportOptions } from './types';

export interface Column extends ColumnProfile {
  header: string;
  meaning: HeaderMeaning | null;
}

/** Gives each role at most one column and each column at most one role. The first assignment wins. */
export class RoleAssignment {
  readonly columnIndexes: ColumnIndexes = {};

  constructor(
    private readonly columns: readonly Column[],
    private readonly overrides: NonNullable<ImportOptions['columnIndexes']> = {},
  ) {
    for (const role of COLUMN_ROLES) {
      const columnIndex = overrides[role];
      if (typeof columnIndex === 'number') this.columnIndexes[role] = columnIndex;
    }
  }

  hasRole(...roles: ColumnRole[]): boolean {
    return roles.some((role) => role in this.columnIndexes);
  }

  isOverridden(role: ColumnRole): boolean {
    return this.overrides[role] !== undefined;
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
