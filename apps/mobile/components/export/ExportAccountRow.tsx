import type { ReactElement } from 'react';

import { formatCount } from '../../lib/format/counts';
import { useActions } from '../app/runtimeContext';
import { ListRow } from '../ui';
import { useExportSheet } from './useExportSheet';
import type { ExportTask } from './useExportTask';

const TITLE = 'Export all my data';

export function ExportAccountRow(): ReactElement {
  const { exportAccountArchive, exportAccountRecords } = useActions();
  const showExportSheet = useExportSheet();

  const exportArchive: ExportTask = async (options) => {
    const { missingPhotoCount } = await exportAccountArchive(options);
    if (missingPhotoCount === 0) return;
    return `That file is missing ${formatCount(missingPhotoCount, 'photo')} that couldn’t be downloaded. Export again once all your phones are online and synced.`;
  };

  function openSheet(): void {
    void showExportSheet({
      title: TITLE,
      description:
        'Every home, project, item, checklist, payment, quote and chat in your account. For a spreadsheet, export a home from its menu.',
      choices: [
        {
          label: 'Data and photos',
          caption: 'A ZIP file. Downloads any photos that aren’t on this phone',
          icon: 'images-outline',
          task: exportArchive,
        },
        {
          label: 'Data only',
          caption: 'A smaller JSON file, without the photos',
          icon: 'document-outline',
          task: exportAccountRecords,
        },
      ],
    });
  }

  return (
    <ListRow
      icon="share-outline"
      title={TITLE}
      captions={['A copy to keep, photos included']}
      hasChevron
      onPress={openSheet}
    />
  );
}
