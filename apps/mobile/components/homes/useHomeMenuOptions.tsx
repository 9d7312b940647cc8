import { pickChangedFields } from '../../lib/actions/changedFields';
import type { Home } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { openMoney } from '../money/moneyRoutes';
import { useSheet, type MenuOption } from '../ui';
import { HomeForm } from './HomeForm';

export function useHomeMenuOptions(home: Home, { onDeleted }: { onDeleted?: () => void } = {}): MenuOption[] {
  const { updateRecord } = useActions();
  const projectCount = useAppStore((state) => selectChildren(state, 'project', home.id).length);
  const deleteRecord = useDeleteRecord();
  const showSheet = useSheet();

  function openForm(): void {
    void showSheet(
      (close) => (
        <HomeForm
          home={home}
          onSubmit={(input) => updateRecord('home', home.id, pickChangedFields(home, input))}
          onDone={close}
        />
      ),
      { title: 'Rename home' },
    );
  }

  async function deleteHome(): Promise<void> {
    const contents =
      projectCount > 0 ? `, with its ${formatCount(projectCount, 'project')} and every item` : '';
    const message = `“${home.name}” will be deleted${contents}.`;
    if (await deleteRecord({ entity: 'home', id: home.id, noun: 'home', message })) onDeleted?.();
  }

  return [
    { label: 'Money', icon: 'wallet-outline', onPress: () => openMoney(home.id) },
    { label: 'Rename home', icon: 'create-outline', onPress: openForm },
    { label: 'Delete home', icon: 'trash-outline', isDestructive: true, onPress: deleteHome },
  ];
}
