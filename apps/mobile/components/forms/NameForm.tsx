import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { TextFieldProps } from '../ui';
import type { FieldSchema } from './fieldSchemas';
import { FormTextField } from './FormTextField';
import { SheetForm } from './SheetForm';

export interface NameFormProps extends Pick<TextFieldProps, 'placeholder' | 'selectTextOnFocus'> {
  nameSchema: FieldSchema<string>;
  initialName?: string;
  onSubmit(input: { name: string }): Promise<unknown>;
  onDone(): void;
}

/** A sheet form whose only field is a name. */
export function NameForm({
  nameSchema,
  initialName = '',
  onSubmit,
  onDone,
  ...fieldProps
}: NameFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });

  return (
    <SheetForm form={form} submitLabel="Save" onSubmit={onSubmit} onDone={onDone}>
      {(submit) => (
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submit}
          {...fieldProps}
        />
      )}
    </SheetForm>
  );
}
