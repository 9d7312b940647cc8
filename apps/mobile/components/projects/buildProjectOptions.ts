import type { Project } from '../../lib/api/generated/client';
import type { AppState } from '../../lib/store/appStore';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import type { MenuOption } from '../ui';

/** Returns the options of a menu that chooses one of `projects`, which may belong to several homes. */
export function buildProjectOptions(
  state: AppState,
  projects: readonly Project[],
  onSelect: (project: Project) => void,
): MenuOption[] {
  return projects.map((project) => ({
    label: project.name,
    caption: selectVisibleRecord(state, 'home', project.homeId)?.name,
    icon: 'folder-outline',
    onPress: () => onSelect(project),
  }));
}
