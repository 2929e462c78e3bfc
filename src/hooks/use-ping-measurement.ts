import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './use-runtime';

/** Measures the free countries while the screen is visible: on opening, a new list or a new network. */
export function usePingMeasurement(): void {
  const { connection, serverList, relayPingMeter, services } = useRuntime();
  const fetchedAt = useStore(serverList.cache, (cache) => cache.fetchedAt);
  const network = useStore(connection.store, (state) => state.network);
  const isInForeground = useStore(services.isInForeground);
  const isVisible = useIsFocused() && isInForeground;

  useEffect(() => {
    if (isVisible) {
      relayPingMeter.measureDueCountries();
    }
  }, [isVisible, relayPingMeter, fetchedAt, network.networkId, network.status]);
}
