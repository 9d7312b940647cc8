import { parseDecimal, type DecimalSeparator } from '@lintel/budget';
import Big from 'big.js';

import type { CellValue } from './sourceRow';
import type { ColumnRole } from './types';

/** A cell's value under each decimal separator, or null where it is malformed. */
type NumberReadings = Record<DecimalSeparator, Big | null>;

/** Spreadsheets keep 15 significant digits; the rest of a formula's result is binary error. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** How the accounting format shows zero, and how people write "nothing": `$-`, `- €`, `—`. */
const DASH_PLACEHOLDER = /^[^\d\s]{0,3}\s*[-–—]+\s*[^\d\s]{0,3}$/;

/** `12 m²`, `3 boxes`, `2x`. */
const QUANTITY_WITH_UNIT = /^([\d.,' \u00a0\u202f]*\d)\s*([^\d\s.,/%–-]\D*[23]?)$/;
/** `25 €/m²`, `$4.50 per sq ft`, `£3 each`. */
const PRICE_WITH_UNIT = /^(\D*\d.{0,30}?)(?:\/|\sper\s|\s(?=each$|ea\.?$))(\D+[23]?)$/i;

/** As spreadsheets save it: `2.5E+03`. */
const SCIENTIFIC_NOTATION = /^(-?\d(?:[.,]\d+)?)e([+-]\d\d?)$/i;

function parseText(text: string, decimalSeparator: DecimalSeparator): Big | null {
  const [, mantissa = text, exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  const result = parseDecimal(mantissa, { decimalSeparator });
  if (!result.ok) return null;
  return exponent ? result.value.times(`1e${exponent}`) : result.value;
}

export function listNumberReadings(cell: CellValue): NumberReadings {
  if (typeof cell === 'number') {
    const value = new Big(cell).prec(SIGNIFICANT_DIGIT_COUNT);
    return { '.': value, ',': value };
  }
  const dotValue = parseText(cell, '.');
  return { '.': dotValue, ',': /[.,]/.test(cell) ? parseText(cell, ',') : dotValue };
}

/** `decimalSeparator` decides only the cells that have two readings. */
export function readNumber(cell: CellValue, decimalSeparator: DecimalSeparator): Big | null {
  if (typeof cell === 'number') return listNumberReadings(cell)[decimalSeparator];
  return parseText(cell, decimalSeparator) ?? parseText(cell, decimalSeparator === '.' ? ',' : '.');
}

export function isNumberCell(cell: CellValue): boolean {
  return cell !== '' && readNumber(cell, '.') !== null;
}

export function isBlankValue(cell: CellValue): boolean {
  return typeof cell === 'string' && (cell === '' || DASH_PLACEHOLDER.test(cell));
}

/** Separates the unit that is typed into a quantity or a per-unit amount. */
export function splitUnit(cell: CellValue, role: ColumnRole): { numeral: CellValue; unit: string } {
  const isPerUnit = role === 'unitPrice' || role === 'unitBudget';
  if (typeof cell === 'number' || (!isPerUnit && role !== 'quantity')) return { numeral: cell, unit: '' };
  const [, numeral = cell, unit = ''] = (isPerUnit ? PRICE_WITH_UNIT : QUANTITY_WITH_UNIT).exec(cell) ?? [];
  return { numeral, unit: unit.trim() };
}
