import type { Language } from '@/i18n/languages';
import { searchAllCountries, searchCountries } from '@/servers/country-search';

const COUNTRY_CODES = ['JP', 'KR', 'RU', 'US', 'PE', 'TR'];

function searchCodes(query: string, language: Language = 'en') {
  const countries = COUNTRY_CODES.map((countryCode) => ({ countryCode }));
  return searchCountries(countries, query, language).map((country) => country.countryCode);
}

test.each([
  ['kor', 'en', 'KR'],
  ['KR', 'en', 'KR'],
  ['  south   KOREA\n', 'en', 'KR'],
  ['korea south', 'en', 'KR'],
  ['U.S.A.', 'en', 'US'],
  ['ろしあ', 'ja', 'RU'],
  ['ＫＲ', 'ja', 'KR'],
  ['corée', 'fr', 'KR'],
  ['COREE', 'fr', 'KR'],
  ['core\u0301e', 'fr', 'KR'],
  ['sudkorea', 'de', 'KR'],
  ['коре', 'ru', 'KR'],
  ['korea', 'ru', 'KR'],
  ['대한', 'ko', 'KR'],
  ['韓国', 'ja', 'KR'],
  ['韩', 'zh', 'KR'],
  ['Perú', 'en', 'PE'],
  ['etats unis', 'fr', 'US'],
  ['usa', 'en', 'US'],
  ['turkey', 'en', 'TR'],
] as const)('%j in %s finds %s', (query, language, expectedCode) => {
  expect(searchCodes(query, language)).toEqual([expectedCode]);
});

test.each(['ㄷ', '대', '댛', '대하', '대한ㅁ'])(
  'finds Korea while %s is being composed',
  (query) => {
    expect(searchCodes(query, 'ko')).toEqual(['KR']);
  },
);

test('lists an exact code before other matches', () => {
  expect(searchCodes('us')).toEqual(['US', 'RU']);
});

test.each(['', '   '])('returns every country for %j', (query) => {
  expect(searchCodes(query)).toEqual(COUNTRY_CODES);
});

test.each(['atlantis', '.*', '[', '\\'])('returns no country for %j', (query) => {
  expect(searchCodes(query)).toEqual([]);
});

test.each(['Frankfurt', 'frankfurt, germany'])('%j finds a country by its city', (query) => {
  const germany = { countryCode: 'DE', cities: ['Berlin', 'Frankfurt'] };
  const japan = { countryCode: 'JP', cities: ['Tokyo'] };

  expect(searchCountries([germany, japan], query, 'en')).toEqual([germany]);
});

test('finds a country that has no server among all countries', () => {
  expect(searchAllCountries('germany', 'en')).toEqual(['DE']);
});
