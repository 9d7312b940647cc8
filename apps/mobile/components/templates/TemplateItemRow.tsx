import type { TemplateItem } from '@lintel/budget';
import type { ReactElement } from 'react';

import { formatCount } from '../../lib/format/counts';
import { useMoney } from '../common/useMoney';
import { KIND_LABELS } from '../items/itemLabels';
import { CheckboxRow, Divider, Text } from '../ui';

interface TemplateItemRowProps {
  item: TemplateItem;
  /** No estimate is shown for 0. */
  budgetMinor: number;
  isSelected: boolean;
  onToggle(): void;
}

export function TemplateItemRow({
  item,
  budgetMinor,
  isSelected,
  onToggle,
}: TemplateItemRowProps): ReactElement {
  const money = useMoney();
  const budgetText = budgetMinor > 0 && money.formatAmount(budgetMinor);
  const stepCount = item.checklist.length;
  const details = [KIND_LABELS[item.kind], stepCount > 0 && formatCount(stepCount, 'step')].filter(Boolean);

  return (
    <>
      <CheckboxRow
        aria-label={[item.title, ...details, budgetText && `estimated ${budgetText}`]
          .filter(Boolean)
          .join(', ')}
        isChecked={isSelected}
        onToggle={onToggle}
        title={item.title}
        titleColor={isSelected ? 'text' : 'placeholder'}
        captions={[details.join(' · ')]}
        trailing={budgetText && <Text color="textSecondary">est. {budgetText}</Text>}
      />
      <Divider />
    </>
  );
}
