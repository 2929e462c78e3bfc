import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLargeText } from '@/ui/use-large-text';
import { useCompactWindow, useLandscapePhone } from '@/ui/window-size';

/** `regular` and `compact` have the label inside the ring. */
export type RingLayout = 'regular' | 'compact' | 'labelBelow' | 'labelBeside';

/** The tab bar, the wordmark and the paddings above the cards, in dp, by window size. */
const FIXED_HEIGHTS = { regular: 152, compact: 132 };
/** The height of each layout in dp, with the halo, and with the label at 200% font size. */
const RING_HEIGHTS = { regular: 208, compact: 180, labelBelow: 232 };

/** Returns the largest layout that keeps `contentHeight` dp of chips, buttons and cards in view. */
export function useRingLayout(contentHeight: number): RingLayout {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = useCompactWindow();
  const isLargeText = useLargeText();
  const fixedHeight = isCompact ? FIXED_HEIGHTS.compact : FIXED_HEIGHTS.regular;
  // In landscape the cards are beside the ring.
  const availableHeight = useLandscapePhone()
    ? height
    : height - insets.top - insets.bottom - fixedHeight - contentHeight;

  // Large text does not fit in a circle.
  if (isLargeText) {
    return availableHeight >= RING_HEIGHTS.labelBelow ? 'labelBelow' : 'labelBeside';
  }
  if (!isCompact && availableHeight >= RING_HEIGHTS.regular) {
    return 'regular';
  }
  return availableHeight >= RING_HEIGHTS.compact ? 'compact' : 'labelBeside';
}
