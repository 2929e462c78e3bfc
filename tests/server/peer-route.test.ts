import { setTimeout as sleep } from 'node:timers/promises';

import { peerResponseSchema } from '@/api/operator-schemas';

import { generatePublicKey, matchError } from './support/api-client';
import { SERVER_ID, setUpOperator } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { recordHeartbeat } from '../../server/repositories/servers';

const operator = setUpOperator();

test('returns the settings of the tunnel', async () => {
  const { wireGuard } = await operator.startGateway();
  const api = await operator.startApi();

  const { body } = await api.requestPeer(await api.createSubscriber(), SERVER_ID);

  expect(peerResponseSchema.strict().parse(body)).toEqual({
    address: '100.80.0.2/32',
    peerPublicKey: wireGuard.publicKey,
    endpoint: '203.0.113.7:51820',
    allowedIps: '0.0.0.0/0',
    dns: '1.1.1.1,8.8.8.8',
  });
});

test('responds only after a slow gateway has added the peer', async () => {
  const { wireGuard } = await operator.startGateway();
  const applyChanges = wireGuard.applyChanges.bind(wireGuard);
  wireGuard.applyChanges = (changes) => sleep(300).then(() => applyChanges(changes));
  const api = await operator.startApi();
  const device = await api.createSubscriber();

  const address = await api.requestAddress(device);

  expect([...wireGuard.peers]).toEqual([[device.publicKey, address]]);
});

test('gives a repeated request the same response', async () => {
  await operator.startGateway();
  await operator.startGateway({ serverId: 'de-fra-2' });
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  const { body } = await api.requestPeer(device);

  expect(await api.requestPeer(device)).toMatchObject({ statusCode: 200, body });
});

test('selects an online server when serverId is omitted', async () => {
  await operator.registerServer('at-vie-1');
  const { wireGuard } = await operator.startGateway();
  const api = await operator.startApi();

  const responses = await runConcurrently(10, async () =>
    api.requestPeer(await api.createSubscriber()),
  );

  expect(responses.map(({ body }) => body.peerPublicKey)).toEqual(
    Array(10).fill(wireGuard.publicKey),
  );
});

test('returns 404 for an unknown serverId', async () => {
  await operator.startGateway();
  const api = await operator.startApi();

  const response = await api.requestPeer(await api.createSubscriber(), 'at-vie-1');

  expect(response).toEqual(matchError(404, 'serverNotFound', 'at-vie-1'));
});

test.each([SERVER_ID, undefined])(
  'returns 503 when the gateway is down and serverId is %s',
  async (serverId) => {
    await operator.registerServer();
    const api = await operator.startApi();

    const response = await api.requestPeer(await api.createSubscriber(), serverId);

    expect(response).toEqual(matchError(503, 'gatewayUnavailable'));
  },
);

test('returns 503 when the requested gateway does not confirm the peer in time', async () => {
  await operator.startGateway({ serverId: 'de-fra-2' });
  const { publicKey } = await operator.registerServer();
  await recordHeartbeat(operator.database, SERVER_ID, publicKey);
  const api = await operator.startApi({ gatewayTimeoutMs: 500 });

  const response = await api.requestPeer(await api.createSubscriber(), SERVER_ID);

  expect(response).toEqual(matchError(503, 'gatewayUnavailable', 'did not confirm'));
});

test("returns 409 for another device's public key", async () => {
  await operator.startGateway();
  const api = await operator.startApi();
  const owner = await api.createSubscriber();
  await api.requestAddress(owner);
  const otherDevice = await api.createSubscriber({ publicKey: owner.publicKey });

  expect(await api.requestPeer(otherDevice)).toEqual(matchError(409, 'publicKeyInUse'));
});

test("returns 409 for a server's public key", async () => {
  const { wireGuard } = await operator.startGateway();
  const api = await operator.startApi();
  const device = await api.createSubscriber({ publicKey: wireGuard.publicKey });

  expect(await api.requestPeer(device)).toEqual(matchError(409, 'publicKeyInUse'));
});

test('gives a public key to one of the devices that request it concurrently', async () => {
  await operator.startGateway();
  const api = await operator.startApi();
  const publicKey = generatePublicKey();
  const devices = await runConcurrently(4, () => api.createSubscriber({ publicKey }));

  const responses = await Promise.all(devices.map((device) => api.requestPeer(device)));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
});
