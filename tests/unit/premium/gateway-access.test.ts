import { SERVERS_PATH, startPhone, startPhoneWithPurchase, VERIFY_PATH } from './test-phone';
import { HOUR_MS } from '../support/test-runtime';

async function startPhoneWithOutdatedEntitlement() {
  const phone = await startPhoneWithPurchase();
  await phone.clock.advanceBy(HOUR_MS);
  return phone;
}

test('sends no request without a purchase token', async () => {
  const phone = await startPhone();

  await expect(phone.premium.listServers()).rejects.toMatchObject({ reason: 'notSubscribed' });

  expect(phone.requestPaths).toEqual([]);
});

test('lists the paid servers', async () => {
  const phone = await startPhoneWithPurchase();

  const servers = await phone.waitForResult(phone.premium.listServers());

  expect(servers).toContainEqual(expect.objectContaining({ id: 'de-fra-1', city: 'Frankfurt' }));
});

test('keeps the status when the operator is unreachable', async () => {
  const phone = await startPhoneWithPurchase();
  phone.operator.behavior.isReachable = false;

  const request = phone.waitForResult(phone.premium.listServers());

  await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
  expect(phone.subscription.status).toBe('active');
});

test('expires the subscription after a 403', async () => {
  const phone = await startPhoneWithPurchase();
  phone.operator.behavior.isRevoked = true;

  const request = phone.waitForResult(phone.premium.listServers());

  await expect(request).rejects.toMatchObject({ reason: 'notSubscribed' });
  expect(phone.subscription.status).toBe('expired');
});

describe('after a 401', () => {
  test('verifies the purchase token and repeats the request', async () => {
    const phone = await startPhoneWithOutdatedEntitlement();

    await phone.waitForResult(phone.premium.listServers());

    expect(phone.requestPaths).toEqual([SERVERS_PATH, VERIFY_PATH, SERVERS_PATH]);
  });

  test('concurrent requests share one verification', async () => {
    const phone = await startPhoneWithOutdatedEntitlement();

    await phone.waitForResult(
      Promise.all([phone.premium.listServers(), phone.premium.listServers()]),
    );

    expect(phone.requestPaths.filter((path) => path === VERIFY_PATH)).toHaveLength(1);
  });

  test.each([
    { verifyFailure: 'forbidden', expectedReason: 'notSubscribed', expectedStatus: 'expired' },
    { verifyFailure: 'unauthorized', expectedReason: 'notSubscribed', expectedStatus: 'expired' },
    { verifyFailure: 'unreachable', expectedReason: 'unreachable', expectedStatus: 'active' },
  ] as const)(
    'a verification that is $verifyFailure leaves status $expectedStatus',
    async ({ verifyFailure, expectedReason, expectedStatus }) => {
      const phone = await startPhoneWithOutdatedEntitlement();
      jest
        .spyOn(phone.operatorApi, 'verifySubscription')
        .mockResolvedValue({ ok: false, reason: verifyFailure });

      const request = phone.waitForResult(phone.premium.listServers());

      await expect(request).rejects.toMatchObject({ reason: expectedReason });
      expect(phone.subscription.status).toBe(expectedStatus);
    },
  );

  test('a second 401 ends the attempt as unreachable', async () => {
    const phone = await startPhoneWithPurchase();
    const listServers = jest
      .spyOn(phone.operatorApi, 'listServers')
      .mockResolvedValue({ ok: false, reason: 'unauthorized' });

    const request = phone.waitForResult(phone.premium.listServers());

    await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
    expect(listServers).toHaveBeenCalledTimes(2);
  });
});

describe('provisioning a peer', () => {
  test('sends only the device ID, the public key and the server ID', async () => {
    const phone = await startPhoneWithPurchase();

    const { publicKey } = await phone.waitForResult(phone.premium.provisionPeer('de-fra-1'));

    expect(JSON.parse(phone.operator.requests[0]!.body!)).toEqual({
      deviceId: phone.subscription.deviceId,
      publicKey,
      serverId: 'de-fra-1',
    });
  });

  test('reports an unknown server as unavailable', async () => {
    const phone = await startPhoneWithPurchase();

    const request = phone.waitForResult(phone.premium.provisionPeer('fr-par-1'));

    await expect(request).rejects.toMatchObject({ reason: 'serverUnavailable' });
  });

  test('uses a new key pair after a key conflict', async () => {
    const phone = await startPhoneWithPurchase();
    const provisionPeer = jest
      .spyOn(phone.operatorApi, 'provisionPeer')
      .mockResolvedValueOnce({ ok: false, reason: 'publicKeyInUse' });

    const { publicKey } = await phone.waitForResult(phone.premium.provisionPeer('de-fra-1'));

    const [firstKey, secondKey] = provisionPeer.mock.calls.map(([request]) => request.publicKey);
    expect(publicKey).toBe(secondKey);
    expect(publicKey).not.toBe(firstKey);
  });
});
