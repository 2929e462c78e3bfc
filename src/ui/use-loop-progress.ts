import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

/** Without a native driver, as in the browser preview, a loop plays only its first iteration. */
const PERIODS_PER_ITERATION = 60;

/** Runs from 0 to 1 every `periodMs`, off the JavaScript thread. Reduced motion stops it. */
export function useLoopProgress(periodMs: number): Animated.AnimatedInterpolation<number> {
  const isMotionReduced = useReducedMotion();
  const [periodCount] = useState(() => new Animated.Value(0));
  const [progress] = useState(() => Animated.modulo<number>(periodCount, 1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(periodCount, {
        toValue: PERIODS_PER_ITERATION,
        duration: PERIODS_PER_ITERATION * periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, periodCount, periodMs]);

  return progress;
}
