import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { pickChangedFields } from '../../lib/actions/changedFields';
import type { Item } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { FormTextField } from '../forms/FormTextField';
import { SheetForm } from '../forms/SheetForm';
import { openItem } from '../navigation/routes';
import { Button, Stack, useConfirmDiscard } from '../ui';
import { createMaterialSchema, toMaterialFormValues } from './materialSchema';
import { QuantityFields } from './QuantityFields';

export function MaterialPriceForm({ item, onDone }: { item: Item; onDone(): void }): ReactElement {
  const { updateItem } = useActions();
  const money = useMoney();
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    resolver: zodResolver(createMaterialSchema(money)),
    defaultValues: toMaterialFormValues(item, money),
  });
  const { isDirty } = useFormState({ control: form.control });

  async function openDetails(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    onDone();
    openItem(item.id);
  }

  return (
    <Stack gap="xs">
      <SheetForm
        form={form}
        submitLabel="Save"
        onSubmit={(input) => updateItem(item.id, pickChangedFields(item, input))}
        onDone={onDone}
      >
        {(submit) => (
          <>
            <QuantityFields form={form} onSubmit={submit} />
            <FormTextField
              control={form.control}
              name="actualMinor"
              label="Actual cost"
              hint="An amount here is used instead of quantity × unit price."
              isNumeric
              onSubmitEditing={submit}
            />
          </>
        )}
      </SheetForm>
      <Button variant="ghost" label="Open details" onPress={openDetails} />
    </Stack>
  );
}
