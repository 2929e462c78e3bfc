import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is 0 before the first layout, and its `onLayout` handler. */
export function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}
