import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

/** Identifies a form's field that holds text. */
export interface TextControlProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

interface ControlledTextProps {
  ref: RefCallBack;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Returns the props that bind a `TextField` to a form's field. */
export function useControlledText<Input extends FieldValues, Output>(
  controlProps: TextControlProps<Input, Output>,
): ControlledTextProps {
  const { field, fieldState } = useController(controlProps);
  const { ref: registerInput, value, onChange, onBlur } = field;
  return { ref: registerInput, value, error: fieldState.error?.message, onChangeText: onChange, onBlur };
}
