import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../../constants/theme';
import { Field, useFieldStyles } from './Field';
import { MAX_FONT_SCALE } from './fontScale';
import { IconButton } from './IconButton';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` as the accessible name only, as in a search box. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInputInstance>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isPassword = false,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusedStyle = error ? fieldStyles.focusedInvalid : fieldStyles.focused;

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid, isFocused && focusedStyle]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          secureTextEntry={isPassword && !isRevealed}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            color="placeholder"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * sizes.touchTarget,
    maxHeight: 4 * sizes.touchTarget,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
