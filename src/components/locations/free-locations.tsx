import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import { joinDetails } from '@/i18n/format';
import type { CountrySummary } from '@/servers/country-summaries';
import type { LocationSelection } from '@/settings/location-selection';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { useCompactWindow } from '@/ui/window-size';

import { CountryCard } from './country-card';

interface FreeLocationsProps {
  groups: CountrySummary[];
  onSelect: (location: LocationSelection) => void;
}

export function FreeLocations({ groups, onSelect }: FreeLocationsProps): ReactElement {
  const { t } = useTranslation();

  function describeGroup({ serverCount, bestPingMs }: CountrySummary): string {
    if (serverCount === 0) {
      return t('notices.noServersReachable.title');
    }
    return joinDetails([
      t('locations.serverCount', { count: serverCount }),
      bestPingMs !== null && t('common.milliseconds', { value: Math.ceil(bestPingMs) }),
    ]);
  }

  return (
    <Section title={t('locations.freeSection')}>
      {groups.map((group) => (
        <CountryCard
          key={group.countryCode}
          location={{ selectedCountry: group.countryCode, selectedSource: 'free' }}
          description={describeGroup(group)}
          pingMs={group.bestPingMs}
          onSelect={onSelect}
        />
      ))}
    </Section>
  );
}

/** The loading or error state, while there is no usable relay list. */
export function MissingFreeLocations(): ReactElement {
  const { t } = useTranslation();
  const { serverList } = useRuntime();
  const isRefreshing = useStore(serverList.refreshState, (state) => state.isRefreshing);
  const isCompact = useCompactWindow();
  if (isRefreshing) {
    return (
      <Section title={t('locations.freeSection')}>
        <SkeletonRows label={t('connection.loadingServers')} rowCount={5} />
      </Section>
    );
  }

  const error = {
    icon: CloudOff,
    color: 'error',
    title: t('notices.serverListUnavailable.title'),
    message: t('notices.serverListUnavailable.message'),
  } as const;
  const retry = { label: t('common.retry'), onPress: () => serverList.refresh() };
  // The notice is the shorter of the two, which keeps Retry on a small screen without scrolling.
  return isCompact ? (
    <Notice {...error} actions={[retry]} />
  ) : (
    <EmptyState {...error} action={retry} />
  );
}
