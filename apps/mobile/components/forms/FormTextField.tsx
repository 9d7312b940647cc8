import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { AmountField, TextField, type TextFieldProps } from '../ui';

type FormTextFieldProps<Input extends FieldValues, Output> = TextFieldProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Shows the decimal keypad, for money or a quantity. */
  isNumeric?: boolean;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  isNumeric,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const FieldComponent = isNumeric ? AmountField : TextField;
  return (
    <FieldComponent
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
