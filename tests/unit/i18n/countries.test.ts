import { getAlpha2Codes } from 'i18n-iso-countries';

import { getCountryName, getFlagEmoji } from '@/i18n/countries';
import { LANGUAGES } from '@/i18n/languages';

test.each([
  ['KR', 'en', 'South Korea'],
  ['US', 'en', 'United States'],
  ['TW', 'en', 'Taiwan'],
  ['AE', 'en', 'United Arab Emirates'],
  ['RU', 'de', 'Russland'],
  ['CN', 'ru', 'Китай'],
  ['KR', 'ko', '대한민국'],
] as const)('names %s in %s as %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

test.each(LANGUAGES)('has a name in %s for every country', (language) => {
  const unnamedCodes = Object.keys(getAlpha2Codes()).filter(
    (code) => !getCountryName(code, language),
  );

  expect(unnamedCodes).toEqual([]);
});

test.each(['ZZ', 'EU'])('has no name for %s', (code) => {
  expect(getCountryName(code, 'en')).toBeNull();
});

test('builds a flag from regional indicator symbols', () => {
  expect(getFlagEmoji('JP')).toBe('🇯🇵');
});
