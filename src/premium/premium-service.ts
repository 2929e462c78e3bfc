import type { OperatorApi } from '@/api/operator-api';
import { purchaseTokenSchema } from '@/api/operator-schemas';
import type { KeyValueStorage, ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';

import type { Billing, Plan } from './billing';
import {
  BillingActionRunner,
  reportBillingError,
  type BillingActionResult,
  type BillingActionState,
} from './billing-actions';
import { createGatewayAccess } from './gateway-access';
import type { PremiumAccess } from './premium-access';
import type { RandomSource } from './random-source';
import { createSubscriptionStore, type Subscription } from './subscription';
import { startSubscriptionMonitor } from './subscription-monitor';
import { SubscriptionVerifier } from './subscription-verifier';

export interface PremiumServices {
  billing: Billing;
  operatorApi: OperatorApi;
  secureStorage: KeyValueStorage;
  random: RandomSource;
}

export interface PremiumService extends PremiumAccess {
  store: ReadonlyStore<Subscription>;
  /** The progress of `purchase` and `restore`, which outlive the screen that starts them. */
  actionStore: ReadonlyStore<BillingActionState>;
  /** Call once. Never rejects, and waits for no request. */
  load(): Promise<void>;
  getPlan(): Promise<Plan>;
  /** `purchase`, `restore` and `activate` never reject. */
  purchase(): Promise<BillingActionResult>;
  /** Verifies the stored token. Without one, it resolves to `none` and sends no request. */
  restore(): Promise<BillingActionResult>;
  activate(activationCode: string): Promise<BillingActionResult>;
}

type Dependencies = PremiumServices & {
  storage: KeyValueStorage;
  clock: Clock;
  isInForeground: ReadonlyStore<boolean>;
};

export function createPremiumService(dependencies: Dependencies): PremiumService {
  const { billing } = dependencies;
  const store = createSubscriptionStore(dependencies);
  const verifier = new SubscriptionVerifier(dependencies, store);
  const actions = new BillingActionRunner();
  // A later response from the operator makes the last result obsolete.
  store.subscribe(() => actions.clearResult());

  async function purchaseSubscription(): Promise<BillingActionResult> {
    const purchaseToken = await billing.purchase();
    return purchaseToken === null ? 'cancelled' : verifier.verifyToken(purchaseToken);
  }

  async function restoreSubscription(): Promise<BillingActionResult> {
    return verifier.verifyToken(await billing.restore());
  }

  async function activateCode(activationCode: string): Promise<BillingActionResult> {
    const purchaseToken = purchaseTokenSchema.safeParse(activationCode);
    return purchaseToken.success ? verifier.activateToken(purchaseToken.data) : 'malformedCode';
  }

  return {
    ...createGatewayAccess(dependencies, store, verifier),
    store,
    actionStore: actions.store,

    async load() {
      await store.load();
      startSubscriptionMonitor(dependencies, store, verifier);
    },

    getPlan: () => billing.getPlan(),
    purchase: () => actions.runAction('purchase', purchaseSubscription),
    restore: () => actions.runAction('restore', restoreSubscription),
    activate: (activationCode) => activateCode(activationCode).catch(reportBillingError),
  };
}
