import { useNavigationContainerRef } from 'expo-router';

import { useActions } from '../app/runtimeContext';
import { goBack } from '../navigation/routes';

/**
 * The returned function deletes a new project, and closes its screen if that is showing. Its items are
 * left undeleted, so restoring the project from Recently deleted restores the whole plan.
 */
export function useUndoProject(): (projectId: string) => Promise<void> {
  const { deleteRecord } = useActions();
  // The container outlives the calling screen, which has closed by the time of the undo.
  const navigationRef = useNavigationContainerRef();

  return async (projectId) => {
    await deleteRecord('project', projectId);
    const route = navigationRef.getCurrentRoute() as { params?: { projectId?: string } } | undefined;
    if (route?.params?.projectId === projectId) goBack();
  };
}
