import type { Item, Project } from '../../lib/api/generated/client';
import { selectVisibleProjects, selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useMenu, useToast } from '../ui';

/** The returned function asks for another project, of any home, and moves the item there. */
export function useMoveItem(): (item: Item) => void {
  const { store, actions } = useRuntime();
  const runAction = useRunAction();
  const showMenu = useMenu();
  const showToast = useToast();

  async function moveItem(item: Item, project: Project): Promise<void> {
    if (!(await runAction(() => actions.moveItemToProject(item.id, project.id)))) return;
    showToast(`Moved to ${project.name}`, {
      actionLabel: 'Undo',
      onAction: () => runAction(() => actions.moveItemToProject(item.id, item.projectId, item.sortIndex)),
    });
  }

  return (item) => {
    const state = store.getState();
    const otherProjects = selectVisibleProjects(state).filter((project) => project.id !== item.projectId);
    showMenu({
      title: 'Move to',
      options: otherProjects.map((project) => ({
        label: project.name,
        caption: selectVisibleRecord(state, 'home', project.homeId)?.name,
        icon: 'folder-outline',
        onPress: () => moveItem(item, project),
      })),
    });
  };
}
