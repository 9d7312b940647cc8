import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { selectIsPremium } from '../../lib/store/premiumSelectors';
import { SubmitButton } from '../account/SubmitButton';
import { useAccountSubmission } from '../account/useAccountSubmission';
import { useActions, useAppStore } from '../app/runtimeContext';
import { FormTextField } from '../forms/FormTextField';
import { useSingleFlight } from '../forms/useSingleFlight';
import { Button, Stack, Text, TextButton, useSheet, useToast } from '../ui';

const CONFIRMATION_TEXT = 'DELETE';

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === CONFIRMATION_TEXT,
      `Type the word ${CONFIRMATION_TEXT} to continue.`,
    ),
});

export function DeleteAccountButton(): ReactElement {
  const showSheet = useSheet();
  const runOnce = useSingleFlight();

  function openConfirmation(): Promise<void> {
    return showSheet((close) => <DeleteAccountForm onCancel={close} />, { title: 'Delete your account?' });
  }

  return <TextButton label="Delete account" color="danger" onPress={() => runOnce(openConfirmation)} />;
}

/** Needs no success callback: the end of the session closes every sheet. */
function DeleteAccountForm({ onCancel }: { onCancel(): void }): ReactElement {
  const { deleteAccount } = useActions();
  const isPremium = useAppStore(selectIsPremium);
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(confirmationSchema), defaultValues: { confirmation: '' } });
  const submission = useAccountSubmission(form, async () => {
    await deleteAccount();
    showToast('Your account was deleted');
  });

  return (
    <Stack gap="lg">
      <Text color="textSecondary">
        This erases all your homes, projects, items, payments, photos and conversations from every device, and
        cancels your reminders. It can’t be undone.
      </Text>
      {isPremium && (
        <Text color="textSecondary">
          Premium isn’t refunded, but the purchase stays with the store account that paid for it. To use it
          with a new Lintel account, tap Restore purchase in Settings.
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${CONFIRMATION_TEXT} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <Stack gap="sm">
        <SubmitButton label="Delete my account" variant="danger" submission={submission} />
        <Button label="Cancel" variant="outline" isDisabled={submission.isSubmitting} onPress={onCancel} />
      </Stack>
    </Stack>
  );
}
