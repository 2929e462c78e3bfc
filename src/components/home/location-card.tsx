import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getLocationName } from '@/connection-status/connection-presentation';
import { useFreeCountries } from '@/hooks/use-free-countries';
import { useIsSubscribed } from '@/hooks/use-is-subscribed';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import { useServerLatencyMs } from '@/hooks/use-server-latency';
import { isCountryCode } from '@/i18n/countries';
import { joinDetails } from '@/i18n/format';
import { FASTEST } from '@/settings/settings-store';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { useColors } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';
import { useCompactWindow, useNarrowWindow } from '@/ui/window-size';
import type { ConnectionState } from '@/vpn/connection-state';
import { MAX_RETRY_COUNT } from '@/vpn/retry-policy';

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
  const isLargeText = useLargeText();
  const { selectedSource } = useStore(useRuntime().settings);
  const isSubscribed = useIsSubscribed();
  const summary = useFreeCountries()?.find(({ countryCode }) => countryCode === country);
  const latencyMs = useServerLatencyMs(state);
  const { status, errorCode, requestedCountry, retryCount } = state;
  const isPremium = (status === 'connected' ? state.serverSource : selectedSource) === 'premium';
  const sourceName = t(isPremium ? 'home.premiumTier' : 'home.volunteerServer');

  function describeServers(): string {
    if (status === 'connected' && latencyMs !== null) {
      return joinDetails([sourceName, t('common.milliseconds', { value: Math.ceil(latencyMs) })]);
    }
    if (status === 'error' && errorCode === 'noServersInCountry') {
      return t('home.noServersAnswered');
    }
    if (retryCount > 0) {
      return t('connection.attempt', { attempt: retryCount, total: MAX_RETRY_COUNT });
    }
    // A subscriber has both kinds of server, and has to know which one a tap will use.
    return !isSubscribed && !isPremium && summary?.serverCount
      ? t('locations.serverCount', { count: summary.serverCount })
      : sourceName;
  }

  if (status === 'connected' && requestedCountry !== null && errorCode === null) {
    return t('home.switchingTo', { location: getLocationName(requestedCountry, language, t) });
  }
  if (country === FASTEST) {
    return isSubscribed || isPremium ? sourceName : t('locations.fastestDescription');
  }
  const showsCountryCode = !isNarrow && !isLargeText && isCountryCode(country);
  return joinDetails([showsCountryCode && country, describeServers()]);
}
