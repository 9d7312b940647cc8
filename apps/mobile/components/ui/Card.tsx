import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, getToneStyle, useTheme, type Tone } from '../../constants/theme';
import { Touchable } from './Touchable';

type CardProps = Pick<
  ViewProps,
  | 'children'
  | 'style'
  | 'aria-label'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'onLayout'
  | 'testID'
> & {
  tone?: Tone;
  hasAccentEdge?: boolean;
  /** Makes the whole card one button, so `children` must then hold no control. */
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Card({
  tone,
  hasAccentEdge,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const cardStyle = [
    styles.card,
    tone && getToneStyle(theme, tone),
    hasAccentEdge && { borderLeftWidth: theme.spacing.xs, borderLeftColor: theme.colors.accent },
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
}));
