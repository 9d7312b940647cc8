import type { ChecklistEntry } from '../checklistCell';
import type { ExportItem, ExportPayment, ExportSource } from './exportSource';

export interface ExportRow {
  homeName: string;
  projectName: string;
  item: ExportItem;
  payments: readonly ExportPayment[];
  entries: readonly ChecklistEntry[];
}

export function listExportRows({ home, projects, getPayments, getEntries }: ExportSource): ExportRow[] {
  return projects.flatMap((project) =>
    project.items.map((item) => ({
      homeName: home.name,
      projectName: project.name,
      item,
      payments: getPayments(item),
      entries: getEntries(item),
    })),
  );
}
