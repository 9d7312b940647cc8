import { mapInSteps, type ProgressRange, type Steps } from '@lintel/slices';

import { ROOM_PATTERN, TOTAL_PATTERN } from '../vocabulary/cellPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import { isBlankValue } from './numberCell';
import type { ParsedRow } from './parseRow';
import { listStatedRoles, RowSum } from './runningSums';

/** A row that holds only a label, with the evidence that it is a heading. */
interface HeadingCandidate {
  row: ParsedRow;
  isStyled: boolean;
  isRoom: boolean;
  /** No titled row precedes it. */
  isFirst: boolean;
  /** An empty row precedes it. */
  followsGap: boolean;
  followsTotal: boolean;
}

/** What a formula that was filled down shows on a row without amounts. */
const ZERO_AMOUNT = /^\D{0,3}0(?:[.,]0+)?\D{0,3}$/;
const OUTLINE_NUMBER = /^(?:\d{1,2}(?:\.0+)?|[A-Z])\.?$/i;

/** Returns whether the row holds nothing but its label. It is then a heading or an item without amounts. */
export function isLabelOnly(row: ParsedRow): boolean {
  const { source, label, item, issues, hasItemDetails } = row;
  if (label === '' || hasItemDetails || item.quantity || listStatedRoles(row).length > 0) return false;
  // A room's heading may have a remark beside it.
  if (issues.length === 0 && isRoomName(row)) return true;
  return source.cells
    .map(String)
    .every(
      (cell) => cell === label || isBlankValue(cell) || OUTLINE_NUMBER.test(cell) || ZERO_AMOUNT.test(cell),
    );
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function hasHeadingStyle({ label, hasTitle }: ParsedRow, nextRow: ParsedRow): boolean {
  return !hasTitle || label.endsWith(':') || (isUpperCase(label) && !isUpperCase(nextRow.label));
}

export function isRoomName({ label }: ParsedRow): boolean {
  return ROOM_PATTERN.test(normalizePhrase(label).replace(/^[\d ]+|[\d ]+$/g, ''));
}

/** Returns the headings that carry the sum of the rows below them. The first row must be one of them. */
export function* findSummingHeadings(
  rows: readonly ParsedRow[],
  progressRange: ProgressRange,
): Steps<Set<ParsedRow>> {
  const headings: ParsedRow[] = [];
  let styledHeadingCount = 0;
  let sum = new RowSum();
  const reversedRows = [...rows].reverse();
  yield* mapInSteps(reversedRows, progressRange, (row, index) => {
    const nextRow = reversedRows[index - 1];
    const isSum = nextRow !== undefined && row.label !== '' && !row.hasItemDetails && sum.matchesRow(row);
    const isStyled = isSum && (hasHeadingStyle(row, nextRow) || isRoomName(row));
    if (TOTAL_PATTERN.test(normalizePhrase(row.label))) {
      sum = new RowSum();
    } else if (isStyled || (isSum && sum.rowCount >= 2)) {
      headings.push(row);
      if (isStyled) styledHeadingCount += 1;
      sum = new RowSum();
    } else {
      sum.addRow(row);
    }
  });
  return new Set(sum.rowCount === 0 && (headings.length > 1 || styledHeadingCount > 0) ? headings : []);
}

function selectHeadings(candidates: HeadingCandidate[], hasGapBetweenItems: boolean): HeadingCandidate[] {
  const markedCandidates = candidates.filter(
    ({ isStyled, isRoom, followsTotal, followsGap }) =>
      isStyled || isRoom || followsTotal || (followsGap && !hasGapBetweenItems),
  );
  const firstCandidates = candidates.filter(({ isFirst }) => isFirst);
  const startsWithLabel = firstCandidates.length > 0;
  // Where nothing marks them, lone labels are headings only if the sheet starts with one and has another.
  if (markedCandidates.length === 0) return startsWithLabel && candidates.length > 1 ? candidates : [];

  // One upper-case label in the middle of a list, such as "HVAC", is more likely an item.
  const hasSections =
    markedCandidates.length > 1 ||
    markedCandidates.some(
      ({ row, isFirst, isRoom, followsTotal, followsGap }) =>
        isFirst || isRoom || followsTotal || !row.hasTitle || (followsGap && startsWithLabel),
    );
  return hasSections ? [...firstCandidates, ...markedCandidates] : [];
}

/** Distinguishes headings from items without amounts. `isTotal` has an entry for each row. */
export function* findPlainHeadings(
  rows: readonly ParsedRow[],
  isTotal: readonly boolean[],
  hasProjectColumn: boolean,
  progressRange: ProgressRange,
): Steps<Set<ParsedRow>> {
  const firstTitleIndex = rows.findIndex((row) => row.hasTitle);
  let hasGapBetweenItems = false;
  const candidates = yield* mapInSteps(rows, progressRange, (row, index) => {
    const previousRow = rows[index - 1];
    const nextRow = rows[index + 1];
    const followsGap = previousRow !== undefined && row.source.rowIndex - previousRow.source.rowIndex > 1;
    if (isTotal[index]) return [];
    if (!isLabelOnly(row)) {
      hasGapBetweenItems ||= followsGap && !isTotal[index - 1];
      return [];
    }
    if (!nextRow || (hasProjectColumn && row.hasTitle)) return [];
    const isStyled = hasHeadingStyle(row, nextRow);
    const isRoom = isRoomName(row);
    const precedesAmounts = !isLabelOnly(nextRow) && !isTotal[index + 1];
    if (!isRoom && !precedesAmounts && (!isStyled || isTotal[index + 1])) return [];
    return [
      {
        row,
        isStyled,
        isRoom,
        followsGap,
        isFirst: index <= firstTitleIndex,
        followsTotal: isTotal[index - 1] === true,
      },
    ];
  });
  return new Set(selectHeadings(candidates.flat(), hasGapBetweenItems).map(({ row }) => row));
}
