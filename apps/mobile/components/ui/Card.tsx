import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, getToneStyle, useTheme, type Tone } from '../../constants/theme';
import { Touchable } from './Touchable';

type CardProps = Pick<ViewProps, 'children' | 'style'> & {
  tone?: Tone;
  hasAccentEdge?: boolean;
  /** Makes the whole card one button, so `children` must then hold no control. */
  onPress?: () => void;
};

export function Card({ tone, hasAccentEdge, onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const cardStyle = [
    styles.card,
    tone && getToneStyle(theme, tone),
    hasAccentEdge && { borderLeftWidth: theme.spacing.xs, borderLeftColor: theme.colors.accent },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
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
