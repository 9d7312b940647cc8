import { getCurrencyExponent, getDecimalSeparator } from '@lintel/budget';
import { mapInSteps, type ProgressRange, type Steps } from '@lintel/slices';

import { getLocaleDateOrder, listDateReadings } from './dateCell';
import { listNumberReadings, splitUnit } from './numberCell';
import { getCell, type CellValue, type SourceRow } from './sourceRow';
import type { ColumnRole, FormatAnswer, FormatQuestion, ImportColumn, ImportOptions } from './types';

export type ColumnFormats = Partial<Record<ColumnRole, FormatAnswer>>;

interface ColumnEvidence extends Pick<FormatQuestion, 'type' | 'role' | 'columnIndex'> {
  /** Every column that has the role; `columnIndex` is the first. */
  columnIndexes: number[];
  examinedKeys: Set<string>;
  /** The formats that some cell needs, because it has no other reading. */
  provenAnswers: Set<FormatAnswer>;
  /** The first cell that has two readings. */
  ambiguity?: Pick<FormatQuestion, 'sample' | 'choices'>;
}

const NUMBER_ROLES = ['budget', 'actual', 'paid', 'unitPrice', 'unitBudget', 'quantity'] as const;
const DATE_ROLES = ['dueDate', 'paidDate'] as const;
const GROUP_SIZE = 3;

export type NumberRole = (typeof NUMBER_ROLES)[number];
export type DateRole = (typeof DATE_ROLES)[number];

function listChoices(cell: string, { type, role }: ColumnEvidence): FormatQuestion['choices'] {
  const readings =
    type === 'date_order' ? listDateReadings(cell) : listNumberReadings(splitUnit(cell, role).numeral);
  return Object.entries(readings).flatMap(([answer, value]) =>
    value ? [{ answer: answer as FormatAnswer, value: value.toString() }] : [],
  );
}

function addEvidence(evidence: ColumnEvidence, cell: CellValue): void {
  if (typeof cell === 'number') return;
  // `23.45` and `67.89` prove the same separator, so one of them is parsed.
  const key = evidence.type === 'date_order' ? cell : cell.replace(/[2-9]/g, '1');
  if (evidence.examinedKeys.has(key)) return;
  evidence.examinedKeys.add(key);
  const choices = listChoices(cell, evidence);
  const [first, second] = choices;
  if (first && !second) evidence.provenAnswers.add(first.answer);
  else if (first?.value !== second?.value) evidence.ambiguity ??= { sample: cell, choices };
}

function findProvenAnswer(evidenceList: readonly ColumnEvidence[]): FormatAnswer | undefined {
  const answers = [...new Set(evidenceList.flatMap(({ provenAnswers }) => [...provenAnswers]))];
  return answers.length === 1 ? answers[0] : undefined;
}

/** Decides a column that proves no format itself. `sheetAnswer` is what the columns of its type prove together. */
function guessFormat(
  { type, role }: ColumnEvidence,
  sample: string,
  sheetAnswer: FormatAnswer | undefined,
  { currency, locale }: ImportOptions,
): { answer: FormatAnswer; isCertain: boolean } {
  if (type === 'date_order') {
    const usualOrder = /^\d+\./.test(sample) ? 'day_first' : getLocaleDateOrder(locale);
    return { answer: sheetAnswer ?? usualOrder, isCertain: sheetAnswer !== undefined };
  }
  const expectedSeparator = sheetAnswer ?? getDecimalSeparator(locale);
  if (role === 'quantity' || getCurrencyExponent(currency) >= GROUP_SIZE) {
    return { answer: expectedSeparator, isCertain: sheetAnswer !== undefined };
  }
  // This currency has no third decimal, so the separator in `1,560` most likely groups thousands.
  const answer = sample.includes(',') ? '.' : ',';
  return { answer, isCertain: answer === expectedSeparator };
}

/** Decides the decimal separator or date order of each mapped column that has a cell with two readings. */
export function* decideColumnFormats(
  rows: readonly SourceRow[],
  { columns, isExport }: { columns: readonly ImportColumn[]; isExport: boolean },
  options: ImportOptions,
  progressRange: ProgressRange,
): Steps<{ formats: ColumnFormats; formatQuestions: FormatQuestion[] }> {
  const createEvidence = (role: ColumnRole, type: FormatQuestion['type']): ColumnEvidence[] => {
    const columnIndexes = columns
      .filter((column) => column.role === role)
      .map((column) => column.columnIndex);
    const [columnIndex] = columnIndexes;
    if (columnIndex === undefined) return [];
    return [{ type, role, columnIndex, columnIndexes, examinedKeys: new Set(), provenAnswers: new Set() }];
  };
  const evidenceList = [
    ...NUMBER_ROLES.flatMap((role) => createEvidence(role, 'decimal_separator')),
    ...DATE_ROLES.flatMap((role) => createEvidence(role, 'date_order')),
  ];
  yield* mapInSteps(rows, progressRange, (row) => {
    for (const evidence of evidenceList) {
      for (const columnIndex of evidence.columnIndexes) addEvidence(evidence, getCell(row, columnIndex));
    }
  });

  const formats: ColumnFormats = {};
  const formatQuestions: FormatQuestion[] = [];
  for (const evidence of evidenceList) {
    const { type, role, columnIndex, ambiguity, provenAnswers } = evidence;
    if (!ambiguity) continue;
    // The app's export never groups digits.
    const isUngrouped =
      isExport &&
      type === 'decimal_separator' &&
      (role === 'quantity' || getCurrencyExponent(options.currency) === GROUP_SIZE);
    const sampleSeparator = ambiguity.sample.includes(',') ? ',' : '.';
    const provenAnswer = findProvenAnswer([evidence]) ?? (isUngrouped ? sampleSeparator : undefined);
    const sheetAnswer = findProvenAnswer(evidenceList.filter((other) => other.type === type));
    const guess = guessFormat(evidence, ambiguity.sample, sheetAnswer, options);
    const userAnswer = ambiguity.choices.find(
      (choice) => choice.answer === options.formatAnswers?.[columnIndex],
    )?.answer;
    const answer = userAnswer ?? provenAnswer ?? guess.answer;
    formats[role] = answer;
    if (provenAnswer === undefined && (!guess.isCertain || provenAnswers.size > 1)) {
      formatQuestions.push({
        type,
        role,
        columnIndex,
        ...ambiguity,
        answer,
        isAnswered: userAnswer !== undefined,
      });
    }
  }
  return { formats, formatQuestions };
}
