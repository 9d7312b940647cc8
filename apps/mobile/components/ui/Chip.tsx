import type { ReactElement } from 'react';
import { createStyles } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'disabled'> & {
  label: string;
  icon?: IconName;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function Chip({
  label,
  icon,
  isSelected,
  isDisabled,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size="sm" />}
      <Text variant="captionStrong" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.segment,
  },
  selected: { backgroundColor: colors.infoFill, borderColor: colors.primary },
}));
