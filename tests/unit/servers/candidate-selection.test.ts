import { selectCandidateBatches } from '@/servers/candidate-selection';
import type { Server } from '@/servers/server';

import { createServer } from '../support/relay-fixtures';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');

/** Returns `count` Japanese servers with falling scores, all above 100. */
function createTopServers(count: number, overrides: Partial<Server> = {}) {
  return Array.from({ length: count }, (_, index) =>
    createServer({ id: `top-${index}`, score: 1000 - index, ...overrides }),
  );
}

function createCountryServers(countryCodes: string, score: number) {
  return countryCodes.split(' ').map((countryCode) => createServer({ countryCode, score }));
}

function selectBatches(servers: Server[], avoidedServerIds: string[] = []) {
  return selectCandidateBatches(servers, avoidedServerIds, NOW_MS);
}

test('returns three batches of ten by falling score', () => {
  const servers = createTopServers(35);

  expect(selectBatches([...servers].reverse())).toEqual({
    first: servers.slice(0, 10),
    reserves: [],
    second: servers.slice(10, 20),
    third: servers.slice(20, 30),
    lastResort: [],
  });
});

test('adds the best two relays of each other country', () => {
  const [best, second, third] = [90, 80, 70].map((score) =>
    createCountryServers('KR US FR', score),
  );

  const batches = selectBatches([createTopServers(12), third!, second!, best!].flat());

  expect(batches.first.slice(10)).toEqual(best);
  expect(batches.reserves).toEqual(second);
});

test('stops at 26 relays, after one of each country', () => {
  const countryCodes = 'KR US FR DE GB TH VN RU CA AU BR IN';
  const otherServers = [90, 80].flatMap((score) => createCountryServers(countryCodes, score));

  const { first, reserves } = selectBatches([...createTopServers(12), ...otherServers]);

  expect([first.length, reserves.length]).toEqual([22, 4]);
});

test('adds a relay on port 443 when the top ten have none', () => {
  const httpsServer = createServer({ score: 1, port: 443 });

  const batches = selectBatches([...createTopServers(40, { port: 995 }), httpsServer]);

  expect(batches.first).toContain(httpsServer);
});

test('ranks first a low-score relay that was measured on this network', () => {
  const measuredServer = createServer({ score: 1, probeLatencyMs: 20 });

  expect(selectBatches([...createTopServers(40), measuredServer]).first[0]).toBe(measuredServer);
});

test('adds a low-score relay that passed a probe on another network', () => {
  const knownServer = createServer({ score: 1, lastProbeAt: '2026-12-31T00:00:00Z' });

  expect(selectBatches([...createTopServers(40), knownServer]).reserves).toEqual([knownServer]);
});

test('a relay under 10 Mbit/s follows the others, whatever its score', () => {
  const slowServer = createServer({ score: 9_000, speedBps: 9_900_000, countryCode: 'FR' });
  const topServers = createTopServers(2);

  const batches = selectBatches([slowServer, ...topServers]);

  expect(batches).toMatchObject({ first: topServers, second: [slowServer] });
});

test('a relay is the last resort until failedUntil', () => {
  const failedServer = createServer({ failedUntil: '2027-01-01T00:00:01Z' });

  expect(selectBatches([failedServer])).toMatchObject({ first: [], lastResort: [failedServer] });
});

test('includes a relay again at failedUntil', () => {
  const recoveredServer = createServer({ failedUntil: '2027-01-01T00:00:00Z' });

  expect(selectBatches([recoveredServer]).first).toEqual([recoveredServer]);
});

test('an avoided relay is the last resort', () => {
  const server = createServer();

  expect(selectBatches([server], [server.id])).toMatchObject({ first: [], lastResort: [server] });
});
