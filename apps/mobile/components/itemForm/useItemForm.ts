import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { ItemInput } from '../../lib/actions/itemActions';
import { useMoney } from '../common/useMoney';
import { createItemSchema, type ItemFormMethods } from './itemFormSchema';
import { buildFormValues } from './itemFormValues';

export function useItemForm(initialInput: ItemInput): ItemFormMethods {
  const money = useMoney();
  const form = useForm({
    resolver: zodResolver(createItemSchema(money)),
    defaultValues: buildFormValues(initialInput, money),
    // The library would focus in the order of mounting, in which a material's fields can come last.
    shouldFocusError: false,
  });
  const { subscribe, getFieldState, trigger } = form;

  // The error for too large a product shows under Unit price, but a smaller quantity also corrects it.
  useEffect(() => {
    function revalidateUnitPrice(): void {
      if (getFieldState('unitPriceMinor').invalid) void trigger('unitPriceMinor');
    }
    return subscribe({ name: 'quantity', formState: { values: true }, callback: revalidateUnitPrice });
  }, [subscribe, getFieldState, trigger]);

  return form;
}
