import { listHeaderMeanings } from './headerMeaning';
import type { ParsedRow } from './parseRow';
import type { CellIssue, SkipReason } from './types';

/** A header that is repeated above each section may have the section's name in place of "Item". */
export function findRepeatedHeader(
  { source, label }: ParsedRow,
  lowerCaseLabels: readonly string[],
): SkipReason | null {
  const repeatedCells = source.cells.filter(
    (cell, index) => cell !== '' && String(cell).toLowerCase() === lowerCaseLabels[index],
  );
  if (repeatedCells.length < Math.max(2, lowerCaseLabels.filter(Boolean).length - 1)) return null;
  return repeatedCells.includes(label) ? 'header' : 'heading';
}

/** Returns whether the row has column names, and no digits, in place of both its title and an amount. */
export function isLaterHeader({ source, label, issues }: ParsedRow): boolean {
  return (
    issues.some(({ reason, text }) => reason === 'not_a_number' && listHeaderMeanings(text).length > 0) &&
    !/\d/.test(source.cells.join()) &&
    !label.includes(' ') &&
    listHeaderMeanings(label).some((meaning) => meaning === 'title' || meaning === 'description')
  );
}

/** Returns whether a later header's cell gives its number column another meaning than `headerLabels` does. */
export function renamesColumn(
  { reason, text, columnIndex }: CellIssue,
  headerLabels: readonly string[],
): boolean {
  const [firstMeaning] = listHeaderMeanings(headerLabels[columnIndex ?? -1] ?? '');
  return reason === 'not_a_number' && listHeaderMeanings(text)[0] !== firstMeaning;
}
