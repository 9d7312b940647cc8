import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../lib/format/counts';
import { ITEM_FILTERS, selectItemsByFilter, type ItemFilter } from '../../lib/store/itemSelectors';
import { ReorderableRecordList } from '../common/ReorderableRecordList';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useNow } from '../common/useNow';
import { openNewItemForm } from '../items/itemRoutes';
import { ItemRow } from '../items/ItemRow';
import { useItemCommands } from '../items/useItemCommands';
import { contentStyles, FloatingAddButton, SegmentedControl, Stack, useMenu } from '../ui';
import { ProjectEmptyState } from './ProjectEmptyState';
import { ProjectTotalsCard } from './ProjectTotalsCard';

const FILTER_LABELS: Record<ItemFilter, string> = {
  all: 'All',
  task: 'Tasks',
  material: 'Materials',
  done: 'Done',
};

/** A project's items under its totals and its filter. */
export function ProjectItemList({ projectId }: { projectId: string }): ReactElement {
  const [filter, setFilter] = useState<ItemFilter>('all');
  const itemsByFilter = useFocusedAppStore((state) => selectItemsByFilter(state, projectId));
  const now = useNow();
  const buildCommands = useItemCommands();
  const showMenu = useMenu();
  const hasItems = itemsByFilter.all.length > 0;
  const filterOptions = ITEM_FILTERS.map((value) => ({
    value,
    label: `${FILTER_LABELS[value]} ${formatInteger(itemsByFilter[value].length)}`,
  }));

  function addItem(): void {
    // The filter could hide the new item, and the save would seem to have failed.
    if (filter === 'done' || !hasItems) setFilter('all');
    openNewItemForm(projectId, filter === 'material' ? 'material' : 'task');
  }

  return (
    <>
      <ReorderableRecordList
        entity="item"
        records={itemsByFilter[filter]}
        filterKey={filter}
        renderRow={(item) => <ItemRow item={item} now={now} />}
        onOpenRowMenu={(item, moveOptions) =>
          showMenu({ title: item.title, options: buildCommands(item, moveOptions).menuOptions })
        }
        ListHeaderComponent={
          hasItems ? (
            <Stack style={styles.header}>
              <ProjectTotalsCard projectId={projectId} />
              <SegmentedControl label="Show" options={filterOptions} value={filter} onChange={setFilter} />
            </Stack>
          ) : undefined
        }
        ListEmptyComponent={
          <ProjectEmptyState projectId={projectId} filter={hasItems ? filter : 'all'} onAddItem={addItem} />
        }
        contentContainerStyle={[styles.content, contentStyles.aboveAddButton]}
      />
      {hasItems && <FloatingAddButton label="Add item" onPress={addItem} />}
    </>
  );
}

const styles = StyleSheet.create({
  // No side padding, so that a swiped row slides to the screen's edge.
  content: { flexGrow: 1 },
  header: { padding: spacing.lg, paddingBottom: spacing.xs },
});
