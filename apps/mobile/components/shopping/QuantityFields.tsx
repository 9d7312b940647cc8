import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { FieldRow } from '../ui';
import type { MaterialFormValues, MaterialInput } from './materialSchema';

interface QuantityFieldsProps {
  form: UseFormReturn<MaterialFormValues, unknown, MaterialInput>;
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
        isNumeric
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('unitPriceMinor')}
      />
      <FormTextField
        control={form.control}
        name="unitPriceMinor"
        label="Unit price"
        isNumeric
        onSubmitEditing={onSubmit}
      />
    </FieldRow>
  );
}
