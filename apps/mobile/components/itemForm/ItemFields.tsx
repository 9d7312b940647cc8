import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View, type LayoutChangeEvent } from 'react-native';

import { useMoney } from '../common/useMoney';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { FieldRow, type TextFieldProps } from '../ui';
import { ActualCostField } from './ActualCostField';
import { DueDateFields } from './DueDateFields';
import type { ItemFormMethods, TextFieldName } from './itemFormSchema';
import { KindField } from './KindField';
import { StatusField } from './StatusField';

interface ItemFieldsProps {
  form: ItemFormMethods;
  shouldFocusTitle: boolean;
  /** Reports the layout of the row that holds the fields `names`. */
  onRowLayout(names: TextFieldName[], event: LayoutChangeEvent): void;
}

export function ItemFields({ form, shouldFocusTitle, onRowLayout }: ItemFieldsProps): ReactElement {
  const { control, setFocus } = form;
  const isMaterial = useWatch({ control, name: 'kind' }) === 'material';
  const money = useMoney();

  function getNextKeyProps(
    nextName: TextFieldName,
  ): Pick<TextFieldProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) };
  }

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
          {...getNextKeyProps('budgetMinor')}
        />
      </View>
      <View onLayout={(event) => onRowLayout(['budgetMinor'], event)}>
        <FormAmountField
          control={control}
          name="budgetMinor"
          label="Budget"
          placeholder={money.formatAmount(0)}
          {...getNextKeyProps(isMaterial ? 'quantity' : 'actualMinor')}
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
              {...getNextKeyProps('unitPriceMinor')}
            />
            <FormAmountField
              control={control}
              name="unitPriceMinor"
              label="Unit price"
              {...getNextKeyProps('actualMinor')}
            />
          </FieldRow>
        </View>
      )}
      <View onLayout={(event) => onRowLayout(['actualMinor'], event)}>
        <ActualCostField form={form} />
      </View>
      <DueDateFields form={form} />
      <StatusField form={form} />
      <View onLayout={(event) => onRowLayout(['notes'], event)}>
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </View>
    </>
  );
}
