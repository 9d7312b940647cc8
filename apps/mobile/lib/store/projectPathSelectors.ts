import { truncateText } from '../format/truncateText';
import type { AppState } from './appStore';
import { selectHomes } from './recordSelectors';

const MAX_NAME_LENGTH = 24;

/** Returns "Kitchen", or "Kitchen · Main house" when the account has several homes. */
export function selectProjectPath(state: AppState, projectId: string): string {
  const project = state.tables.project.getRecord(projectId);
  if (!project) return '';
  const home = state.tables.home.getRecord(project.homeId);
  if (!home || selectHomes(state).length < 2) return project.name;
  return [project, home].map(({ name }) => truncateText(name, MAX_NAME_LENGTH)).join(' · ');
}
