import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** The accessible name; also rendered beside the box when `isLabelVisible` is set. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isLabelVisible?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isLabelVisible }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, !isLabelVisible && styles.centered]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size="lg"
        color={isChecked ? 'accent' : 'placeholder'}
      />
      {isLabelVisible && <Text>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  centered: { justifyContent: 'center' },
});
