import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useActions } from '../app/runtimeContext';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { FormScrollView, Screen, Text, useToast } from '../ui';
import { resetConfirmationSchema } from './accountSchemas';
import { NEW_PASSWORD_PROPS } from './newPasswordProps';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';
import { useAccountSubmission } from './useAccountSubmission';

interface ResetConfirmationStepProps {
  email: string;
  onBack(): void;
}

export function ResetConfirmationStep({ email, onBack }: ResetConfirmationStepProps): ReactElement {
  const { resetPassword } = useActions();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useAccountSubmission(
    form,
    async (values) => {
      await resetPassword({ email, ...values });
      showToast('Password changed');
    },
    {
      invalid_code: {
        name: 'code',
        message: 'That code is wrong or has expired. Check it, or send a new one.',
      },
    },
  );

  return (
    <Screen
      title="Check your email"
      onBack={onBack}
      footer={<SubmitButton label="Change password" submission={submission} />}
    >
      <FormScrollView>
        <Text color="textSecondary">
          If <Text variant="bodyStrong">{email}</Text> has a Lintel account, we’ve sent it a code that works
          for 30 minutes.
        </Text>
        <FormTextField
          control={form.control}
          name="code"
          label="Code"
          hint="Not there? Check your spam folder."
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoCorrect={false}
          {...getNextKeyProps(form, 'password')}
        />
        <FormTextField
          {...NEW_PASSWORD_PROPS}
          control={form.control}
          name="password"
          label="New password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <ResendCodeButton email={email} />
      </FormScrollView>
    </Screen>
  );
}
