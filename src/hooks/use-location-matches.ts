import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { normalizeSearchText } from '@/i18n/search-text';
import type { GatewayCountry } from '@/premium/gateway-countries';
import { searchAllCountries, searchCountries } from '@/servers/country-search';
import {
  createEmptyCountry,
  listMissingCodes,
  sortFavoritesFirst,
  type CountrySummary,
} from '@/servers/country-summaries';
import type { Settings } from '@/settings/settings-store';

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
  const settings = useStore(useRuntime().settings);

  function findMatches<Country extends { countryCode: string }>(countries: Country[]): Country[] {
    const sortedCountries = sortFavoritesFirst(countries, settings.favoriteCountries);
    return searchCountries(sortedCountries, query, language);
  }

  const isFastestMatch = isPrefixMatch(query, t('locations.fastest'));
  const premiumRows = listPremiumRows(premiumCountries, settings);
  const premiumMatches = findMatches(premiumRows);
  if (!freeCountries) {
    return { isFastestMatch, premiumMatches, freeMatches: [] };
  }

  const freeMatches = findMatches(listFreeRows(freeCountries, premiumRows, settings));
  if (isFastestMatch || premiumMatches.length > 0 || freeMatches.length > 0) {
    return { isFastestMatch, premiumMatches, freeMatches };
  }

  const unlistedCodes = searchAllCountries(query, language).slice(0, MAX_UNLISTED_MATCH_COUNT);
  return { isFastestMatch, premiumMatches, freeMatches: unlistedCodes.map(createEmptyCountry) };
}

/** Stricter than the match of a country, so that "es" does not put Fastest above Estonia. */
function isPrefixMatch(query: string, text: string): boolean {
  const prefix = normalizeSearchText(query);
  return prefix === '' ? query.trim() === '' : normalizeSearchText(text).startsWith(prefix);
}

/** An empty `countries` is a list that is locked or not loaded, which has a state of its own. */
function listPremiumRows(countries: GatewayCountry[], settings: Settings): GatewayCountry[] {
  if (countries.length === 0 || settings.selectedSource !== 'premium') {
    return countries;
  }
  const missingSelection = listMissingCodes([settings.selectedCountry], countries).map(
    (countryCode) => ({ countryCode, cities: [], bestPingMs: null, isMeasuring: false }),
  );
  return [...missingSelection, ...countries];
}

function listFreeRows(
  countries: CountrySummary[],
  premiumRows: GatewayCountry[],
  { selectedCountry, selectedSource, favoriteCountries }: Settings,
): CountrySummary[] {
  const selectedCodes = selectedSource === 'free' ? [selectedCountry] : [];
  const missingSelection = listMissingCodes(selectedCodes, countries).map(createEmptyCountry);
  const rows = [...missingSelection, ...countries];
  const missingFavorites = listMissingCodes(favoriteCountries, [...rows, ...premiumRows]);
  return [...rows, ...missingFavorites.map(createEmptyCountry)];
}
