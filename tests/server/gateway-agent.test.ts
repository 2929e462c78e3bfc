import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { generatePublicKey } from './support/api-client';
import { SERVER_ID, setUpOperator } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import type { InMemoryWireGuardInterface } from '../../dev/operator/in-memory-wireguard-interface';
import type { GatewayAgentOptions } from '../../server/gateway/gateway-agent';
import { removeServer } from '../../server/repositories/servers';
import {
  extendSubscription,
  issueSubscription,
  revokeSubscription,
} from '../../server/repositories/subscriptions';
import { waitUntil } from '../network/testbed/wait-until';

const HOUR_MS = 60 * 60_000;

const operator = setUpOperator();

afterEach(() => jest.restoreAllMocks());

/** Moves the agent's clock, and not the database's. */
function advanceSystemTime(durationMs: number) {
  const getRealTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + durationMs);
}

async function startGatewayWithPeer(options: Partial<GatewayAgentOptions> = {}) {
  const gateway = await operator.startGateway(options);
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  const address = await api.requestAddress(device);
  return { ...gateway, api, device, address };
}

function expectPeers(wireGuard: InMemoryWireGuardInterface, expectedPeers: Record<string, string>) {
  return waitUntil(`the peers equal ${JSON.stringify(expectedPeers)}`, () =>
    isDeepStrictEqual(Object.fromEntries(wireGuard.peers), expectedPeers),
  );
}

test('removes the peer of a revoked subscription and keeps the others', async () => {
  const { wireGuard, api, device, address } = await startGatewayWithPeer();
  const revokedDevice = await api.createSubscriber();
  await api.requestAddress(revokedDevice);

  await revokeSubscription(operator.database, revokedDevice);

  await expectPeers(wireGuard, { [device.publicKey]: address });
});

test('removes a peer when its expiry time passes', async () => {
  const { wireGuard } = await startGatewayWithPeer({ reconcileIntervalMs: 200 });

  await operator.expireSubscriptions(new Date(Date.now() + 1_000));

  await expectPeers(wireGuard, {});
});

test('restores the peer when an expired subscription is extended', async () => {
  const { wireGuard, device, address } = await startGatewayWithPeer();
  await operator.expireSubscriptions();
  await expectPeers(wireGuard, {});

  await extendSubscription(operator.database, device, { days: 30 });

  await expectPeers(wireGuard, { [device.publicKey]: address });
});

test('removes the peer of a replaced device', async () => {
  const { wireGuard, api, device } = await startGatewayWithPeer();

  await runConcurrently(5, () => api.registerDevice({ purchaseToken: device.purchaseToken }));

  await expectPeers(wireGuard, {});
});

test("removes a device's previous key", async () => {
  const { wireGuard, api, device, address } = await startGatewayWithPeer();
  const publicKey = generatePublicKey();

  await api.requestAddress({ ...device, publicKey });

  await expectPeers(wireGuard, { [publicKey]: address });
});

test('adds a peer that was requested for another gateway', async () => {
  const { wireGuard } = await operator.startGateway({ serverId: 'de-fra-2' });
  await operator.startGateway();
  const api = await operator.startApi();
  const device = await api.createSubscriber();

  const address = await api.requestAddress(device, SERVER_ID);

  await expectPeers(wireGuard, { [device.publicKey]: address });
});

test("adds a peer without reading the interface's other peers", async () => {
  const { wireGuard, api } = await startGatewayWithPeer();
  const readConfig = jest.spyOn(wireGuard, 'readConfig');

  await api.requestAddress(await api.createSubscriber());

  expect(readConfig).not.toHaveBeenCalled();
});

test('reverts manual changes to the interface', async () => {
  const { wireGuard, device, address } = await startGatewayWithPeer({ reconcileIntervalMs: 200 });

  wireGuard.peers.set(device.publicKey, '0.0.0.0/0').set(generatePublicKey(), '100.80.9.9/32');

  await expectPeers(wireGuard, { [device.publicKey]: address });
});

