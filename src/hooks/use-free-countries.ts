import { useStore } from 'zustand';

import { summarizeFreeCountries, type CountrySummary } from '@/servers/country-summaries';
import { getUsableServers, hasUsableList } from '@/servers/server-list-cache';

import { useNow } from './use-now';
import { useRuntime } from './use-runtime';

/** Returns the free countries, or null when the list is missing or too old. */
export function useFreeCountries(): CountrySummary[] | null {
  const { serverList, relayPingMeter } = useRuntime();
  const cache = useStore(serverList.cache);
  const pingStatuses = useStore(relayPingMeter.statuses);
  const nowMs = useNow(60_000);
  return hasUsableList(cache, nowMs)
    ? summarizeFreeCountries(getUsableServers(cache, nowMs), pingStatuses, nowMs)
    : null;
}
