import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../constants/theme';

const TRACK_HEIGHT = 6;

interface ProgressBarProps {
  /** The fraction complete, from 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
}

export function ProgressBar({ progress, label, fill }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  // Rounding must not report unfinished work as 100%.
  const percent = progress >= 1 ? 100 : Math.min(99, Math.max(0, Math.round(progress * 100)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, fill && styles.fill]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  track: { height: TRACK_HEIGHT, backgroundColor: colors.border, borderRadius: radii.pill },
  fill: { flex: 1, minWidth: sizes.touchTarget },
  bar: { height: TRACK_HEIGHT, backgroundColor: colors.accent, borderRadius: radii.pill },
}));
