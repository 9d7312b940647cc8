import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';
import { projectSchema } from '../projects/projectSchema';

const nameSchema = projectSchema.pick({ name: true });

interface ProjectNameFormProps {
  name: string;
  onSubmit(name: string): void;
  onDone(): void;
}

export function ProjectNameForm({ name, onSubmit, onDone }: ProjectNameFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name } });
  return (
    <SheetForm
      form={form}
      submitLabel="Save"
      onSubmit={async (input) => onSubmit(input.name)}
      onDone={onDone}
    >
      {(submit) => (
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
    </SheetForm>
  );
}
