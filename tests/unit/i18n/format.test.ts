import {
  formatDate,
  formatDuration,
  formatNumber,
  formatPrice,
  formatRelativeTime,
  formatTime,
} from '@/i18n/format';

const NOW_MS = Date.parse('2027-01-15T12:00:00Z');

function createLocale(tag: string) {
  return { tag, uses24HourClock: null };
}

test.each([
  ['es-ES', '48,3'],
  ['es-MX', '48.3'],
])('formats a number with the separators of %s', (tag, expectedText) => {
  expect(formatNumber(48.3, createLocale(tag))).toBe(expectedText);
});

test.each([
  ['en-US', '$3.99'],
  ['en-CA', 'US$3.99'],
])('formats a price in US dollars for %s', (tag, expectedText) => {
  expect(formatPrice(3.99, 'USD', createLocale(tag))).toBe(expectedText);
});

test.each([
  ['en-US', 'January 15, 2027'],
  ['en-GB', '15 January 2027'],
  ['ja-JP', '2027年1月15日'],
])('formats a date in the order of %s', (tag, expectedText) => {
  expect(formatDate('2027-01-15T12:00:00', createLocale(tag))).toBe(expectedText);
});

test.each([
  ['en-US', null, /^3:57\sPM$/],
  ['en-GB', null, /^15:57$/],
  ['en-US', true, /^15:57$/],
  ['en-GB', false, /^3:57\spm$/],
])('formats a time for %s with uses24HourClock %s', (tag, uses24HourClock, expectedText) => {
  expect(formatTime('2027-01-15T15:57:00', { tag, uses24HourClock })).toMatch(expectedText);
});

test.each([
  [true, /^00:05$/],
  [false, /^12:05\sam$/],
])('formats the hour after midnight with uses24HourClock %s', (uses24HourClock, expectedText) => {
  expect(formatTime('2027-01-15T00:05:00', { tag: 'en-GB', uses24HourClock })).toMatch(
    expectedText,
  );
});

test.each([
  ['en', '4 minutes ago'],
  ['es', 'hace 4 minutos'],
  ['pt', 'há 4 minutos'],
  ['fr', 'il y a 4 minutes'],
  ['de', 'vor 4 Minuten'],
  ['ru', '4 минуты назад'],
  ['ja', '4分前'],
  ['ko', '4분 전'],
  ['zh', '4 分钟前'],
] as const)('formats a relative time in %s', (language, expectedText) => {
  expect(formatRelativeTime('2027-01-15T11:56:00Z', NOW_MS, language)).toBe(expectedText);
});

test('never formats a relative time as a future one', () => {
  expect(formatRelativeTime('2027-01-15T12:00:20Z', NOW_MS, 'en')).toBe('a few seconds ago');
});

test.each([
  [-500, '00:00:00'],
  [999, '00:00:00'],
  [761_000, '00:12:41'],
  [90_061_000, '25:01:01'],
  [3_456_061_000, '960:01:01'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
