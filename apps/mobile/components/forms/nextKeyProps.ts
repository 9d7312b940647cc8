import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { TextFieldProps } from '../ui';

/** Returns the props that make a field's return key focus `nextName` with the keyboard still open. */
export function getNextKeyProps<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  nextName: FieldPath<Input>,
): Pick<TextFieldProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) };
}
