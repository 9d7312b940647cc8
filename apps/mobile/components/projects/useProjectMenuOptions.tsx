import { pickChangedFields } from '../../lib/actions/changedFields';
import type { Project } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { useExportMenuOption } from '../export/useExportMenuOption';
import { useSheet, type MenuOption } from '../ui';
import { ProjectForm } from './ProjectForm';

export function useProjectMenuOptions(
  project: Project,
  { onDeleted }: { onDeleted?: () => void } = {},
): MenuOption[] {
  const { updateRecord } = useActions();
  const itemCount = useAppStore((state) => selectChildren(state, 'item', project.id).length);
  const deleteRecord = useDeleteRecord();
  const exportOption = useExportMenuOption({ projectId: project.id });
  const showSheet = useSheet();

  function openForm(): void {
    void showSheet(
      (close) => (
        <ProjectForm
          project={project}
          onSubmit={(input) => updateRecord('project', project.id, pickChangedFields(project, input))}
          onDone={close}
        />
      ),
      { title: 'Edit project' },
    );
  }

  async function deleteProject(): Promise<void> {
    const contents = itemCount > 0 ? ` and its ${formatCount(itemCount, 'item')}` : '';
    const message = `“${project.name}”${contents} will be deleted.`;
    if (await deleteRecord({ entity: 'project', id: project.id, noun: 'project', message })) onDeleted?.();
  }

  return [
    {
      label: 'Edit project',
      caption: 'Rename it or set a start date',
      icon: 'create-outline',
      onPress: openForm,
    },
    exportOption,
    { label: 'Delete project', icon: 'trash-outline', isDestructive: true, onPress: deleteProject },
  ];
}
