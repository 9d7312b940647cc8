import { zodResolver } from '@hookform/resolvers/zod';
import { calculateContingency, type ForecastTotals } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { pickChangedFields } from '../../lib/actions/changedFields';
import { MAX_CONTINGENCY_PERCENT } from '../../lib/api/fieldLimits';
import type { Home } from '../../lib/api/generated/client';
import { useActions } from '../app/runtimeContext';
import { useMoney } from '../common/useMoney';
import { createAmountSchema, createQuantitySchema, type FieldSchema } from '../forms/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormTextField } from '../forms/FormTextField';
import { getNextKeyProps } from '../forms/nextKeyProps';
import { SheetForm } from '../forms/SheetForm';

const PERCENT_MESSAGE = `Enter a whole number from 0 to ${MAX_CONTINGENCY_PERCENT}.`;

function createPercentSchema(locale: string): FieldSchema<number | null> {
  return z
    .string()
    .transform((text) => text.replace(/^\s*%|%\s*$/, ''))
    .pipe(createQuantitySchema(locale))
    .pipe(z.number().int(PERCENT_MESSAGE).max(MAX_CONTINGENCY_PERCENT, PERCENT_MESSAGE).nullable());
}

interface SpendingSettingsFormProps {
  home: Home;
  totals: ForecastTotals;
  onDone(): void;
}

export function SpendingSettingsForm({ home, totals, onDone }: SpendingSettingsFormProps): ReactElement {
  const { updateRecord } = useActions();
  const money = useMoney();
  const percentSchema = createPercentSchema(money.locale);
  const form = useForm({
    resolver: zodResolver(
      z.object({ spendingLimitMinor: createAmountSchema(money), contingencyPercent: percentSchema }),
    ),
    defaultValues: {
      spendingLimitMinor: home.spendingLimitMinor === null ? '' : money.formatAmount(home.spendingLimitMinor),
      contingencyPercent: String(home.contingencyPercent ?? ''),
    },
  });
  const percentText = useWatch({ control: form.control, name: 'contingencyPercent' });
  const percent = percentSchema.safeParse(percentText).data;

  return (
    <SheetForm
      form={form}
      submitLabel="Save"
      hasPinnedButton
      onSubmit={(settings) => updateRecord('home', home.id, pickChangedFields(home, settings))}
      onDone={onDone}
    >
      {(submit) => (
        <>
          <FormAmountField
            control={form.control}
            name="spendingLimitMinor"
            label="Spending limit"
            placeholder="No limit"
            hint="The most you can spend on this home."
            autoFocus
            {...getNextKeyProps(form, 'contingencyPercent')}
          />
          <FormTextField
            isNumeric
            control={form.control}
            name="contingencyPercent"
            label="Contingency (%)"
            placeholder="None"
            keyboardType="number-pad"
            hint={
              percent
                ? `${money.formatAmount(calculateContingency(totals, percent).totalMinor)} for surprises, on top of your budget.`
                : 'Kept for surprises, on top of your budget. 10 to 20 is usual.'
            }
            onSubmitEditing={submit}
          />
        </>
      )}
    </SheetForm>
  );
}
