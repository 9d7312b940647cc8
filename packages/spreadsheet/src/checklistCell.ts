export interface ChecklistEntry {
  text: string;
  done: boolean;
}

/** Returns one line for each entry: `[x] Measure` or `[ ] Order`. */
export function formatChecklistCell(entries: readonly ChecklistEntry[]): string {
  return entries.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text}`).join('\n');
}

/** The inverse of `formatChecklistCell`. A line without a marker continues the entry above it. */
export function parseChecklistCell(cellText: string): ChecklistEntry[] {
  return cellText
    .split(/\r?\n(?=\[[ x]\] )/i)
    .map((line) => ({ text: line.replace(/^\[[ x]\] /i, '').trim(), done: /^\[x\] /i.test(line) }))
    .filter(({ text }) => text !== '');
}
