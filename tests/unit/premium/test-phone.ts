import { createStore } from 'zustand/vanilla';

import { createEventLog } from '@/diagnostics/event-log';
import { createCheckoutBilling, type CheckoutBrowser } from '@/premium/checkout-billing';
import { createPremiumService } from '@/premium/premium-service';

import { createFakeServices } from '../../../dev/fakes/fake-services';
import { MemoryStorage } from '../../../dev/fakes/memory-storage';
import { SAMPLE_CONFIG } from '../../../dev/fakes/sample-config';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';
import { ManualClock } from '../support/manual-clock';

export const VERIFY_PATH = '/v1/subscription/verify';
export const SERVERS_PATH = '/v1/servers';
/** Longer than one request to the stub operator, and shorter than the first retry. */
const SETTLE_DELAY_MS = 1_000;

/** The link that the checkout page at `checkoutUrl` sends back after a payment. */
export function buildReturnLink(
  checkoutUrl: string,
  purchaseToken: string = TEST_PURCHASE_TOKENS.active,
) {
  const state = new URL(checkoutUrl).searchParams.get('state');
  return `tern://premium?purchaseToken=${purchaseToken}&state=${state}`;
}

/** The production service and billing on a phone whose browser and storage the test controls. */
export class TestPhone {
  readonly clock = new ManualClock();
  readonly storage = new MemoryStorage();
  private readonly fakes = createFakeServices({ clock: this.clock, storage: this.storage });
  readonly operator = this.fakes.operator;
  readonly operatorApi = this.fakes.premiumServices.operatorApi;
  readonly eventLog = createEventLog(this.fakes);
  readonly secureStorage = this.fakes.secureStorage;
  readonly browser = {
    openCheckout: jest.fn(async (url: string): Promise<string | null> => buildReturnLink(url)),
    getLatestLink: jest.fn((): string | null => null),
  } satisfies CheckoutBrowser;
  private isInForeground = createStore(() => true);
  billing = this.createBilling();
  premium = this.createService();

  get subscription() {
    return this.premium.store.getState();
  }

  get requestPaths() {
    return this.operator.requests.map((request) => request.path);
  }

  get firstCheckoutUrl() {
    return this.browser.openCheckout.mock.calls[0]![0];
  }

  /** Starts a new process. Only the stored values of the previous one remain. */
  async launchApp() {
    this.clock.cancelAllTimers();
    this.isInForeground = createStore(() => true);
    this.billing = this.createBilling();
    this.premium = this.createService();
    await this.premium.load();
    await this.clock.advanceBy(SETTLE_DELAY_MS);
  }

  async resumeApp() {
    this.isInForeground.setState(false);
    this.isInForeground.setState(true);
    await this.clock.advanceBy(SETTLE_DELAY_MS);
  }

  /** Advances the clock until `promise` has settled. */
  async waitForResult<T>(promise: Promise<T>) {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.clock.advanceUntil(() => isSettled);
    return promise;
  }

  completePurchase(purchaseToken: string) {
    this.browser.openCheckout.mockImplementationOnce(async (url) =>
      buildReturnLink(url, purchaseToken),
    );
    return this.waitForResult(this.premium.purchase());
  }

  failSecureStorage(method: 'getItem' | 'setItem') {
    jest.spyOn(console, 'warn').mockImplementation();
    return jest.spyOn(this.secureStorage, method).mockRejectedValue(new Error('Keystore failure'));
  }

  private createBilling() {
    return createCheckoutBilling({
      ...this.fakes,
      ...this.fakes.premiumServices,
      config: SAMPLE_CONFIG.premium,
      browser: this.browser,
    });
  }

  private createService() {
    return createPremiumService({
      ...this.fakes,
      ...this.fakes.premiumServices,
      eventLog: this.eventLog,
      billing: this.billing,
      isInForeground: this.isInForeground,
    });
  }
}

export async function startPhone() {
  const phone = new TestPhone();
  await phone.launchApp();
  return phone;
}

/** A phone that has bought `purchaseToken`, with no request recorded yet. */
export async function startPhoneWithPurchase(purchaseToken: string = TEST_PURCHASE_TOKENS.active) {
  const phone = await startPhone();
  await phone.completePurchase(purchaseToken);
  phone.operator.requests.length = 0;
  return phone;
}
