import { randomUUID } from 'node:crypto';

import { matchError, type TestDevice } from './support/api-client';
import { setUpOperator, type TestApi } from './support/operator-fixture';
import { runConcurrently } from './support/run-concurrently';
import { listEntitledPeers } from '../../server/repositories/peers';

const operator = setUpOperator();
let api: TestApi;
let firstDevice: TestDevice;

beforeEach(async () => {
  api = await operator.startApi();
  firstDevice = await api.createSubscriber();
});

function addDevices(deviceCount: number) {
  const { purchaseToken } = firstDevice;
  return runConcurrently(deviceCount, () => api.registerDevice({ purchaseToken }));
}

async function verifyWithoutClaim({ deviceId }: Partial<TestDevice> = {}) {
  const { purchaseToken } = firstDevice;
  return (await api.verifyPurchase({ deviceId, purchaseToken, claimSlot: false })).body;
}

describe('verify with claimSlot false', () => {
  test('tells a replaced device, and gives it no entitlement token', async () => {
    await addDevices(5);

    expect(await verifyWithoutClaim(firstDevice)).toMatchObject({
      status: 'active',
      entitlementToken: null,
      isDeviceReplaced: true,
      deviceCount: 5,
    });
  });

  test('leaves the five other devices their slots', async () => {
    const otherDevices = await addDevices(5);

    await verifyWithoutClaim(firstDevice);

    const responses = await Promise.all(otherDevices.map(verifyWithoutClaim));
    expect(responses.filter(({ isDeviceReplaced }) => isDeviceReplaced)).toEqual([]);
  });

  test('takes a free slot', async () => {
    expect(await verifyWithoutClaim()).toMatchObject({
      entitlementToken: expect.any(String),
      isDeviceReplaced: false,
      deviceCount: 2,
    });
  });

  test('gives the last free slot to one of many concurrent devices', async () => {
    await addDevices(3);

    const responses = await runConcurrently(20, () => verifyWithoutClaim());

    expect(responses.filter(({ entitlementToken }) => entitlementToken)).toHaveLength(1);
  });

  test('counts as a use, which protects the device from replacement', async () => {
    await addDevices(4);

    await verifyWithoutClaim(firstDevice);
    await addDevices(1);

    expect(await verifyWithoutClaim(firstDevice)).toMatchObject({ isDeviceReplaced: false });
  });

  test('reports the expiry, not the replacement, once the subscription has ended', async () => {
    await addDevices(5);
    await operator.expireSubscriptions();

    expect(await verifyWithoutClaim(firstDevice)).toMatchObject({
      status: 'expired',
      isDeviceReplaced: false,
    });
  });
});

describe('release', () => {
  test('frees the slot for another device', async () => {
    await addDevices(4);

    await api.releaseSlot(firstDevice);

    expect(await verifyWithoutClaim()).toMatchObject({ isDeviceReplaced: false, deviceCount: 5 });
  });

  test("removes the device's peer", async () => {
    await operator.startGateway();
    await api.requestAddress(firstDevice);

    await api.releaseSlot(firstDevice);

    expect(await listEntitledPeers(operator.database)).toEqual([]);
  });

  test('gives a repeated request the same response', async () => {
    await addDevices(2);
    await api.releaseSlot(firstDevice);

    expect((await api.releaseSlot(firstDevice)).body).toEqual({ deviceCount: 2 });
  });

  test('works after expiry', async () => {
    await operator.expireSubscriptions();

    expect((await api.releaseSlot(firstDevice)).body).toEqual({ deviceCount: 0 });
  });

  test("has no effect on another subscription's device", async () => {
    const { purchaseToken } = await api.createSubscriber();

    await api.releaseSlot({ purchaseToken, deviceId: firstDevice.deviceId });

    expect((await api.listServers(firstDevice)).statusCode).toBe(200);
  });

  test('refuses an unknown purchase token', async () => {
    const response = await api.releaseSlot({
      purchaseToken: 'UNKNOWN-TOKEN',
      deviceId: randomUUID(),
    });

    expect(response).toEqual(matchError(403, 'purchaseTokenRefused'));
  });
});
