import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { selectHomes } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { HomeForm } from '../homes/HomeForm';
import { contentStyles, FloatingAddButton, ListRow, useSheet } from '../ui';

export function HomesScreen(): ReactElement {
  const homes = useAppStore(selectHomes);
  const showSheet = useSheet();
  return (
    <AppScreen title="Lintel">
      <FlatList
        data={homes}
        contentContainerStyle={contentStyles.list}
        renderItem={({ item: home }) => <ListRow title={home.name} />}
      />
      <FloatingAddButton
        label="Add home"
        onPress={() => showSheet((close) => <HomeForm onDone={close} />, { title: 'New home' })}
      />
    </AppScreen>
  );
}
