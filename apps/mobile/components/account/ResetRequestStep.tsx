import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useActions } from '../app/runtimeContext';
import { FormScrollView, Screen, Text } from '../ui';
import { returnToSignIn } from './accountRoutes';
import { resetRequestSchema } from './accountSchemas';
import { useEmailDraft } from './emailDraft';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';
import { useAccountSubmission } from './useAccountSubmission';

export function ResetRequestStep({ onRequested }: { onRequested(email: string): void }): ReactElement {
  const { requestPasswordReset } = useActions();
  const { email } = useEmailDraft();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email } });
  const submission = useAccountSubmission(form, async (values) => {
    await requestPasswordReset(values.email);
    onRequested(values.email);
  });

  return (
    <Screen
      title="Reset password"
      onBack={returnToSignIn}
      footer={<SubmitButton label="Send code" submission={submission} />}
    >
      <FormScrollView>
        <Text color="textSecondary">
          Enter your account’s email address and we’ll send you a code to choose a new password.
        </Text>
        <EmailField
          control={form.control}
          name="email"
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submission.submit}
        />
      </FormScrollView>
    </Screen>
  );
}
