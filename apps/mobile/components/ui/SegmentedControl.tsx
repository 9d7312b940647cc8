import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip } from './Chip';
import { Field } from './Field';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The group's accessible name; also rendered above it when `isLabelVisible` is set. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isLabelVisible?: boolean;
}

/** Segments wrap onto further lines when they do not fit, so none is hidden off screen. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isLabelVisible,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Field label={isLabelVisible ? label : undefined}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
