import { zodResolver } from '@hookform/resolvers/zod';
import { spreadReceiptTotal, type MoneyFormat, type ReceiptLine } from '@lintel/budget';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';

import type { BoughtMaterial } from '../../lib/store/shoppingSelectors';
import { useMoney } from '../common/useMoney';
import { createRequiredAmountSchema, type FormSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { SheetForm } from '../forms/SheetForm';
import { Checkbox, Field, ListRow, TextButton, useConfirmDiscard } from '../ui';
import { describeExpectedCost, describeReceipt } from './shoppingText';

interface ReceiptValues {
  totalMinor: string;
  itemIds: string[];
}

function createReceiptSchema(
  items: readonly BoughtMaterial[],
  format: MoneyFormat,
): FormSchema<{ lines: ReceiptLine<BoughtMaterial>[] }, ReceiptValues> {
  return z
    .object({
      totalMinor: createRequiredAmountSchema(format),
      itemIds: z.array(z.string()).min(1, 'Tick at least one item.'),
    })
    .transform(({ totalMinor, itemIds }) => {
      const selectedItems = items.filter(({ id }) => itemIds.includes(id));
      return { lines: spreadReceiptTotal(totalMinor, selectedItems) };
    });
}

interface ReceiptFormProps {
  items: readonly BoughtMaterial[];
  onSubmit(lines: readonly ReceiptLine<BoughtMaterial>[]): Promise<void>;
  onSkip(): void;
  onDone(): void;
}

export function ReceiptForm({ items, onSubmit, onSkip, onDone }: ReceiptFormProps): ReactElement {
  const money = useMoney();
  const confirmDiscard = useConfirmDiscard();
  const schema = createReceiptSchema(items, money);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { totalMinor: '', itemIds: items.map(({ id }) => id) },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { field, fieldState } = useController({ control, name: 'itemIds' });
  const { value: selectedIds, onChange: setSelectedIds } = field;
  const previewLines = schema.safeParse(useWatch({ control })).data?.lines ?? [];

  async function handleSkip(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    onDone();
    onSkip();
  }

  function renderItem(item: BoughtMaterial): ReactElement {
    const line = previewLines.find((candidate) => candidate.item.id === item.id);
    const priceText = describeExpectedCost(item, money);
    const amountText = line ? money.formatAmount(line.amountMinor) : priceText;
    const isSelected = selectedIds.includes(item.id);
    return (
      <ListRow
        key={item.id}
        leading={
          <Checkbox
            label={`${item.title} is on this receipt`}
            isChecked={isSelected}
            onChange={() => setSelectedIds(xor(selectedIds, [item.id]))}
          />
        }
        title={item.title}
        maxTitleLineCount={2}
        titleColor={isSelected ? undefined : 'placeholder'}
        captions={[
          priceText === null ? 'No price yet' : priceText !== amountText && `Was ${priceText}`,
          item.returnedMinor > 0 &&
            `Your return of ${money.formatAmount(item.returnedMinor)} still comes off`,
        ]}
        value={isSelected ? (amountText ?? undefined) : undefined}
      />
    );
  }

  return (
    <SheetForm
      form={form}
      submitLabel="Save"
      hasPinnedButton
      onSubmit={({ lines }) => onSubmit(lines)}
      onDone={onDone}
    >
      {() => (
        <>
          <FormAmountField
            control={control}
            name="totalMinor"
            label="Receipt total"
            hint={describeReceipt(previewLines, money)}
            autoFocus
          />
          <Field label="On this receipt" error={fieldState.error?.message}>
            <View>{items.map(renderItem)}</View>
          </Field>
          <TextButton label="Skip receipt" color="textSecondary" onPress={handleSkip} />
        </>
      )}
    </SheetForm>
  );
}
