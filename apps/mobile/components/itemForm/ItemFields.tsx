import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View, type LayoutChangeEvent } from 'react-native';

import type { ItemInput } from '../../lib/actions/itemActions';
import { useMoney } from '../common/useMoney';
import { FormAmountField } from '../forms/FormAmountField';
import { FormSupplierField } from '../forms/FormSupplierField';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { WorkOutQuantityButton } from '../quantity/WorkOutQuantityButton';
import { Field, FieldRow } from '../ui';
import { ActualCostField } from './ActualCostField';
import { DueDateFields } from './DueDateFields';
import type { ItemFormMethods, TextFieldName } from './itemFormSchema';
import { KindField } from './KindField';
import { PriceReasonField } from './PriceReasonField';
import { StatusField } from './StatusField';

interface ItemFieldsProps {
  form: ItemFormMethods;
  initialInput: ItemInput;
  shouldFocusTitle: boolean;
  /** Reports the layout of the row that holds the fields `names`. */
  onRowLayout(names: TextFieldName[], event: LayoutChangeEvent): void;
}

export function ItemFields({
  form,
  initialInput,
  shouldFocusTitle,
  onRowLayout,
}: ItemFieldsProps): ReactElement {
  const { control } = form;
  const isMaterial = useWatch({ control, name: 'kind' }) === 'material';
  const money = useMoney();

  return (
    <>
      <KindField form={form} />
      <View onLayout={(event) => onRowLayout(['title'], event)}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder={isMaterial ? 'What do you need to buy?' : 'What needs doing?'}
          autoFocus={shouldFocusTitle}
          {...getNextKeyProps(form, 'budgetMinor')}
        />
      </View>
      <View onLayout={(event) => onRowLayout(['budgetMinor'], event)}>
        <FormAmountField
          control={control}
          name="budgetMinor"
          label="Budget"
          placeholder={money.formatAmount(0)}
          {...getNextKeyProps(form, isMaterial ? 'quantity' : 'actualMinor')}
        />
      </View>
      {isMaterial && (
        <View onLayout={(event) => onRowLayout(['quantity', 'unitPriceMinor'], event)}>
          <FieldRow>
            <FormTextField
              control={control}
              name="quantity"
              label="Quantity"
              isNumeric
              {...getNextKeyProps(form, 'unitPriceMinor')}
            />
            <FormAmountField
              control={control}
              name="unitPriceMinor"
              label="Unit price"
              {...getNextKeyProps(form, 'actualMinor')}
            />
          </FieldRow>
        </View>
      )}
      {isMaterial && (
        <View onLayout={(event) => onRowLayout(['unit'], event)}>
          <FieldRow>
            <FormTextField
              control={control}
              name="unit"
              label="Unit"
              placeholder="boxes, rolls, bags…"
              autoCapitalize="none"
              returnKeyType="done"
            />
            <Field label="Not sure how much?">
              <WorkOutQuantityButton form={form} />
            </Field>
          </FieldRow>
        </View>
      )}
      <View onLayout={(event) => onRowLayout(['actualMinor'], event)}>
        <ActualCostField form={form} />
      </View>
      <PriceReasonField
        form={form}
        initialInput={initialInput}
        onLayout={(event) => onRowLayout(['priceReason'], event)}
      />
      <View onLayout={(event) => onRowLayout(['supplier'], event)}>
        <FormSupplierField control={control} name="supplier" returnKeyType="done" />
      </View>
      <DueDateFields form={form} />
      <StatusField form={form} />
      <View onLayout={(event) => onRowLayout(['notes'], event)}>
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </View>
    </>
  );
}
