import { useActions } from '../app/runtimeContext';
import { ProjectForm } from '../projects/ProjectForm';
import { useSheet } from '../ui';

/** The returned function opens the form for a new project in the home. */
export function useAddProject(homeId: string, onCreated?: (projectId: string) => void): () => void {
  const { createProject } = useActions();
  const showSheet = useSheet();
  return () =>
    showSheet(
      (close) => (
        <ProjectForm onSubmit={(input) => createProject(homeId, input).then(onCreated)} onDone={close} />
      ),
      { title: 'New project' },
    );
}
