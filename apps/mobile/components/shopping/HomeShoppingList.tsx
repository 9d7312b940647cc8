import { useState, type ReactElement } from 'react';

import type { Home, Item } from '../../lib/api/generated/client';
import { selectChildren } from '../../lib/store/recordSelectors';
import { selectShoppingList, type ShoppingSection } from '../../lib/store/shoppingSelectors';
import { useAppStore, useServices } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { GroupedList } from '../common/GroupedList';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useMoney } from '../common/useMoney';
import { useNow } from '../common/useNow';
import { useRunAction } from '../common/useRunAction';
import { useAddProject } from '../projects/useAddProject';
import { contentStyles, DoubleTapGuard, EmptyState, FloatingAddButton, IconButton, useSheet } from '../ui';
import { NewMaterialForm } from './NewMaterialForm';
import { ReceiptOffer } from './ReceiptOffer';
import { ShoppingListHeader } from './ShoppingListHeader';
import { ShoppingRow } from './ShoppingRow';
import { formatShoppingList } from './shoppingText';
import { useJustBought } from './useJustBought';

export function HomeShoppingList({ home }: { home: Home }): ReactElement {
  const list = useFocusedAppStore((state) => selectShoppingList(state, home.id));
  const projects = useAppStore((state) => selectChildren(state, 'project', home.id));
  const [lastUsedProjectId, setLastUsedProjectId] = useState<string>();
  const [tickCount, setTickCount] = useState(0);
  const { shareText } = useServices();
  const addProject = useAddProject(home.id);
  const money = useMoney();
  const now = useNow();
  const { items: boughtItems, addTicks, removeTicks } = useJustBought(now);
  const runAction = useRunAction();
  const showSheet = useSheet();
  const defaultProject = projects.find(({ id }) => id === lastUsedProjectId) ?? projects[0];
  const hasMaterials = list.sections.length > 0;

  function recordTick(itemId: string): void {
    setTickCount((count) => count + 1);
    void runAction(() => addTicks([itemId]));
  }

  function shareList(): void {
    void runAction(() => shareText(formatShoppingList(home.name, list, money)));
  }

  function addMaterial(): void {
    if (!defaultProject) return;
    void showSheet(
      (close) => (
        <NewMaterialForm
          projects={projects}
          initialProjectId={defaultProject.id}
          onCreated={setLastUsedProjectId}
          onDone={close}
        />
      ),
      { title: 'New material', isScrollable: false },
    );
  }

  const emptyState = defaultProject ? (
    <EmptyState
      icon="cart-outline"
      title="Nothing to buy"
      message="Materials from all of this home’s projects stay here until you tick them off."
      actionLabel="Add material"
      onAction={addMaterial}
    />
  ) : (
    <EmptyState
      icon="cart-outline"
      title="Nothing to buy yet"
      message="Materials belong to a project, so add one of those first."
      actionLabel="Add project"
      onAction={addProject}
    />
  );

  return (
    <AppScreen
      title="Shopping"
      actions={
        <>
          {boughtItems.length > 0 && (
            <ReceiptOffer items={boughtItems} addTicks={addTicks} removeTicks={removeTicks} />
          )}
          {hasMaterials && <IconButton icon="share-outline" label="Share list" onPress={shareList} />}
        </>
      }
    >
      <GroupedList<Item, ShoppingSection>
        sections={list.sections}
        getSectionTitle={({ project }) => project.name}
        renderItem={({ item }) => <ShoppingRow item={item} now={now} onTick={recordTick} />}
        contentContainerStyle={hasMaterials && contentStyles.aboveAddButton}
        ListHeaderComponent={<ShoppingListHeader homeId={home.id} list={list} />}
        ListEmptyComponent={<FirstDownloadGate>{emptyState}</FirstDownloadGate>}
      />
      {/* A ticked row leaves the list, and the next one moves under the finger. */}
      {tickCount > 0 && <DoubleTapGuard key={tickCount} />}
      {hasMaterials && <FloatingAddButton label="Add material" onPress={addMaterial} />}
    </AppScreen>
  );
}
