import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/i18n/format';
import type { CountrySummary } from '@/servers/country-summaries';
import type { LocationSelection } from '@/settings/location-selection';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/theme';

import { CountryCard } from './country-card';

interface FreeLocationsProps extends PropsWithChildren {
  countries: CountrySummary[];
  onSelect: (location: LocationSelection) => void;
}

/** `children` go above the countries. */
export function FreeLocations({ countries, onSelect, children }: FreeLocationsProps): ReactElement {
  const { t } = useTranslation();

  function describeCountry({ serverCount, bestPingMs, pingStatus }: CountrySummary): string {
    if (serverCount === 0) {
      return t('locations.noServers');
    }
    return joinDetails([
      t('locations.serverCount', { count: serverCount }),
      bestPingMs !== null && t('common.milliseconds', { value: Math.ceil(bestPingMs) }),
      pingStatus !== null && t(`locations.${pingStatus}`),
    ]);
  }

  return (
    <Section title={t('locations.freeSection')}>
      {children}
      {countries.map((country) => (
        <CountryCard
          key={country.countryCode}
          location={{ selectedCountry: country.countryCode, selectedSource: 'free' }}
          description={describeCountry(country)}
          pingMs={country.bestPingMs}
          hasServers={country.serverCount > 0}
          onSelect={onSelect}
        />
      ))}
      {countries.some((country) => country.serverCount === 0) && (
        <Text variant="caption" color="textTertiary" style={styles.note}>
          {t('locations.turnoverNote')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.xxs },
});
