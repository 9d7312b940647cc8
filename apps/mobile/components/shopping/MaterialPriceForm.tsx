import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { Item } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { SheetForm } from '../forms/SheetForm';
import { ActualCostField } from '../itemForm/ActualCostField';
import { createItemSchema, type ItemFormResult } from '../itemForm/itemFormSchema';
import { buildFormValues, pickItemChanges } from '../itemForm/itemFormValues';
import { PriceReasonField } from '../itemForm/PriceReasonField';
import { openItem } from '../navigation/routes';
import { TextButton, useConfirmDiscard } from '../ui';
import { applyDefaultQuantity } from './defaultQuantity';
import { QuantityFields } from './QuantityFields';

export function MaterialPriceForm({ item, onDone }: { item: Item; onDone(): void }): ReactElement {
  const { updateItem } = useActions();
  const money = useMoney();
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({
    resolver: zodResolver(createItemSchema(money)),
    defaultValues: buildFormValues(item, money),
  });
  const { isDirty } = useFormState({ control: form.control });

  function savePrice({ input, priceReason }: ItemFormResult): Promise<void> {
    const { quantity, unitPriceMinor, actualMinor } = applyDefaultQuantity(input);
    const changes = pickItemChanges(item, { ...item, quantity, unitPriceMinor, actualMinor });
    return updateItem(item.id, changes, priceReason);
  }

  async function openDetails(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    onDone();
    openItem(item.id);
  }

  return (
    <SheetForm form={form} submitLabel="Save" hasPinnedButton onSubmit={savePrice} onDone={onDone}>
      {(submit) => (
        <>
          <QuantityFields form={form} onSubmit={submit} />
          <ActualCostField form={form} />
          <PriceReasonField form={form} initialInput={item} />
          <TextButton label="Open details" onPress={openDetails} />
        </>
      )}
    </SheetForm>
  );
}
