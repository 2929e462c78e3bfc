import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';

import { matchError } from './support/api-client';
import { ENTITLEMENT_SECRET, setUpOperator } from './support/operator-fixture';
import { revokeSubscription } from '../../server/repositories/subscriptions';

const operator = setUpOperator();

describe.each(['listServers', 'requestPeer'] as const)('%s', (requestName) => {
  test('returns 401 for a missing entitlement token', async () => {
    const api = await operator.startApi();
    const device = await api.createSubscriber();

    const response = await api[requestName]({ ...device, entitlementToken: '' });

    expect(response).toEqual(matchError(401, 'invalidEntitlementToken'));
  });

  test('returns 403 after revocation', async () => {
    const api = await operator.startApi();
    const device = await api.createSubscriber();
    await revokeSubscription(operator.database, device);

    expect(await api[requestName](device)).toEqual(matchError(403, 'subscriptionRevoked'));
  });

  test('returns 403 after the subscription has expired', async () => {
    const api = await operator.startApi();
    const device = await api.createSubscriber();
    await operator.expireSubscriptions();

    expect(await api[requestName](device)).toEqual(matchError(403, 'subscriptionInactive'));
  });
});

test('issues entitlement tokens that expire within 15 minutes', async () => {
  const api = await operator.startApi();

  const { entitlementToken } = await api.createSubscriber();

  expect(decodeJwt(entitlementToken).exp).toBeLessThanOrEqual(Date.now() / 1_000 + 15 * 60);
});

test.each([
  ['1 minute from now', 200],
  ['1 minute ago', 401],
])('responds to a token that expires %s with %i', async (expirationTime, expectedStatusCode) => {
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  const entitlementToken = await new SignJWT(decodeJwt(device.entitlementToken))
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expirationTime)
    .sign(Buffer.from(ENTITLEMENT_SECRET));

  expect((await api.listServers({ entitlementToken })).statusCode).toBe(expectedStatusCode);
});

test('returns 401 for a token signed with another secret', async () => {
  const api = await operator.startApi();
  const otherApi = await operator.startApi({ entitlementSecret: 'x'.repeat(32) });
  const device = await otherApi.createSubscriber();

  expect(await api.listServers(device)).toEqual(matchError(401, 'invalidEntitlementToken'));
});

test('returns 401 for an unsigned token', async () => {
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  const entitlementToken = new UnsecuredJWT(decodeJwt(device.entitlementToken)).encode();

  expect(await api.listServers({ entitlementToken })).toEqual(
    matchError(401, 'invalidEntitlementToken'),
  );
});

test('accepts a token that another instance issued', async () => {
  const device = await (await operator.startApi()).createSubscriber();
  const secondApi = await operator.startApi();

  expect((await secondApi.listServers(device)).statusCode).toBe(200);
});

test("returns 403 for a peer request with another device's token", async () => {
  const api = await operator.startApi();
  const { purchaseToken, entitlementToken } = await api.createSubscriber();
  const secondDevice = await api.registerDevice({ purchaseToken });

  const response = await api.requestPeer({ ...secondDevice, entitlementToken });

  expect(response).toEqual(matchError(403, 'deviceMismatch'));
});
