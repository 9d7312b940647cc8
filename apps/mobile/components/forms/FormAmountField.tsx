import { parseAmount } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useMoney } from '../common/useMoney';
import { AmountField, type TextFieldProps } from '../ui';

type FormAmountFieldProps<Input extends FieldValues, Output> = TextFieldProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** A money field that, once left, shows how its text was read: "1,500" becomes "$1,500.00". */
export function FormAmountField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const money = useMoney();

  function handleBlur(): void {
    const result = parseAmount(value, money);
    if (result.ok) onChange(money.formatAmount(result.amountMinor));
    onBlur();
  }

  return (
    <AmountField
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
