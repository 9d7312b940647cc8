import {
  KIND_PATTERNS,
  NO_PATTERN,
  PLACEHOLDER_PATTERN,
  STATUS_PATTERNS,
  YES_PATTERN,
} from '../vocabulary/cellPhrases';
import { normalizePhrase } from '../vocabulary/phrases';
import { readDate } from './dateCell';
import { isBlankValue, isNumberCell } from './numberCell';
import { getCell, type CellValue, type SourceRow } from './sourceRow';
import type { ContentType } from './types';

export interface ColumnProfile {
  columnIndex: number;
  contentType: ContentType;
  /** The column's first non-blank cells. */
  values: CellValue[];
}

const SAMPLE_VALUE_COUNT = 30;

export function isPlaceholder(cell: CellValue): boolean {
  const phrase = normalizePhrase(String(cell));
  return phrase === '' || PLACEHOLDER_PATTERN.test(phrase);
}

export function getContentType(cell: CellValue): ContentType {
  if (isBlankValue(cell)) return 'empty';
  if (isNumberCell(cell)) return 'number';
  return readDate(cell, 'day_first') === null ? 'text' : 'date';
}

function findMajorityType(values: readonly CellValue[]): ContentType {
  if (values.length === 0) return 'empty';
  const types = values.filter((value) => !isPlaceholder(value)).map(getContentType);
  const isMajority = (type: ContentType) =>
    types.includes(type) && types.filter((other) => other === type).length * 2 >= types.length;
  return (['number', 'date'] as const).find(isMajority) ?? 'text';
}

export function profileColumns(rows: readonly SourceRow[], minColumnCount = 0): ColumnProfile[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), minColumnCount);
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const values: CellValue[] = [];
    for (const row of rows) {
      const cell = getCell(row, columnIndex);
      if (!isBlankValue(cell)) values.push(cell);
      if (values.length === SAMPLE_VALUE_COUNT) break;
    }
    return { columnIndex, contentType: findMajorityType(values), values };
  });
}

export function isTrueForMajority<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function hasMostlyPhrases({ values }: ColumnProfile, patterns: readonly RegExp[]): boolean {
  const phrases = values.map((value) => normalizePhrase(String(value)));
  return isTrueForMajority(phrases, (phrase) => patterns.some((pattern) => pattern.test(phrase)));
}

export function hasKindValues(profile: ColumnProfile): boolean {
  return hasMostlyPhrases(profile, Object.values(KIND_PATTERNS));
}

export function hasStatusValues(profile: ColumnProfile): boolean {
  return hasMostlyPhrases(profile, Object.values(STATUS_PATTERNS));
}

export function hasBooleanValues(profile: ColumnProfile): boolean {
  return hasMostlyPhrases(profile, [YES_PATTERN, NO_PATTERN]);
}

/** Returns whether the column numbers its rows: 1, 2, 3. */
export function isRowCounter({ values }: ColumnProfile): boolean {
  return values.length > 1 && values.every((value, index) => String(value) === String(index + 1));
}
