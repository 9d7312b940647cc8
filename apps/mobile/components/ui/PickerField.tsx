import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Field, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** The display text of the selection, or null when there is none. */
  value: string | null;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while `value` is set. */
  onClear?: () => void;
}

export function PickerField({
  label,
  value,
  icon = 'chevron-down',
  hint,
  error,
  isDisabled,
  onPress,
  onClear,
}: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const displayText = value || 'None';
  const isClearable = Boolean(value && onClear);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${label}: ${displayText}`}
          accessibilityHint={error ?? hint}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.button, isClearable && styles.clearableButton]}
        >
          <Text variant="input" color={value ? 'text' : 'placeholder'}>
            {displayText}
          </Text>
          {!isClearable && <Icon name={icon} size="sm" color="placeholder" />}
        </Touchable>
        {isClearable && (
          <Touchable
            aria-label={`Clear ${label}`}
            disabled={isDisabled}
            onPress={onClear}
            style={styles.clear}
          >
            <Icon name="close-circle" color="placeholder" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  clearableButton: { paddingRight: 0 },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
