import { formatAmount, formatVariance, type MoneyFormat } from '@lintel/budget';
import { parseISO } from 'date-fns/parseISO';

export interface ReportFormat extends MoneyFormat {
  formatAmount(amountMinor: number): string;
  formatVariance(varianceMinor: number): string;
  /** Takes an ISO timestamp or an ISO date. */
  formatDate(value: string): string;
  /** Returns "1 item" or "2,000 items". */
  formatCount(count: number, noun: string): string;
}

export function createReportFormat({ currency, locale }: MoneyFormat): ReportFormat {
  const dateFormatter = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const countFormatter = new Intl.NumberFormat(locale);
  return {
    currency,
    locale,
    formatAmount: (amountMinor) => formatAmount(amountMinor, { currency, locale }),
    formatVariance: (varianceMinor) => formatVariance(varianceMinor, { currency, locale }),
    formatDate: (value) => dateFormatter.format(parseISO(value)),
    formatCount: (count, noun) => `${countFormatter.format(count)} ${noun}${count === 1 ? '' : 's'}`,
  };
}

export function joinDetails(details: readonly (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
