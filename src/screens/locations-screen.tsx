import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { CountryCard } from '@/components/locations/country-card';
import { FreeLocations, MissingFreeLocations } from '@/components/locations/free-locations';
import { ListRefreshButton } from '@/components/locations/list-refresh-button';
import { PremiumLocations } from '@/components/locations/premium-locations';
import { useFreeCountries } from '@/hooks/use-free-countries';
import { useIsSubscribed } from '@/hooks/use-is-subscribed';
import { useLanguage } from '@/hooks/use-language';
import { usePremiumCountries } from '@/hooks/use-premium-countries';
import { useRuntime } from '@/hooks/use-runtime';
import { normalizeSearchText } from '@/i18n/search-text';
import { playToggleHaptic } from '@/native/haptics';
import { searchCountries } from '@/servers/country-search';
import { sortFavoritesFirst } from '@/servers/country-summaries';
import {
  FASTEST_FREE,
  FASTEST_PREMIUM,
  type LocationSelection,
} from '@/settings/location-selection';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Section } from '@/ui/section';
import { useColors } from '@/ui/theme';
import { useSaveFailureToast, useToast } from '@/ui/toast';

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const showToast = useToast();
  const reportSaveFailure = useSaveFailureToast();
  const { connection, serverList, settings } = useRuntime();
  const fetchedAt = useStore(serverList.cache, (cache) => cache.fetchedAt);
  const favorites = useStore(settings, (state) => state.favoriteCountries);
  const freeGroups = useFreeCountries();
  const premium = usePremiumCountries();
  const isSubscribed = useIsSubscribed();
  const [query, setQuery] = useState('');
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);

  const normalizedQuery = normalizeSearchText(query);
  const freeMatches = searchCountries(sortFavoritesFirst(freeGroups, favorites), query, language);
  const premiumMatches = searchCountries(
    sortFavoritesFirst(premium.groups, favorites),
    query,
    language,
  );
  const isFastestMatch = normalizeSearchText(t('locations.fastest')).startsWith(normalizedQuery);
  const hasFreeList = freeGroups.length > 0;
  const hasMatch = isFastestMatch || freeMatches.length > 0 || premiumMatches.length > 0;

  function selectLocation(location: LocationSelection): void {
    playToggleHaptic();
    connection.selectLocation(location).catch(reportSaveFailure);
    Keyboard.dismiss();
    setQuery('');
    router.navigate('/');
  }

  async function refreshLists(): Promise<void> {
    setIsRefreshRequested(true);
    await Promise.all([serverList.refresh(), premium.refresh()]);
    setIsRefreshRequested(false);
    if (serverList.refreshState.getState().failureCauses.length > 0) {
      showToast(t('locations.refreshFailed'), 'error');
    }
  }

  return (
    <Screen
      variant="tab"
      title={t('tabs.locations')}
      headerAccessory={
        hasFreeList &&
        fetchedAt !== null && <ListRefreshButton fetchedAt={fetchedAt} onPress={refreshLists} />
      }
      pinnedContent={
        <SearchField label={t('locations.search')} value={query} onChangeText={setQuery} />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshRequested}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfacePressed}
          onRefresh={refreshLists}
        />
      }
    >
      {isFastestMatch && (
        <CountryCard
          location={isSubscribed ? FASTEST_PREMIUM : FASTEST_FREE}
          description={t('locations.fastestDescription')}
          onSelect={selectLocation}
        />
      )}
      {premium.status !== 'unavailable' &&
        (normalizedQuery === '' || premiumMatches.length > 0) && (
          <Section title={t('locations.premiumSection')}>
            <PremiumLocations
              status={premium.status}
              groups={premiumMatches}
              onRetry={premium.refresh}
              onSelect={selectLocation}
            />
          </Section>
        )}
      {freeMatches.length > 0 && <FreeLocations groups={freeMatches} onSelect={selectLocation} />}
      {!hasFreeList && <MissingFreeLocations />}
      {hasFreeList && !hasMatch && (
        <EmptyState
          icon={SearchX}
          title={t('locations.noMatch.title')}
          message={t('locations.noMatch.message')}
          action={{ label: t('locations.noMatch.action'), onPress: () => setQuery('') }}
        />
      )}
    </Screen>
  );
}
