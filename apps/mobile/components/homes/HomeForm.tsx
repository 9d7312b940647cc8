import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { MAX_HOME_NAME_LENGTH } from '../../lib/api/fieldLimits';
import { useActions } from '../app/runtimeContext';
import { createTextSchema } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';

const homeSchema = z.object({ name: createTextSchema(MAX_HOME_NAME_LENGTH, 'Enter a name.') });

export function HomeForm({ onDone }: { onDone(): void }): ReactElement {
  const { createHome } = useActions();
  const form = useForm({ resolver: zodResolver(homeSchema), defaultValues: { name: '' } });
  return (
    <SheetForm form={form} submitLabel="Save" onSubmit={({ name }) => createHome(name)} onDone={onDone}>
      {(submit) => (
        <FormTextField control={form.control} name="name" label="Name" autoFocus onSubmitEditing={submit} />
      )}
    </SheetForm>
  );
}
