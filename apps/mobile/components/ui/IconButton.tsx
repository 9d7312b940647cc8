import type { ReactElement } from 'react';
import { createStyles, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type IconButtonProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'bordered' | 'plain' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'bordered',
  color = 'text',
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size="lg" color={variant === 'primary' ? 'onPrimary' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  bordered: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.primary },
}));
