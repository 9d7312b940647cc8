import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { selectHomes } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { useAddHome } from '../homes/useAddHome';
import { HomeShoppingList } from '../shopping/HomeShoppingList';
import { EmptyState, ScreenScrollView } from '../ui';

export function ShoppingScreen(): ReactElement {
  const { homeId } = useLocalSearchParams<{ homeId?: string }>();
  const homes = useAppStore(selectHomes);
  const addHome = useAddHome();
  const home = homes.find(({ id }) => id === homeId) ?? homes[0];
  if (home) return <HomeShoppingList home={home} />;

  return (
    <AppScreen title="Shopping">
      <ScreenScrollView>
        <FirstDownloadGate>
          <EmptyState
            icon="cart-outline"
            title="Nothing to buy yet"
            message="Add a home, and the materials of its projects will gather here."
            actionLabel="Add home"
            onAction={addHome}
          />
        </FirstDownloadGate>
      </ScreenScrollView>
    </AppScreen>
  );
}
