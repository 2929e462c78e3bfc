import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { matchError } from './support/api-client';
import { setUpOperator } from './support/operator-fixture';
import { DatabaseUnavailableError, createDatabase } from '../../server/database/connection';
import { waitUntil } from '../network/testbed/wait-until';

const operator = setUpOperator();

describe.each(['refuseConnections', 'discardTraffic'] as const)('after %s', (failureName) => {
  async function startOutage() {
    const device = await (await operator.startApi()).createSubscriber();
    const proxy = await operator.startProxy();
    const api = await operator.startApi({ databaseUrl: proxy.url, databaseTimeoutMs: 1_000 });
    await waitUntil(
      'the API is healthy',
      async () => (await api.sendRequest({ url: '/health' })).statusCode === 200,
    );
    proxy[failureName]();
    return { api, device, proxy };
  }

  test('every route returns 503', async () => {
    const { api, device } = await startOutage();

    const responses = await Promise.all([
      api.sendRequest({ url: '/health' }),
      api.verifyPurchase(device),
      api.listServers(device),
      api.requestPeer(device),
    ]);

    expect(responses).toEqual(Array(4).fill(matchError(503, 'databaseUnavailable')));
  });

  test('the API provisions peers again once the database has recovered', async () => {
    const { wireGuard } = await operator.startGateway();
    const { api, device, proxy } = await startOutage();
    await api.requestPeer(device);

    proxy.restoreTraffic();
    await waitUntil(
      'a peer request succeeds',
      async () => (await api.requestPeer(device)).statusCode === 200,
    );

    expect([...wireGuard.peers.keys()]).toEqual([device.publicKey]);
  });
});

test('reports a backend that shuts down during a transaction as an outage', async () => {
  const logger = { info: jest.fn(), warn: jest.fn() };
  const database = createDatabase({ databaseUrl: operator.databaseUrl, timeoutMs: 20_000, logger });
  operator.cleanups.push(() => database.destroy());

  const result = database
    .transaction()
    .execute((transaction) =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
    );

  await expect(result).rejects.toThrow(DatabaseUnavailableError);
});

test('does not report an SQL error as an outage', async () => {
  await expect(sql`select 1 / 0`.execute(operator.database)).rejects.toMatchObject({
    code: '22012',
  });
});

test('provisions a peer with DATABASE_URL pointing at a Unix socket', async () => {
  const socketDirectory = await mkdtemp(join(tmpdir(), 'tern-'));
  const { url: databaseUrl } = await operator.startProxy(socketDirectory);
  operator.cleanups.push(() => rm(socketDirectory, { recursive: true }));
  await operator.startGateway({ databaseUrl });
  const api = await operator.startApi({ databaseUrl });

  expect((await api.requestPeer(await api.createSubscriber())).statusCode).toBe(200);
});
