import type { ColumnProfile } from './columnProfiles';
import type { HeaderMeaning } from './headerMeaning';
import { COLUMN_ROLES, type ColumnIndexes, type ColumnRole, type ImportOptions } from './types';

export interface Column extends ColumnProfile {
  header: string;
  meaning: HeaderMeaning | null;
}

/** Gives each column at most one role. The first assignment wins, except in `reassignColumns`. */
export class RoleAssignment {
  /** The first column of each role. */
  readonly columnIndexes: ColumnIndexes = {};
  readonly rolesByColumnIndex = new Map<number, ColumnRole>();

  constructor(
    private readonly columns: readonly Column[],
    private readonly overrides: NonNullable<ImportOptions['columnIndexes']> = {},
  ) {
    for (const role of COLUMN_ROLES) {
      for (const columnIndex of [overrides[role] ?? []].flat()) this.addColumn(role, columnIndex);
    }
  }

  hasRole(...roles: ColumnRole[]): boolean {
    return roles.some((role) => role in this.columnIndexes);
  }

  listAssigned(role: ColumnRole): Column[] {
    return this.columns.filter(({ columnIndex }) => this.rolesByColumnIndex.get(columnIndex) === role);
  }

  listUnassigned(...meanings: (HeaderMeaning | null)[]): Column[] {
    const columns = this.columns.filter(({ columnIndex }) => !this.rolesByColumnIndex.has(columnIndex));
    return meanings.flatMap((meaning) => columns.filter((column) => column.meaning === meaning));
  }

  assignRole(role: ColumnRole, column: Column | undefined): void {
    if (column && !this.hasRole(role) && this.overrides[role] === undefined)
      this.addColumn(role, column.columnIndex);
  }

  /** If the guessed column of `role` is one part of an amount, gives the role to the other parts too. */
  assignOtherParts(role: ColumnRole, isPart: (column: Column) => boolean): void {
    const firstColumn = this.columns[this.columnIndexes[role] ?? -1];
    if (!firstColumn || !isPart(firstColumn) || this.overrides[role] !== undefined) return;
    for (const { columnIndex } of this.listUnassigned(firstColumn.meaning).filter(isPart))
      this.addColumn(role, columnIndex);
  }

  /** Replaces the columns' role, which no other column may share. */
  reassignColumns(columnIndexes: readonly number[], role: ColumnRole): void {
    for (const columnIndex of columnIndexes) {
      const previousRole = this.rolesByColumnIndex.get(columnIndex);
      if (previousRole) delete this.columnIndexes[previousRole];
      this.addColumn(role, columnIndex);
    }
  }

  private addColumn(role: ColumnRole, columnIndex: number): void {
    this.columnIndexes[role] ??= columnIndex;
    this.rolesByColumnIndex.set(columnIndex, role);
  }
}
