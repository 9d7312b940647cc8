import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** Header and sheet titles do not scroll, so larger ones would leave little room for content. */
export const MAX_TITLE_FONT_SCALE = 1.3;
const LARGE_FONT_SCALE = 1.3;

/** True when the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
