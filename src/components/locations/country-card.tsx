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

import { SignalBars } from './signal-bars';
import { LocationBadge } from '../common/location-badge';

interface CountryCardProps {
  location: LocationSelection;
  description: string;
  pingMs?: number | null;
  onSelect: (location: LocationSelection) => void;
}

/** A choice in Locations: a country with its favorite star, or Fastest. */
export function CountryCard({
  location,
  description,
  pingMs = null,
  onSelect,
}: CountryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useLargeText();
  const isSelected = useStore(useRuntime().settings, (state) => isSameLocation(state, location));
  const country = location.selectedCountry;
  const name = getLocationName(country, language, t);
  const hasFavoriteButton = country !== FASTEST;

  return (
    <Card isSelected={isSelected}>
      <Row
        leading={<LocationBadge country={country} />}
        title={name}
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
  const favorites = useStore(settings, (state) => state.favoriteCountries);
  const isFavorite = favorites.includes(countryCode);
  const labelKey = isFavorite ? 'locations.removeFavorite' : 'locations.addFavorite';

  function toggleFavorite(): void {
    const favoriteCountries = isFavorite
      ? favorites.filter((favorite) => favorite !== countryCode)
      : [...favorites, countryCode];
    playToggleHaptic();
    settings.update({ favoriteCountries }).catch(reportSaveFailure);
  }

  return (
    <View style={styles.favoriteButton}>
      <IconButton
        icon={Star}
        color={isFavorite ? 'premium' : 'textTertiary'}
        isFilled={isFavorite}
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
