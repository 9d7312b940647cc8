import { useEffect, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../ui';
import { useEmailDraft } from './emailDraft';

type EmailFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'label'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** Shares its text with the email field of every other signed-out screen. */
export function EmailField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: EmailFieldProps<Values>): ReactElement {
  const { email, setEmail } = useEmailDraft();
  const { field, fieldState } = useController({ control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;

  useEffect(() => {
    if (value !== email) onChange(email);
  }, [email, value, onChange]);

  return (
    <TextField
      ref={registerInput}
      label="Email"
      value={email}
      onChangeText={setEmail}
      onBlur={onBlur}
      error={fieldState.error?.message}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with a "username" field; on iOS, "email" offers contacts instead.
      autoComplete="username"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
