import { previewImport, type Row } from '@lintel/spreadsheet';

import { planProjects } from '../lib/import/importPlan';
import { selectChildren, selectVisibleProjects } from '../lib/store/recordSelectors';
import type { AppFixture } from './appFixture';

const HEADER_ROW = ['Project', 'Item', 'Budget', 'Paid', 'Date paid', 'Checklist'];

/** `rows` have the columns of `HEADER_ROW`. */
export function previewItems(rows: readonly Row[]) {
  return previewImport([HEADER_ROW, ...rows], { currency: 'USD', locale: 'en-US' }).items;
}

/** Imports `rows` into the app's home, or into a new one if it has no `homeId`. */
export function importRows(app: AppFixture & { homeId?: string }, rows: readonly Row[]) {
  const homeId = app.homeId ?? null;
  const existingProjects = selectChildren(app.getState(), 'project', homeId);
  return app.actions.saveImport({
    home: { id: homeId, name: 'Main house' },
    projects: planProjects(previewItems(rows), { id: null, name: 'Renovation' }, existingProjects),
  });
}

export function listTitlesByProject({ getState }: Pick<AppFixture, 'getState'>) {
  return Object.fromEntries(
    selectVisibleProjects(getState()).map((project) => [
      project.name,
      selectChildren(getState(), 'item', project.id).map((item) => item.title),
    ]),
  );
}
