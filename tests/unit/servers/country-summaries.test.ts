import {
  listMissingCodes,
  sortFavoritesFirst,
  summarizeFreeCountries,
  type PingStatuses,
} from '@/servers/country-summaries';
import type { Server } from '@/servers/server';

import { createServer } from '../support/relay-fixtures';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');
const FAILED_UNTIL = '2027-01-01T00:30:00Z';

function summarizeServers(overrides: Partial<Server>[], pingStatuses: PingStatuses = {}) {
  return summarizeFreeCountries(overrides.map(createServer), pingStatuses, NOW_MS);
}

test('lists the country with the most servers first', () => {
  const servers = ['KR', 'JP', 'JP'].map((countryCode) => ({ countryCode }));

  expect(summarizeServers(servers)).toMatchObject([
    { countryCode: 'JP', serverCount: 2 },
    { countryCode: 'KR', serverCount: 1 },
  ]);
});

test("never uses the list's own ping", () => {
  expect(summarizeServers([{ listPingMs: 2 }])).toMatchObject([{ bestPingMs: null }]);
});

test('takes the lowest measured latency', () => {
  const servers = [180, null, 120].map((probeLatencyMs) => ({ probeLatencyMs }));

  expect(summarizeServers(servers)).toMatchObject([{ bestPingMs: 120 }]);
});

test('a late answer replaces the status notAnswering', () => {
  const countries = summarizeServers([{ probeLatencyMs: 1_700 }], { JP: 'notAnswering' });

  expect(countries).toMatchObject([{ bestPingMs: 1_700, pingStatus: null }]);
});

test('a country whose servers are all marked failed is not answering', () => {
  expect(summarizeServers([{ failedUntil: FAILED_UNTIL }])).toMatchObject([
    { serverCount: 1, pingStatus: 'notAnswering' },
  ]);
});

test.each(['ZZ', 'EU'])('%s is no country', (countryCode) => {
  expect(summarizeServers([{ countryCode }])).toEqual([]);
});

test('Fastest is never a missing country', () => {
  expect(listMissingCodes(['FR', 'JP', 'FASTEST'], [{ countryCode: 'JP' }])).toEqual(['FR']);
});

test('moves favorites to the front and keeps the order otherwise', () => {
  const countries = ['JP', 'KR', 'TH', 'US'].map((countryCode) => ({ countryCode }));

  const sortedCountries = sortFavoritesFirst(countries, ['US', 'KR', 'BR']);

  expect(sortedCountries.map((country) => country.countryCode)).toEqual(['KR', 'US', 'JP', 'TH']);
});
