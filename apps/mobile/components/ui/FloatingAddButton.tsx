import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { useToastHeight } from './overlay/hooks';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  /** The accessible name, such as "Add project". */
  label: string;
  onPress: () => void;
}

/** Render as the last child of `Screen`. It moves up while a toast would cover it. */
export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactElement {
  const styles = useStyles();
  const toastHeight = useToastHeight();
  const offsetY = toastHeight > 0 ? -(toastHeight + spacing.lg) : 0;
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(offsetY) }] }));
  return (
    <Animated.View style={[styles.anchor, offsetStyle]}>
      <Touchable aria-label={label} haptic="light" onPress={onPress} style={styles.button}>
        <Icon name="add" size="xl" color="onPrimary" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  anchor: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
  },
}));
