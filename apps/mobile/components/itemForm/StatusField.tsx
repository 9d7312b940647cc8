import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ItemStatus } from '../../lib/api/generated/client';
import { STATUS_LABELS } from '../items/itemLabels';
import { SegmentedControl } from '../ui';
import type { ItemFormMethods } from './itemFormSchema';

const STATUS_OPTIONS = Object.values(ItemStatus).map((value) => ({ value, label: STATUS_LABELS[value] }));

export function StatusField({ form }: { form: ItemFormMethods }): ReactElement {
  const { field } = useController({ control: form.control, name: 'status' });
  return (
    <SegmentedControl
      label="Status"
      isLabelVisible
      options={STATUS_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
