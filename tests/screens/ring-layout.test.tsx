import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useRingLayout } from '@/hooks/use-ring-layout';

const INSETS = { top: 24, bottom: 24, left: 0, right: 0 };

test.each([
  { width: 390, height: 844, fontScale: 1, contentHeight: 350, expected: 'regular' },
  { width: 360, height: 740, fontScale: 1, contentHeight: 350, expected: 'compact' },
  { width: 320, height: 568, fontScale: 1, contentHeight: 144, expected: 'compact' },
  { width: 320, height: 568, fontScale: 1, contentHeight: 230, expected: 'labelBeside' },
  { width: 844, height: 390, fontScale: 1, contentHeight: 230, expected: 'compact' },
  { width: 390, height: 844, fontScale: 2, contentHeight: 280, expected: 'labelBelow' },
  { width: 390, height: 844, fontScale: 2, contentHeight: 500, expected: 'labelBeside' },
])(
  '$contentHeight dp of cards at $width × $height and font scale $fontScale select $expected',
  ({ width, height, fontScale, contentHeight, expected }) => {
    Dimensions.set({ window: { width, height, fontScale, scale: 3 } });

    const { result } = renderHook(() => useRingLayout(contentHeight), {
      wrapper: ({ children }) => (
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      ),
    });

    expect(result.current).toBe(expected);
  },
);
