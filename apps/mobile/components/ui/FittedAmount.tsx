import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ColorName, TextVariant } from '../../constants/theme';
import { estimateAmountWidth, MAX_FONT_SCALE } from './fontScale';
import { Text } from './Text';

interface FittedAmountProps {
  value: string;
  variant: TextVariant;
  color?: ColorName;
  /** The distance from each edge of the window to the text. */
  inset: number;
}

/** An amount on one line, which follows the system text size only as far as it fits. */
export function FittedAmount({ value, variant, color, inset }: FittedAmountProps): ReactElement {
  const { width } = useWindowDimensions();
  const fittingScale = (width - 2 * inset) / estimateAmountWidth(value, variant);
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      // React Native ignores a multiplier below 1, where `adjustsFontSizeToFit` takes over.
      maxFontSizeMultiplier={Math.max(1, Math.min(fittingScale, MAX_FONT_SCALE))}
      adjustsFontSizeToFit
    >
      {value}
    </Text>
  );
}
