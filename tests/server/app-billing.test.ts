// The app's production billing and operator client, against a checkout page and the real API.
import { webcrypto } from 'node:crypto';

import { create } from 'axios';
import { createStore } from 'zustand/vanilla';

import { createOperatorApi } from '@/api/operator-api';
import { createEventLog } from '@/diagnostics/event-log';
import { createCheckoutBilling, type CheckoutBrowser } from '@/premium/checkout-billing';
import { createPremiumService, type PremiumService } from '@/premium/premium-service';

import { PAID_PERIOD, startCheckoutPage } from './support/checkout-page';
import { setUpOperator } from './support/operator-fixture';
import { FakeHttpTransport } from '../../dev/fakes/fake-http-transport';
import { MemoryStorage } from '../../dev/fakes/memory-storage';
import { SAMPLE_CONFIG } from '../../dev/fakes/sample-config';
import { revokeSubscription } from '../../server/repositories/subscriptions';
import { ManualClock } from '../unit/support/manual-clock';

const DAY_MS = 24 * 60 * 60_000;

const operator = setUpOperator();

const browser: CheckoutBrowser = {
  openCheckout: async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location'),
  getLatestLink: () => null,
};

async function startOperator() {
  const apiUrl = await (await operator.startApi()).listenOnLoopback();
  const checkoutPage = await startCheckoutPage(operator.database);
  operator.cleanups.push(checkoutPage.close);

  async function startPhone() {
    const services = {
      config: { ...SAMPLE_CONFIG.premium, checkoutUrl: checkoutPage.checkoutUrl },
      browser,
      clock: new ManualClock(),
      storage: new MemoryStorage(),
      secureStorage: new MemoryStorage(),
      random: webcrypto,
      isInForeground: createStore(() => true),
    };
    const premium = createPremiumService({
      ...services,
      billing: createCheckoutBilling(services),
      operatorApi: createOperatorApi(create({ proxy: false }), apiUrl, new FakeHttpTransport()),
      eventLog: createEventLog(services),
    });
    await premium.load();
    return premium;
  }

  /** Another phone on which `owner`'s code is entered. */
  async function shareCode(owner: PremiumService) {
    const phone = await startPhone();
    await phone.activate(owner.store.getState().purchaseToken!);
    return phone;
  }

  return { checkoutPage, phone: await startPhone(), shareCode };
}

async function startWithPurchase() {
  const context = await startOperator();
  await context.phone.purchase();
  return context;
}

function getPaidPeriodCount({ store }: PremiumService) {
  const remainingMs = Date.parse(store.getState().expiresAt!) - Date.now();
  return Math.round(remainingMs / DAY_MS) / PAID_PERIOD.days;
}

test('a purchase turns Premium on for one period', async () => {
  const { phone } = await startOperator();

  expect(await phone.purchase()).toBe('active');
  expect(getPaidPeriodCount(phone)).toBe(1);
});

test('a payment that settles later is pending until its webhook', async () => {
  const { phone, checkoutPage } = await startOperator();
  checkoutPage.behavior.settlesImmediately = false;
  expect(await phone.purchase()).toBe('pending');

  await checkoutPage.deliverWebhooks();

  expect(await phone.restore()).toBe('active');
});

test('a renewal adds a period for every phone with the code', async () => {
  const { phone, shareCode } = await startWithPurchase();
  const otherPhone = await shareCode(phone);

  await phone.purchase();
  await otherPhone.restore();

  expect([phone, otherPhone].map(getPaidPeriodCount)).toEqual([2, 2]);
});

test('a renewal after the expiry keeps the code', async () => {
  const { phone } = await startWithPurchase();
  const { purchaseToken } = phone.store.getState();
  await operator.expireSubscriptions();
  expect(await phone.restore()).toBe('expired');

  await phone.purchase();

  expect(phone.store.getState()).toMatchObject({ status: 'active', purchaseToken });
});

test('repeated webhooks of a purchase and a renewal add no time', async () => {
  const { phone, checkoutPage } = await startWithPurchase();
  await phone.purchase();

  await checkoutPage.deliverWebhooks();
  await phone.restore();

  expect(getPaidPeriodCount(phone)).toBe(2);
});

test('a revoked subscription is followed by a new one', async () => {
  const { phone } = await startWithPurchase();
  const purchaseToken = phone.store.getState().purchaseToken!;
  await revokeSubscription(operator.database, { purchaseToken });
  expect(await phone.restore()).toBe('revoked');

  expect(await phone.purchase()).toBe('active');
  expect(phone.store.getState().purchaseToken).not.toBe(purchaseToken);
});

test('a sixth phone replaces the least recently used one', async () => {
  const { phone, shareCode } = await startWithPurchase();

  for (let index = 0; index < 5; index += 1) {
    await shareCode(phone);
  }

  expect(await phone.restore()).toBe('replaced');
});

test('removing Premium from a phone frees its slot', async () => {
  const { phone, shareCode } = await startWithPurchase();
  const otherPhone = await shareCode(phone);
  expect(otherPhone.store.getState().devices).toEqual({ count: 2, limit: 5 });

  await phone.removeFromPhone();
  await otherPhone.restore();

  expect(otherPhone.store.getState().devices).toEqual({ count: 1, limit: 5 });
});
