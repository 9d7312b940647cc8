import { formatQuantityWithUnit, MAX_AMOUNT_MINOR } from '@lintel/budget';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useMoney, type Money } from '../common/useMoney';
import { FormAmountField } from '../forms/FormAmountField';
import { FULL_PRICE_HINT } from '../prices/priceLabels';
import { parseLineTotal, type ItemFormMethods, type LineTotal } from './itemFormSchema';

function describeDefaultCost(
  lineTotal: LineTotal | null,
  unit: string,
  money: Money,
): { placeholder: string; hint: string } {
  if (lineTotal === null || lineTotal.totalMinor > MAX_AMOUNT_MINOR)
    return { placeholder: 'Not known yet', hint: FULL_PRICE_HINT };
  const { quantity, unitPriceMinor, totalMinor } = lineTotal;
  return {
    placeholder: money.formatAmount(totalMinor),
    hint: `${formatQuantityWithUnit(quantity, unit, money)} × ${money.formatAmount(unitPriceMinor)}. Or type the full price, not what you’ve paid so far.`,
  };
}

export function ActualCostField({ form: { control } }: { form: ItemFormMethods }): ReactElement {
  const [kind, quantity, unit, unitPriceMinor] = useWatch({
    control,
    name: ['kind', 'quantity', 'unit', 'unitPriceMinor'],
  });
  const money = useMoney();
  const lineTotal = kind === 'material' ? parseLineTotal({ quantity, unitPriceMinor }, money) : null;

  return (
    <FormAmountField
      control={control}
      name="actualMinor"
      label="Actual cost"
      {...describeDefaultCost(lineTotal, unit, money)}
    />
  );
}
