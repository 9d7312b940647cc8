import type { TemplateItem } from '@lintel/budget';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createStyles } from '../../constants/theme';
import { formatCount } from '../../lib/format/counts';
import { useMoney } from '../common/useMoney';
import { KIND_LABELS } from '../items/itemLabels';
import { Text, Touchable } from '../ui';
import { ListRowContent } from '../ui/ListRowContent';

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
  const styles = useStyles();
  const money = useMoney();
  const budgetText = budgetMinor > 0 && money.formatAmount(budgetMinor);
  const stepCount = item.checklist.length;
  const details = [KIND_LABELS[item.kind], stepCount > 0 && formatCount(stepCount, 'step')].filter(Boolean);

  return (
    <Touchable
      role="checkbox"
      aria-label={[item.title, ...details, budgetText && `estimated ${budgetText}`]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onToggle}
      style={styles.row}
    >
      <ListRowContent
        icon={isSelected ? 'checkbox' : 'square-outline'}
        iconColor={isSelected ? 'accent' : 'placeholder'}
        title={item.title}
        titleColor={isSelected ? 'text' : 'placeholder'}
        captions={[details.join(' · ')]}
        trailing={budgetText && <Text color="textSecondary">est. {budgetText}</Text>}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));
