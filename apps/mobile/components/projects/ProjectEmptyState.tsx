import type { ComponentProps, ReactElement } from 'react';

import type { ItemFilter } from '../../lib/store/itemSelectors';
import { openChat } from '../chat/chatRoutes';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { KIND_ICONS } from '../items/itemLabels';
import { EmptyState, TextButton } from '../ui';

const EMPTY_STATES: Record<ItemFilter, ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'list-outline',
    title: 'Nothing planned yet',
    message: 'Add the work to do and the things to buy. Their budgets add up here.',
    actionLabel: 'Add your first item',
  },
  task: {
    icon: KIND_ICONS.task,
    title: 'No tasks yet',
    message: 'Tasks are the work, like demolition or painting.',
    actionLabel: 'Add a task',
  },
  material: {
    icon: KIND_ICONS.material,
    title: 'No materials yet',
    message: 'Materials also go on your shopping list.',
    actionLabel: 'Add a material',
  },
  done: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing done yet',
    message: 'Swipe an item to the right to mark it done.',
  },
};

interface ProjectEmptyStateProps {
  projectId: string;
  filter: ItemFilter;
  onAddItem(): void;
}

export function ProjectEmptyState({ projectId, filter, onAddItem }: ProjectEmptyStateProps): ReactElement {
  return (
    <FirstDownloadGate>
      <EmptyState {...EMPTY_STATES[filter]} onAction={onAddItem}>
        {filter === 'all' && <TextButton label="Ask assistant" onPress={() => openChat(projectId)} />}
      </EmptyState>
    </FirstDownloadGate>
  );
}
