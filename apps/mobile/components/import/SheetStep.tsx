import { countNonEmptyRows, type Sheet } from '@lintel/spreadsheet';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { formatCount } from '../../lib/format/counts';
import { AppScreen } from '../common/AppScreen';
import { contentStyles, ListRow, SectionHeader, useAndroidBack } from '../ui';

interface SheetStepProps {
  sheets: readonly Sheet[];
  onSelect(sheet: Sheet): void;
  onBack(): void;
}

export function SheetStep({ sheets, onSelect, onBack }: SheetStepProps): ReactElement {
  useAndroidBack(useIsFocused(), onBack);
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
