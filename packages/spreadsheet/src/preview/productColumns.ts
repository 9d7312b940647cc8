import { isTrueForMajority, type ColumnProfile } from './columnProfiles';
import { isNumberCell, readNumber, splitUnit } from './numberCell';
import { getCell, type CellValue, type SourceRow } from './sourceRow';

const SAMPLE_ROW_COUNT = 30;
const MAX_SEARCHED_COLUMN_COUNT = 6;
const RELATIVE_ROUNDING_TOLERANCE = 0.002;

function removeUnit(cell: CellValue): CellValue {
  return splitUnit(cell, 'quantity').numeral;
}

function isProduct(cells: readonly CellValue[]): boolean {
  return (['.', ','] as const).some((decimalSeparator) => {
    const [quantity, price, total] = cells.map((cell) => readNumber(cell, decimalSeparator));
    if (!quantity || !price || !total) return false;
    return total.minus(quantity.times(price)).abs().lt(total.times(RELATIVE_ROUNDING_TOLERANCE));
  });
}

/** Returns three successive number columns in which, on most rows, first × second = third; or none. */
export function findProductColumns<Column extends ColumnProfile>(
  columns: readonly Column[],
  rows: readonly SourceRow[],
): Column[] {
  const numberColumns = columns
    .filter(({ values }) => isTrueForMajority(values.map(removeUnit), isNumberCell))
    .sort((first, second) => first.columnIndex - second.columnIndex);
  const triples = numberColumns
    .slice(2, MAX_SEARCHED_COLUMN_COUNT)
    .map((_, index) => numberColumns.slice(index, index + 3));
  const productColumns = triples.find((triple) => {
    const samples = rows
      .slice(0, SAMPLE_ROW_COUNT)
      .map((row) => triple.map(({ columnIndex }) => removeUnit(getCell(row, columnIndex))))
      .filter((cells) => !cells.includes(''));
    return isTrueForMajority(samples, isProduct);
  });
  return productColumns ?? [];
}
