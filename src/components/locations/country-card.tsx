import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getLocationName } from '@/connection-status/connection-presentation';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import { playToggleHaptic } from '@/native/haptics';
import { isSameLocation, type LocationSelection } from '@/settings/location-selection';
import { FASTEST } from '@/settings/settings-store';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { sizes, spacing } from '@/ui/theme';
import { useSaveFailureToast } from '@/ui/toast';
import { useLargeText } from '@/ui/use-large-text';

import { ConnectedLabel } from './connected-label';
import { SignalBars } from './signal-bars';
import { LocationBadge } from '../common/location-badge';

interface CountryCardProps {
  location: LocationSelection;
  description: string;
  pingMs?: number | null;
  hasServers?: boolean;
  onSelect: (location: LocationSelection) => void;
}

/** A choice in Locations: a country with its favorite star, or Fastest. */
export function CountryCard({
  location,
  description,
  pingMs = null,
  hasServers = true,
  onSelect,
}: CountryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useLargeText();
  const { connection, settings } = useRuntime();
  const country = location.selectedCountry;
  const isSelected = useStore(settings, (state) => isSameLocation(state, location));
  const isConnected = useStore(
    connection.store,
    ({ status, countryCode, serverSource }) =>
      status === 'connected' && countryCode === country && serverSource === location.selectedSource,
  );
  const name = getLocationName(country, language, t);
  const hasFavoriteButton = country !== FASTEST;

  return (
    <Card isSelected={isSelected}>
      <Row
        leading={<LocationBadge country={country} />}
        title={name}
        titleColor={hasServers ? 'textPrimary' : 'textTertiary'}
        titleAccessory={isConnected && <ConnectedLabel />}
        isDense
        description={description}
        aria-selected={isSelected}
        accessory={
          <View style={hasFavoriteButton && styles.favoriteButtonOffset}>
            {isSelected && <Icon icon={Check} color="accent" />}
            {!isSelected && !isLargeText && pingMs !== null && <SignalBars pingMs={pingMs} />}
          </View>
        }
        onPress={() => onSelect(location)}
      />
      {/* Outside the row, so that TalkBack reaches it as a control of its own. */}
      {hasFavoriteButton && <FavoriteButton countryCode={country} countryName={name} />}
    </Card>
  );
}

interface FavoriteButtonProps {
  countryCode: string;
  countryName: string;
}

function FavoriteButton({ countryCode, countryName }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const reportSaveFailure = useSaveFailureToast();
  const isFavorite = useStore(settings, (state) => state.favoriteCountries.includes(countryCode));
  const labelKey = isFavorite ? 'locations.removeFavorite' : 'locations.addFavorite';

  function toggleFavorite(): void {
    playToggleHaptic();
    settings
      .update(({ favoriteCountries }) => {
        const otherFavorites = favoriteCountries.filter((favorite) => favorite !== countryCode);
        return {
          favoriteCountries: isFavorite ? otherFavorites : [...otherFavorites, countryCode],
        };
      })
      .catch(reportSaveFailure);
  }

  return (
    <View style={styles.favoriteButton}>
      <IconButton
        icon={Star}
        color={isFavorite ? 'premium' : 'textTertiary'}
        fillColor={isFavorite ? 'premiumFill' : undefined}
        label={t(labelKey, { country: countryName })}
        onPress={toggleFavorite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  favoriteButtonOffset: { marginRight: sizes.touchTarget - spacing.xs },
  favoriteButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xxs,
    justifyContent: 'center',
  },
});
