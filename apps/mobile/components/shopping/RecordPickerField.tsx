import type { ReactElement } from 'react';

import { PickerField, useMenu } from '../ui';

interface RecordPickerFieldProps {
  label: string;
  records: readonly { id: string; name: string }[];
  selectedId: string;
  onChange(id: string): void;
}

/** Chooses a home or a project from a menu. */
export function RecordPickerField({
  label,
  records,
  selectedId,
  onChange,
}: RecordPickerFieldProps): ReactElement {
  const showMenu = useMenu();
  const options = records.map(({ id, name }) => ({
    label: name,
    isSelected: id === selectedId,
    onPress: () => onChange(id),
  }));
  return (
    <PickerField
      label={label}
      value={records.find(({ id }) => id === selectedId)?.name ?? null}
      onPress={() => showMenu({ title: label, options })}
    />
  );
}
