import type { PackEstimate } from '@lintel/budget';
import type { ReactElement } from 'react';

import type { ItemFormMethods } from '../itemForm/itemFormSchema';
import { Chip, useSheet, useToast } from '../ui';
import { describePackUnit } from './calculatorLabels';
import { inferCalculatorId } from './calculatorValues';
import { QuantityCalculator } from './QuantityCalculator';

/** Opens the calculator, and writes its result to the form's quantity and unit. */
export function WorkOutQuantityButton({ form }: { form: ItemFormMethods }): ReactElement {
  const showSheet = useSheet();
  const showToast = useToast();

  async function openCalculator(): Promise<void> {
    const { title, unit: previousUnit, unitPriceMinor: unitPriceText } = form.getValues();
    const estimate = await showSheet<PackEstimate>(
      (close) => <QuantityCalculator initialCalculatorId={inferCalculatorId(title)} onDone={close} />,
      { title: 'Work out quantity', isScrollable: false },
    );
    if (!estimate) return;

    const unit = describePackUnit(estimate);
    form.setValue('quantity', String(estimate.packCount), { shouldDirty: true, shouldValidate: true });
    form.setValue('unit', unit, { shouldDirty: true, shouldValidate: true });
    // The unit price may have been typed per area or per litre.
    if (unitPriceText !== '' && unit !== previousUnit) {
      showToast(`Check that the unit price is for one ${estimate.packKind}.`);
    }
  }

  return <Chip label="Work out quantity" icon="calculator-outline" onPress={openCalculator} />;
}
