import type { PremiumConfig } from '@/config/app-config';
import type { Billing, Plan } from '@/premium/billing';
import { createCheckoutBilling } from '@/premium/checkout-billing';
import type { KeyValueStorage } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { fakeRandomSource } from './fake-random-source';
import type { StubOperator } from './stub-operator';
import { TEST_PURCHASE_TOKENS } from '../operator/test-purchase-tokens';

/** The test token that the checkout returns, or `cancelled` for a buyer who leaves it. */
export type CheckoutOutcome = keyof typeof TEST_PURCHASE_TOKENS | 'cancelled';

interface BillingBehavior {
  outcome: CheckoutOutcome;
  planDelayMs: number;
  canLoadPlan: boolean;
  checkoutDelayMs: number;
}

const DEFAULT_BEHAVIOR: BillingBehavior = {
  outcome: 'active',
  planDelayMs: 200,
  canLoadPlan: true,
  checkoutDelayMs: 900,
};

/** The production billing behind a simulated checkout page that sells the test purchase tokens. */
export class FakeBilling implements Billing {
  behavior: BillingBehavior = { ...DEFAULT_BEHAVIOR };
  private readonly billing: Billing;
  private cancelCheckout: (() => void) | null = null;

  constructor(
    config: PremiumConfig,
    private readonly clock: Clock,
    tokenStorage: KeyValueStorage,
    private readonly operator: StubOperator,
  ) {
    this.billing = createCheckoutBilling({
      config,
      secureStorage: tokenStorage,
      random: fakeRandomSource,
      browser: {
        openCheckout: (url, returnUrl) => this.simulateCheckout(url, returnUrl),
        getLatestLink: () => null,
      },
    });
  }

  /** Also closes an open checkout and removes the purchase. */
  async reset(): Promise<void> {
    this.cancelCheckout?.();
    this.behavior = { ...DEFAULT_BEHAVIOR };
    await this.deletePurchaseToken();
  }

  async getPlan(): Promise<Plan> {
    await sleep(this.clock, this.behavior.planDelayMs);
    if (!this.behavior.canLoadPlan) {
      throw new Error('Cannot load the plan: behavior.canLoadPlan is false');
    }
    return this.billing.getPlan();
  }

  purchase(renewalReference?: string): Promise<string | null> {
    return this.billing.purchase(renewalReference);
  }

  restore(activationCode?: string): Promise<string | null> {
    return this.billing.restore(activationCode);
  }

  currentPurchaseToken(): Promise<string | null> {
    return this.billing.currentPurchaseToken();
  }

  deletePurchaseToken(): Promise<void> {
    return this.billing.deletePurchaseToken();
  }

  private async simulateCheckout(url: string, returnUrl: string): Promise<string | null> {
    const outcome = await new Promise<CheckoutOutcome>((resolve) => {
      this.clock.setTimer(() => resolve(this.behavior.outcome), this.behavior.checkoutDelayMs);
      this.cancelCheckout = () => resolve('cancelled');
    });
    if (outcome === 'cancelled') {
      return null;
    }
    const { searchParams } = new URL(url);
    const returnLink = `${returnUrl}?state=${searchParams.get('state')}`;
    const isRenewed =
      outcome === 'active' &&
      this.operator.extendSubscription(searchParams.get('renewalReference'));
    return isRenewed ? returnLink : `${returnLink}&purchaseToken=${TEST_PURCHASE_TOKENS[outcome]}`;
  }
}
