import { COLUMN_ROLES, type ColumnRole, type ImportColumn } from '@lintel/spreadsheet';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { OverrideAction } from '../../lib/import/importOverrides';
import { Badge, BottomSheet, Button, ListRow, useMenu } from '../ui';
import { describeUnmappedColumn, getColumnName, quoteCell, ROLE_LABELS } from './importLabels';

interface ColumnsRowProps {
  columns: readonly ImportColumn[];
  onOverride(action: OverrideAction): void;
}

/** Lists the guessed roles, and opens the sheet in which they are changed. */
export function ColumnsRow({ columns, onOverride }: ColumnsRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const showMenu = useMenu();
  const roleLabels = columns.flatMap(({ role }) => (role ? [ROLE_LABELS[role]] : []));

  function showRoleMenu(column: ImportColumn): void {
    const roles: (ColumnRole | null)[] = [null, ...COLUMN_ROLES];
    showMenu({
      title: `What is in “${getColumnName(column)}”?`,
      options: roles.map((role) => ({
        label: role ? ROLE_LABELS[role] : 'Something else',
        isSelected: role === column.role,
        onPress: () =>
          onOverride({
            type: 'setColumnRole',
            columnIndex: column.columnIndex,
            role,
            columns,
          }),
      })),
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
