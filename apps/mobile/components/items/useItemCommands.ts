import type { Item } from '../../lib/api/generated/client';
import { selectVisibleProjects } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import type { MenuOption } from '../ui';
import { openEditItemForm } from './itemRoutes';
import { useMoveItem } from './useMoveItem';
import { useSetItemDone } from './useSetItemDone';

interface ItemCommands {
  /** "Mark done", or "Reopen" for an item that is done. */
  statusOption: MenuOption;
  deleteOption: MenuOption;
  menuOptions: MenuOption[];
}

type BuildItemCommands = (item: Item, extraOptions: readonly MenuOption[]) => ItemCommands;

/** One definition of what can be done to an item, for its swipes, its menus and screen readers. */
export function useItemCommands({ onDeleted }: { onDeleted?: () => void } = {}): BuildItemCommands {
  const hasOtherProjects = useAppStore((state) => selectVisibleProjects(state).length > 1);
  const deleteRecord = useDeleteRecord();
  const moveItem = useMoveItem();
  const setItemDone = useSetItemDone();

  async function deleteItem({ id, title }: Item): Promise<void> {
    const message = `“${title}” will be deleted and taken out of your totals.`;
    if (await deleteRecord({ entity: 'item', id, noun: 'item', message })) onDeleted?.();
  }

  return (item, extraOptions) => {
    const statusOption: MenuOption =
      item.status === 'done'
        ? { label: 'Reopen', icon: 'arrow-undo-outline', onPress: () => setItemDone(item, false) }
        : { label: 'Mark done', icon: 'checkmark-circle-outline', onPress: () => setItemDone(item, true) };
    const projectOption: MenuOption = {
      label: 'Move to another project',
      icon: 'folder-outline',
      onPress: () => moveItem(item),
    };
    const deleteOption: MenuOption = {
      label: 'Delete item',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteItem(item),
    };
    const menuOptions: MenuOption[] = [
      statusOption,
      { label: 'Edit item', icon: 'create-outline', onPress: () => openEditItemForm(item.id) },
      ...extraOptions,
      ...(hasOtherProjects ? [projectOption] : []),
      deleteOption,
    ];
    return { statusOption, deleteOption, menuOptions };
  };
}
