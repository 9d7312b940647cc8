import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneStyle, radii, spacing, useTheme, type Tone } from '../../constants/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  'aria-label'?: string;
}

export function Badge({ label, tone = 'info', 'aria-label': ariaLabel }: BadgeProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.badge, getToneStyle(theme, tone)]}>
      <Text variant="badge" color={tone} aria-label={ariaLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
