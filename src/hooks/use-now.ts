import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRuntime } from './use-runtime';

/** Returns epoch milliseconds, updated every `intervalMs` while the screen is focused. */
export function useNow(intervalMs: number): number {
  const { clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      let timerId: ReturnType<typeof setTimeout>;
      function updateTime(): void {
        const timeMs = clock.now();
        setNowMs(timeMs);
        // A JS timer stops in the background. Aligning it keeps drift from skipping a second.
        timerId = setTimeout(updateTime, intervalMs - (timeMs % intervalMs));
      }
      updateTime();
      return () => clearTimeout(timerId);
    }, [clock, intervalMs]),
  );

  return nowMs;
}
