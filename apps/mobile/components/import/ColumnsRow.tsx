import { COLUMN_ROLES, type ColumnRole, type ImportColumn, type ImportPreview } from '@lintel/spreadsheet';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { OverrideAction } from '../../lib/import/importOverrides';
import { Badge, BottomSheet, Button, ListRow, useMenu, type MenuOption } from '../ui';
import { describeUnmappedColumn, getColumnName, quoteCell, ROLE_LABELS } from './importLabels';

const SUMMABLE_ROLES = ['budget', 'actual', 'paid'] as const;

interface ColumnsRowProps {
  preview: ImportPreview;
  onOverride(action: OverrideAction): void;
}

/** Lists the guessed roles, and opens the sheet in which they are changed. */
export function ColumnsRow({ preview, onOverride }: ColumnsRowProps): ReactElement {
  const { columns, amountQuestion } = preview;
  const [isOpen, setIsOpen] = useState(false);
  const showMenu = useMenu();
  const roleLabels = columns.flatMap(({ role }) => (role ? [ROLE_LABELS[role]] : []));

  function showRoleMenu(column: ImportColumn): void {
    const { columnIndex } = column;
    const createOption = (label: string, role: ColumnRole | null, isSummed = false): MenuOption => ({
      label,
      isSelected: role === column.role,
      onPress: () => {
        if (role === column.role) return;
        onOverride({ type: 'setColumnRole', columnIndex, role, isSummed, columns, amountQuestion });
      },
    });
    const canAddTo = (role: ColumnRole): boolean =>
      column.contentType === 'number' && role !== column.role && columns.some((other) => other.role === role);
    showMenu({
      title: `What is in “${getColumnName(column)}”?`,
      options: [
        createOption('Something else', null),
        ...SUMMABLE_ROLES.filter(canAddTo).map((role) =>
          createOption(`Add to ${ROLE_LABELS[role]}`, role, true),
        ),
        ...COLUMN_ROLES.map((role) => createOption(ROLE_LABELS[role], role)),
      ],
    });
  }

  return (
    <>
      <ListRow
        icon="grid-outline"
        title="Check columns"
        captions={[roleLabels.join(' · ') || 'None recognised']}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title="Columns" visible={isOpen} isScrollable={false} onClose={() => setIsOpen(false)}>
        <FlatList
          data={columns}
          keyExtractor={(column) => String(column.columnIndex)}
          renderItem={({ item: column }) => (
            <ListRow
              title={getColumnName(column)}
              captions={[
                column.samples.map(quoteCell).join(', ') || 'Empty',
                !column.role && { text: describeUnmappedColumn(column), tone: 'info' },
              ]}
              trailing={column.role && <Badge label={ROLE_LABELS[column.role]} />}
              hasChevron
              onPress={() => showRoleMenu(column)}
            />
          )}
        />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}
