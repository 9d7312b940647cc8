import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ItemKind } from '../../lib/api/generated/client';
import { useMoney } from '../common/useMoney';
import { KIND_LABELS } from '../items/itemLabels';
import { SegmentedControl } from '../ui';
import type { ItemFormMethods } from './itemFormSchema';
import { getActualTextForKind } from './itemFormValues';

const KIND_OPTIONS = Object.values(ItemKind).map((value) => ({ value, label: KIND_LABELS[value] }));

export function KindField({ form }: { form: ItemFormMethods }): ReactElement {
  const { field } = useController({ control: form.control, name: 'kind' });
  const money = useMoney();

  function changeKind(kind: ItemKind): void {
    form.setValue('actualMinor', getActualTextForKind(kind, form.getValues(), money));
    field.onChange(kind);
  }

  return <SegmentedControl label="Kind" options={KIND_OPTIONS} value={field.value} onChange={changeKind} />;
}
