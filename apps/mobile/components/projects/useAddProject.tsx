import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { openTemplate } from '../templates/templateRoutes';
import { useSheet } from '../ui';
import { ProjectForm } from './ProjectForm';

/** The returned function opens the form for a new project in the home. At the free limit it offers Premium first. */
export function useAddProject(homeId: string, onCreated?: (projectId: string) => void): () => void {
  const { assertBelowFreeLimit, createProject } = useActions();
  const runAction = useRunAction();
  const showSheet = useSheet();

  function openForm(): void {
    assertBelowFreeLimit('projects');
    void showSheet(
      (close) => (
        <ProjectForm
          onSubmit={(input) => createProject(homeId, input).then(onCreated)}
          onDone={close}
          onSelectTemplate={(templateId, draft) => {
            close();
            openTemplate(templateId, homeId, draft);
          }}
        />
      ),
      { title: 'New project' },
    );
  }

  return () => void runAction(openForm);
}
