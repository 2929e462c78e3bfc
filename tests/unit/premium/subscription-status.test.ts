import { startPhone, startPhoneWithPurchase, type TestPhone } from './test-phone';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';
import { HOUR_MS, MINUTE_MS } from '../support/test-runtime';

const DAY_MS = 24 * HOUR_MS;

afterEach(() => jest.restoreAllMocks());

function advancePastExpiry({ clock, subscription }: TestPhone) {
  return clock.advanceBy(Date.parse(subscription.expiresAt!) - clock.now() + 1_000);
}

describe('an active subscription', () => {
  test('is loaded after a restart with no request', async () => {
    const phone = await startPhoneWithPurchase();
    const expectedSubscription = phone.subscription;

    await phone.launchApp();

    expect(phone.subscription).toEqual(expectedSubscription);
    expect(phone.requestPaths).toEqual([]);
  });

  test('causes no request before expiresAt', async () => {
    const phone = await startPhoneWithPurchase();

    await phone.clock.advanceBy(29 * DAY_MS);

    expect(phone.requestPaths).toEqual([]);
  });

  test('sets no timer whose delay overflows a signed 32-bit integer', async () => {
    const phone = await startPhone();
    const setTimer = jest.spyOn(phone.clock, 'setTimer');

    await phone.completePurchase(TEST_PURCHASE_TOKENS.active);

    expect(Math.max(...setTimer.mock.calls.map(([, delayMs]) => delayMs))).toBeLessThan(2 ** 31);
  });

  test('expires when expiresAt passes', async () => {
    const phone = await startPhoneWithPurchase();

    await advancePastExpiry(phone);

    expect(phone.subscription).toMatchObject({ status: 'expired', entitlementToken: null });
  });

  test('expires on resume when the phone slept through expiresAt', async () => {
    const phone = await startPhoneWithPurchase();
    jest.spyOn(phone.clock, 'now').mockReturnValue(phone.operator.behavior.expiresAtMs + HOUR_MS);

    await phone.resumeApp();

    expect(phone.subscription.status).toBe('expired');
  });

  test('reports no expiry when it was renewed', async () => {
    const phone = await startPhoneWithPurchase();
    const expiryListener = jest.fn();
    phone.premium.subscribeToAccess(expiryListener);
    phone.operator.behavior.expiresAtMs += 30 * DAY_MS;

    await advancePastExpiry(phone);

    expect(expiryListener).not.toHaveBeenCalled();
    expect(phone.subscription.expiresAt).toBe('2027-03-02T00:00:00.000Z');
  });

  test('stays active past expiresAt while the operator is unreachable', async () => {
    const phone = await startPhoneWithPurchase();
    phone.operator.behavior.isReachable = false;

    await advancePastExpiry(phone);

    expect(phone.subscription.status).toBe('active');
  });

  test('expires once an unreachable operator responds again', async () => {
    const phone = await startPhoneWithPurchase();
    phone.operator.behavior.isReachable = false;
    await advancePastExpiry(phone);

    phone.operator.behavior.isReachable = true;
    await phone.clock.advanceBy(MINUTE_MS);

    expect(phone.subscription.status).toBe('expired');
  });

  test("is verified with backoff when the phone's clock is ahead of the operator's", async () => {
    const phone = await startPhone();
    const verifySubscription = jest
      .spyOn(phone.operatorApi, 'verifySubscription')
      .mockResolvedValue({
        ok: true,
        body: {
          status: 'active',
          expiresAt: '2026-01-01T00:00:00.000Z',
          entitlementToken: 'token',
          isDeviceReplaced: false,
          deviceCount: 1,
          deviceLimit: 5,
          renewalReference: 'reference',
        },
      });
    await phone.completePurchase(TEST_PURCHASE_TOKENS.active);
    verifySubscription.mockClear();

    await phone.clock.advanceBy(HOUR_MS);

    // The delay starts at 3 s and doubles, so the tenth check is at 3,069 s.
    expect(verifySubscription).toHaveBeenCalledTimes(10);
  });
});

describe('a pending subscription', () => {
  test('becomes active by itself once the payment is confirmed', async () => {
    const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS.pending);

    phone.operator.behavior.isPendingPaymentConfirmed = true;
    await phone.clock.advanceBy(5_000);

    expect(phone.subscription.status).toBe('active');
  });

  test('is checked hourly after the first hours', async () => {
    const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS.pending);
    await phone.clock.advanceBy(3 * HOUR_MS);
    phone.operator.requests.length = 0;

    await phone.clock.advanceBy(10 * HOUR_MS);

    expect(phone.requestPaths).toHaveLength(10);
  });

  test('is checked immediately on resume', async () => {
    const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS.pending);
    phone.operator.behavior.isPendingPaymentConfirmed = true;

    await phone.resumeApp();

    expect(phone.subscription.status).toBe('active');
  });
});

test.each([
  ['no subscription', () => startPhone()],
  ['an expired subscription', () => startPhoneWithPurchase(TEST_PURCHASE_TOKENS.expired)],
])('a phone with %s sends no request in the background', async (_description, createPhone) => {
  const phone = await createPhone();

  await phone.launchApp();
  await phone.resumeApp();
  await phone.clock.advanceBy(DAY_MS);

  expect(phone.requestPaths).toEqual([]);
});
