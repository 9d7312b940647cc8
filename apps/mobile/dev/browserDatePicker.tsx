import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePicker, InlineDatePickerProps } from '../lib/services/datePicker';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function DateInput({ value, mode, onChange }: InlineDatePickerProps): ReactElement {
  const { type, pattern } = INPUT_BY_MODE[mode];
  return (
    <input
      aria-label="Date picker"
      type={type}
      defaultValue={format(value, pattern)}
      onChange={({ target }) => {
        // The value is empty while the typed date is incomplete.
        if (target.value) onChange(parseISO(target.value));
      }}
      style={{ colorScheme: 'light dark', font: '17px system-ui', padding: 12 }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: DateInput };
