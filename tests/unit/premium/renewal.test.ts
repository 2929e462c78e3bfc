import { startPhoneWithPurchase, type TestPhone } from './test-phone';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';

/** Pays in a checkout whose webhook reaches the operator `webhookDelayMs` after the redirect. */
function renewSubscription(phone: TestPhone, webhookDelayMs = 0) {
  phone.browser.openCheckout.mockClear().mockImplementationOnce(async (url) => {
    const { searchParams } = new URL(url);
    const reference = searchParams.get('renewalReference');
    phone.clock.setTimer(() => phone.operator.extendSubscription(reference), webhookDelayMs);
    return `tern://premium?state=${searchParams.get('state')}`;
  });
  return phone.waitForResult(phone.premium.purchase());
}

/** Release 1.0.0 stored no `renewalReference`. */
async function startPhoneWithoutReference() {
  const phone = await startPhoneWithPurchase();
  const { deviceId, status, expiresAt } = phone.subscription;
  const record = { version: 1, data: { deviceId, status, expiresAt } };
  await phone.storage.setItem('tern.subscription', JSON.stringify(record));
  await phone.launchApp();
  return phone;
}

test.each(['active', 'expired', 'pending'] as const)(
  'paying for a subscription that is %s keeps its code',
  async (status) => {
    const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS[status]);
    const { purchaseToken } = phone.subscription;

    await renewSubscription(phone);

    expect(phone.subscription).toMatchObject({ status: 'active', purchaseToken });
  },
);

test('the checkout URL does not carry the code', async () => {
  const phone = await startPhoneWithPurchase();

  await renewSubscription(phone);

  expect([...new URL(phone.firstCheckoutUrl).searchParams.keys()]).toEqual([
    'returnUrl',
    'state',
    'renewalReference',
  ]);
  expect(phone.firstCheckoutUrl).not.toContain(phone.subscription.purchaseToken);
});

test('waits for a webhook that arrives after the redirect', async () => {
  const phone = await startPhoneWithPurchase();

  expect(await renewSubscription(phone, 5_000)).toBe('active');
  expect(phone.subscription.expiresAt).toBe('2027-03-02T00:00:00.000Z');
});

test('reports a payment that the operator has not confirmed', async () => {
  const phone = await startPhoneWithPurchase();

  expect(await renewSubscription(phone, 60_000)).toBe('renewalPending');
});

test('finds a payment whose browser tab was closed before the redirect', async () => {
  const phone = await startPhoneWithPurchase(TEST_PURCHASE_TOKENS.expired);
  phone.browser.openCheckout.mockImplementationOnce(async () => {
    phone.operator.extendSubscription(phone.subscription.renewalReference);
    return null;
  });

  await phone.waitForResult(phone.premium.purchase());

  expect(phone.subscription.status).toBe('active');
});

describe('with no stored renewal reference', () => {
  test('requests it before the checkout', async () => {
    const phone = await startPhoneWithoutReference();

    await renewSubscription(phone);

    expect(phone.subscription.expiresAt).toBe('2027-03-02T00:00:00.000Z');
  });

  test('opens no checkout while the operator is unreachable', async () => {
    const phone = await startPhoneWithoutReference();
    phone.operator.behavior.isReachable = false;

    expect(await renewSubscription(phone)).toBe('unreachable');
    expect(phone.browser.openCheckout).not.toHaveBeenCalled();
  });
});
