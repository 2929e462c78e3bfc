import { createHash } from 'node:crypto';

import { normalizePurchaseToken } from '@/api/operator-schemas';

import { setUpOperator } from './support/operator-fixture';
import { issueSubscription } from '../../server/repositories/subscriptions';

const PROXY_ADDRESS = '192.0.2.77';
const CLIENT_ADDRESS = '198.51.100.88';

const operator = setUpOperator();

/** Sends successful, rejected and failing requests. Returns the values that must not be recorded. */
async function exerciseApi() {
  await operator.startGateway();
  const proxy = await operator.startProxy();
  const api = await operator.startApi({ databaseUrl: proxy.url, trustedProxies: [PROXY_ADDRESS] });
  const device = await api.createSubscriber();
  const { purchaseToken, entitlementToken } = device;
  const client = {
    remoteAddress: PROXY_ADDRESS,
    headers: {
      authorization: `Bearer ${entitlementToken}`,
      'content-type': 'application/json',
      'x-forwarded-for': CLIENT_ADDRESS,
    },
  };

  const responses = [
    await api.verifyPurchase(device, client),
    await api.sendRequest({
      ...client,
      method: 'POST',
      url: '/v1/wireguard/peer',
      payload: device,
    }),
    await api.verifyPurchase(device, { ...client, payload: `{"purchaseToken":${purchaseToken}` }),
    await api.sendRequest({ ...client, url: `/${purchaseToken}?token=${entitlementToken}` }),
  ];
  proxy.refuseConnections();
  responses.push(await api.verifyPurchase(device, client));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 400, 404, 503]);

  return [
    PROXY_ADDRESS,
    CLIENT_ADDRESS,
    purchaseToken,
    normalizePurchaseToken(purchaseToken),
    entitlementToken,
  ];
}

test('logs failures without a client address or token', async () => {
  const sensitiveValues = await exerciseApi();

  const log = operator.logLines.join('');

  expect(log).toContain('/v1/subscription/verify');
  expect(sensitiveValues.filter((value) => log.includes(value))).toEqual([]);
});

test('stores devices without a client address or token', async () => {
  const sensitiveValues = await exerciseApi();

  const dump = await operator.dumpTables();

  expect(dump).toContain('100.80.0.2');
  expect(sensitiveValues.filter((value) => dump.includes(value))).toEqual([]);
});

test('stores the SHA-256 hash of a purchase token', async () => {
  const { purchaseToken } = await issueSubscription(operator.database, null);
  const expectedHash = createHash('sha256').update(purchaseToken.replaceAll('-', '')).digest();

  const rows = await operator.database
    .selectFrom('subscriptions')
    .select('purchase_token_hash')
    .execute();

  expect(rows).toEqual([{ purchase_token_hash: expectedHash }]);
});
