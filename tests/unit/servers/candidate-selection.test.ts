import { selectCandidateBatches } from '@/servers/candidate-selection';
import type { Server } from '@/servers/server';
import { FASTEST } from '@/settings/settings-store';

import { createServer } from '../support/relay-fixtures';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');

/** Returns `count` servers with falling scores, all above 100. */
function createTopServers(count: number, overrides: Partial<Server> = {}) {
  return Array.from({ length: count }, (_, index) =>
    createServer({ id: `top-${index}`, score: 1000 - index, ...overrides }),
  );
}

function selectFirstBatch(servers: Server[], selectedCountry = FASTEST) {
  return selectCandidateBatches(servers, selectedCountry, NOW_MS)[0];
}

test('returns three batches of ten by falling score', () => {
  const servers = createTopServers(35);

  const batches = selectCandidateBatches([...servers].reverse(), FASTEST, NOW_MS);

  expect(batches).toEqual([servers.slice(0, 10), servers.slice(10, 20), servers.slice(20, 30)]);
});

test('keeps only the selected country', () => {
  const koreanServer = createServer({ countryCode: 'KR', score: 1 });

  expect(selectFirstBatch([...createTopServers(10), koreanServer], 'KR')).toEqual([koreanServer]);
});

test('Fastest adds the best relay of six other countries', () => {
  const bestServers = ['KR', 'TH', 'US', 'RU', 'VN', 'FR', 'PE'].map((countryCode, index) =>
    createServer({ countryCode, score: 100 - 2 * index }),
  );
  const secondKoreanServer = createServer({ countryCode: 'KR', score: 99 });

  const batch = selectFirstBatch([...createTopServers(12), secondKoreanServer, ...bestServers]);

  expect(batch?.slice(10)).toEqual(bestServers.slice(0, 6));
});

test('adds a relay on port 443 when the top ten have none', () => {
  const httpsServer = createServer({ score: 1, port: 443 });

  expect(selectFirstBatch([...createTopServers(40, { port: 995 }), httpsServer])).toContain(
    httpsServer,
  );
});

test('ranks first a low-score relay that an earlier probe measured', () => {
  const measuredServer = createServer({ score: 1, probeLatencyMs: 20 });

  expect(selectFirstBatch([...createTopServers(40), measuredServer])?.[0]).toBe(measuredServer);
});

test('skips a relay until failedUntil', () => {
  const failedServer = createServer({ failedUntil: '2027-01-01T00:00:01Z' });

  expect(selectFirstBatch([failedServer, createServer()])).not.toContain(failedServer);
});

test('includes a relay again at failedUntil', () => {
  const recoveredServer = createServer({ failedUntil: '2027-01-01T00:00:00Z' });

  expect(selectFirstBatch([recoveredServer, createServer()])).toContain(recoveredServer);
});
