import { formatDate, formatDuration, formatNumber, formatRelativeTime } from '@/i18n/format';

const NOW_MS = Date.parse('2027-01-15T12:00:00Z');

test('formats a number with the separators of the language', () => {
  expect(formatNumber(1234.5, 'de')).toBe('1.234,5');
});

test('formats a date in the order of the language', () => {
  expect(formatDate('2027-01-15T12:00:00', 'ja')).toBe('2027年1月15日');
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
