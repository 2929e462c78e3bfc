import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** True when the system font size needs layouts that give text the full width. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
