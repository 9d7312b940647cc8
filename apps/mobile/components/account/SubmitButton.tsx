import type { ReactElement } from 'react';

import { Banner, Button, Stack } from '../ui';
import type { AccountSubmission } from './useAccountSubmission';

interface SubmitButtonProps {
  label: string;
  variant?: 'primary' | 'danger';
  submission: AccountSubmission;
}

/** A form's button, with the failure of its last submission above it. */
export function SubmitButton({ label, variant, submission }: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, formError } = submission;
  return (
    <Stack gap="sm">
      {formError !== null && <Banner isInline tone="danger" message={formError} />}
      <Button label={label} variant={variant} isBusy={isSubmitting} onPress={submit} />
    </Stack>
  );
}
