/** Time source. The production timer is native, because JS timers stop in the background. */
export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Milliseconds since an arbitrary origin, device sleep included. A date change does not move it. */
  getElapsedMs(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export function getIsoTime(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
