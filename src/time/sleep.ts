import type { Clock } from './clock';

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimer(endSleep, delayMs);
    function endSleep(): void {
      cancelTimer();
      signal?.removeEventListener('abort', endSleep);
      resolve();
    }
    signal?.addEventListener('abort', endSleep);
    if (signal?.aborted) {
      endSleep();
    }
  });
}
