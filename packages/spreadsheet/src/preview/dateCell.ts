import { millisecondsInDay } from 'date-fns/constants';

import { UNIX_EPOCH_SERIAL } from '../sheet';
import { createExactPattern, normalizePhrase } from '../vocabulary/phrases';
import type { CellValue } from './sourceRow';
import type { DateOrder } from './types';

/** A cell's ISO date under each order, or null where that date does not exist. */
type DateReadings = Record<DateOrder, string | null>;

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const DEFAULT_DUE_HOUR = 9;

const TIME_SUFFIX =
  /(?:T|,?\s(?:at\s)?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?(?:([ap])\.?m\.?)?\s?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;

/** `March 5-12`, whose second number is no year. */
const DAY_RANGE = /(?:^|\s)\d{1,2}\.? ?[-–] ?\d{1,2}\.?(?:\s|$)/;

const MONTH_PATTERNS = [
  'jan*, ene*, gen*',
  'feb*, fev*',
  'mar, march, mars, marz*, marco, marts, maart, mrt, mrz',
  'apr*, avr*, abr*',
  'may*, mai, maio, mag*, mei, maj',
  'jun*, juin, giu*',
  'jul*, juil*, lug*',
  'aug*, aou*, ago*',
  'sep*, set*',
  'oct*, okt*, ott*, out*',
  'nov*',
  'dec*, dez*, dic*, des*',
].map(createExactPattern);

function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function toIsoDate(yearText: string, monthText: string, dayText: string): string | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const date = new Date(Date.UTC(year, Number(monthText) - 1, Number(dayText)));
  const isValid = date.getUTCMonth() + 1 === Number(monthText) && date.getUTCDate() === Number(dayText);
  if (!isValid || year < MIN_YEAR || year > MAX_YEAR) return null;
  return formatUtcDate(date);
}

function toSingleReading(isoDate: string | null): DateReadings {
  return { day_first: isoDate, month_first: isoDate };
}

/** The last month name wins, because a leading weekday can look like one: `mar. 5 janv. 2027`. */
function findMonthNumber(text: string): number | undefined {
  const words = normalizePhrase(text).match(/[a-z]{3,}/g) ?? [];
  return words
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter(Boolean)
    .pop();
}

export function listDateReadings(cell: CellValue): DateReadings {
  const text = String(cell)
    .replace(TIME_SUFFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  // A date cell that has lost its format shows its serial number.
  if (/^[3-7]\d{4}(?:\.\d+)?$/.test(text)) {
    return toSingleReading(formatUtcDate(new Date((Number(text) - UNIX_EPOCH_SERIAL) * millisecondsInDay)));
  }

  const [first = '', second = '', third = '', ...extraParts] = text.match(/\d+/g) ?? [];
  if (second === '' || extraParts.length > 0) return toSingleReading(null);
  const isYearFirst = first.length === 4;
  const monthNumber = findMonthNumber(text);
  if (monthNumber !== undefined) {
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    return toSingleReading(
      third === '' && !DAY_RANGE.test(text) ? toIsoDate(year, String(monthNumber), day) : null,
    );
  }
  if (isYearFirst) return toSingleReading(toIsoDate(first, second, third));
  return { day_first: toIsoDate(third, second, first), month_first: toIsoDate(third, first, second) };
}

/** `dateOrder` decides only the cells that have two readings. */
export function readDate(cell: CellValue, dateOrder: DateOrder): string | null {
  const readings = listDateReadings(cell);
  return readings[dateOrder] ?? readings.day_first ?? readings.month_first;
}

/** Returns `zone` (`GMT`, `+02`, `+0200`) in ISO form (`Z`, `+02:00`). An empty `zone` is local time. */
function toIsoOffset(zone: string): string {
  if (zone === '') return '';
  const [, hours, minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return hours ? `${hours}:${minutes}` : 'Z';
}

/** Combines `isoDate` with the time in `cell`, which is local unless it has an offset. */
export function toTimestamp(isoDate: string, cell: CellValue): string {
  const [, hourText, minute = '00', second = '00', meridiem, zone = ''] =
    TIME_SUFFIX.exec(String(cell)) ?? [];
  let hour = Number(hourText ?? DEFAULT_DUE_HOUR);
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  const date = new Date(
    `${isoDate}T${String(hour).padStart(2, '0')}:${minute}:${second}${toIsoOffset(zone)}`,
  );
  // An invalid time, such as 25:00, is replaced by the default.
  return Number.isNaN(date.getTime()) ? toTimestamp(isoDate, '') : date.toISOString();
}

export function getLocaleDateOrder(locale: string): DateOrder {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2033, 10, 22));
  return sample.indexOf('11') < sample.indexOf('22') ? 'month_first' : 'day_first';
}
