import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { ProjectInput } from '../../lib/actions/homeActions';
import { MAX_PROJECT_NAME_LENGTH } from '../../lib/api/fieldLimits';
import { createTextSchema } from '../forms/fieldSchemas';
import { FormDateField } from '../forms/FormDateField';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';

const projectSchema = z.object({
  name: createTextSchema(MAX_PROJECT_NAME_LENGTH, 'Enter a name.'),
  startDate: z.string().nullable(),
});

interface ProjectFormProps {
  /** Omitted for a new project. */
  project?: ProjectInput;
  onSubmit(input: ProjectInput): Promise<unknown>;
  onDone(): void;
}

export function ProjectForm({ project, onSubmit, onDone }: ProjectFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(projectSchema),
    defaultValues: { name: project?.name ?? '', startDate: project?.startDate ?? null },
  });
  return (
    <SheetForm form={form} submitLabel="Save" onSubmit={onSubmit} onDone={onDone}>
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="name"
            label="Name"
            placeholder="Kitchen, bathroom, roof…"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <FormDateField control={form.control} name="startDate" label="Start date" mode="date" />
        </>
      )}
    </SheetForm>
  );
}
