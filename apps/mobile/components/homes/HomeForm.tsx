import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { MAX_HOME_NAME_LENGTH } from '../../lib/api/fieldLimits';
import { createTextSchema } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';

const homeSchema = z.object({ name: createTextSchema(MAX_HOME_NAME_LENGTH, 'Enter a name.') });

type HomeInput = z.output<typeof homeSchema>;

interface HomeFormProps {
  /** Omitted for a new home. */
  home?: HomeInput;
  onSubmit(input: HomeInput): Promise<unknown>;
  onDone(): void;
}

export function HomeForm({ home, onSubmit, onDone }: HomeFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(homeSchema), defaultValues: { name: home?.name ?? '' } });
  return (
    <SheetForm form={form} submitLabel="Save" onSubmit={onSubmit} onDone={onDone}>
      {(submit) => (
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Main house, lake cabin…"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </SheetForm>
  );
}
