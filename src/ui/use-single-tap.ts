import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** Measured from the start of one touch to the start of the next. */
const DOUBLE_TAP_TIMEOUT_MS = 500;
/** Below the 48 dp between the centers of two adjacent touch targets. */
const DOUBLE_TAP_RADIUS = 32;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

// Shared by all controls, because the first tap can put another control under the finger.
let previousTap: Touch | null = null;

function isDoubleTap(first: Touch, second: Touch): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_RADIUS;
}

interface SingleTapHandlers {
  /** For the control's `onStartShouldSetResponderCapture`. It never claims the touch. */
  recordTouch: (event: GestureResponderEvent) => boolean;
  handlePress: () => void;
}

/**
 * Calls `onPress` for every press except the second tap of a double tap. A press without a touch,
 * from TalkBack or a keyboard, always counts.
 */
export function useSingleTap(onPress: () => void): SingleTapHandlers {
  const touchRef = useRef<Touch | null>(null);

  // The touch's own timestamp stays correct when the first tap keeps the JavaScript thread busy.
  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, timestamp } = nativeEvent;
    touchRef.current = { pageX, pageY, timestamp };
    return false;
  }

  function handlePress(): void {
    const tap = touchRef.current;
    touchRef.current = null;
    if (acceptTap(tap)) {
      onPress();
    }
  }

  return { recordTouch, handlePress };
}

function acceptTap(tap: Touch | null): boolean {
  const isRepeated = tap !== null && previousTap !== null && isDoubleTap(previousTap, tap);
  previousTap = tap;
  return !isRepeated;
}
