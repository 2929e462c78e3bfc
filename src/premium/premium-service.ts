import type { OperatorApi } from '@/api/operator-api';
import { purchaseTokenSchema } from '@/api/operator-schemas';
import type { EventLog } from '@/diagnostics/event-log';
import { createLoggedOperatorApi } from '@/diagnostics/logged-operator-api';
import type {
  KeyValueStorage,
  ReadonlyStore,
  ReadStatus,
  StorageServices,
  StoredRecord,
} from '@/storage/persistent-store';

import type { Billing, Plan } from './billing';
import {
  BillingActionRunner,
  reportBillingError,
  type BillingActionResult,
  type BillingActionState,
} from './billing-actions';
import { createGatewayAccess } from './gateway-access';
import type { PremiumAccess } from './premium-access';
import { purchaseOrExtendSubscription } from './purchase';
import type { RandomSource } from './random-source';
import type { Subscription } from './subscription';
import { startSubscriptionMonitor } from './subscription-monitor';
import { createSubscriptionStore } from './subscription-store';
import { SubscriptionVerifier } from './subscription-verifier';

export interface PremiumServices {
  billing: Billing;
  operatorApi: OperatorApi;
  random: RandomSource;
}

/** The methods that resolve to a `BillingActionResult` never reject. */
export interface PremiumService extends PremiumAccess {
  store: ReadonlyStore<Subscription>;
  /** `store` says that there is no subscription until this is `loaded`. */
  readStatus: ReadonlyStore<ReadStatus>;
  records: StoredRecord[];
  /** The progress of the actions, which outlive the screen that starts them. */
  actionStore: ReadonlyStore<BillingActionState>;
  /** Call once. Never rejects, and waits for no request. */
  load(): Promise<void>;
  getPlan(): Promise<Plan>;
  /** Subscribes, or adds time to the subscription on this phone. */
  purchase(): Promise<BillingActionResult>;
  /** Verifies the stored token. Without one, it resolves to `none` and sends no request. */
  restore(): Promise<BillingActionResult>;
  /** Like `restore`, and replaces the least recently used phone if every slot is in use. */
  claimSlot(): Promise<BillingActionResult>;
  /** Aborting `signal` discards the code. */
  activate(activationCode: string, signal?: AbortSignal): Promise<BillingActionResult>;
  /** Deletes the code from this phone, and frees the phone's slot. */
  removeFromPhone(): Promise<BillingActionResult>;
  dismissExpiryWarning(): void;
}

interface Dependencies extends PremiumServices, StorageServices {
  secureStorage: KeyValueStorage;
  eventLog: EventLog;
  isInForeground: ReadonlyStore<boolean>;
}

export function createPremiumService(services: Dependencies): PremiumService {
  const operatorApi = createLoggedOperatorApi(services.operatorApi, services.eventLog);
  const dependencies = { ...services, operatorApi };
  const store = createSubscriptionStore(dependencies);
  const records = [store.statusRecord, store.tokenRecord];
  const verifier = new SubscriptionVerifier(dependencies, store);
  const actions = new BillingActionRunner();
  // A later response from the operator makes the last result obsolete.
  store.subscribe(() => actions.clearResult());

  async function activateCode(code: string, signal?: AbortSignal): Promise<BillingActionResult> {
    const purchaseToken = purchaseTokenSchema.safeParse(code).data;
    return purchaseToken ? verifier.activateToken(purchaseToken, signal) : 'malformedCode';
  }

  async function removeSubscription(): Promise<BillingActionResult> {
    return (await verifier.removeToken()) ? 'none' : 'slotNotReleased';
  }

  return {
    ...createGatewayAccess(dependencies, store, verifier),
    store,
    readStatus: store.statusRecord.readStatus,
    records,
    actionStore: actions.store,

    async load() {
      await Promise.all(records.map((record) => record.load()));
      startSubscriptionMonitor(dependencies, store, verifier);
    },

    getPlan: () => services.billing.getPlan(),
    purchase: () =>
      actions.runAction('purchase', () =>
        purchaseOrExtendSubscription(dependencies, store, verifier),
      ),
    restore: () =>
      actions.runAction('restore', () => verifier.verifyCurrentToken({ claimSlot: false })),
    claimSlot: () =>
      actions.runAction('claimSlot', () => verifier.verifyCurrentToken({ claimSlot: true })),
    activate: (code, signal) => activateCode(code, signal).catch(reportBillingError),
    removeFromPhone: () => actions.runAction('remove', removeSubscription),
    dismissExpiryWarning: () => store.update({ dismissedExpiresAt: store.getState().expiresAt }),
  };
}
