import type { ComponentType } from 'react';

export interface DatePickerOptions {
  value: Date;
  mode: 'date' | 'datetime';
}

export interface InlineDatePickerProps extends DatePickerOptions {
  onChange(value: Date): void;
}

/** iOS has a picker view that the app shows in a sheet; Android has system dialogs. */
export type DatePicker =
  | { presentation: 'inline'; Picker: ComponentType<InlineDatePickerProps> }
  | { presentation: 'dialog'; openDialog(options: DatePickerOptions): Promise<Date | null> };
