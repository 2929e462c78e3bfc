import { getCountryNames } from '@/i18n/countries';
import type { Language } from '@/i18n/languages';
import { normalizeSearchText } from '@/i18n/search-text';

/**
 * Returns the groups whose code, English name or name in `language` contains `query`. An exact
 * code comes first, so that "us" lists the United States above Russia.
 */
export function searchCountries<Group extends { countryCode: string }>(
  groups: Group[],
  query: string,
  language: Language,
): Group[] {
  const normalizedQuery = normalizeSearchText(query);
  const hasExactCode = (group: Group): boolean =>
    group.countryCode.toLowerCase() === normalizedQuery;
  return groups
    .filter(({ countryCode }) =>
      listSearchTerms(countryCode, language).some((term) =>
        normalizeSearchText(term).includes(normalizedQuery),
      ),
    )
    .sort((first, second) => Number(hasExactCode(second)) - Number(hasExactCode(first)));
}

function listSearchTerms(countryCode: string, language: Language): string[] {
  return [
    countryCode,
    ...getCountryNames(countryCode, language),
    ...getCountryNames(countryCode, 'en'),
  ];
}
