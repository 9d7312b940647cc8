import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, spacing, type ColorName } from '../../constants/theme';
import { FittedAmount } from './FittedAmount';
import { estimateAmountWidth } from './fontScale';
import { Text } from './Text';

/** Screen padding, card padding and the tile's padding. */
const FULL_ROW_INSET = spacing.lg + 2 * spacing.md;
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
  const needsFullRow = estimateAmountWidth(value, 'amount') * fontScale > width / 2 - HALF_ROW_INSET;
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
      <FittedAmount value={value} variant="amount" color={color} inset={FULL_ROW_INSET} />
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
