import { sql } from 'kysely';

import { matchError, type TestDevice } from './support/api-client';
import { setUpOperator, type TestApi } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { recordDeviceUse } from '../../server/repositories/devices';
import { listEntitledPeers } from '../../server/repositories/peers';
import { revokeSubscription } from '../../server/repositories/subscriptions';

const operator = setUpOperator();
let api: TestApi;
let firstDevice: TestDevice;

beforeEach(async () => {
  await operator.startGateway();
  api = await operator.startApi();
  firstDevice = await api.createSubscriber();
  await api.requestAddress(firstDevice);
});

function addDevice() {
  return api.registerDevice({ purchaseToken: firstDevice.purchaseToken });
}

async function getStatusCodes(devices: TestDevice[]) {
  const responses = await Promise.all(devices.map(api.listServers));
  return responses.map(({ statusCode }) => statusCode);
}

async function listEntitledKeys() {
  return (await listEntitledPeers(operator.database)).map(({ publicKey }) => publicKey);
}

test('allows five devices', async () => {
  const otherDevices = await runConcurrently(4, addDevice);

  expect(await getStatusCodes([firstDevice, ...otherDevices])).toEqual([200, 200, 200, 200, 200]);
});

test('replaces the least recently used device with a sixth', async () => {
  const secondDevice = await addDevice();
  await runConcurrently(3, addDevice);
  await api.listServers(firstDevice);

  const sixthDevice = await addDevice();

  expect(await getStatusCodes([firstDevice, secondDevice, sixthDevice])).toEqual([200, 401, 200]);
});

test('returns 401 for a peer request of a replaced device', async () => {
  await runConcurrently(5, addDevice);

  expect(await api.requestPeer(firstDevice)).toEqual(matchError(401, 'deviceReplaced'));
});

test('provisions a replaced device after it verifies again', async () => {
  await runConcurrently(5, addDevice);

  const verifiedDevice = await api.registerDevice(firstDevice);

  expect((await api.requestPeer(verifiedDevice)).statusCode).toBe(200);
});

test('keeps five devices after concurrent registrations', async () => {
  await runConcurrently(30, addDevice);

  expect(await operator.database.selectFrom('devices').selectAll().execute()).toHaveLength(5);
});

test('counts a device once, however often and in whichever case it sends its ID', async () => {
  const deviceId = firstDevice.deviceId.toUpperCase();

  await runConcurrently(6, () => api.registerDevice({ ...firstDevice, deviceId }));

  expect(await operator.database.selectFrom('devices').selectAll().execute()).toHaveLength(1);
});

test('keeps a moved device entitled when its previous subscription is revoked', async () => {
  const { deviceId, publicKey, purchaseToken } = firstDevice;
  await api.requestAddress(await api.createSubscriber({ deviceId, publicKey }));

  await revokeSubscription(operator.database, { purchaseToken });

  expect(await listEntitledKeys()).toEqual([publicKey]);
});

test('leaves a device intact when another subscriber uses its ID', async () => {
  const otherSubscriber = await api.createSubscriber({ deviceId: firstDevice.deviceId });
  await api.requestAddress(otherSubscriber);
  await revokeSubscription(operator.database, otherSubscriber);

  expect(await listEntitledKeys()).toEqual([firstDevice.publicKey]);
  expect(await getStatusCodes([firstDevice])).toEqual([200]);
});

test('keeps later commits durable on the connection that recorded a device use', async () => {
  const { rows } = await operator.database.connection().execute(async (connection) => {
    await sql`set synchronous_commit = on`.execute(connection);
    await recordDeviceUse(connection, firstDevice, firstDevice.deviceId);
    return sql`show synchronous_commit`.execute(connection);
  });

  expect(rows).toEqual([{ synchronous_commit: 'on' }]);
});
