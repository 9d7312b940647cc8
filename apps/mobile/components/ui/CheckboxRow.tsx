import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends Omit<ListRowContentProps, 'icon' | 'iconColor'> {
  'aria-label': string;
  isChecked: boolean;
  onToggle: () => void;
}

/** A list row that is one checkbox as a whole. */
export function CheckboxRow({
  'aria-label': ariaLabel,
  isChecked,
  onToggle,
  ...contentProps
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={ariaLabel}
      aria-checked={isChecked}
      haptic="selection"
      onPress={onToggle}
      style={styles.row}
    >
      <ListRowContent
        icon={isChecked ? 'checkbox' : 'square-outline'}
        iconColor={isChecked ? 'accent' : 'placeholder'}
        {...contentProps}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
