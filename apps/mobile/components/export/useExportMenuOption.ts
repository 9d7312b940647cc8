import type { ExportFormat } from '../../lib/actions/exportActions';
import type { ExportTarget } from '../../lib/store/exportSelectors';
import { useActions } from '../app/runtimeContext';
import type { MenuOption } from '../ui';
import type { ExportChoice } from './ExportSheet';
import { useExportSheet } from './useExportSheet';

const FORMAT_CHOICES: (Omit<ExportChoice, 'task'> & { format: ExportFormat })[] = [
  {
    format: 'pdf',
    label: 'PDF report',
    caption: 'Forecast, costs and payments, for a partner, a builder or a bank',
    icon: 'document-text-outline',
  },
  {
    format: 'xlsx',
    label: 'Excel spreadsheet',
    caption: 'Every item with its notes, for Excel, Numbers or Google Sheets',
    icon: 'grid-outline',
  },
  { format: 'csv', label: 'CSV file', caption: 'The same rows as plain text', icon: 'list-outline' },
];

export function useExportMenuOption(target: ExportTarget): MenuOption {
  const { exportItems } = useActions();
  const showExportSheet = useExportSheet();
  const label = 'homeId' in target ? 'Export home' : 'Export project';

  function openSheet(): void {
    void showExportSheet({
      title: label,
      description: 'Choose a format, then send or save the file.',
      choices: FORMAT_CHOICES.map(({ format, ...choice }) => ({
        ...choice,
        task: (options) => exportItems(target, format, options),
      })),
    });
  }

  return { label, caption: 'PDF report, Excel or CSV', icon: 'share-outline', onPress: openSheet };
}
