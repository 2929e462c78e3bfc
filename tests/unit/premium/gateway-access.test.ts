import { x25519 } from '@/premium/x25519';

import { SERVERS_PATH, startPhone, startPhoneWithPurchase, VERIFY_PATH } from './test-phone';
import { createErrorResponse } from '../../../dev/premium/stub-operator';
import { HOUR_MS } from '../support/test-runtime';

async function startPhoneWithRefusedEntitlement() {
  const phone = await startPhoneWithPurchase();
  const listServers = jest
    .spyOn(phone.operatorApi, 'listServers')
    .mockResolvedValueOnce({ ok: false, reason: 'invalidEntitlementToken' });
  return { phone, listServers };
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

test("keeps the status after a proxy's 403", async () => {
  const phone = await startPhoneWithPurchase();
  phone.operator.behavior.forcedResponse = {
    status: 403,
    data: { code: 'AccessDenied', message: 'x' },
  };

  expect(await phone.waitForResult(phone.premium.restore())).toBe('unreachable');
  expect(phone.subscription.status).toBe('active');
});

test('records why the API has refused a request', async () => {
  const phone = await startPhoneWithPurchase();
  phone.operator.behavior.isRevoked = true;

  const request = phone.waitForResult(phone.premium.listServers());

  await expect(request).rejects.toMatchObject({ reason: 'notSubscribed' });
  expect(phone.subscription).toMatchObject({ status: 'expired', refusal: 'revoked' });
});

test.each([
  { cause: 'networkError', behavior: { isReachable: false } },
  { cause: 'timeout', behavior: { responseDelayMs: Infinity } },
  { cause: 'overloaded', behavior: { forcedResponse: createErrorResponse(503, 'overloaded') } },
])('logs a failed request with cause $cause', async ({ cause, behavior }) => {
  const phone = await startPhoneWithPurchase();
  Object.assign(phone.operator.behavior, behavior);

  await phone.waitForResult(phone.premium.restore());

  expect(phone.eventLog.store.getState().entries.map(({ event }) => event)).toEqual([
    { type: 'failure', operation: 'operatorRequest', cause },
  ]);
});

describe('an outdated entitlement token', () => {
  test('is renewed before the request', async () => {
    const phone = await startPhoneWithPurchase();
    await phone.clock.advanceBy(HOUR_MS);

    await phone.waitForResult(phone.premium.listServers());

    expect(phone.requestPaths).toEqual([VERIFY_PATH, SERVERS_PATH]);
  });

  test('is renewed once for concurrent requests', async () => {
    const phone = await startPhoneWithPurchase();
    await phone.clock.advanceBy(HOUR_MS);

    await phone.waitForResult(
      Promise.all([phone.premium.listServers(), phone.premium.listServers()]),
    );

    expect(phone.requestPaths.filter((path) => path === VERIFY_PATH)).toHaveLength(1);
  });
});

describe('after a 401', () => {
  test('verifies the purchase token and repeats the request', async () => {
    const { phone } = await startPhoneWithRefusedEntitlement();

    await phone.waitForResult(phone.premium.listServers());

    expect(phone.requestPaths).toEqual([VERIFY_PATH, SERVERS_PATH]);
  });

  test.each([
    { code: 'purchaseTokenRefused', expectedReason: 'notSubscribed', expectedStatus: 'expired' },
    { code: 'networkError', expectedReason: 'unreachable', expectedStatus: 'active' },
    { code: 'tooManyRequests', expectedReason: 'rateLimited', expectedStatus: 'active' },
    { code: 'internalError', expectedReason: 'serverError', expectedStatus: 'active' },
  ] as const)(
    'a verification that fails with $code leaves status $expectedStatus',
    async ({ code, expectedReason, expectedStatus }) => {
      const { phone } = await startPhoneWithRefusedEntitlement();
      jest
        .spyOn(phone.operatorApi, 'verifySubscription')
        .mockResolvedValue({ ok: false, reason: code });

      const request = phone.waitForResult(phone.premium.listServers());

      await expect(request).rejects.toMatchObject({ reason: expectedReason });
      expect(phone.subscription.status).toBe(expectedStatus);
    },
  );

  test('a second 401 ends the attempt', async () => {
    const { phone, listServers } = await startPhoneWithRefusedEntitlement();
    listServers.mockResolvedValue({ ok: false, reason: 'invalidEntitlementToken' });

    const request = phone.waitForResult(phone.premium.listServers());

    await expect(request).rejects.toMatchObject({ reason: 'serverError' });
    expect(listServers).toHaveBeenCalledTimes(2);
  });
});

describe('provisioning a peer', () => {
  function derivePublicKey(privateKey: string | null) {
    return Buffer.from(x25519.getPublicKey(Buffer.from(privateKey!, 'base64'))).toString('base64');
  }

  test('sends only the device ID, the public key and the server ID', async () => {
    const phone = await startPhoneWithPurchase();

    await phone.waitForResult(phone.premium.provisionPeer('de-fra-1'));

    expect(JSON.parse(phone.operator.requests[0]!.body!)).toEqual({
      deviceId: phone.subscription.deviceId,
      publicKey: derivePublicKey(await phone.premium.getPrivateKey()),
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
    await phone.waitForResult(phone.premium.provisionPeer('de-fra-1'));
    const provisionPeer = jest
      .spyOn(phone.operatorApi, 'provisionPeer')
      .mockResolvedValueOnce({ ok: false, reason: 'publicKeyInUse' });

    await phone.waitForResult(phone.premium.provisionPeer('de-fra-1'));

    const [firstKey, secondKey] = provisionPeer.mock.calls.map(([request]) => request.publicKey);
    expect(derivePublicKey(await phone.premium.getPrivateKey())).toBe(secondKey);
    expect(secondKey).not.toBe(firstKey);
  });
});