test('restores the peers after the interface restarts', async () => {
  const { wireGuard, device, address } = await startGatewayWithPeer();

  wireGuard.recreateInterface();

  await expectPeers(wireGuard, { [device.publicKey]: address });
});

test('retries a change that the interface rejected', async () => {
  const { wireGuard, device } = await startGatewayWithPeer();
  jest.spyOn(wireGuard.peers, 'delete').mockImplementationOnce(() => {
    throw new Error('wg failed');
  });

  await revokeSubscription(operator.database, device);

  await expectPeers(wireGuard, {});
});

test("names wireguard-go's limit when the entitled peers exceed it", async () => {
  const { id } = await issueSubscription(operator.database, { days: 30 });
  await sql`
    insert into devices (subscription_ref, device_id, public_key, tunnel_address)
    select ${id}, gen_random_uuid(), encode(sha256(int4send(index)), 'base64'), inet '100.80.0.1' + index
    from generate_series(1, 65537) as index
  `.execute(operator.database);

  operator.startAgent({ wireGuard: await operator.registerServer(), heartbeatIntervalMs: HOUR_MS });

  await operator.waitForLogLine("65537 entitled peers exceed wireguard-go's limit of 65536");
});

test('still applies revocations after its server is removed', async () => {
  const { wireGuard, device } = await startGatewayWithPeer();
  await removeServer(operator.database, SERVER_ID);

  await revokeSubscription(operator.database, device);

  await expectPeers(wireGuard, {});
});

test('applies a revocation that happened while the agent was stopped', async () => {
  const { wireGuard, agent, device } = await startGatewayWithPeer();
  await agent.stop();
  await revokeSubscription(operator.database, device);

  operator.startAgent({ wireGuard });

  await expectPeers(wireGuard, {});
});

describe('with the database unreachable', () => {
  async function startOutage() {
    const proxy = await operator.startProxy();
    const gateway = await startGatewayWithPeer({ databaseUrl: proxy.url });
    proxy.refuseConnections();
    await operator.waitForLogLine('is offline');
    return { ...gateway, proxy };
  }

  test('applies a missed revocation once the database has recovered', async () => {
    const { wireGuard, device, proxy } = await startOutage();
    await revokeSubscription(operator.database, device);

    proxy.restoreTraffic();

    await expectPeers(wireGuard, {});
  });

  test('confirms a pending peer request once the database has recovered', async () => {
    const { api, proxy } = await startOutage();
    const device = await api.createSubscriber();
    const response = api.requestPeer(device);
    await waitUntil('the key is stored', async () =>
      (await operator.dumpTables()).includes(device.publicKey),
    );

    proxy.restoreTraffic();

    expect((await response).statusCode).toBe(200);
  });

  test('removes a peer when its expiry time passes', async () => {
    const proxy = await operator.startProxy();
    const { wireGuard, api } = await startGatewayWithPeer({ databaseUrl: proxy.url });
    await operator.expireSubscriptions(new Date(Date.now() + HOUR_MS));
    // Notifications arrive in order, so this confirmation shows that the agent has the new expiry.
    const remainingDevice = await api.createSubscriber();
    const address = await api.requestAddress(remainingDevice);

    proxy.refuseConnections();
    advanceSystemTime(2 * HOUR_MS);

    await expectPeers(wireGuard, { [remainingDevice.publicKey]: address });
  });

  test('restores the peers after the interface restarts', async () => {
    const { wireGuard, device, address } = await startOutage();

    wireGuard.recreateInterface();

    await expectPeers(wireGuard, { [device.publicKey]: address });
  });

  test('keeps the peers when the agent restarts', async () => {
    const { wireGuard, agent, device, address, proxy } = await startOutage();
    await agent.stop();
    operator.logLines = [];

    operator.startAgent({ wireGuard, databaseUrl: proxy.url });
    await operator.waitForLogLine('is offline');

    expect([...wireGuard.peers]).toEqual([[device.publicKey, address]]);
  });
});
