import type { ExportRow } from './columns';
import type { ExportSource } from './exportSource';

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
