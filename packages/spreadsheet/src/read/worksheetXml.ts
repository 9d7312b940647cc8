import { ImportError, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from './importError';

/** Past 64 KB, read-excel-file splits its input recursively, into ever smaller chunks on a slow device. */
const XML_LENGTH_PER_BATCH = 56 * 1024;

/** read-excel-file allocates every cell above and to the left of the last value, empty or not. */
const MAX_ROW_NUMBER = 5 * MAX_ROW_COUNT;

// Some writers put a namespace prefix on every element.
const VALUE_START_TAG = /<(?:\w+:)?(?:v|is|f)[\s>]/;
const EMPTY_CELL = /<(?:\w+:)?c\s[^<>]*\/>/g;
const THREE_LETTER_COLUMN_CELL = /<(?:\w+:)?c\s[^<>]*\br="[A-Z]{3}/;
const SHARED_STRING_VALUE = / t="s"([^<>]*>)\s*<(?:\w+:)?v>(\d+)<\/(?:\w+:)?v>/g;
const ERROR_TYPE_ATTRIBUTE = / t="e"(?=[^<>]*>)/g;
const UNCALCULATED_FORMULA_CELL =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

interface XmlElement {
  xml: string;
  content: string;
  endOffset: number;
}

/** Iterates over the elements named `tagName`, which must not nest. */
export function* iterateElements(xml: string, tagName: string): Generator<XmlElement> {
  const startTag = new RegExp(`<((?:\\w+:)?${tagName})(?=[\\s/>])[^<>]*>`, 'g');
  for (let match = startTag.exec(xml); match; match = startTag.exec(xml)) {
    const endTag = match[0].endsWith('/>') ? '' : `</${match[1]}>`;
    const contentEndOffset = xml.indexOf(endTag, startTag.lastIndex);
    if (contentEndOffset === -1) throw new ImportError('unreadable_workbook');
    const content = xml.slice(startTag.lastIndex, contentEndOffset);
    const endOffset = contentEndOffset + endTag.length;
    startTag.lastIndex = endOffset;
    yield { xml: xml.slice(match.index, endOffset), content, endOffset };
  }
}

/**
 * Returns the row with its shared strings inlined. Errors such as `#REF!` and formulas without a saved
 * result become text, because read-excel-file would return them as empty cells.
 */
function rewriteRow(xml: string, sharedStrings: readonly string[]): string {
  const rowNumber = Number(/ r="[A-Z]*(\d+)"/.exec(xml)?.[1]);
  if (rowNumber > MAX_ROW_NUMBER) throw new ImportError('row_number_too_large', { rowNumber });
  const rowXml = xml.replace(EMPTY_CELL, '');
  if (THREE_LETTER_COLUMN_CELL.test(rowXml)) throw new ImportError('too_many_columns');
  return rowXml
    .replace(ERROR_TYPE_ATTRIBUTE, ' t="str"')
    .replace(UNCALCULATED_FORMULA_CELL, '<c $1 t="str"><v>=$2</v></c>')
    .replace(SHARED_STRING_VALUE, (_match, tagEnd: string, index: string) => {
      const content = sharedStrings[Number(index)];
      if (content === undefined) throw new ImportError('unreadable_workbook');
      return ` t="inlineStr"${tagEnd}<is>${content}</is>`;
    });
}

/** Iterates over the XML of the rows that have a value, in batches that need no shared string table. */
export function* iterateRowBatches(
  worksheetXml: string,
  sharedStrings: readonly string[],
): Generator<{ rowsXml: string; endOffset: number }> {
  let rowsXml = '';
  let batchOffset = 0;
  let totalLength = 0;
  for (const { xml, content, endOffset } of iterateElements(worksheetXml, 'row')) {
    if (VALUE_START_TAG.test(content)) rowsXml += rewriteRow(xml, sharedStrings);
    if (Math.max(rowsXml.length, endOffset - batchOffset) >= XML_LENGTH_PER_BATCH) {
      totalLength += rowsXml.length;
      if (totalLength > MAX_UNPACKED_BYTES) throw new ImportError('unpacked_too_large');
      yield { rowsXml, endOffset };
      rowsXml = '';
      batchOffset = endOffset;
    }
  }
  yield { rowsXml, endOffset: worksheetXml.length };
}

export function buildWorksheetXml(rowsXml: string): string {
  return `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
}
