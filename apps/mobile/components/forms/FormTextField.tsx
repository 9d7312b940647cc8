import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AmountField, TextField, type TextFieldProps } from '../ui';
import { type TextControlProps, useControlledText } from './useControlledText';

type FormTextFieldProps<Input extends FieldValues, Output> = TextFieldProps &
  TextControlProps<Input, Output> & {
    /** Shows the decimal keypad, for money or a quantity. */
    isNumeric?: boolean;
  };

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  isNumeric,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const inputProps = useControlledText({ control, name });
  const FieldComponent = isNumeric ? AmountField : TextField;
  return <FieldComponent {...inputProps} {...fieldProps} />;
}
