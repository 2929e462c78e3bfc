import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { normalizeSearchText } from '@/i18n/search-text';
import type { GatewayCountry } from '@/premium/gateway-countries';
import { searchAllCountries, searchCountries } from '@/servers/country-search';
import {
  addMissingCountries,
  createEmptyCountry,
  listCountryCodes,
  sortFavoritesFirst,
  type CountrySummary,
} from '@/servers/country-summaries';

import { useLanguage } from './use-language';
import { useRuntime } from './use-runtime';

const MAX_UNLISTED_MATCH_COUNT = 5;

interface LocationMatches {
  isFastestMatch: boolean;
  premiumMatches: GatewayCountry[];
  freeMatches: CountrySummary[];
}

/**
 * Returns the rows of Locations for `query`, favorites first. A country without a server has a row
 * when it is selected or a favorite, or when `query` matches nothing else.
 */
export function useLocationMatches(
  query: string,
  freeCountries: CountrySummary[] | null,
  premiumCountries: GatewayCountry[],
): LocationMatches {
  const { t } = useTranslation();
  const language = useLanguage();
  const { favoriteCountries, selectedCountry, selectedSource } = useStore(useRuntime().settings);

  const normalizedQuery = normalizeSearchText(query);
  const isFastestMatch =
    normalizedQuery === ''
      ? query.trim() === ''
      : normalizeSearchText(t('locations.fastest')).startsWith(normalizedQuery);
  const sortedPremiumCountries = sortFavoritesFirst(premiumCountries, favoriteCountries);
  const premiumMatches = searchCountries(sortedPremiumCountries, query, language);
  if (!freeCountries) {
    return { isFastestMatch, premiumMatches, freeMatches: [] };
  }

  const premiumCodes = listCountryCodes(premiumCountries);
  const countries = addMissingCountries(freeCountries, [
    ...favoriteCountries.filter((countryCode) => !premiumCodes.includes(countryCode)),
    ...(selectedSource === 'free' ? [selectedCountry] : []),
  ]);
  const freeMatches = searchCountries(
    sortFavoritesFirst(countries, favoriteCountries),
    query,
    language,
  );
  if (isFastestMatch || premiumMatches.length > 0 || freeMatches.length > 0) {
    return { isFastestMatch, premiumMatches, freeMatches };
  }

  const unlistedCodes = searchAllCountries(query, language).slice(0, MAX_UNLISTED_MATCH_COUNT);
  return { isFastestMatch, premiumMatches, freeMatches: unlistedCodes.map(createEmptyCountry) };
}
