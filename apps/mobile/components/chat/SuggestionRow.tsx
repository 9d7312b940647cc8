import type { ReactElement } from 'react';

import type { SuggestedTask } from '../../lib/api/generated/client';
import { useMoney } from '../common/useMoney';
import { KIND_LABELS } from '../items/itemLabels';
import { CheckboxRow, ListRow, Text } from '../ui';

/** A longer amount goes below the title, which it would squeeze on a small phone. */
const MAX_INLINE_BUDGET_LENGTH = 10;

interface SuggestionRowProps {
  suggestion: SuggestedTask;
  isAdded: boolean;
  isSelected: boolean;
  onToggle(): void;
}

export function SuggestionRow({
  suggestion,
  isAdded,
  isSelected,
  onToggle,
}: SuggestionRowProps): ReactElement {
  const { title, kind, budgetMinor } = suggestion;
  const budget = useMoney().formatAmount(budgetMinor);
  const estimate = `est. ${budget}`;
  const isInline = budget.length <= MAX_INLINE_BUDGET_LENGTH;
  const trailing = isInline && <Text color="textSecondary">{estimate}</Text>;

  if (isAdded) {
    return (
      <ListRow
        aria-label={`${title}, added`}
        icon="checkmark-circle"
        iconColor="success"
        title={title}
        captions={[{ text: 'Added', tone: 'success' }, !isInline && estimate]}
        trailing={trailing}
        hasDivider={false}
      />
    );
  }
  return (
    <CheckboxRow
      aria-label={`${title}, ${KIND_LABELS[kind]}, estimated ${budget}`}
      isChecked={isSelected}
      onToggle={onToggle}
      title={title}
      captions={[KIND_LABELS[kind], !isInline && estimate]}
      trailing={trailing}
    />
  );
}
