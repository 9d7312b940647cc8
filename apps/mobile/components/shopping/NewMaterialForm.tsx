import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ITEM_DEFAULTS } from '../../lib/actions/itemActions';
import type { Project } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { SheetForm } from '../forms/SheetForm';
import { createItemSchema, type ItemFormResult } from '../itemForm/itemFormSchema';
import { buildFormValues } from '../itemForm/itemFormValues';
import { useToast } from '../ui';
import { applyDefaultQuantity } from './defaultQuantity';
import { QuantityFields } from './QuantityFields';
import { RecordPickerField } from './RecordPickerField';

interface NewMaterialFormProps {
  projects: readonly Project[];
  initialProjectId: string;
  onCreated(projectId: string): void;
  onDone(): void;
}

export function NewMaterialForm({
  projects,
  initialProjectId,
  onCreated,
  onDone,
}: NewMaterialFormProps): ReactElement {
  const { createItem } = useActions();
  const money = useMoney();
  const showToast = useToast();
  const [projectId, setProjectId] = useState(initialProjectId);
  const form = useForm({
    resolver: zodResolver(createItemSchema(money)),
    defaultValues: buildFormValues({ ...ITEM_DEFAULTS, kind: 'material', title: '' }, money),
  });

  async function createMaterial({ input }: ItemFormResult): Promise<void> {
    await createItem(projectId, applyDefaultQuantity(input));
    onCreated(projectId);
    showToast('Material added');
  }

  return (
    <SheetForm form={form} submitLabel="Save" hasPinnedButton onSubmit={createMaterial} onDone={onDone}>
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="title"
            label="Title"
            autoFocus
            {...getNextKeyProps(form, 'quantity')}
          />
          <QuantityFields form={form} onSubmit={submit} />
          {projects.length > 1 && (
            <RecordPickerField
              label="Project"
              records={projects}
              selectedId={projectId}
              onChange={setProjectId}
            />
          )}
        </>
      )}
    </SheetForm>
  );
}
