import { useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { DatePickerOptions, InlineDatePickerProps } from '../../lib/services/datePicker';
import { useServices } from '../app/runtimeContext';
import { Button, Stack, useSheet } from '../ui';

interface InlinePickerFormProps extends DatePickerOptions {
  Picker: ComponentType<InlineDatePickerProps>;
  onDone(value: Date): void;
}

function InlinePickerForm({
  Picker,
  value: initialValue,
  mode,
  onDone,
}: InlinePickerFormProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <Stack gap="lg">
      <View style={styles.picker}>
        <Picker value={value} mode={mode} onChange={setValue} />
      </View>
      <Button label="Set date" onPress={() => onDone(value)} />
    </Stack>
  );
}

/** The returned function opens the platform's picker, and resolves to null when it is dismissed. */
export function usePickDate(): (title: string, options: DatePickerOptions) => Promise<Date | null> {
  const { datePicker } = useServices();
  const showSheet = useSheet();
  return async (title, options) => {
    Keyboard.dismiss();
    if (datePicker.presentation === 'dialog') return datePicker.openDialog(options);
    const date = await showSheet<Date>(
      (close) => <InlinePickerForm {...options} Picker={datePicker.Picker} onDone={close} />,
      { title },
    );
    return date ?? null;
  };
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
