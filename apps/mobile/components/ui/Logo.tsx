import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useTheme } from '../../constants/theme';

const MARK_SIZE = { width: 72, height: 72 };
const LIGHT_MARK: number = require('../../assets/splash-icon.png');
const DARK_MARK: number = require('../../assets/splash-icon-dark.png');

export function Logo(): ReactElement {
  const { isDark } = useTheme();
  return <Image aria-hidden source={isDark ? DARK_MARK : LIGHT_MARK} style={MARK_SIZE} />;
}
