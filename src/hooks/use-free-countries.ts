import { useStore } from 'zustand';

import { summarizeFreeCountries, type CountrySummary } from '@/servers/country-summaries';
import { getUsableServers } from '@/servers/server-list-cache';

import { useNow } from './use-now';
import { useRuntime } from './use-runtime';

/** Returns the free countries, or none when the list is missing or too old. */
export function useFreeCountries(): CountrySummary[] {
  const cache = useStore(useRuntime().serverList.cache);
  const nowMs = useNow(60_000);
  return summarizeFreeCountries(getUsableServers(cache, nowMs), nowMs);
}
