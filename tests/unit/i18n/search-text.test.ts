import { createSearchMatcher, normalizeSearchText } from '@/i18n/search-text';

function isMatch(query: string, text: string) {
  return createSearchMatcher(query)(normalizeSearchText(text));
}

test.each([
  ['us bank', 'U.S. Bank'],
  ['u.s. bank', 'US Bank'],
  ['mcdonalds', 'McDonald’s'],
  ["mc donald's", 'McDonaldʼs'],
  ['att', 'AT&T'],
  ['at & t', 'AT&T'],
  ['yapi', 'Yapı Kredi'],
  ['ISBANK', 'İşbank'],
  ['viet nam', 'Vietnam'],
  ['vietnam', 'Việt Nam'],
  ['korea south', 'South Korea'],
  ['Korea,South', 'South Korea'],
  ['grossbritannien', 'Großbritannien'],
  ['lodz', 'Łódź'],
  ['どいつ', 'ドイツ'],
  ['ﾄﾞｲﾂ', 'ドイツ'],
  ['メルカリ', 'めるかり'],
  ['\u200bjapan\u00a0\n', 'Japan'],
  ['  ', 'Japan'],
])('%j matches %j', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['korea north', 'South Korea'],
  ['.*', 'South Korea'],
  ['たいつ', 'ドイツ'],
])('%j does not match %j', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});
