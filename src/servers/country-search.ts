import { getAlpha2Codes } from 'i18n-iso-countries';

import { getCountryNames } from '@/i18n/countries';
import type { Language } from '@/i18n/languages';
import { createSearchMatcher, normalizeSearchText } from '@/i18n/search-text';

interface SearchableCountry {
  countryCode: string;
  cities?: string[];
}

/** Keyed by language and country code. `searchAllCountries` reads 250 entries per keystroke. */
const normalizedNamesCache = new Map<string, string[]>();

/**
 * Returns the countries that match `query` by code, city, English name or name in `language`. An
 * exact code or name comes first, so that "us" lists the United States above Russia.
 */
export function searchCountries<Country extends SearchableCountry>(
  countries: Country[],
  query: string,
  language: Language,
): Country[] {
  const matchesQuery = createSearchMatcher(query);
  const normalizedQuery = normalizeSearchText(query);

  function isMatch({ countryCode, cities = [] }: Country): boolean {
    const cityNames = cities.map(normalizeSearchText);
    return listNormalizedNames(countryCode, language).some((name) =>
      matchesQuery([name, ...cityNames].join(' ')),
    );
  }

  function isExactMatch({ countryCode }: Country): boolean {
    return listNormalizedNames(countryCode, language).includes(normalizedQuery);
  }

  return countries
    .filter(isMatch)
    .sort((first, second) => Number(isExactMatch(second)) - Number(isExactMatch(first)));
}

/** Returns the codes of the world's countries that match `query`, with or without a server. */
export function searchAllCountries(query: string, language: Language): string[] {
  const countries = Object.keys(getAlpha2Codes()).map((countryCode) => ({ countryCode }));
  return searchCountries(countries, query, language).map((country) => country.countryCode);
}

function listNormalizedNames(countryCode: string, language: Language): string[] {
  const cacheKey = `${language}-${countryCode}`;
  const names =
    normalizedNamesCache.get(cacheKey) ??
    [countryCode, getCountryNames(countryCode, language), getCountryNames(countryCode, 'en')]
      .flat()
      .map(normalizeSearchText);
  normalizedNamesCache.set(cacheKey, names);
  return names;
}
