import type { ChatMessage, Project } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectMessageThread } from '../../lib/store/chatSelectors';
import { selectVisibleProjects } from '../../lib/store/recordSelectors';
import { useRuntime } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSingleFlight } from '../forms/useSingleFlight';
import { buildProjectOptions } from '../projects/buildProjectOptions';
import { useMenu, useToast } from '../ui';

/** The returned function adds suggestions to the thread's project. In the general thread it asks for one. */
export function useAddSuggestions(reply: ChatMessage, onAdded: () => void): (indexes: number[]) => void {
  const { store, actions } = useRuntime();
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showMenu = useMenu();
  const showToast = useToast();

  function addToProject(indexes: number[], project: Project): void {
    void runOnce(async () => {
      if (!(await runAction(() => actions.addSuggestedItems(reply, indexes, project.id)))) return;
      onAdded();
      showToast(`${formatCount(indexes.length, 'item')} added to ${project.name}`);
    });
  }

  return (indexes) => {
    const state = store.getState();
    const projects = selectVisibleProjects(state);
    const thread = selectMessageThread(state, reply.id);
    const threadProject = projects.find((project) => project.id === thread?.projectId);
    if (threadProject) {
      addToProject(indexes, threadProject);
    } else if (projects.length === 0) {
      showToast('Add a project under Homes first. These suggestions will stay here.');
    } else {
      showMenu({
        title: 'Add to which project?',
        options: buildProjectOptions(state, projects, (project) => addToProject(indexes, project)),
      });
    }
  };
}
