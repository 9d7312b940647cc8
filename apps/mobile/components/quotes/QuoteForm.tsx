import { zodResolver } from '@hookform/resolvers/zod';
import type { MoneyFormat } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { QuoteInput } from '../../lib/actions/quoteActions';
import {
  MAX_QUOTE_NOTE_LENGTH,
  MAX_QUOTE_PHONE_LENGTH,
  MAX_SUPPLIER_LENGTH,
} from '../../lib/api/fieldLimits';
import { useMoney } from '../common/useMoney';
import { createRequiredAmountSchema, createTextSchema, type FormSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormSupplierField } from '../forms/FormSupplierField';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { SheetForm } from '../forms/SheetForm';
import { FieldRow } from '../ui';

function createQuoteSchema(format: MoneyFormat): FormSchema<QuoteInput, Record<keyof QuoteInput, string>> {
  return z.object({
    supplier: createTextSchema(MAX_SUPPLIER_LENGTH, 'Enter who gave this quote.'),
    amountMinor: createRequiredAmountSchema(format),
    phone: createTextSchema(MAX_QUOTE_PHONE_LENGTH),
    note: createTextSchema(MAX_QUOTE_NOTE_LENGTH),
  });
}

interface QuoteFormProps {
  /** Absent for a new quote. */
  initialInput?: QuoteInput;
  onSubmit(input: QuoteInput): Promise<void>;
  onDone(): void;
}

export function QuoteForm({ initialInput, onSubmit, onDone }: QuoteFormProps): ReactElement {
  const money = useMoney();
  const form = useForm({
    resolver: zodResolver(createQuoteSchema(money)),
    defaultValues: initialInput
      ? { ...initialInput, amountMinor: money.formatAmount(initialInput.amountMinor) }
      : { supplier: '', amountMinor: '', phone: '', note: '' },
  });
  const { control } = form;

  return (
    <SheetForm form={form} submitLabel="Save" hasPinnedButton onSubmit={onSubmit} onDone={onDone}>
      {(submit) => (
        <>
          <FormSupplierField
            control={control}
            name="supplier"
            autoFocus={!initialInput}
            {...getNextKeyProps(form, 'amountMinor')}
          />
          <FieldRow>
            <FormAmountField
              control={control}
              name="amountMinor"
              label="Amount"
              {...getNextKeyProps(form, 'phone')}
            />
            <FormTextField
              control={control}
              name="phone"
              label="Phone"
              placeholder="Optional"
              keyboardType="phone-pad"
              {...getNextKeyProps(form, 'note')}
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="note"
            label="Note"
            placeholder="What does it include?"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
        </>
      )}
    </SheetForm>
  );
}
