import { calculateItemActual } from '@lintel/budget';

import type { StatedAmounts } from './itemAmounts';
import type { ParsedRow } from './parseRow';
import type { TotalRole } from './types';

const TOTAL_ROLES: readonly TotalRole[] = ['budget', 'actual', 'paid'];

/** A sheet sums unrounded values and then rounds the total. */
const ROUNDING_TOLERANCE_MINOR = 0.51;

export function listStatedRoles({ statedAmounts }: ParsedRow): TotalRole[] {
  return TOTAL_ROLES.filter((role) => statedAmounts[role] !== 0);
}

/** The sums of a run of rows, both of their cells and of their items, which include quantity × price. */
export class RowSum {
  /** Counts the rows that have an amount. */
  rowCount = 0;
  readonly itemAmounts: StatedAmounts = { budget: 0, actual: 0, paid: 0 };
  private readonly cellAmounts: StatedAmounts = { budget: 0, actual: 0, paid: 0 };

  addRow({ item, statedAmounts }: ParsedRow): void {
    const amounts = { budget: item.budgetMinor, actual: calculateItemActual(item), paid: item.paidMinor };
    if (amounts.budget + amounts.actual + amounts.paid > 0) this.rowCount += 1;
    for (const role of TOTAL_ROLES) {
      this.cellAmounts[role] += statedAmounts[role];
      this.itemAmounts[role] += amounts[role];
    }
  }

  matchesAmount({ statedAmounts }: ParsedRow, role: TotalRole): boolean {
    return [this.cellAmounts, this.itemAmounts].some(
      (sums) => Math.abs(sums[role] - statedAmounts[role]) < ROUNDING_TOLERANCE_MINOR,
    );
  }

  matchesRow(row: ParsedRow): boolean {
    const roles = listStatedRoles(row);
    return roles.length > 0 && roles.every((role) => this.matchesAmount(row, role));
  }
}

/** The runs of rows above the current row that a total row may sum. */
export class RunningSums {
  readonly sheet = new RowSum();
  sinceHeading = new RowSum();
  sinceTotal = new RowSum();
  private projectName: string | null = null;

  listSums(): RowSum[] {
    return [this.sinceTotal, this.sinceHeading, this.sheet];
  }

  addRow(row: ParsedRow): void {
    const { projectName } = row.item;
    if (projectName !== null && projectName !== this.projectName) {
      this.projectName = projectName;
      this.startSection();
    }
    for (const sum of this.listSums()) sum.addRow(row);
  }

  endSubtotal(): void {
    this.sinceTotal = new RowSum();
  }

  startSection(): void {
    this.sinceHeading = new RowSum();
  }
}
