import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRunAction } from '../common/useRunAction';
import { Button, Stack, useSheetDiscardGuard } from '../ui';
import { useSingleFlight } from './useSingleFlight';

interface SheetFormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Scrolls the fields and keeps the button in view. Requires a sheet with `isScrollable: false`. */
  hasPinnedButton?: boolean;
  /** When it rejects, the error is shown and the form keeps its values. */
  onSubmit(values: Output): Promise<unknown>;
  /** Runs after a successful `onSubmit`, and closes the sheet. */
  onDone(): void;
  /** Renders the fields. `submit` is for the last field's return key. */
  children(submit: () => void): ReactNode;
}

/** A short form in a sheet: it saves once, and asks before its changes are discarded. */
export function SheetForm<Input extends FieldValues, Output>({
  form,
  submitLabel,
  hasPinnedButton = false,
  onSubmit,
  onDone,
  children,
}: SheetFormProps<Input, Output>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  useSheetDiscardGuard(isDirty);

  async function saveValues(values: Output): Promise<void> {
    if (isSaved || !(await runAction(() => onSubmit(values)))) return;
    setIsSaved(true);
    onDone();
  }

  const submit = (): Promise<void> => runOnce(form.handleSubmit(saveValues));

  return (
    <Stack gap="lg" style={hasPinnedButton && styles.pinnedForm}>
      {hasPinnedButton ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.fields}
        >
          {children(submit)}
        </ScrollView>
      ) : (
        children(submit)
      )}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pinnedForm: { flexShrink: 1, paddingBottom: spacing.md },
  // Spans the sheet's padding, which keeps the focus ring unclipped.
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.xl },
  fields: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xxs },
});
