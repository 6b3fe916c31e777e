import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Whether the system font scale is too large for side-by-side content on a 360 dp screen. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
