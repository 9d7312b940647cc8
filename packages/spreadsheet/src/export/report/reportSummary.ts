import { isOverBudget, type MoneySummary, type Totals } from '@lintel/budget';

import type { ExportItem, ExportPayment } from '../exportSource';
import { html, type SafeHtml } from './html';
import type { ReportFormat } from './reportFormat';

export type ReportSummary = MoneySummary<ExportItem, ExportPayment>;

/** Returns "$150.00 over budget", in its colour. */
function renderComparison(varianceMinor: number, reference: string, format: ReportFormat): SafeHtml {
  const isOver = isOverBudget(varianceMinor);
  const difference = `${format.formatAmount(Math.abs(varianceMinor))} ${isOver ? 'over' : 'under'}`;
  const text = `${varianceMinor === 0 ? 'Right on' : difference} ${reference}`;
  return html`<span class="${isOver ? 'danger' : 'success'}">${text}</span>`;
}

function renderTile(label: string, value: string): SafeHtml {
  return html`<div class="tile"><span class="secondary">${label}</span> <strong>${value}</strong></div>`;
}

function renderFact(label: string, value: string | SafeHtml): SafeHtml {
  return html`<div class="fact">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderSummary(
  { totals, limitVarianceMinor, contingency }: ReportSummary,
  { percentDone, actualMinor }: Totals,
  spendingLimitMinor: number | null,
  format: ReportFormat,
): SafeHtml {
  const { formatAmount } = format;
  const contingencyText =
    contingency && `${formatAmount(contingency.remainingMinor)} of ${formatAmount(contingency.totalMinor)}`;
  return html`<section>
    <div class="tiles">
      ${[
        renderTile('Budget', formatAmount(totals.budgetMinor)),
        renderTile('Forecast final cost', formatAmount(totals.forecastMinor)),
        renderTile('Paid so far', formatAmount(totals.paidMinor)),
        renderTile('Still to pay', formatAmount(totals.outstandingMinor)),
      ]}
    </div>
    <div class="facts">
      <dl>
        ${[
          renderFact(
            'Forecast against budget',
            renderComparison(totals.forecastVarianceMinor, 'budget', format),
          ),
          spendingLimitMinor !== null && renderFact('Spending limit', formatAmount(spendingLimitMinor)),
          limitVarianceMinor !== null &&
            renderFact('Forecast against limit', renderComparison(limitVarianceMinor, 'the limit', format)),
          contingencyText && renderFact('Contingency left', contingencyText),
          renderFact('Work done', `${percentDone}%`),
        ]}
      </dl>
      <dl>
        ${[
          renderFact('Actual costs recorded', formatAmount(actualMinor)),
          renderFact('Owed on actual costs', formatAmount(totals.owedMinor)),
          renderFact('Still estimated', formatAmount(totals.estimatedMinor)),
        ]}
      </dl>
    </div>
  </section>`;
}

export const DEFINITIONS = html`<section class="caption">
  <p>
    <strong>How to read this report.</strong> An item’s forecast is its actual cost, or its budget while it is
    still an estimate, and never less than its payments. Paid is net of refunds. Work done is weighted by
    budget.
  </p>
  <p>Prepared with Lintel from the homeowner’s own records.</p>
</section>`;
