import { useQuery } from '@tanstack/react-query';

import { summarizePremiumCountries, type PremiumCountrySummary } from '@/servers/country-summaries';

import { useIsSubscribed } from './use-is-subscribed';
import { useRuntime } from './use-runtime';

export type PremiumListStatus = 'locked' | 'loading' | 'unreachable' | 'empty' | 'loaded';

interface PremiumCountries {
  status: PremiumListStatus;
  /** Empty unless `status` is `loaded`. */
  groups: PremiumCountrySummary[];
  refresh(): Promise<void>;
}

/** Sends no request to the operator without an active subscription. */
export function usePremiumCountries(): PremiumCountries {
  const { premium } = useRuntime();
  const isSubscribed = useIsSubscribed();
  const { data, isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['premiumServers'],
    queryFn: ({ signal }) => premium.listServers(signal),
    select: summarizePremiumCountries,
    enabled: isSubscribed,
  });

  function getStatus(): PremiumListStatus {
    if (!isSubscribed) {
      return 'locked';
    }
    if (isSuccess) {
      return data.length > 0 ? 'loaded' : 'empty';
    }
    return isFetching ? 'loading' : 'unreachable';
  }

  async function refresh(): Promise<void> {
    // `refetch` ignores `enabled`.
    if (isSubscribed) {
      await refetch();
    }
  }

  return { status: getStatus(), groups: isSubscribed && isSuccess ? data : [], refresh };
}
