import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { selectChildren } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { ReorderableRecordList } from '../common/ReorderableRecordList';
import { SectionHeader, Stack, Text, useSheet } from '../ui';
import { AddEntriesForm } from './AddEntriesForm';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistProps {
  itemId: string;
  header: ReactNode;
  footer: ReactNode;
}

/** A virtualized list cannot sit in a scroll view, so this one scrolls the sections around it too. */
export function Checklist({ itemId, header, footer }: ChecklistProps): ReactElement {
  const entries = useAppStore((state) => selectChildren(state, 'checklistEntry', itemId));
  const showSheet = useSheet();

  function openForm(): void {
    void showSheet((close) => <AddEntriesForm itemId={itemId} onDone={close} />, { title: 'Add steps' });
  }

  return (
    <ReorderableRecordList
      hasDragHandles
      entity="checklistEntry"
      records={entries}
      renderRow={(entry) => <ChecklistRow entry={entry} />}
      ListHeaderComponent={
        <Stack gap="xs">
          {header}
          <SectionHeader title="Checklist" actionLabel="Add step" onAction={openForm} />
        </Stack>
      }
      ListEmptyComponent={
        <Text color="textSecondary">Break this into steps and tick them off as you go.</Text>
      }
      ListFooterComponent={<Stack style={styles.footer}>{footer}</Stack>}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
