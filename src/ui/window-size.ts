import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 360;
const LANDSCAPE_PHONE_SIZE = { minWidth: 560, maxHeight: 480 };

/** True on a small phone, and on any phone in landscape or split screen. */
export function useCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

/** True on the smallest phones, where text needs the width of optional details. */
export function useNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

export function useLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LANDSCAPE_PHONE_SIZE.minWidth && height <= LANDSCAPE_PHONE_SIZE.maxHeight;
}
