import { allocateTemplateBudgets, parseAmount, type ProjectTemplate } from '@lintel/budget';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useMoney } from '../common/useMoney';
import { SectionHeader, Text } from '../ui';
import type { TemplateFormControl } from './templateFormSchema';
import { TemplateItemRow } from './TemplateItemRow';

interface TemplateItemListProps {
  template: ProjectTemplate;
  control: TemplateFormControl;
}

export function TemplateItemList({ template, control }: TemplateItemListProps): ReactElement {
  const { field } = useController({ control, name: 'excludedTitles' });
  const total = parseAmount(useWatch({ control, name: 'totalMinor' }), useMoney());
  const excludedTitles = field.value;
  const selectedItems = allocateTemplateBudgets(template, total.ok ? total.amountMinor : 0, excludedTitles);
  const budgetsByTitle = new Map(selectedItems.map((item) => [item.title, item.budgetMinor]));

  return (
    <View>
      <SectionHeader
        title={`${selectedItems.length} of ${template.items.length} items · budgets are estimates`}
      />
      <Text variant="caption" color="textSecondary">
        Untick what doesn’t apply. Its share goes to the rest.
      </Text>
      {template.items.map((item) => (
        <TemplateItemRow
          key={item.title}
          item={item}
          budgetMinor={budgetsByTitle.get(item.title) ?? 0}
          isSelected={budgetsByTitle.has(item.title)}
          onToggle={() => field.onChange(xor(excludedTitles, [item.title]))}
        />
      ))}
    </View>
  );
}
