import type { Tables } from '../store/tables';
import { normalizeName, type ImportPlan } from './importPlan';

/**
 * Returns the row indexes of the planned items that the home seems to have already: one of the same title
 * in the same project, or of the same title and budget in any project.
 */
export function findDuplicateRows(
  { home, projects }: ImportPlan,
  tables: Pick<Tables, 'project' | 'item'>,
): Set<number> {
  const rowIndexes = new Set<number>();
  if (home.id === null) return rowIndexes;

  const existingKeys = new Set(
    tables.project
      .listChildren(home.id)
      .flatMap((project) => tables.item.listChildren(project.id))
      .flatMap((item) => listMatchKeys(item, item.projectId)),
  );
  for (const project of projects) {
    for (const item of project.items) {
      if (listMatchKeys(item, project.id).some((key) => existingKeys.has(key))) rowIndexes.add(item.rowIndex);
    }
  }
  return rowIndexes;
}

function listMatchKeys(item: { title: string; budgetMinor: number }, projectId: string | null): string[] {
  const title = normalizeName(item.title);
  return [`${projectId}:${title}`, `${item.budgetMinor}:${title}`];
}
