import { zodResolver } from '@hookform/resolvers/zod';
import { spreadReceiptTotal, type MoneyFormat, type ReceiptLine } from '@lintel/budget';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';

import type { Item } from '../../lib/api/generated/client';
import { useMoney } from '../common/useMoney';
import { createRequiredAmountSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { SheetForm } from '../forms/SheetForm';
import { Checkbox, Field, ListRow } from '../ui';
import { describeExpectedCost, describeReceipt } from './shoppingText';

interface ReceiptValues {
  totalMinor: string;
  itemIds: string[];
}

function createReceiptSchema(
  items: readonly Item[],
  format: MoneyFormat,
): z.ZodType<{ lines: ReceiptLine<Item>[] }, ReceiptValues> {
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
  items: readonly Item[];
  onSubmit(lines: readonly ReceiptLine<Item>[]): Promise<void>;
  onDone(): void;
}

export function ReceiptForm({ items, onSubmit, onDone }: ReceiptFormProps): ReactElement {
  const money = useMoney();
  const schema = createReceiptSchema(items, money);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { totalMinor: '', itemIds: items.map(({ id }) => id) },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'itemIds' });
  const { value: selectedIds, onChange: setSelectedIds } = field;
  const previewLines = schema.safeParse(useWatch({ control })).data?.lines ?? [];

  function renderItem(item: Item): ReactElement {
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
        titleLines={2}
        titleColor={isSelected ? undefined : 'placeholder'}
        captions={[priceText === null ? 'No price yet' : priceText !== amountText && `Was ${priceText}`]}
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
        </>
      )}
    </SheetForm>
  );
}
