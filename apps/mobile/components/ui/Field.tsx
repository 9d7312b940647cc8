import type { ReactElement, ReactNode } from 'react';
import { createStyles } from '../../constants/theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
  children: ReactNode;
}

/** The label above a form control and the hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Stack gap="xs">
      {label ? (
        <Text variant="section" color="textSecondary">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = createStyles(({ colors, radii }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
}));
