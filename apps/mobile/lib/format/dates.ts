import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DATE: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
const TIME: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

const DATE_STYLES = {
  /** Jan 15 */
  date: DATE,
  /** Jan 15, 2027 */
  fullDate: { ...DATE, year: 'numeric' },
  /** Fri, Jan 15 */
  weekdayDate: { ...DATE, weekday: 'short' },
  /** Jan 15, 9:00 AM */
  dateTime: { ...DATE, ...TIME },
  /** Fri, Jan 15, 9:00 AM */
  weekdayDateTime: { ...DATE, ...TIME, weekday: 'short' },
  /** January */
  month: { month: 'long' },
  /** 9:00 AM */
  time: { ...TIME, year: undefined },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * Formats an ISO timestamp, or an ISO date, which is the same calendar day in every time zone. The
 * year shows when it is not the year of `now`.
 */
export function formatDate(value: string, style: DateStyle, locale: string, now: Date): string {
  const date = parseISO(value);
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  // A formatter keeps the time zone in which it was created, and a phone can travel.
  const cacheKey = `${locale} ${style} ${year} ${now.getTimezoneOffset()}`;
  const formatter =
    formatters.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { year, ...DATE_STYLES[style] });
  formatters.set(cacheKey, formatter);
  return formatter.format(date);
}

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function toIsoDate(date: Date | number): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
