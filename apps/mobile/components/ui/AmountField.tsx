import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A field for money or a quantity. It passes the text through unchanged; the form parses it. */
export function AmountField(props: Omit<TextFieldProps, 'isPassword' | 'multiline'>): ReactElement {
  // The iOS decimal pad has no return key; `returnKeyType` adds a toolbar with one.
  return (
    <TextField
      keyboardType="decimal-pad"
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
