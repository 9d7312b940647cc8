import { useWindowDimensions } from 'react-native';
import { typography, type TextVariant } from '../../constants/theme';

export const MAX_FONT_SCALE = 2;
/** Header and sheet titles do not scroll, so larger ones would leave little room for content. */
export const MAX_TITLE_FONT_SCALE = 1.3;
const LARGE_FONT_SCALE = 1.3;
const DIGIT_WIDTH_EM = 0.69;
const SEPARATOR_WIDTH_EM = 0.35;

/** True when the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** Returns the width in points that `amountText` needs at a font scale of 1. */
export function estimateAmountWidth(amountText: string, variant: TextVariant): number {
  const separatorCount = amountText.match(/[.,\s]/g)?.length ?? 0;
  const widthEm = (amountText.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  return widthEm * typography[variant].fontSize;
}
