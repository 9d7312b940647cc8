import type { AppState } from './appStore';
import { selectHomes } from './recordSelectors';

/** Returns "Kitchen", or "Kitchen · Main house" when the account has several homes. */
export function selectProjectPath(state: AppState, projectId: string): string {
  const project = state.tables.project.getRecord(projectId);
  if (!project) return '';
  const home = state.tables.home.getRecord(project.homeId);
  return home && selectHomes(state).length > 1 ? `${project.name} · ${home.name}` : project.name;
}
