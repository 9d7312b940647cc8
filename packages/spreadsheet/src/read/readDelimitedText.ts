import type { Checkpoint } from '@lintel/slices';
import { parse, type ParseResult } from 'papaparse';

import { unescapeCsvText } from '../csvText';
import { countNonEmptyRows, type Row } from '../sheet';
import { assertRowCount, ImportError, MAX_COLUMN_COUNT } from './importError';

/** In order of preference. The comma is last because it also occurs in numbers and prose. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const MAX_PROSE_COMMA_FRACTION = 1 / 3;
const ROWS_PER_BATCH = 250;

/** Excel reads this first line as the delimiter and does not show it as a row. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?\n/i;

/** A table copied from a chat comes inside a Markdown code block. */
const CODE_FENCE = /^```\w*(\n[\s\S]*\n)```\s*$/;

/** The end of a line in a typed list: `Paint $45`, `Brushes - 12.50`, `Fliesen 450 €`. */
const TYPED_AMOUNT = /(?:: | [-–] | (?=[$£€]|\d[\d.,]* ?€$))([$£€]? ?\d[\d.,]*(?: ?€)?)$/gm;
const TYPED_GROUPED_AMOUNT = /[^,;|\s] [$£€]\d{1,3}(?:,\d{3})+(?:\.\d+)?$/gm;

function parseRows(text: string, delimiter: string, rowCount: number): ParseResult<string[]> {
  // Fast mode would split the whole remaining text for every batch.
  return parse<string[]>(text, { delimiter, newline: '\n', preview: rowCount, fastMode: false });
}

/**
 * Returns null for a typed list, which has no delimiter. Papa Parse's own guess expects rows of equal
 * width, which title rows and decimal commas defeat.
 */
function guessDelimiter(text: string): string | null {
  const sample = text
    .replace(/^\s*\n/, '')
    .slice(0, DELIMITER_SAMPLE_LENGTH)
    .replace(TYPED_GROUPED_AMOUNT, '');
  const splitFractions = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: true });
    return data.filter((row) => row.length > 1).length / Math.max(data.length, 1);
  });
  const bestFraction = Math.max(...splitFractions);
  const delimiter = DELIMITERS[splitFractions.indexOf(bestFraction)] ?? null;
  return bestFraction > (delimiter === ',' ? MAX_PROSE_COMMA_FRACTION : 0) ? delimiter : null;
}

/** In hand-typed `Tiles, "1,200"` the space would stop the quote from opening a quoted cell. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Returns the leading well-formed rows and their length in `text`, or null if the first row is malformed. */
function readBatch(text: string, delimiter: string): { rows: string[][]; length: number } | null {
  const result = parseRows(text, delimiter, ROWS_PER_BATCH);
  const malformedRowIndex = result.errors[0]?.row;
  if (malformedRowIndex === undefined) return { rows: result.data, length: result.meta.cursor };
  if (malformedRowIndex > 0) {
    const { data, meta } = parseRows(text, delimiter, malformedRowIndex);
    return { rows: data, length: meta.cursor };
  }
  if (delimiter !== '\t') return null;

  // Spreadsheet programs copy a cell such as `"Oslo" tap` to the clipboard without escaping its quotes.
  const [line = ''] = text.split('\n', 1);
  return { rows: [line.split(delimiter)], length: line.length + 1 };
}

export async function readDelimitedText(sourceText: string, checkpoint: Checkpoint): Promise<Row[]> {
  const normalizedText = sourceText.replace(/^\ufeff+/, '').replace(/\r+\n|\r/g, '\n');
  const [declaration = '', declaredDelimiter = ''] = DELIMITER_DECLARATION.exec(normalizedText) ?? [];
  const body = normalizedText.slice(declaration.length).replace(CODE_FENCE, '$1').replace(/\n$/, '');
  const sourceDelimiter = DELIMITERS.includes(declaredDelimiter) ? declaredDelimiter : guessDelimiter(body);
  const delimiter = sourceDelimiter ?? '\t';
  const text = sourceDelimiter
    ? removeSpacesBeforeQuotes(body, delimiter)
    : body.replace(TYPED_AMOUNT, '\t$1');

  const rows: Row[] = [];
  let nonEmptyRowCount = 0;
  let offset = 0;
  while (offset < text.length) {
    await checkpoint(offset / text.length);
    const batch = readBatch(text.slice(offset), delimiter);
    if (!batch) throw new ImportError('malformed_quotes', { rowNumber: rows.length + 1 });
    if (countNonEmptyRows(batch.rows.map((row) => row.slice(MAX_COLUMN_COUNT))) > 0) {
      throw new ImportError('too_many_columns');
    }
    nonEmptyRowCount += countNonEmptyRows(batch.rows);
    assertRowCount(nonEmptyRowCount);
    rows.push(...batch.rows.map((row) => row.map(unescapeCsvText)));
    offset += batch.length;
  }
  return rows;
}
