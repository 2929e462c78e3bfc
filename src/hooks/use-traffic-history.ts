import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import {
  addSample,
  EMPTY_TRAFFIC_HISTORY,
  SAMPLE_INTERVAL_MS,
  type TrafficHistory,
} from '@/connection-status/traffic-history';

import { useRuntime } from './use-runtime';

/** Polls the engine's counters, only while the screen is focused and the app is in front. */
export function useTrafficHistory(): TrafficHistory {
  const { services } = useRuntime();
  const isInForeground = useStore(services.isInForeground);
  const [history, setHistory] = useState(EMPTY_TRAFFIC_HISTORY);

  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) {
        return;
      }
      function readCounters(): void {
        services.engine
          .getTrafficCounters()
          .then((counters) => {
            const sample = { ...counters, elapsedMs: services.clock.getElapsedMs() };
            setHistory((current) => addSample(current, sample));
          })
          .catch((error: unknown) => console.warn('Failed to read the traffic counters', error));
      }
      readCounters();
      const timerId = setInterval(readCounters, SAMPLE_INTERVAL_MS);
      return () => clearInterval(timerId);
    }, [isInForeground, services]),
  );

  return history;
}
