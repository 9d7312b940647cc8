import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { signInSchema } from '../account/accountSchemas';
import { useEmailDraft } from '../account/emailDraft';
import { EmailField } from '../account/EmailField';
import { SubmitButton } from '../account/SubmitButton';
import { useAccountSubmission } from '../account/useAccountSubmission';
import { useActions, useAppStore } from '../app/runtimeContext';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { Banner, Button, FormScrollView, Logo, Screen, Stack, Text, TextButton } from '../ui';

/** The distance from the email field's caret to below the Sign in button, which stays above the keyboard. */
const KEYBOARD_OFFSET = 180;

const SESSION_EXPIRED_MESSAGE =
  'You’ve been signed out. Any unsent changes are safe on this phone and will sync when you sign in again.';

export function SignInScreen(): ReactElement {
  const { signIn } = useActions();
  const hasSessionExpired = useAppStore((state) => state.expiredSessionEmail !== null);
  const { email } = useEmailDraft();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email, password: '' } });
  const submission = useAccountSubmission(form, signIn, {
    invalid_credentials: { name: 'password', message: 'That email and password don’t match.' },
  });

  return (
    <Screen>
      <FormScrollView bottomOffset={KEYBOARD_OFFSET} contentContainerStyle={styles.content}>
        <Stack gap="xs" align="center" style={styles.brand}>
          <Logo />
          <Text role="heading" variant="display">
            Lintel
          </Text>
          <Text color="textSecondary" align="center">
            Plan, budget and track your renovation.
          </Text>
        </Stack>
        {hasSessionExpired && <Banner isInline message={SESSION_EXPIRED_MESSAGE} />}
        <EmailField control={form.control} name="email" {...getNextKeyProps(form, 'password')} />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <Stack gap="sm" style={styles.actions}>
          <SubmitButton label="Sign in" submission={submission} />
          <Button label="Create account" variant="outline" onPress={() => router.navigate('/sign-up')} />
          <TextButton label="Forgot password?" onPress={() => router.navigate('/reset-password')} />
        </Stack>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  brand: { marginBottom: spacing.md },
  actions: { marginTop: spacing.sm },
});
