import { getSignedAmount, sumPayments } from '@lintel/budget';
import sortBy from 'lodash/sortBy';

import type { ExportItem, ExportPayment, ExportSource } from '../exportSource';
import { joinDetails, type ReportFormat } from './reportFormat';
import type { ReportSummary } from './reportSummary';
import { defineAmountColumn, type ReportColumn, type ReportRow, type ReportTable } from './reportTable';

interface PaymentLine {
  payment: ExportPayment;
  item: ExportItem;
  /** Null in a report on one project. */
  projectName: string | null;
}

const PAYMENT_COLUMNS: ReportColumn[] = [
  { header: 'Date', widthPx: 100 },
  { header: 'For' },
  { header: 'Supplier', widthPx: 170 },
  defineAmountColumn('Amount'),
];

export function listPaymentLines({ scope, projects, getPayments }: ExportSource): PaymentLine[] {
  return projects.flatMap(({ name, items }) => {
    const projectName = scope === 'home' ? name : null;
    return items.flatMap((item) => getPayments(item).map((payment) => ({ payment, item, projectName })));
  });
}

function listLinesByDate(lines: readonly PaymentLine[], status: ExportPayment['status']): PaymentLine[] {
  const matchingLines = lines.filter(({ payment }) => payment.status === status);
  return sortBy(matchingLines, ({ payment }) => payment.date);
}

function buildPaymentRow(
  { payment, item, projectName }: PaymentLine,
  isOverdue: boolean,
  format: ReportFormat,
): ReportRow {
  return [
    { text: format.formatDate(payment.date), caption: isOverdue ? 'Overdue' : '', isAlert: isOverdue },
    {
      text: item.title,
      caption: joinDetails([projectName, payment.kind === 'refund' && 'Refund', payment.note]),
    },
    { text: item.supplier },
    { text: format.formatAmount(getSignedAmount(payment)) },
  ];
}

function buildTotalRow(totalMinor: number, format: ReportFormat): ReportRow {
  return [{ text: 'Total' }, { text: '' }, { text: '' }, { text: format.formatAmount(totalMinor) }];
}

/** `today` is an ISO date. */
export function buildScheduledTable(
  lines: readonly PaymentLine[],
  today: string,
  format: ReportFormat,
): ReportTable {
  const scheduledLines = listLinesByDate(lines, 'scheduled');
  return {
    title: 'Scheduled payments',
    columns: PAYMENT_COLUMNS,
    rowBuilders: scheduledLines.map((line) => () => buildPaymentRow(line, line.payment.date < today, format)),
    totalRow: buildTotalRow(sumPayments(scheduledLines.map(({ payment }) => payment)), format),
  };
}

/** Bought materials without payment records share one row, so that the total equals the summary's. */
export function buildPaidTable(
  lines: readonly PaymentLine[],
  { boughtMaterials, totals }: ReportSummary,
  format: ReportFormat,
): ReportTable {
  const rowBuilders = listLinesByDate(lines, 'paid').map(
    (line) => () => buildPaymentRow(line, false, format),
  );
  if (boughtMaterials.paidMinor > 0) {
    rowBuilders.push(() => [
      { text: 'No date' },
      { text: `${format.formatCount(boughtMaterials.itemCount, 'material')} paid for when bought` },
      { text: '' },
      { text: format.formatAmount(boughtMaterials.paidMinor) },
    ]);
  }
  return {
    title: 'Payments made',
    columns: PAYMENT_COLUMNS,
    rowBuilders,
    totalRow: buildTotalRow(totals.paidMinor, format),
  };
}

export function buildSuppliersTable({ suppliers, totals }: ReportSummary, format: ReportFormat): ReportTable {
  return {
    title: 'Owed to suppliers',
    columns: [{ header: 'Supplier' }, defineAmountColumn('Items'), defineAmountColumn('Owed')],
    rowBuilders: suppliers.map(({ name, balances, owedMinor }) => () => [
      { text: name || 'No supplier named' },
      { text: String(balances.length) },
      { text: format.formatAmount(owedMinor) },
    ]),
    totalRow: [{ text: 'Total' }, { text: '' }, { text: format.formatAmount(totals.owedMinor) }],
  };
}
