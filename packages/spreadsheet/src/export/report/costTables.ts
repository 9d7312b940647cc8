import {
  calculateItemForecast,
  describeQuantity,
  hasItemActual,
  isOverBudget,
  type ForecastTotals,
  type ItemForecast,
  type Totals,
} from '@lintel/budget';

import { STATUS_CELL_LABELS } from '../columns';
import type { ExportItem, ExportProject, ExportSource } from '../exportSource';
import { joinDetails, type ReportFormat } from './reportFormat';
import { defineAmountColumn, type ReportCell, type ReportRow, type ReportTable } from './reportTable';

const AMOUNT_COLUMNS = ['Budget', 'Forecast', 'Over / under', 'Paid', 'To pay'].map(defineAmountColumn);

export interface ProjectFigures {
  project: ExportProject;
  totals: Totals;
  forecast: ForecastTotals;
}

function buildAmountCells(budgetMinor: number, forecast: ItemForecast, format: ReportFormat): ReportCell[] {
  const varianceMinor = forecast.forecastMinor - budgetMinor;
  return [
    { text: format.formatAmount(budgetMinor) },
    { text: format.formatAmount(forecast.forecastMinor) },
    {
      text: varianceMinor === 0 ? '–' : format.formatVariance(varianceMinor),
      isAlert: isOverBudget(varianceMinor),
    },
    { text: format.formatAmount(forecast.paidMinor) },
    { text: format.formatAmount(forecast.outstandingMinor) },
  ];
}

function buildTotalRow(forecast: ForecastTotals, format: ReportFormat): ReportRow {
  return [{ text: 'Total' }, ...buildAmountCells(forecast.budgetMinor, forecast, format)];
}

function describeItem(item: ExportItem, format: ReportFormat): string {
  return joinDetails([
    STATUS_CELL_LABELS[item.status],
    !hasItemActual(item) && 'Estimate',
    item.status !== 'done' && item.dueAt && `Due ${format.formatDate(item.dueAt)}`,
    describeQuantity(item, format),
    item.supplier,
  ]);
}

function describeProject({ project, totals }: ProjectFigures, format: ReportFormat): string {
  return joinDetails([
    format.formatCount(totals.itemCount, 'item'),
    `${totals.percentDone}% done`,
    project.startDate && `Start ${format.formatDate(project.startDate)}`,
  ]);
}

export function buildProjectsTable(
  projects: readonly ProjectFigures[],
  homeForecast: ForecastTotals,
  format: ReportFormat,
): ReportTable {
  return {
    title: 'Projects',
    columns: [{ header: 'Project' }, ...AMOUNT_COLUMNS],
    rowBuilders: projects.map((figures) => () => [
      { text: figures.project.name, caption: describeProject(figures, format) },
      ...buildAmountCells(figures.forecast.budgetMinor, figures.forecast, format),
    ]),
    totalRow: buildTotalRow(homeForecast, format),
  };
}

export function buildItemsTable(
  figures: ProjectFigures,
  source: ExportSource,
  format: ReportFormat,
): ReportTable {
  return {
    title: source.scope === 'home' ? figures.project.name : 'Items',
    subtitle: describeProject(figures, format),
    columns: [{ header: 'Item' }, ...AMOUNT_COLUMNS],
    rowBuilders: figures.project.items.map((item) => () => [
      { text: item.title, caption: describeItem(item, format) },
      ...buildAmountCells(item.budgetMinor, calculateItemForecast(item, source.getPayments(item)), format),
    ]),
    totalRow: buildTotalRow(figures.forecast, format),
  };
}
