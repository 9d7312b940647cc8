import type { EntityName } from './entities';
import { FREE_LIMITS } from './limits';
import type { RecordMaps, StoredRecord } from './recordStore';

export function hasFreeLimit(entity: EntityName): boolean {
  return entity === 'home' || entity === 'project';
}

function countVisibleRecords(records: RecordMaps): { homes: number; projects: number } {
  const homes = [...records.home.values()].filter((home) => home.deletedAt === null);
  const homeIds = new Set<unknown>(homes.map((home) => home.id));
  const projects = [...records.project.values()].filter(
    (project) => project.deletedAt === null && homeIds.has(project.homeId),
  );
  return { homes: homes.length, projects: projects.length };
}

/**
 * Returns a message if storing `record` would raise a count above its free limit. A count that is
 * already above it, as after a refund, may stay there. `records` must hold every home and project
 * of the account that is not deleted.
 */
export function findFreeLimitError(
  records: RecordMaps,
  entity: EntityName,
  record: StoredRecord,
): string | undefined {
  if (!hasFreeLimit(entity)) return undefined;
  const before = countVisibleRecords(records);
  const after = countVisibleRecords({
    ...records,
    [entity]: new Map(records[entity]).set(record.id, record),
  });

  if (after.homes > Math.max(before.homes, FREE_LIMITS.homes)) {
    return `The free plan includes ${FREE_LIMITS.homes} home.`;
  }
  if (after.projects > Math.max(before.projects, FREE_LIMITS.projects)) {
    return `The free plan includes ${FREE_LIMITS.projects} projects.`;
  }
  return undefined;
}
