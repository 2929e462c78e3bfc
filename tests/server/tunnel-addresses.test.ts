import { sql } from 'kysely';

import { generatePublicKey, matchError, type TestDevice } from './support/api-client';
import { SERVER_ID, setUpOperator, type TestApi } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { waitUntil } from '../network/testbed/wait-until';

const LAST_ASSIGNABLE_OFFSET = 2 ** 20 - 3;

const operator = setUpOperator();
let api: TestApi;

beforeEach(async () => {
  await operator.startGateway();
  api = await operator.startApi();
});

function setUnusedAddressCount(count: number) {
  return sql`select setval('tunnel_address_offsets', ${LAST_ASSIGNABLE_OFFSET - count})`.execute(
    operator.database,
  );
}

function replaceDevice({ purchaseToken }: TestDevice) {
  return runConcurrently(5, () => api.registerDevice({ purchaseToken }));
}

test('gives 200 concurrent requests across two instances 200 distinct addresses', async () => {
  const secondApi = await operator.startApi();
  const devices = await runConcurrently(200, () => api.createSubscriber());

  const addresses = await Promise.all(
    devices.map((device, index) => (index % 2 === 0 ? api : secondApi).requestAddress(device)),
  );

  expect(new Set(addresses).size).toBe(200);
});

test('gives concurrent requests of one device across two instances the same address', async () => {
  const secondApi = await operator.startApi();
  const device = await api.createSubscriber();

  const addresses = await runConcurrently(20, (index) =>
    (index % 2 === 0 ? api : secondApi).requestAddress(device),
  );

  expect(new Set(addresses).size).toBe(1);
});

test('gives a device the same address on every gateway', async () => {
  await operator.startGateway({ serverId: 'de-fra-2' });
  const device = await api.createSubscriber();
  const address = await api.requestAddress(device, SERVER_ID);

  expect(await api.requestAddress(device, 'de-fra-2')).toBe(address);
});

test('keeps the address when the device changes its key', async () => {
  const device = await api.createSubscriber();
  const address = await api.requestAddress(device);

  expect(await api.requestAddress({ ...device, publicKey: generatePublicKey() })).toBe(address);
});

test('keeps the address when the device moves to another subscription', async () => {
  const identity = { deviceId: crypto.randomUUID(), publicKey: generatePublicKey() };
  const address = await api.requestAddress(await api.createSubscriber(identity));

  expect(await api.requestAddress(await api.createSubscriber(identity))).toBe(address);
});

test('skips the addresses that a Wi-Fi router usually has', async () => {
  await sql`select setval('tunnel_address_offsets', 253)`.execute(operator.database);

  expect(await api.requestAddress(await api.createSubscriber())).toBe('100.80.1.2/32');
});

test('assigns the last unused address before a released one', async () => {
  const device = await api.createSubscriber();
  await api.requestAddress(device);
  await replaceDevice(device);
  await setUnusedAddressCount(1);

  expect(await api.requestAddress(await api.createSubscriber())).toBe('100.95.255.253/32');
});

test('reuses the address that was released first', async () => {
  const laterReplacedDevice = await api.createSubscriber();
  const firstReplacedDevice = await api.createSubscriber();
  await api.requestAddress(laterReplacedDevice);
  const expectedAddress = await api.requestAddress(firstReplacedDevice);
  await replaceDevice(firstReplacedDevice);
  await replaceDevice(laterReplacedDevice);
  await setUnusedAddressCount(0);

  expect(await api.requestAddress(await api.createSubscriber())).toBe(expectedAddress);
});

test('reclaims the address of an expired subscription when no other is left', async () => {
  const address = await api.requestAddress(await api.createSubscriber());
  await operator.expireSubscriptions();
  await setUnusedAddressCount(0);

  expect(await api.requestAddress(await api.createSubscriber())).toBe(address);
});

test('returns 503 when entitled devices hold every address', async () => {
  await api.requestAddress(await api.createSubscriber());
  await setUnusedAddressCount(0);

  const response = await api.requestPeer(await api.createSubscriber());

  expect(response).toEqual(matchError(503, 'addressPoolExhausted'));
});

describe('replacedAddress', () => {
  async function createCollidingDevice() {
    const device = await api.createSubscriber();
    return { ...device, replacedAddress: await api.requestAddress(device) };
  }

  test('gives the device a new address', async () => {
    const device = await createCollidingDevice();

    expect(await api.requestAddress(device)).toBe('100.80.0.3/32');
  });

  test('replaces the address once for repeated requests', async () => {
    const device = await createCollidingDevice();

    const addresses = await runConcurrently(10, () => api.requestAddress(device));

    expect(new Set(addresses)).toEqual(new Set(['100.80.0.3/32']));
  });

  test('reaches a gateway that the request does not name', async () => {
    const { wireGuard } = await operator.startGateway({ serverId: 'de-fra-2' });
    const device = await createCollidingDevice();

    const address = await api.requestAddress(device, SERVER_ID);

    await waitUntil(
      'the peer has changed',
      () => wireGuard.peers.get(device.publicKey) === address,
    );
    expect(wireGuard.peers.size).toBe(1);
  });

  test("has no effect with another device's address", async () => {
    const { replacedAddress, ...otherDevice } = await createCollidingDevice();

    await api.requestAddress({ ...(await api.createSubscriber()), replacedAddress });

    expect(await api.requestAddress(otherDevice)).toBe(replacedAddress);
  });

  test('returns the old address to the pool', async () => {
    const device = await createCollidingDevice();
    await api.requestAddress(device);
    await setUnusedAddressCount(0);

    expect(await api.requestAddress(await api.createSubscriber())).toBe(device.replacedAddress);
  });

  test('keeps the address when no other is left', async () => {
    const { replacedAddress, ...device } = await createCollidingDevice();
    await setUnusedAddressCount(0);

    const response = await api.requestPeer({ ...device, replacedAddress });

    expect(response).toEqual(matchError(503, 'addressPoolExhausted'));
    expect(await api.requestAddress(device)).toBe(replacedAddress);
  });

  test('is refused by name when it is malformed', async () => {
    const device = { ...(await api.createSubscriber()), replacedAddress: '100.80.0' };

    expect(await api.requestPeer(device)).toEqual(
      matchError(400, 'invalidRequest', 'replacedAddress'),
    );
  });
});
