import type { AccountData, ExportSource } from '@lintel/spreadsheet';

import type { AppState } from './appStore';
import { mapEntities } from './entities';
import { selectChildren, selectVisibleRecord } from './recordSelectors';

export type ExportTarget = { homeId: string } | { projectId: string };

/**
 * Returns a snapshot, so that a sync during a long export cannot make its rows and totals disagree.
 * Returns null when the target has been deleted.
 */
export function selectExportSource(state: AppState, target: ExportTarget): ExportSource | null {
  const project = 'projectId' in target ? selectVisibleRecord(state, 'project', target.projectId) : undefined;
  const homeId = 'homeId' in target ? target.homeId : project?.homeId;
  const home = homeId && selectVisibleRecord(state, 'home', homeId);
  if (!home) return null;

  const projectRecords = project ? [project] : selectChildren(state, 'project', home.id);
  const projects = projectRecords.map((record) => ({
    ...record,
    items: selectChildren(state, 'item', record.id),
  }));
  const itemIds = projects.flatMap(({ items }) => items.map(({ id }) => id));
  const paymentsByItemId = new Map(itemIds.map((id) => [id, selectChildren(state, 'payment', id)]));
  const entriesByItemId = new Map(itemIds.map((id) => [id, selectChildren(state, 'checklistEntry', id)]));
  return {
    scope: project ? 'project' : 'home',
    home,
    projects,
    getPayments: ({ id }) => paymentsByItemId.get(id) ?? [],
    getEntries: ({ id }) => entriesByItemId.get(id) ?? [],
  };
}

/** Includes deleted records and unsent edits. Returns null until the records have been downloaded in full. */
export function selectAccountData(
  { account, lastSyncedAt, tables }: AppState,
  exportedAt: string,
): AccountData | null {
  if (!account || lastSyncedAt === null) return null;
  const records = mapEntities((entity) => tables[entity].listRecords());
  return { exportedAt, user: account.user, usage: account.usage, records };
}

export function selectVisiblePhotoIds(state: AppState): string[] {
  const photoIds = state.tables.photo.listRecords().map(({ id }) => id);
  return photoIds.filter((id) => selectVisibleRecord(state, 'photo', id));
}
