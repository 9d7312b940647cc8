import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from '../datePicker';

function IosDatePicker({ value, mode, onChange }: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      value={value}
      mode={mode}
      display="inline"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openAndroidDialog(value: Date, mode: 'date' | 'time'): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      value,
      mode,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so the time dialog follows the date dialog. */
async function openAndroidDialogs({ value, mode }: DatePickerOptions): Promise<Date | null> {
  const date = await openAndroidDialog(value, 'date');
  return date && mode === 'datetime' ? openAndroidDialog(date, 'time') : date;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialogs }
    : { presentation: 'inline', Picker: IosDatePicker };
