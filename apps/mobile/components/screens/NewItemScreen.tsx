import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ITEM_DEFAULTS } from '../../lib/actions/itemActions';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { ItemForm } from '../itemForm/ItemForm';
import { useInitialRecord } from '../itemForm/useInitialRecord';
import { MissingRecordScreen } from './MissingRecordScreen';

const PROJECT_DELETED_WARNING =
  'This project was deleted on another device. To see what you save, restore it in Settings, under Recently deleted.';

export function NewItemScreen(): ReactElement {
  const { projectId = '', kind } = useLocalSearchParams<{ projectId?: string; kind?: string }>();
  const project = useInitialRecord('project', projectId);
  const isProjectDeleted = useAppStore((state) => !selectVisibleRecord(state, 'project', projectId));
  const { createItem } = useActions();

  if (!project) return <MissingRecordScreen noun="project" />;
  return (
    <ItemForm
      key={projectId}
      isNew
      initialInput={{ ...ITEM_DEFAULTS, kind: kind === 'material' ? 'material' : 'task', title: '' }}
      warning={isProjectDeleted ? PROJECT_DELETED_WARNING : null}
      onSave={(input) => createItem(projectId, input)}
    />
  );
}
