import type { Clock } from '@/time/clock';

/** A `Clock` on the JavaScript runtime's own timers. */
export const runtimeClock: Clock = {
  now: () => Date.now(),
  getElapsedMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
