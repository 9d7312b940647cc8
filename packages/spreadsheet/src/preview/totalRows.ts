import { mapInSteps, type ProgressRange, type Steps } from '@lintel/slices';

import {
  ROOM_PATTERN,
  SUMMARY_PATTERN,
  TOTAL_PATTERN,
  TOTAL_QUALIFIER_PATTERN,
} from '../vocabulary/cellPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import { isLabelOnly } from './headingRows';
import type { ParsedRow } from './parseRow';
import { listStatedRoles, RunningSums, type RowSum } from './runningSums';

type TotalType = 'total' | 'summary' | 'possible_total';

/** Returns whether `phrase` says only "total", as "Grand total" and "Kitchen total" do and "Total rewire" does not. */
function isTotalLabel(phrase: string, sectionPhrases: ReadonlySet<string>): boolean {
  const words = phrase.replace(TOTAL_PATTERN, '').split(' ').filter(Boolean);
  const subject = words
    .filter((word) => !TOTAL_QUALIFIER_PATTERN.test(word) && !/^\d+$/.test(word))
    .join(' ');
  return [subject, words.join(' ')].some(
    (name) => name === '' || sectionPhrases.has(name) || ROOM_PATTERN.test(name),
  );
}

/** Two round amounts often add up to a third by chance: 100, 200, 300. */
function isConclusiveMatch(row: ParsedRow, sum: RowSum): boolean {
  const amounts = listStatedRoles(row).map((role) => Math.round(row.statedAmounts[role]));
  const hasUnroundAmount = amounts.some((amount) => String(amount).replace(/0+$/, '').length > 2);
  return sum.rowCount > 2 || new Set(amounts).size > 1 || hasUnroundAmount;
}

function findTotalType(
  row: ParsedRow,
  nextRow: ParsedRow | undefined,
  sums: RunningSums,
  sectionPhrases: ReadonlySet<string>,
): TotalType | null {
  const phrase = normalizePhrase(row.label);
  const hasTotalWord = TOTAL_PATTERN.test(phrase);
  if (hasTotalWord && (!row.hasTitle || isTotalLabel(phrase, sectionPhrases))) return 'total';
  if (row.hasItemDetails) return null;
  const followsTotal = sums.sinceTotal.rowCount === 0 && sums.sinceHeading.rowCount > 0;
  if (followsTotal && SUMMARY_PATTERN.test(phrase)) return 'summary';

  // In any other language, a total is known by its amounts.
  const matchingSum = sums
    .listSums()
    .find((sum) => sum.rowCount >= (row.hasTitle ? 2 : 1) && sum.matchesRow(row));
  if (!matchingSum) return null;
  if (hasTotalWord || !row.hasTitle) return 'total';
  const endsSection =
    !nextRow ||
    isLabelOnly(nextRow) ||
    sums.sheet.matchesRow(nextRow) ||
    nextRow.item.projectName !== row.item.projectName;
  return endsSection && isConclusiveMatch(row, matchingSum) ? 'total' : 'possible_total';
}

/** Returns, for each row, whether it restates other rows. `summingHeadings` are left out of the sums. */
export function* findTotalRows(
  rows: readonly ParsedRow[],
  summingHeadings: ReadonlySet<ParsedRow>,
  progressRange: ProgressRange,
): Steps<(TotalType | null)[]> {
  const sums = new RunningSums();
  const sectionPhrases = new Set<string>();
  const totalLabels = new Set<string>();
  return yield* mapInSteps(rows, progressRange, (row, index) => {
    const type = totalLabels.has(row.label)
      ? 'total'
      : findTotalType(row, rows[index + 1], sums, sectionPhrases);
    if (type === 'total' || type === 'summary') {
      if (type === 'total' && row.hasTitle) totalLabels.add(row.label);
      sums.endSubtotal();
    } else if (isLabelOnly(row) || summingHeadings.has(row)) {
      // The row may be an item without amounts, so the run since the last total continues.
      sectionPhrases.add(normalizePhrase(row.label).replace(/^[\d ]+/, ''));
      sums.startSection();
    } else {
      if (row.item.projectName) sectionPhrases.add(normalizePhrase(row.item.projectName));
      sums.addRow(row);
    }
    return type;
  });
}
