import { PURCHASE_TOKEN_KEY } from '@/premium/checkout-billing';

import { startPhone, startPhoneWithPurchase, type TestPhone } from './test-phone';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';
import { HOUR_MS } from '../support/test-runtime';

afterEach(() => jest.restoreAllMocks());

test('restoring with no stored token sends no request', async () => {
  const phone = await startPhone();

  expect(await phone.premium.restore()).toBe('none');
  expect(phone.requestPaths).toEqual([]);
});

test('restoring reactivates an expired subscription that the operator has extended', async () => {
  const phone = await startPhone();
  phone.operator.behavior.expiresAtMs = phone.clock.now();
  expect(await phone.completePurchase(TEST_PURCHASE_TOKENS.active)).toBe('expired');

  phone.operator.behavior.expiresAtMs += HOUR_MS;

  expect(await phone.waitForResult(phone.premium.restore())).toBe('active');
});

test.each([
  'TERN-TEST-ACTIVE',
  'tern test active',
  ' TernTestActive\r\n',
  'TERN–TEST—ACTIVE',
  'TERN-TEST-ACTIVE.',
  '“TERN-TEST-ACTIVE”',
  'ＴＥＲＮ－ＴＥＳＴ－ＡＣＴＩＶＥ',
])('accepts the activation code typed as %j', async (activationCode) => {
  const phone = await startPhone();

  await phone.waitForResult(phone.premium.activate(activationCode));

  expect(phone.subscription).toMatchObject({ status: 'active', purchaseToken: 'TERNTESTACTIVE' });
});

test.each([
  ['empty', ' '],
  ['too short', 'AB-12'],
  ['only punctuation', '....-....-....'],
  ['oversized', 'A'.repeat(100_000)],
])('rejects a code that is %s without a request', async (_description, activationCode) => {
  const phone = await startPhone();

  expect(await phone.premium.activate(activationCode)).toBe('malformedCode');
  expect(phone.requestPaths).toEqual([]);
});

test('an activation survives a restart', async () => {
  const phone = await startPhone();
  await phone.waitForResult(phone.premium.activate(TEST_PURCHASE_TOKENS.active));

  await phone.launchApp();

  expect(phone.subscription.status).toBe('active');
});

test('a mistyped code leaves a free user with no token', async () => {
  const phone = await startPhone();

  expect(await phone.waitForResult(phone.premium.activate('TERN-TEST-ACTIVF'))).toBe('refused');

  expect(phone.subscription.status).toBe('none');
  expect(await phone.billing.currentPurchaseToken()).toBeNull();
});

test.each([
  { stored: 'active', typed: 'refused' },
  { stored: 'active', typed: 'expired' },
  { stored: 'active', typed: 'pending' },
  { stored: 'pending', typed: 'refused' },
  { stored: 'pending', typed: 'expired' },
] as const)(
  'a code that is $typed does not replace one that is $stored',
  async ({ stored, typed }) => {
    const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS[stored]);
    const expectedSubscription = phone.subscription;

    await phone.waitForResult(phone.premium.activate(TEST_PURCHASE_TOKENS[typed]));

    expect(phone.subscription).toEqual(expectedSubscription);
    expect(await phone.billing.currentPurchaseToken()).toBe(expectedSubscription.purchaseToken);
  },
);

test('a code that could not be verified does not replace the token', async () => {
  const phone = await startPhoneWithPurchase();
  phone.operator.behavior.isReachable = false;

  await phone.waitForResult(phone.premium.activate('TERN-TEST-ACTIVF'));

  expect(await phone.billing.currentPurchaseToken()).toBe('TERNTESTACTIVE');
});

test('an expired code does not replace a token that cannot be read', async () => {
  const phone = await startPhone();
  await phone.secureStorage.setItem(PURCHASE_TOKEN_KEY, 'TERNTESTACTIVE');
  phone.failSecureStorage('getItem');

  await phone.waitForResult(phone.premium.activate(TEST_PURCHASE_TOKENS.expired));

  expect(phone.secureStorage.values.get(PURCHASE_TOKEN_KEY)).toBe('TERNTESTACTIVE');
});

test('an active code recovers a phone whose secure values cannot be decrypted', async () => {
  const phone = await startPhone();
  const { values } = phone.secureStorage;
  values.set(PURCHASE_TOKEN_KEY, 'undecryptable').set('tern.checkoutState', 'undecryptable');
  jest.spyOn(phone.secureStorage, 'getItem').mockImplementation(async (key) => {
    if (values.get(key) === 'undecryptable') {
      throw new Error(`Could not decrypt ${key}`);
    }
    return values.get(key) ?? null;
  });

  await phone.waitForResult(phone.premium.activate(TEST_PURCHASE_TOKENS.active));

  expect(await phone.billing.currentPurchaseToken()).toBe('TERNTESTACTIVE');
});

test('a late refusal of the previous token does not undo an activation', async () => {
  const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS.refused);
  jest.spyOn(phone.operatorApi, 'verifySubscription').mockImplementationOnce(async () => {
    await phone.waitForResult(phone.premium.activate(TEST_PURCHASE_TOKENS.active));
    return { ok: false, reason: 'purchaseTokenRefused' };
  });

  await phone.premium.restore();

  expect(phone.subscription.status).toBe('active');
});

describe('a code that is discarded during its request', () => {
  async function discardActivation(phone: TestPhone) {
    const abortController = new AbortController();
    const activation = phone.premium.activate(TEST_PURCHASE_TOKENS.active, abortController.signal);
    await phone.clock.advanceUntil(() => phone.requestPaths.length > 0);
    abortController.abort();
    await phone.waitForResult(activation);
  }

  test('is not saved', async () => {
    const phone = await startPhone();

    await discardActivation(phone);

    expect(phone.subscription.status).toBe('none');
    expect(await phone.billing.currentPurchaseToken()).toBeNull();
  });

  test.each([2, 5])("leaves the code's %i phones as they were", async (deviceCount) => {
    const phone = await startPhone();
    phone.operator.addDevices(deviceCount);
    const expectedDeviceIds = phone.operator.deviceIds;

    await discardActivation(phone);

    expect(phone.operator.deviceIds).toEqual(expectedDeviceIds);
  });
});
