import type { SafeHtml } from './html';
import { MARGIN_PT } from './reportPage';

/** No meaning depends on a background colour, which a printer may leave out. */
export const REPORT_STYLES: SafeHtml = {
  markup: `<style>
    @page {
      margin: ${MARGIN_PT}pt;
      @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9px sans-serif; color: #475569; }
    }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      font: 11px/14px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      font-variant-numeric: tabular-nums; color: #0f172a; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
    }
    header { border-top: 4px solid #2563eb; padding-top: 14px; }
    h1 { font-size: 24px; line-height: 30px; margin: 2px 0; }
    h2 { font-size: 14px; line-height: 20px; }
    section { margin-top: 22px; break-inside: avoid; }
    section > p + p { margin-top: 4px; }
    .overline { font-weight: 700; color: #2563eb; }
    .secondary { color: #475569; font-weight: 400; }
    .caption { color: #475569; font-size: 9.5px; }
    .tiles { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 12px; }
    .tile { flex: 1 1 auto; padding: 10px 12px; border: 1px solid #e2e8f0; border-radius: 8px; background: #f8fafc; }
    .tile strong { display: block; font-size: 17px; line-height: 24px; white-space: nowrap; }
    .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28px; }
    .fact { display: flex; justify-content: space-between; gap: 12px; padding: 5px 0; border-bottom: 1px solid #e2e8f0; }
    .fact dd { font-weight: 600; text-align: right; }
    table { width: 100%; margin-top: 4px; border-collapse: collapse; }
    th, td { padding: 4px 0 4px 8px; text-align: left; vertical-align: top; border-bottom: 1px solid #e2e8f0; }
    th:first-child, td:first-child { padding-left: 0; }
    th { color: #475569; font-size: 9.5px; border-bottom-color: #334155; }
    tr { break-inside: avoid; }
    .total td { font-weight: 700; border-top: 2px solid #334155; border-bottom: 0; }
    .number { text-align: right; white-space: nowrap; }
    .danger { color: #b91c1c; }
    .success { color: #15803d; }
  </style>`,
};
