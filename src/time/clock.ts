/** Time source. The production timer is native, because JS timers stop in the background. */
export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Milliseconds since an arbitrary origin, device sleep included. A date change does not move it. */
  getElapsedMs(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

/** A `Clock` on the JavaScript runtime's own timers. */
export const runtimeClock: Clock = {
  now: () => Date.now(),
  getElapsedMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export function getIsoTime(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
