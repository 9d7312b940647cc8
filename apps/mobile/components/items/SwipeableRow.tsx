import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, spacing, useTheme } from '../../constants/theme';
import { Icon, playHaptic, Text, type MenuOption } from '../ui';

const PANEL_WIDTH = 104;
const SWIPE_THRESHOLD = 72;
/** Leaves the screen's left edge to the system's back gesture. */
const HIT_SLOP = { left: -spacing.xxl };

interface SwipeableRowProps {
  swipeRightOption: MenuOption;
  swipeLeftOption: MenuOption;
  onSwipingChange(isSwiping: boolean): void;
  children: ReactNode;
}

function SwipePanel({ option }: { option: MenuOption }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = option.isDestructive ? colors.danger : colors.success;
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor }]}>
      {option.icon && <Icon name={option.icon} color="onPrimary" />}
      <Text variant="captionStrong" color="onPrimary" align="center">
        {option.label}
      </Text>
    </View>
  );
}

/** A full-width row. A swipe past the threshold runs its option on release, and the row springs back. */
export function SwipeableRow({
  swipeRightOption,
  swipeLeftOption,
  onSwipingChange,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(direction: SwipeDirection): void {
    const option = direction === SwipeDirection.RIGHT ? swipeRightOption : swipeLeftOption;
    swipeableRef.current?.close();
    if (option.isDestructive) playHaptic('warning');
    option.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      hitSlop={HIT_SLOP}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <SwipePanel option={swipeRightOption} />}
      renderRightActions={() => <SwipePanel option={swipeLeftOption} />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillClose={() => onSwipingChange(false)}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  // Opaque, because the panels lie under it.
  content: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  panel: {
    width: PANEL_WIDTH,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.md,
  },
}));
