import { createCheckoutBilling, PURCHASE_TOKEN_KEY } from '@/premium/checkout-billing';

import { buildReturnLink, startPhone, startPhoneWithPurchase, type TestPhone } from './test-phone';
import { SAMPLE_CONFIG } from '../../../dev/fakes/sample-config';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';
import { fakeRandomSource } from '../../../dev/premium/fake-random-source';

const FOREIGN_LINK = `tern://premium?purchaseToken=${TEST_PURCHASE_TOKENS.active}&state=foreign`;

afterEach(() => jest.restoreAllMocks());

function leaveCheckout(phone: TestPhone) {
  phone.browser.openCheckout.mockResolvedValueOnce(null);
  return phone.waitForResult(phone.premium.purchase());
}

test('takes the plan from the build config', async () => {
  const phone = await startPhone();

  expect(await phone.premium.getPlan()).toEqual({ price: 3.99, currency: 'USD', period: 'month' });
});

test('adds the return URL and a state to the query of the checkout URL', async () => {
  const phone = await startPhone();
  const config = { ...SAMPLE_CONFIG.premium, checkoutUrl: 'https://tern.example/buy?plan=monthly' };

  await createCheckoutBilling({ ...phone, config, random: fakeRandomSource }).purchase();

  expect(phone.firstCheckoutUrl).toMatch(
    /^https:\/\/tern\.example\/buy\?plan=monthly&returnUrl=tern%3A%2F%2Fpremium&state=[\w-]{36}$/,
  );
});

test.each([
  { outcome: 'active', expectedStatus: 'active' },
  { outcome: 'pending', expectedStatus: 'pending' },
  { outcome: 'expired', expectedStatus: 'expired' },
  { outcome: 'refused', expectedStatus: 'expired' },
] as const)(
  'a purchase that is $outcome gives status $expectedStatus',
  async ({ outcome, expectedStatus }) => {
    const phone = await startPhone();

    const result = await phone.completePurchase(TEST_PURCHASE_TOKENS[outcome]);

    expect(result).toBe(outcome);
    expect(phone.subscription.status).toBe(expectedStatus);
  },
);

test('leaving the checkout sends nothing to the operator', async () => {
  const phone = await startPhone();

  expect(await leaveCheckout(phone)).toBe('cancelled');
  expect(phone.requestPaths).toEqual([]);
});

test('a double tap opens one checkout', async () => {
  const phone = await startPhone();

  await phone.waitForResult(Promise.all([phone.premium.purchase(), phone.premium.purchase()]));

  expect(phone.browser.openCheckout).toHaveBeenCalledTimes(1);
});

test('reports a phone with no browser', async () => {
  const phone = await startPhone();
  jest.spyOn(console, 'warn').mockImplementation();
  phone.browser.openCheckout.mockRejectedValue(new Error('No matching browser activity found'));

  expect(await phone.premium.purchase()).toBe('checkoutUnavailable');
});

describe('a paid token', () => {
  test('is saved before the operator has responded', async () => {
    const phone = await startPhone();

    void phone.premium.purchase();
    await phone.clock.advanceUntil(() => phone.requestPaths.length > 0);

    expect(await phone.secureStorage.getItem(PURCHASE_TOKEN_KEY)).toBe('TERNTESTACTIVE');
  });

  test('is pending while the operator is unreachable, to prevent a second payment', async () => {
    const phone = await startPhone();
    phone.operator.behavior.isReachable = false;

    await phone.completePurchase(TEST_PURCHASE_TOKENS.active);

    expect(phone.subscription.status).toBe('pending');
  });

  test('is saved by a retry after its first write failed', async () => {
    const phone = await startPhone();
    phone.browser.openCheckout.mockImplementationOnce(async (url) => {
      phone.failSecureStorage('setItem');
      return buildReturnLink(url);
    });
    expect(await phone.premium.purchase()).toBe('storageFailure');
    jest.mocked(phone.secureStorage.setItem).mockRestore();

    expect(await phone.waitForResult(phone.premium.restore())).toBe('active');
  });

  test('is not sold while secure storage cannot be written', async () => {
    const phone = await startPhone();
    phone.failSecureStorage('setItem');

    await phone.premium.purchase();

    expect(phone.browser.openCheckout).not.toHaveBeenCalled();
  });
});

describe('the return link', () => {
  test('counts when the browser session reports a dismissal first', async () => {
    const phone = await startPhone();
    phone.browser.openCheckout.mockImplementationOnce(async (url) => {
      phone.browser.getLatestLink.mockReturnValue(buildReturnLink(url));
      return null;
    });

    expect(await phone.waitForResult(phone.premium.purchase())).toBe('active');
  });

  test('counts when it starts a new process', async () => {
    const phone = await startPhone();
    phone.browser.openCheckout.mockReturnValueOnce(new Promise(() => {}));
    void phone.premium.purchase();
    await phone.clock.advanceBy(0);

    phone.browser.getLatestLink.mockReturnValue(buildReturnLink(phone.firstCheckoutUrl));
    await phone.launchApp();

    expect(phone.subscription.status).toBe('active');
  });

  test('renews an expired subscription when it arrives after the user has returned', async () => {
    const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS.expired);
    phone.browser.openCheckout.mockClear();
    await leaveCheckout(phone);

    phone.browser.getLatestLink.mockReturnValue(buildReturnLink(phone.firstCheckoutUrl));
    await phone.resumeApp();

    expect(phone.subscription.status).toBe('active');
  });

  test('counts when it comes from the first of two open checkouts', async () => {
    const phone = await startPhone();
    await leaveCheckout(phone);
    phone.browser.openCheckout.mockResolvedValueOnce(buildReturnLink(phone.firstCheckoutUrl));

    expect(await phone.waitForResult(phone.premium.purchase())).toBe('active');
  });

  test.each([
    ['a foreign state', () => FOREIGN_LINK],
    ['no state', () => `tern://premium?purchaseToken=${TEST_PURCHASE_TOKENS.active}`],
    ['no token', (url: string) => buildReturnLink(url, '')],
    ['an oversized token', (url: string) => buildReturnLink(url, 'A'.repeat(5_000))],
  ])('is ignored with %s', async (_description, buildLink) => {
    const phone = await startPhone();
    phone.browser.openCheckout.mockImplementationOnce(async (url) => buildLink(url));

    await phone.premium.purchase();

    expect(await phone.billing.currentPurchaseToken()).toBeNull();
  });

  test('is ignored when no checkout was started', async () => {
    const phone = await startPhone();
    phone.browser.getLatestLink.mockReturnValue(FOREIGN_LINK);

    await phone.launchApp();

    expect(await phone.billing.currentPurchaseToken()).toBeNull();
  });

  test('cannot replace the token with the state of a finished checkout', async () => {
    const phone = await startPhoneWithPurchase();
    const replayedLink = buildReturnLink(phone.firstCheckoutUrl, TEST_PURCHASE_TOKENS.refused);
    phone.browser.getLatestLink.mockReturnValue(replayedLink);

    await phone.resumeApp();

    expect(await phone.billing.currentPurchaseToken()).toBe('TERNTESTACTIVE');
  });
});
