import type { ComponentProps, ReactElement } from 'react';

import type { ItemFilter } from '../../lib/store/itemSelectors';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { KIND_ICONS } from '../items/itemLabels';
import { EmptyState } from '../ui';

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

export function ProjectEmptyState({
  filter,
  onAddItem,
}: {
  filter: ItemFilter;
  onAddItem(): void;
}): ReactElement {
  return (
    <FirstDownloadGate>
      <EmptyState {...EMPTY_STATES[filter]} onAction={onAddItem} />
    </FirstDownloadGate>
  );
}
