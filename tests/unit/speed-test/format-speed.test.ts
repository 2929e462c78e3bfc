import { formatMbps, formatResultTime } from '@/speed-test/format-speed';

import { startRuntime } from '../support/test-runtime';

test.each([
  [0, '0.0'],
  [0.04, '0.04'],
  [41, '41.0'],
  [248.6, '249'],
])('formats %d Mbit/s as %s', (mbps, expectedText) => {
  expect(formatMbps(mbps, 'en')).toBe(expectedText);
});

test("uses the language's decimal separator", () => {
  expect(formatMbps(48.2, 'de')).toBe('48,2');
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

  const text = formatResultTime(isoTime, Date.parse('2027-03-10T00:10'), 'en', i18n.t);

  expect(text).toMatch(expectedPattern);
});
