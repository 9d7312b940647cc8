import { countNonEmptyRows, type Sheet } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { formatCount } from '../../lib/format/counts';
import { AppScreen } from '../common/AppScreen';
import { contentStyles, ListRow, SectionHeader } from '../ui';
import { useHardwareBack } from './useHardwareBack';

interface SheetStepProps {
  sheets: readonly Sheet[];
  onSelect(sheet: Sheet): void;
  onBack(): void;
}

export function SheetStep({ sheets, onSelect, onBack }: SheetStepProps): ReactElement {
  useHardwareBack(onBack);
  return (
    <AppScreen title="Import" onBack={onBack}>
      <FlatList
        data={sheets}
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={<SectionHeader title="Which sheet do you want to import?" />}
        renderItem={({ item: sheet }) => (
          <ListRow
            icon="grid-outline"
            title={sheet.name}
            captions={[formatCount(countNonEmptyRows(sheet.rows), 'row')]}
            hasChevron
            onPress={() => onSelect(sheet)}
          />
        )}
      />
    </AppScreen>
  );
}
