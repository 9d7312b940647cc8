import {
  calculateMoneySummary,
  calculateProjectForecast,
  calculateProjectTotals,
  sumTotals,
} from '@lintel/budget';
import { createCheckpoint, scaleCheckpoint, type Checkpoint } from '@lintel/slices';
import { lightFormat } from 'date-fns/lightFormat';
import sumBy from 'lodash/sumBy';

import { forEachBatch } from '../batches';
import { getExportTitle, type ExportOptions, type ExportSource } from '../exportSource';
import { buildItemsTable, buildProjectsTable, type ProjectFigures } from './costTables';
import { html, type SafeHtml } from './html';
import { buildPaidTable, buildScheduledTable, buildSuppliersTable, listPaymentLines } from './paymentTables';
import { createReportFormat, joinDetails, type ReportFormat } from './reportFormat';
import { REPORT_STYLES } from './reportStyles';
import { DEFINITIONS, renderSummary, type ReportSummary } from './reportSummary';
import { renderRow, renderTable, type RenderedRow, type ReportTable } from './reportTable';

/** About 150 pages. iOS draws every page on the main thread, which blocks the screen meanwhile. */
const MAX_REPORT_ROWS = 3000;

/** A home's limit and contingency do not apply to one of its projects. */
const NO_SPENDING_SETTINGS = { spendingLimitMinor: null, contingencyPercent: null };

interface ReportOptions extends ExportOptions {
  createdAt: Date;
}

/** Returns whether `source` has too many items and payments to list, so that its report holds only totals. */
function isReportSummaryOnly({ projects, getPayments }: ExportSource): boolean {
  const rowCount = sumBy(projects, ({ items }) => sumBy(items, (item) => 1 + getPayments(item).length));
  return rowCount > MAX_REPORT_ROWS;
}

function listProjectFigures({ projects, getEntries, getPayments }: ExportSource): ProjectFigures[] {
  return projects.map((project) => ({
    project,
    totals: calculateProjectTotals(project.items, getEntries),
    forecast: calculateProjectForecast(project.items, getPayments),
  }));
}

function listPaymentTables(
  source: ExportSource,
  summary: ReportSummary,
  today: string,
  format: ReportFormat,
): ReportTable[] {
  const lines = listPaymentLines(source);
  return [
    buildSuppliersTable(summary, format),
    buildScheduledTable(lines, today, format),
    buildPaidTable(lines, summary, format),
  ];
}

/** Leaves out the tables that have no rows. */
async function renderTables(tables: readonly ReportTable[], checkpoint: Checkpoint): Promise<SafeHtml[]> {
  const totalRowCount = sumBy(tables, ({ rowBuilders }) => rowBuilders.length);
  const sections: SafeHtml[] = [];
  let startIndex = 0;
  for (const table of tables.filter(({ rowBuilders }) => rowBuilders.length > 0)) {
    const endIndex = startIndex + table.rowBuilders.length;
    const rows: RenderedRow[] = [];
    await forEachBatch(
      table.rowBuilders,
      (batch) => rows.push(...batch.map((buildRow) => renderRow(buildRow(), table.columns))),
      scaleCheckpoint(checkpoint, [startIndex / totalRowCount, endIndex / totalRowCount]),
    );
    sections.push(...renderTable(table, rows));
    startIndex = endIndex;
  }
  return sections;
}

function renderHeader(source: ExportSource, today: string, format: ReportFormat): SafeHtml {
  const details = joinDetails([
    source.scope === 'project' && source.home.name,
    `As of ${format.formatDate(today)}`,
    `Amounts in ${format.currency}`,
  ]);
  return html`<header>
    <p class="overline">Renovation cost report</p>
    <h1>${getExportTitle(source)}</h1>
    <p class="secondary">${details}</p>
  </header>`;
}

function renderOmissionNotice(itemCount: number, format: ReportFormat): SafeHtml {
  return html`<section>
    These totals cover all ${format.formatCount(itemCount, 'item')}. There are too many items and payments to
    list here; the spreadsheet export has every item.
  </section>`;
}

/** Returns a self-contained HTML document for printing to PDF. */
export async function writeReportHtml(source: ExportSource, options: ReportOptions): Promise<string> {
  const checkpoint = createCheckpoint(options);
  const format = createReportFormat(options);
  const today = lightFormat(options.createdAt, 'yyyy-MM-dd');
  const settings = source.scope === 'home' ? source.home : NO_SPENDING_SETTINGS;
  const items = source.projects.flatMap((project) => project.items);
  const summary = calculateMoneySummary(settings, items, source.getPayments);
  await checkpoint(0);

  const projects = listProjectFigures(source);
  const totals = sumTotals(projects.map((figures) => figures.totals));
  const isSummaryOnly = isReportSummaryOnly(source);
  const tables = source.scope === 'home' ? [buildProjectsTable(projects, summary.totals, format)] : [];
  if (!isSummaryOnly) {
    tables.push(...projects.map((figures) => buildItemsTable(figures, source, format)));
    tables.push(...listPaymentTables(source, summary, today, format));
  }

  const content = [
    renderHeader(source, today, format),
    renderSummary(summary, totals, settings.spendingLimitMinor, format),
    await renderTables(tables, checkpoint),
    isSummaryOnly && renderOmissionNotice(items.length, format),
    DEFINITIONS,
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${getExportTitle(source)}: renovation cost report</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${content}
      </body>
    </html>`.markup;
}
