import type { RowOverride } from '@lintel/spreadsheet';

import type { OverrideAction } from '../../lib/import/importOverrides';
import { useMenu, type MenuOption } from '../ui';
import { isSkippedRow, type PreviewEntry } from './previewEntries';

const OVERRIDE_OPTIONS: readonly (Omit<MenuOption, 'onPress'> & { override: RowOverride })[] = [
  { override: 'item', label: 'Import as an item', icon: 'add-circle-outline' },
  { override: 'skip', label: 'Leave out', icon: 'remove-circle-outline' },
  { override: 'heading', label: 'Start a project here', icon: 'construct-outline' },
];

function getRowTreatment(row: PreviewEntry['row']): RowOverride {
  if (!isSkippedRow(row)) return 'item';
  return row.reason === 'heading' ? 'heading' : 'skip';
}

/** Returns a function that opens the menu in which the user overrules how a row was read. */
export function useRowMenu(
  headerRowIndex: number | null,
  onOverride: (action: OverrideAction) => void,
): (row: PreviewEntry['row']) => void {
  const showMenu = useMenu();

  return (row) => {
    const { rowIndex, rowNumber } = row;
    const isHeader = rowIndex === headerRowIndex;
    const options = OVERRIDE_OPTIONS.map(({ override, ...option }) => ({
      ...option,
      isSelected: !isHeader && override === getRowTreatment(row),
      onPress() {
        if (isHeader) onOverride({ type: 'setHeaderRow', rowIndex: null });
        onOverride({ type: 'setRows', rowIndexes: [rowIndex], override });
      },
    }));
    const headerOption: MenuOption = {
      label: 'Use as the column names',
      icon: 'grid-outline',
      isSelected: isHeader,
      onPress: () => onOverride({ type: 'setHeaderRow', rowIndex }),
    };
    showMenu({ title: `Row ${rowNumber}`, options: [...options, headerOption] });
  };
}
