import { formatMbps, formatResultTime } from '@/speed-test/format-speed';

import { startRuntime } from '../support/test-runtime';

const LOCALE = { tag: 'en-US', uses24HourClock: false };

test.each([
  [0, '0.0'],
  [0.04, '0.04'],
  [0.996, '1.0'],
  [41, '41.0'],
  [99.94, '99.9'],
  [99.96, '100'],
  [248.6, '249'],
])('formats %d Mbit/s as %s', (mbps, expectedText) => {
  expect(formatMbps(mbps, LOCALE)).toBe(expectedText);
});

test("uses the locale's decimal separator", () => {
  expect(formatMbps(48.2, { ...LOCALE, tag: 'de-DE' })).toBe('48,2');
});

// Times without an offset are local, as is the day boundary.
test.each([
  ['2027-03-10T00:05', /^Today, 12:05\sAM$/],
  ['2027-03-09T23:55', /^Yesterday, 11:55\sPM$/],
  ['2027-03-08T09:12', /^Mar 8, 9:12\sAM$/],
  ['2026-03-10T09:12', /^Mar 10, 2026$/],
])('formats the result time %s as %s', async (localTime, expectedPattern) => {
  const { i18n } = await startRuntime();
  const isoTime = new Date(localTime).toISOString();

  const text = formatResultTime(isoTime, Date.parse('2027-03-10T00:10'), LOCALE, i18n.t);

  expect(text).toMatch(expectedPattern);
});
