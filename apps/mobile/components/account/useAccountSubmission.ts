import { useState } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../lib/api/apiErrors';
import { describeError } from '../common/describeError';
import { useSingleFlight } from '../forms/useSingleFlight';

/** By API error code: the field that caused the error, and the message to show beside it. */
type ApiFieldErrors<Values extends FieldValues> = Record<
  string,
  { name: FieldPath<Values>; message: string }
>;

export interface AccountSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field, such as a missing connection. */
  formError: string | null;
}

/** Submits a form to the server. A failure shows in the form, since the keyboard would cover a toast. */
export function useAccountSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<void>,
  apiFieldErrors: ApiFieldErrors<Values> = {},
): AccountSubmission {
  const { isSubmitting } = useFormState({ control: form.control });
  const [formError, setFormError] = useState<string | null>(null);
  const runOnce = useSingleFlight();

  function showError(error: unknown): void {
    const fieldError = error instanceof ApiError ? apiFieldErrors[error.code] : undefined;
    if (fieldError) form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
    else setFormError(describeError(error));
  }

  function submit(): Promise<void> {
    setFormError(null);
    return runOnce(form.handleSubmit((values) => sendValues(values).catch(showError)));
  }

  return { submit, isSubmitting, formError };
}
