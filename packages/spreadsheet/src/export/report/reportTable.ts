import sumBy from 'lodash/sumBy';

import { html, type SafeHtml } from './html';

// These describe REPORT_STYLES on the smallest printable area: A4's width and US Letter's height, on iOS.
const TABLE_WIDTH_PX = 640;
const MAX_ROWS_HEIGHT_PX = 790;
const LINE_HEIGHT_PX = 14;
const ROW_PADDING_PX = 9;
const CHARACTER_WIDTH_PX = 5.5;

export interface ReportColumn {
  header: string;
  /** Omitted for the one column that takes the remaining width. */
  widthPx?: number;
  isNumeric?: boolean;
}

export interface ReportCell {
  text: string;
  caption?: string;
  isAlert?: boolean;
}

export type ReportRow = readonly ReportCell[];

export interface ReportTable {
  title: string;
  subtitle?: string;
  columns: readonly ReportColumn[];
  /** Functions, so that the slow number formatting happens in batches. */
  rowBuilders: readonly (() => ReportRow)[];
  totalRow: ReportRow;
}

export interface RenderedRow {
  content: SafeHtml;
  heightPx: number;
}

export function defineAmountColumn(header: string): ReportColumn {
  return { header, widthPx: 80, isNumeric: true };
}

function estimateRowHeight(row: ReportRow, columns: readonly ReportColumn[]): number {
  const remainingWidthPx = TABLE_WIDTH_PX - sumBy(columns, ({ widthPx = 0 }) => widthPx);
  const lineCounts = row.map(({ text, caption = '' }, index) => {
    const lineLength = (columns[index]?.widthPx ?? remainingWidthPx) / CHARACTER_WIDTH_PX;
    return Math.ceil(text.length / lineLength) + Math.ceil(caption.length / lineLength);
  });
  return Math.max(...lineCounts) * LINE_HEIGHT_PX + ROW_PADDING_PX;
}

// prettier-ignore
function renderCells(row: ReportRow, columns: readonly ReportColumn[]): SafeHtml[] {
  return row.map(({ text, caption, isAlert }, index) => {
    const className = [columns[index]?.isNumeric && 'number', isAlert && 'danger'].filter(Boolean).join(' ');
    return html`<td class="${className}">${text}${caption && html`<div class="caption">${caption}</div>`}</td>`;
  });
}

export function renderRow(row: ReportRow, columns: readonly ReportColumn[]): RenderedRow {
  return {
    content: html`<tr>
      ${renderCells(row, columns)}
    </tr>`,
    heightPx: estimateRowHeight(row, columns),
  };
}

function splitIntoPages(rows: readonly RenderedRow[]): SafeHtml[][] {
  const pages: SafeHtml[][] = [[]];
  let usedHeightPx = 0;
  for (const { content, heightPx } of rows) {
    if (usedHeightPx + heightPx > MAX_ROWS_HEIGHT_PX) {
      pages.push([]);
      usedHeightPx = 0;
    }
    pages.at(-1)?.push(content);
    usedHeightPx += heightPx;
  }
  return pages;
}

function renderHeaderCell({ header, widthPx, isNumeric }: ReportColumn): SafeHtml {
  const width = widthPx ? `${widthPx}px` : 'auto';
  return html`<th class="${isNumeric && 'number'}" style="width: ${width}">${header}</th>`;
}

/** iOS does not repeat a `thead` after a page break, so a long table becomes one table for each page. */
export function renderTable(table: ReportTable, rows: readonly RenderedRow[]): SafeHtml[] {
  const { title, subtitle, columns, totalRow } = table;
  const pages = splitIntoPages(rows);
  return pages.map((pageRows, pageIndex) => {
    const isFirstPage = pageIndex === 0;
    const isLastPage = pageIndex === pages.length - 1;
    return html`<section>
      <h2>${title} ${!isFirstPage && html`<span class="secondary">(continued)</span>`}</h2>
      ${isFirstPage && subtitle && html`<p class="secondary">${subtitle}</p>`}
      <table>
        <thead>
          <tr>
            ${columns.map(renderHeaderCell)}
          </tr>
        </thead>
        <tbody>
          ${pageRows}
          ${
            isLastPage &&
            html`<tr class="total">
              ${renderCells(totalRow, columns)}
            </tr>`
          }
        </tbody>
      </table>
    </section>`;
  });
}
