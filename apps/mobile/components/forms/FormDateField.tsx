import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { toIsoDate } from '../../lib/format/dates';
import type { DatePickerOptions } from '../../lib/services/datePicker';
import { useServices } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { PickerField } from '../ui';
import { usePickDate } from './usePickDate';

interface FormDateFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** Holds an ISO date in mode `date`, and an ISO timestamp in mode `datetime`. */
  name: FieldPathByValue<Input, string | null>;
  label: string;
  mode: DatePickerOptions['mode'];
  isRequired?: boolean;
}

/** A picker without a value starts at today, or at 9:00 tomorrow when it has a time. */
function getStartingDate(mode: DatePickerOptions['mode'], now: number): Date {
  return mode === 'date' ? new Date(now) : set(addDays(now, 1), { hours: 9, minutes: 0 });
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  mode,
  isRequired,
}: FormDateFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { getTime } = useServices();
  const formatDate = useFormatDate();
  const pickDate = usePickDate();
  const value: string | null = field.value;

  async function openPicker(): Promise<void> {
    const date = await pickDate(label, {
      mode,
      value: value ? parseISO(value) : getStartingDate(mode, getTime()),
    });
    if (date) field.onChange(mode === 'date' ? toIsoDate(date) : startOfMinute(date).toISOString());
  }

  return (
    <PickerField
      label={label}
      icon="calendar-outline"
      value={value && formatDate(value, mode === 'date' ? 'date' : 'dateTime')}
      error={fieldState.error?.message}
      onPress={openPicker}
      onClear={isRequired ? undefined : () => field.onChange(null)}
    />
  );
}
