import { isAgreedPriceChange } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';

import type { ItemInput } from '../../lib/actions/itemActions';
import { useMoney } from '../common/useMoney';
import { FormTextField } from '../forms/FormTextField';
import { createCostSchema, type ItemFormMethods } from './itemFormSchema';

interface PriceReasonFieldProps {
  form: ItemFormMethods;
  initialInput: ItemInput;
  onLayout?: ViewProps['onLayout'];
}

/** Appears once the form changes an agreed price, and stays while it holds text. */
export function PriceReasonField({
  form: { control },
  initialInput,
  onLayout,
}: PriceReasonFieldProps): ReactElement | null {
  const [kind, quantity, unitPriceMinor, actualMinor, priceReason] = useWatch({
    control,
    name: ['kind', 'quantity', 'unitPriceMinor', 'actualMinor', 'priceReason'],
  });
  const costSchema = createCostSchema(useMoney());
  const cost = costSchema.safeParse({ quantity, unitPriceMinor, actualMinor }).data;
  if (priceReason === '' && !isAgreedPriceChange(initialInput, { ...initialInput, kind, ...cost }))
    return null;

  return (
    <View onLayout={onLayout}>
      <FormTextField
        control={control}
        name="priceReason"
        label="Reason for the new price"
        placeholder="Optional"
        returnKeyType="done"
      />
    </View>
  );
}
