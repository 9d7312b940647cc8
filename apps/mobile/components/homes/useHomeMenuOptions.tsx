import { pickChangedFields } from '../../lib/actions/changedFields';
import type { Home } from '../../lib/api/generated/client';
import { formatCount } from '../../lib/format/counts';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { useExportMenuOption } from '../export/useExportMenuOption';
import { openImport } from '../import/importRoutes';
import type { ImportUndo } from '../import/useImportUndo';
import { openMoney } from '../money/moneyRoutes';
import { useSheet, type MenuOption } from '../ui';
import { HomeForm } from './HomeForm';

interface HomeMenuContext {
  onDeleted?: () => void;
  importUndo?: ImportUndo | null;
}

export function useHomeMenuOptions(
  home: Home,
  { onDeleted, importUndo }: HomeMenuContext = {},
): MenuOption[] {
  const { updateRecord } = useActions();
  const projectCount = useAppStore((state) => selectChildren(state, 'project', home.id).length);
  const deleteRecord = useDeleteRecord();
  const showSheet = useSheet();
  const exportOption = useExportMenuOption({ homeId: home.id });

  function openForm(): void {
    void showSheet(
      (close) => (
        <HomeForm
          initialName={home.name}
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

  const undoOptions: MenuOption[] = importUndo
    ? [
        {
          label: 'Undo last import',
          caption: importUndo.description,
          icon: 'arrow-undo-outline',
          onPress: importUndo.confirmUndo,
        },
      ]
    : [];

  return [
    { label: 'Money', icon: 'wallet-outline', onPress: () => openMoney(home.id) },
    {
      label: 'Import items',
      caption: 'From Excel, CSV or copied cells',
      icon: 'download-outline',
      onPress: () => openImport(home.id),
    },
    ...undoOptions,
    exportOption,
    { label: 'Rename home', icon: 'create-outline', onPress: openForm },
    { label: 'Delete home', icon: 'trash-outline', isDestructive: true, onPress: deleteHome },
  ];
}
