import type { ReactElement } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';

import type { Item } from '../../lib/api/generated/client';
import { formatInteger } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { buildMoveOptions } from '../common/useReorderableRow';
import { useRunAction } from '../common/useRunAction';
import { goBack } from '../navigation/routes';
import { usePaymentMenuOptions } from '../payments/usePaymentMenuOptions';
import { IconButton, useMenu, useToast } from '../ui';
import { useItemCommands } from './useItemCommands';

/** The header menu of Item detail. It offers everything that the gestures on the item's row do. */
export function ItemMenuButton({ item }: { item: Item }): ReactElement {
  const siblings = useAppStore((state) => selectChildren(state, 'item', item.projectId));
  const { reorderRecord } = useActions();
  const buildCommands = useItemCommands({ onDeleted: goBack });
  const paymentOptions = usePaymentMenuOptions(item);
  const runAction = useRunAction();
  const showMenu = useMenu();
  const showToast = useToast();

  async function reorderItem({ to }: ReorderableListReorderEvent): Promise<void> {
    const target = siblings[to];
    if (target && (await runAction(() => reorderRecord('item', item.id, target.id))))
      showToast(`Now number ${formatInteger(to + 1)} of ${formatInteger(siblings.length)} in the project`);
  }

  function openMenu(): void {
    const index = siblings.findIndex((sibling) => sibling.id === item.id);
    const moveOptions = buildMoveOptions({ index, rowCount: siblings.length, onReorder: reorderItem });
    const { menuOptions } = buildCommands(item, [...paymentOptions, ...moveOptions]);
    showMenu({ title: item.title, options: menuOptions });
  }

  return <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />;
}
