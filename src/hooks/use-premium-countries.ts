import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { summarizeGatewayCountries, type GatewayCountry } from '@/premium/gateway-countries';
import { requirePremium } from '@/runtime/app-runtime';

import { useRuntime } from './use-runtime';
import { useSubscription } from './use-subscription';

const STALE_TIME_MS = 5 * 60_000;

/** `unavailable`: the build has no Premium. */
export type PremiumListStatus =
  'unavailable' | 'locked' | 'loading' | 'unreachable' | 'empty' | 'loaded';

interface PremiumCountries {
  status: PremiumListStatus;
  /** Empty unless `status` is `loaded`. A failed refresh keeps them. */
  countries: GatewayCountry[];
  refresh(): Promise<void>;
}

/** Lists and probes the gateways while the screen is focused, and only for a subscriber. */
export function usePremiumCountries(): PremiumCountries {
  const runtime = useRuntime();
  const { connection, gatewayProbes } = runtime;
  const subscription = useSubscription();
  const isSubscribed = subscription?.status === 'active';
  const isEnabled = useIsFocused() && isSubscribed;
  const network = useStore(connection.store, (state) => state.network);
  const latenciesMs = useStore(gatewayProbes.latenciesMs);

  const list = useQuery({
    queryKey: ['gateways'],
    queryFn: ({ signal }) => requirePremium(runtime).listServers(signal),
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
  });
  const gateways = (isSubscribed && list.data) || [];
  useQuery({
    queryKey: ['gatewayLatencies', network.networkId, network.status, list.dataUpdatedAt],
    queryFn: () => Promise.all(gateways.map(gatewayProbes.measureLatencyMs)),
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
  });

  function getStatus(): PremiumListStatus {
    if (!isSubscribed) {
      return subscription ? 'locked' : 'unavailable';
    }
    if (list.data) {
      return list.data.length > 0 ? 'loaded' : 'empty';
    }
    return list.isError && !list.isFetching ? 'unreachable' : 'loading';
  }

  async function refresh(): Promise<void> {
    // `refetch` ignores `enabled`.
    if (isSubscribed) {
      await list.refetch();
    }
  }

  return {
    status: getStatus(),
    countries: summarizeGatewayCountries(gateways, latenciesMs),
    refresh,
  };
}
