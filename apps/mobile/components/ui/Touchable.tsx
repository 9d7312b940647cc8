import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { createStyles } from '../../constants/theme';
import { playHaptic, type HapticEffect } from './haptics';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  haptic?: HapticEffect;
  style?: ViewProps['style'];
};

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  haptic,
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const useStyles = createStyles(({ opacity, sizes }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
