import type { Item, Project } from '../../lib/api/generated/client';
import { selectVisibleProjects } from '../../lib/store/recordSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useUndoToast } from '../common/useUndoToast';
import { buildProjectOptions } from '../projects/buildProjectOptions';
import { useMenu } from '../ui';

/** The returned function asks for another project, of any home, and moves the item there. */
export function useMoveItem(): (item: Item) => void {
  const { store, actions } = useRuntime();
  const runAction = useRunAction();
  const showMenu = useMenu();
  const showUndoToast = useUndoToast();

  async function moveItem(item: Item, project: Project): Promise<void> {
    if (!(await runAction(() => actions.moveItemToProject(item.id, project.id)))) return;
    showUndoToast(`Moved to ${project.name}`, () =>
      actions.moveItemToProject(item.id, item.projectId, item.sortIndex),
    );
  }

  return (item) => {
    const state = store.getState();
    const otherProjects = selectVisibleProjects(state).filter((project) => project.id !== item.projectId);
    showMenu({
      title: 'Move to',
      options: buildProjectOptions(state, otherProjects, (project) => moveItem(item, project)),
    });
  };
}
