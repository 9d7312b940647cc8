import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../constants/theme';
import type { ChecklistEntry } from '../../lib/api/generated/client';
import { buildAccessibilityActionProps } from '../common/accessibilityActions';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { useReorderableRow } from '../common/useReorderableRow';
import { Checkbox, IconButton, ListRow, useMenu, useSheet, type MenuOption } from '../ui';
import { EditEntryForm } from './EditEntryForm';
import { useSetEntryDone } from './useSetEntryDone';

/** `onPressIn` can arrive after a quick tap has ended, and would leave the row lifted. A long press cannot. */
const HANDLE_LONG_PRESS_DELAY_MS = 20;

export function ChecklistRow({ entry }: { entry: ChecklistEntry }): ReactElement {
  const styles = useStyles();
  const { startDrag, moveOptions, isLast } = useReorderableRow();
  const deleteRecord = useDeleteRecord();
  const setEntryDone = useSetEntryDone();
  const showMenu = useMenu();
  const showSheet = useSheet();

  function openForm(): void {
    void showSheet((close) => <EditEntryForm entry={entry} onDone={close} />, { title: 'Edit step' });
  }

  function deleteEntry(): void {
    const message = `“${entry.text}” will be taken off the checklist.`;
    void deleteRecord({ entity: 'checklistEntry', id: entry.id, noun: 'step', message });
  }

  const options: MenuOption[] = [
    { label: 'Edit step', icon: 'create-outline', onPress: openForm },
    ...moveOptions,
    { label: 'Delete step', icon: 'trash-outline', isDestructive: true, onPress: deleteEntry },
  ];

  return (
    <View style={styles.row}>
      <ListRow
        title={entry.text}
        titleVariant="body"
        hasDivider={!isLast}
        leading={
          <Checkbox
            label={entry.text}
            isChecked={entry.done}
            onChange={(done) => setEntryDone(entry, done)}
          />
        }
        trailingAction={
          // A screen reader has the row's Move up and Move down actions instead.
          <IconButton
            aria-hidden
            variant="plain"
            color="placeholder"
            icon="reorder-two-outline"
            label={`Drag ${entry.text}`}
            delayLongPress={HANDLE_LONG_PRESS_DELAY_MS}
            onLongPress={startDrag}
            style={styles.handle}
          />
        }
        accessibilityHint="Edit, move or delete this step"
        onPress={() => showMenu({ title: entry.text, options })}
        onLongPress={startDrag}
        {...buildAccessibilityActionProps(options)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { backgroundColor: colors.background },
  // Aligns the glyph, rather than its touch target, with the content edge.
  handle: { marginRight: -spacing.sm },
}));
