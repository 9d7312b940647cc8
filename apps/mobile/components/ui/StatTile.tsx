import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, spacing, typography, type ColorName } from '../../constants/theme';
import { Text } from './Text';

const AVERAGE_CHARACTER_WIDTH = typography.amount.fontSize * 0.6;
/** Screen padding, card padding, half of the grid gap, and the tile's padding on both sides. */
const HALF_ROW_INSET = spacing.lg + spacing.md + spacing.xs + 2 * spacing.md;

interface StatTileProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A child of `StatGrid`. Takes a full row when `value` would not fit in half of one. */
export function StatTile({ label, value, color }: StatTileProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const needsFullRow = value.length * AVERAGE_CHARACTER_WIDTH * fontScale > width / 2 - HALF_ROW_INSET;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, needsFullRow && styles.fullRow]}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="amount" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.md,
  },
  fullRow: { flexBasis: '100%' },
}));
