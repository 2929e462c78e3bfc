import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, RefreshControl, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StatusBanner } from '@/components/common/status-banner';
import { CountryCard } from '@/components/locations/country-card';
import { FreeLocations } from '@/components/locations/free-locations';
import { ListRefreshButton } from '@/components/locations/list-refresh-button';
import { MissingFreeLocations } from '@/components/locations/missing-free-locations';
import { PremiumLocations } from '@/components/locations/premium-locations';
import { useFreeCountries } from '@/hooks/use-free-countries';
import { useIsSubscribed } from '@/hooks/use-is-subscribed';
import { useLocationMatches } from '@/hooks/use-location-matches';
import { usePingMeasurement } from '@/hooks/use-ping-measurement';
import { usePremiumCountries } from '@/hooks/use-premium-countries';
import { useRuntime } from '@/hooks/use-runtime';
import { useSessionStatus } from '@/hooks/use-session-status';
import { playToggleHaptic } from '@/native/haptics';
import {
  FASTEST_FREE,
  FASTEST_PREMIUM,
  isSameLocation,
  type LocationSelection,
} from '@/settings/location-selection';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Section } from '@/ui/section';
import { spacing, useColors } from '@/ui/theme';
import { useSaveFailureToast, useToast } from '@/ui/toast';

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const showToast = useToast();
  const reportSaveFailure = useSaveFailureToast();
  const { connection, relayPingMeter, serverList, settings } = useRuntime();
  const fetchedAt = useStore(serverList.cache, (cache) => cache.fetchedAt);
  const isFreeFastestSelected = useStore(settings, (state) => isSameLocation(state, FASTEST_FREE));
  const freeCountries = useFreeCountries();
  const premium = usePremiumCountries();
  const isSubscribed = useIsSubscribed();
  const sessionStatus = useSessionStatus();
  const [query, setQuery] = useState('');
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);
  usePingMeasurement();

  const { isFastestMatch, premiumMatches, freeMatches } = useLocationMatches(
    query,
    freeCountries,
    premium.countries,
  );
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
    await Promise.all([
      serverList.refresh().then(relayPingMeter.measureAllCountries),
      premium.refresh(),
    ]);
    setIsRefreshRequested(false);
    if (serverList.refreshState.getState().failureCauses.length > 0) {
      showToast(t('locations.refreshFailed'), 'error');
    }
  }

  const fastestProps = { description: t('locations.fastestDescription'), onSelect: selectLocation };
  const premiumLocations = (
    <PremiumLocations
      status={premium.status}
      countries={premiumMatches}
      onRetry={premium.refresh}
      onSelect={selectLocation}
    />
  );

  return (
    <Screen
      variant="tab"
      title={t('tabs.locations')}
      headerAccessory={
        freeCountries &&
        fetchedAt !== null && <ListRefreshButton fetchedAt={fetchedAt} onPress={refreshLists} />
      }
      pinnedContent={
        <SearchField label={t('locations.search')} value={query} onChangeText={setQuery} />
      }
      footer={sessionStatus && <StatusBanner status={sessionStatus} />}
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
        <View style={styles.topCards}>
          <CountryCard location={isSubscribed ? FASTEST_PREMIUM : FASTEST_FREE} {...fastestProps} />
          {premium.status === 'locked' && query.trim() === '' && premiumLocations}
        </View>
      )}
      {isSubscribed && (premium.status !== 'loaded' || premiumMatches.length > 0) && (
        <Section title={t('locations.premiumSection')}>{premiumLocations}</Section>
      )}
      {freeMatches.length > 0 && (
        <FreeLocations countries={freeMatches} onSelect={selectLocation}>
          {isSubscribed && isFreeFastestSelected && isFastestMatch && (
            <CountryCard location={FASTEST_FREE} {...fastestProps} />
          )}
        </FreeLocations>
      )}
      {!freeCountries && <MissingFreeLocations onRetry={refreshLists} />}
      {freeCountries && !hasMatch && (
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

const styles = StyleSheet.create({
  topCards: { gap: spacing.xs },
});
