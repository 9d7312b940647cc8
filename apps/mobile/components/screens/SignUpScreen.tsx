import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { returnToSignIn } from '../account/accountRoutes';
import { signUpSchema } from '../account/accountSchemas';
import { CurrencyField } from '../account/CurrencyField';
import { useEmailDraft } from '../account/emailDraft';
import { EmailField } from '../account/EmailField';
import { NEW_PASSWORD_PROPS } from '../account/newPasswordProps';
import { SubmitButton } from '../account/SubmitButton';
import { useAccountSubmission } from '../account/useAccountSubmission';
import { useOpenPrivacyPolicy } from '../account/useOpenPrivacyPolicy';
import { useActions, useServices } from '../app/runtimeContext';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { FormScrollView, Row, Screen, Text, TextButton } from '../ui';

export function SignUpScreen(): ReactElement {
  const { signUp } = useActions();
  const { defaultCurrency } = useServices();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const { email } = useEmailDraft();
  const [currency, setCurrency] = useState(defaultCurrency);
  const form = useForm({ resolver: zodResolver(signUpSchema), defaultValues: { email, password: '' } });
  const submission = useAccountSubmission(form, (values) => signUp({ ...values, currency }), {
    email_taken: { name: 'email', message: 'This email already has an account. Go back to sign in.' },
  });

  return (
    <Screen
      title="Create your account"
      onBack={returnToSignIn}
      footer={<SubmitButton label="Create account" submission={submission} />}
    >
      <FormScrollView>
        <Text color="textSecondary">
          An account backs up your plans and keeps them the same on all your devices.
        </Text>
        <EmailField control={form.control} name="email" autoFocus {...getNextKeyProps(form, 'password')} />
        <FormTextField
          {...NEW_PASSWORD_PROPS}
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <CurrencyField currency={currency} onChange={setCurrency} />
        <Row>
          <TextButton role="link" label="Privacy policy" onPress={openPrivacyPolicy} />
        </Row>
      </FormScrollView>
    </Screen>
  );
}
