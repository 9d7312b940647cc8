import { calculateItemActual, hasItemActual } from './itemCost';
import type { BudgetItem } from './totals';

type PricedItem = Omit<BudgetItem, 'budgetMinor'>;

export type PriceChangeKind = 'adjustment' | 'return';

interface PriceChange {
  id: string;
  kind: PriceChangeKind;
  previousMinor: number;
  amountMinor: number;
  reason: string;
  /** ISO timestamp. */
  createdAt: string;
}

/** An entered actual is agreed. Quantity × unit price is only a plan until the material is ordered or bought. */
export function hasAgreedPrice(item: PricedItem): boolean {
  return item.actualMinor !== null || (hasItemActual(item) && item.status !== 'todo');
}

/** Returns whether the history records the step from `item` to `changedItem`. */
export function isAgreedPriceChange(item: PricedItem, changedItem: PricedItem): boolean {
  return (
    hasAgreedPrice(item) &&
    hasItemActual(changedItem) &&
    calculateItemActual(changedItem) !== calculateItemActual(item)
  );
}

export interface PriceHistoryEntry {
  /** Null for a difference that no record explains, as after the actual was cleared and entered again. */
  change: PriceChange | null;
  differenceMinor: number;
  resultMinor: number;
  /** Whether a concurrent edit from another device replaced this change. */
  isSuperseded: boolean;
}

export interface PriceHistory {
  originalMinor: number;
  entries: PriceHistoryEntry[];
}

/**
 * Traces `actualMinor` back through `changes`, which are oldest first. The original price plus the
 * differences that are not superseded always equals `actualMinor`.
 */
export function buildPriceHistory(actualMinor: number, changes: readonly PriceChange[]): PriceHistory {
  const entries: PriceHistoryEntry[] = [];
  let priceMinor = actualMinor;

  for (const [index, change] of [...changes.entries()].reverse()) {
    const { previousMinor, amountMinor } = change;
    const isSuperseded =
      amountMinor !== priceMinor &&
      changes
        .slice(0, index + 1)
        .some((earlier) => [earlier.previousMinor, earlier.amountMinor].includes(priceMinor));
    if (amountMinor !== priceMinor && !isSuperseded) {
      entries.push({
        change: null,
        differenceMinor: priceMinor - amountMinor,
        resultMinor: priceMinor,
        isSuperseded,
      });
    }
    entries.push({
      change,
      differenceMinor: amountMinor - previousMinor,
      resultMinor: amountMinor,
      isSuperseded,
    });
    if (!isSuperseded) priceMinor = previousMinor;
  }
  return { originalMinor: priceMinor, entries: entries.reverse() };
}

const RETURN_REASON = 'Return';
export const RETURN_REASON_PREFIX = `${RETURN_REASON}: `;

/** Returns text for display only. A return is identified by its `kind`. */
export function buildReturnReason(note: string): string {
  return note === '' ? RETURN_REASON : RETURN_REASON_PREFIX + note;
}

/** Returns the value of the returns that led to `actualMinor` since the price was last set in another way. */
export function sumLatestReturns(actualMinor: number, changes: readonly PriceChange[]): number {
  let returnedMinor = 0;
  for (const { change, differenceMinor, isSuperseded } of buildPriceHistory(actualMinor, changes).entries) {
    if (isSuperseded) continue;
    returnedMinor = change?.kind === 'return' ? returnedMinor - differenceMinor : 0;
  }
  return returnedMinor;
}
