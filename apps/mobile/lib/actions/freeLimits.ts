import type { AppState } from '../store/appStore';
import type { EditDraft } from '../store/edits';
import { selectFreeLimits, selectIsPremium } from '../store/premiumSelectors';

const RECORD_LIMITS = ['homes', 'projects'] as const;

export type RecordLimit = (typeof RECORD_LIMITS)[number];
export type FreeLimit = RecordLimit | 'aiMessages';

/** The action would exceed a free limit. It changed nothing, so it can be repeated after a purchase. */
export class LimitReachedError extends Error {
  constructor(readonly limit: FreeLimit) {
    super(`The free limit "${limit}" has been reached`);
  }
}

/** The fields that decide whether a record is visible, by record id. */
type CountedRecords = Record<'home' | 'project', Map<unknown, { deletedAt?: unknown; homeId?: unknown }>>;

function copyCountedRecords({ tables }: AppState): CountedRecords {
  return {
    home: new Map(tables.home.listRecords().map((home) => [home.id, home])),
    project: new Map(tables.project.listRecords().map((project) => [project.id, project])),
  };
}

function countVisibleRecords(records: CountedRecords): Record<RecordLimit, number> {
  const homes = [...records.home.values()].filter((home) => home.deletedAt === null);
  const projects = [...records.project.values()].filter(
    (project) => project.deletedAt === null && records.home.get(project.homeId)?.deletedAt === null,
  );
  return { homes: homes.length, projects: projects.length };
}

/** Throws `LimitReachedError` unless the account has room for one more home or project. */
export function assertBelowFreeLimit(state: AppState, limit: RecordLimit): void {
  const limits = selectFreeLimits(state);
  if (!limits || selectIsPremium(state)) return;
  const counts = countVisibleRecords(copyCountedRecords(state));
  if (counts[limit] >= limits[limit]) throw new LimitReachedError(limit);
}

/**
 * Throws `LimitReachedError` if one of `drafts`, applied in order, raises a count of visible records
 * above its limit, which is the server's rule. A count that is already above it may stay there.
 */
export function assertEditsWithinFreeLimits(state: AppState, drafts: readonly EditDraft[]): void {
  const limits = selectFreeLimits(state);
  if (!limits || selectIsPremium(state)) return;
  let records: CountedRecords | undefined;

  for (const { entity, recordId, fields } of drafts) {
    if (entity !== 'home' && entity !== 'project') continue;
    records ??= copyCountedRecords(state);
    const countsBefore = countVisibleRecords(records);
    records[entity].set(recordId, { ...records[entity].get(recordId), ...fields });
    const countsAfter = countVisibleRecords(records);
    for (const limit of RECORD_LIMITS) {
      if (countsAfter[limit] > Math.max(countsBefore[limit], limits[limit]))
        throw new LimitReachedError(limit);
    }
  }
}
