import type { ReactElement } from 'react';
import { useTheme, type ColorName, type Theme } from '../../constants/theme';
import { Ionicons } from './iconSet';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof Theme['sizes']['icon'];
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control or adjacent text carries the meaning. */
export function Icon({ name, size = 'md', color = 'textSecondary' }: IconProps): ReactElement {
  const { colors, sizes } = useTheme();
  return <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={colors[color]} />;
}
