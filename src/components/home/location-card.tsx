import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getLocationName } from '@/connection-status/connection-presentation';
import { useFreeCountries } from '@/hooks/use-free-countries';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import { isCountryCode } from '@/i18n/countries';
import { joinDetails } from '@/i18n/format';
import { FASTEST } from '@/settings/settings-store';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { useColors } from '@/ui/theme';
import { useCompactWindow, useNarrowWindow } from '@/ui/window-size';
import type { ConnectionState } from '@/vpn/connection-state';

import { LocationBadge } from '../common/location-badge';

interface LocationCardProps {
  /** A country code or `FASTEST`. */
  country: string;
  state: ConnectionState;
}

export function LocationCard({ country, state }: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const isCompact = useCompactWindow();
  const description = useLocationDescription(country, state);
  return (
    <Card style={{ borderColor: colors.border }}>
      <Row
        leading={<LocationBadge country={country} />}
        title={getLocationName(country, language, t)}
        titleVariant={isCompact ? 'rowTitle' : 'cardTitle'}
        description={description}
        accessory={<Icon icon={ChevronRight} color="textSecondary" />}
        accessibilityHint={t('home.changeLocation')}
        onPress={() => router.navigate('/locations')}
      />
    </Card>
  );
}

function useLocationDescription(country: string, state: ConnectionState): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useNarrowWindow();
  const { selectedCountry, selectedSource } = useStore(useRuntime().settings);
  const group = useFreeCountries().find(({ countryCode }) => countryCode === country);
  const isFastestSelected = selectedCountry === FASTEST;
  const canFitAllDetails = !isNarrow || !isFastestSelected;

  function describeServers(): string | null {
    if (state.status === 'error' && state.errorCode === 'noServersInCountry') {
      return t('home.noServersAnswered');
    }
    if (selectedSource === 'premium') {
      return t('home.premiumTier');
    }
    if (state.status === 'connected' && state.latencyMs !== null) {
      return t('common.milliseconds', { value: Math.ceil(state.latencyMs) });
    }
    return canFitAllDetails && group?.serverCount
      ? t('locations.serverCount', { count: group.serverCount })
      : null;
  }

  if (state.requestedCountry !== null && state.errorCode === null) {
    return t('home.switchingTo', {
      location: getLocationName(state.requestedCountry, language, t),
    });
  }
  if (country === FASTEST) {
    return t('locations.fastestDescription');
  }
  return joinDetails([
    canFitAllDetails && isCountryCode(country) && country,
    isFastestSelected && t('locations.fastest'),
    describeServers(),
  ]);
}
