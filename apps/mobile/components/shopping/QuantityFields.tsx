import type { ReactElement } from 'react';

import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import type { ItemFormMethods } from '../itemForm/itemFormSchema';
import { FieldRow } from '../ui';

interface QuantityFieldsProps {
  form: ItemFormMethods;
  onSubmit(): void;
}

export function QuantityFields({ form, onSubmit }: QuantityFieldsProps): ReactElement {
  return (
    <FieldRow>
      <FormTextField
        control={form.control}
        name="quantity"
        label="Quantity"
        placeholder="1"
        hint={form.getValues('unit')}
        isNumeric
        {...getNextKeyProps(form, 'unitPriceMinor')}
      />
      <FormAmountField
        control={form.control}
        name="unitPriceMinor"
        label="Unit price"
        onSubmitEditing={onSubmit}
      />
    </FieldRow>
  );
}
