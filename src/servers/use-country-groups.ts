import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-context';
import { useNow } from '@/time/use-now';

import { groupServersByCountry, type CountryGroup } from './country-groups';
import { getUsableServers } from './server-list-cache';

/** Returns the free countries, or none when the list is missing or too old. */
export function useCountryGroups(): CountryGroup[] {
  const cache = useStore(useRuntime().serverList.cache);
  const nowMs = useNow(60_000);
  return groupServersByCountry(getUsableServers(cache, nowMs), nowMs);
}
