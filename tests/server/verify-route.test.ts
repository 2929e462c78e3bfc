import { sql } from 'kysely';

import { verifyResponseSchema } from '@/api/operator-schemas';

import { matchError } from './support/api-client';
import { setUpOperator } from './support/operator-fixture';
import {
  extendSubscription,
  issueSubscription,
  revokeSubscription,
} from '../../server/repositories/subscriptions';

const operator = setUpOperator();

test('returns the expiry and an entitlement token for an active subscription', async () => {
  const api = await operator.startApi();
  const subscription = await issueSubscription(operator.database, {
    until: new Date('2099-01-01T00:00:00Z'),
  });

  const { statusCode, body } = await api.verifyPurchase(subscription);

  expect(statusCode).toBe(200);
  expect(verifyResponseSchema.strict().parse(body)).toEqual({
    status: 'active',
    expiresAt: '2099-01-01T00:00:00.000Z',
    entitlementToken: expect.any(String),
    isDeviceReplaced: false,
    deviceCount: 1,
    deviceLimit: 5,
    renewalReference: subscription.id,
  });
});

test('reports an expired subscription without an entitlement token', async () => {
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  await operator.expireSubscriptions();

  expect(await api.verifyPurchase(device)).toMatchObject({
    statusCode: 200,
    body: { status: 'expired', expiresAt: '2020-01-01T00:00:00.000Z', entitlementToken: null },
  });
});

test('reports an unpaid subscription as pending', async () => {
  const api = await operator.startApi();
  const subscription = await issueSubscription(operator.database, null);

  expect(await api.verifyPurchase(subscription)).toMatchObject({
    statusCode: 200,
    body: { status: 'pending', expiresAt: null, entitlementToken: null },
  });
});

test('reports a pending subscription as active once it is extended', async () => {
  const api = await operator.startApi();
  const subscription = await issueSubscription(operator.database, null);

  await extendSubscription(operator.database, subscription, { days: 30 });

  expect((await api.verifyPurchase(subscription)).body.status).toBe('active');
});

test('refuses an unknown purchase token', async () => {
  const api = await operator.startApi();

  const response = await api.verifyPurchase({ purchaseToken: 'UNKNOWN-TOKEN' });

  expect(response).toEqual(matchError(403, 'purchaseTokenRefused'));
});

test('distinguishes a revoked subscription from an unknown purchase token', async () => {
  const api = await operator.startApi();
  const device = await api.createSubscriber();
  await revokeSubscription(operator.database, device);

  expect(await api.verifyPurchase(device)).toEqual(matchError(403, 'subscriptionRevoked'));
});

test.each([
  '7k2m9qxd4htb',
  ' 7K2M 9QXD 4HTB\r\n',
  '7K2M–9QXD—4HTB',
  '7K2M-9QXD-4HTB.',
  '“7K2M-9QXD-4HTB”',
  '「7K2Mー9QXDー4HTB」。',
  '`7K2M_9QXD_4HTB`',
  '７Ｋ２Ｍ－９ＱＸＤ－４ＨＴＢ',
])('accepts the activation code typed as %j', async (purchaseToken) => {
  const api = await operator.startApi();
  await issueSubscription(operator.database, { days: 30 });
  await sql`update subscriptions set purchase_token_hash = sha256('7K2M9QXD4HTB')`.execute(
    operator.database,
  );

  expect((await api.verifyPurchase({ purchaseToken })).body.status).toBe('active');
});
