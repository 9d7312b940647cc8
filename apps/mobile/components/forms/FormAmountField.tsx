import { parseAmount } from '@lintel/budget';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useMoney } from '../common/useMoney';
import { AmountField, type TextFieldProps } from '../ui';
import { type TextControlProps, useControlledText } from './useControlledText';

type FormAmountFieldProps<Input extends FieldValues, Output> = TextFieldProps &
  TextControlProps<Input, Output>;

/** A money field that, once left, shows how its text was read: "1,500" becomes "$1,500.00". */
export function FormAmountField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormAmountFieldProps<Input, Output>): ReactElement {
  const inputProps = useControlledText({ control, name });
  const money = useMoney();

  function handleBlur(): void {
    const result = parseAmount(inputProps.value, money);
    if (result.ok) inputProps.onChangeText(money.formatAmount(result.amountMinor));
    inputProps.onBlur();
  }

  return <AmountField {...inputProps} onBlur={handleBlur} {...fieldProps} />;
}
