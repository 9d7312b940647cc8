import { zodResolver } from '@hookform/resolvers/zod';
import type { TemplateId } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { ProjectInput } from '../../lib/actions/homeActions';
import { FormDateField } from '../forms/FormDateField';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';
import { TemplatePicker } from '../templates/TemplatePicker';
import { projectSchema } from './projectSchema';

interface ProjectFormProps {
  /** Omitted for a new project. */
  project?: ProjectInput;
  onSubmit(input: ProjectInput): Promise<unknown>;
  onDone(): void;
  /** When set, templates are offered. `draft` holds the form's current, unvalidated values. */
  onSelectTemplate?(templateId: TemplateId, draft: ProjectInput): void;
}

export function ProjectForm({ project, onSubmit, onDone, onSelectTemplate }: ProjectFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(projectSchema),
    defaultValues: { name: project?.name ?? '', startDate: project?.startDate ?? null },
  });
  return (
    <>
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
      {onSelectTemplate && (
        <TemplatePicker onSelect={(templateId) => onSelectTemplate(templateId, form.getValues())} />
      )}
    </>
  );
}
