import {
  summarizePremiumCountries,
  summarizeFreeCountries,
  sortFavoritesFirst,
} from '@/servers/country-summaries';
import type { Server } from '@/servers/server';

import { createServer } from '../support/relay-fixtures';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');
const FAILED_UNTIL = '2027-01-01T00:30:00Z';

function groupServers(...overrides: Partial<Server>[]) {
  return summarizeFreeCountries(overrides.map(createServer), NOW_MS);
}

test('lists the country with the most servers first', () => {
  const groups = groupServers({ countryCode: 'KR' }, { countryCode: 'JP' }, { countryCode: 'JP' });

  expect(groups).toMatchObject([
    { countryCode: 'JP', serverCount: 2 },
    { countryCode: 'KR', serverCount: 1 },
  ]);
});

test('takes the lowest listed ping, ignoring servers that have none', () => {
  const groups = groupServers({ listPingMs: 40 }, { listPingMs: null }, { listPingMs: 25 });

  expect(groups).toMatchObject([{ bestPingMs: 25 }]);
});

test('has no ping when no server has one', () => {
  expect(groupServers({ listPingMs: null })).toMatchObject([{ bestPingMs: null }]);
});

test('prefers a probed latency to a lower listed ping', () => {
  const groups = groupServers({ listPingMs: 5 }, { listPingMs: 9, probeLatencyMs: 180 });

  expect(groups).toMatchObject([{ bestPingMs: 180 }]);
});

test('leaves a failed server out of the count and the ping', () => {
  const groups = groupServers({ listPingMs: 5, failedUntil: FAILED_UNTIL }, { listPingMs: 30 });

  expect(groups).toMatchObject([{ serverCount: 1, bestPingMs: 30 }]);
});

test('keeps a country whose servers have all failed', () => {
  expect(groupServers({ failedUntil: FAILED_UNTIL })).toMatchObject([{ serverCount: 0 }]);
});

test.each(['ZZ', 'EU'])('makes no group for %s', (countryCode) => {
  expect(groupServers({ countryCode })).toEqual([]);
});

test('lists each premium country and city once', () => {
  const cities = ['Berlin', 'Frankfurt', 'Berlin'];
  const servers = cities.map((city, index) => ({ id: `de-${index}`, countryCode: 'DE', city }));

  expect(summarizePremiumCountries(servers)).toEqual([
    { countryCode: 'DE', cities: ['Berlin', 'Frankfurt'] },
  ]);
});

test('moves favorites to the front and keeps the order otherwise', () => {
  const groups = ['JP', 'KR', 'TH', 'US'].map((countryCode) => ({ countryCode }));

  const sortedGroups = sortFavoritesFirst(groups, ['US', 'KR', 'BR']);

  expect(sortedGroups.map((group) => group.countryCode)).toEqual(['KR', 'US', 'JP', 'TH']);
});
