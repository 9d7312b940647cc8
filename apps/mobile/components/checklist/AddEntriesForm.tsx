import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatCount } from '../../lib/format/counts';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { FormTextField } from '../forms/FormTextField';
import { Button, Stack, useSheetDiscardGuard } from '../ui';
import { useEntryForm, type EntryValues } from './useEntryForm';

/** Stays open with the keyboard up, so that a whole checklist can be typed in one go. */
export function AddEntriesForm({ itemId, onDone }: { itemId: string; onDone(): void }): ReactElement {
  const { createChecklistEntry } = useActions();
  const form = useEntryForm();
  const hasText = useWatch({ control: form.control, name: 'text' }).trim() !== '';
  const [addedCount, setAddedCount] = useState(0);
  const lastSaveRef = useRef<Promise<void> | null>(null);
  const runAction = useRunAction();
  useSheetDiscardGuard(hasText);

  const isFieldBlank = (): boolean => form.getValues('text').trim() === '';

  async function saveEntry({ text }: EntryValues): Promise<void> {
    // Clearing before the write frees the field for the next step, and leaves a double tap nothing to save.
    form.reset({ text: '' }, { keepFieldsRef: true });
    if (await runAction(() => createChecklistEntry(itemId, text))) setAddedCount((count) => count + 1);
    else form.setValue('text', `${text} ${form.getValues('text')}`.trim());
  }

  /** Resolves once the text is validated, without waiting for its write. */
  function startSave(): Promise<void> {
    return form.handleSubmit((values) => {
      lastSaveRef.current = saveEntry(values);
    })();
  }

  function saveAndContinue(): void {
    form.setFocus('text');
    // The blank field that follows a step is not a step with missing text.
    const isBlankAfterSave = lastSaveRef.current !== null && isFieldBlank();
    if (!isBlankAfterSave) void startSave();
  }

  async function saveAndClose(): Promise<void> {
    if (!isFieldBlank()) await startSave();
    await lastSaveRef.current;
    // Text that was refused or not written is in the field, and keeps the sheet open.
    if (isFieldBlank()) onDone();
  }

  return (
    <Stack gap="lg">
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label="Step"
        hint={
          addedCount > 0
            ? `${formatCount(addedCount, 'step')} added`
            : 'Add as many as you need, one at a time.'
        }
        returnKeyType="next"
        submitBehavior="submit"
        // The older name of the prop above, and the only one that react-native-web reads.
        blurOnSubmit={false}
        onSubmitEditing={saveAndContinue}
      />
      <Stack gap="sm">
        <Button variant="outline" label="Save and add another" onPress={saveAndContinue} />
        <Button label={hasText ? 'Save' : 'Done'} onPress={saveAndClose} />
      </Stack>
    </Stack>
  );
}
