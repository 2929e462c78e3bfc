import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import type { Billing } from './billing';
import type { BillingActionResult } from './billing-actions';
import { isRequestFailure } from './request-failure';
import type { SubscriptionStore } from './subscription-store';
import type { SubscriptionVerifier } from './subscription-verifier';

/** The payment's webhook can reach the operator later than the return link reaches the app. */
const RENEWAL_CHECK_DELAYS_MS = [2_000, 4_000, 8_000];

interface Dependencies {
  billing: Billing;
  clock: Clock;
}

/** Extends the subscription on this phone, or buys a new one if there is none to extend. */
export async function purchaseOrExtendSubscription(
  { billing, clock }: Dependencies,
  store: SubscriptionStore,
  verifier: SubscriptionVerifier,
): Promise<BillingActionResult> {
  await verifier.syncPurchaseToken();
  if (store.getState().renewalReference === null) {
    // A payment without the reference would replace a stored code with a second subscription.
    const result = await verifier.verifyCurrentToken({ claimSlot: false });
    if (isRequestFailure(result)) {
      return result;
    }
  }

  const { renewalReference, purchaseToken, expiresAt } = store.getState();
  const paidToken = await billing.purchase(renewalReference ?? undefined);
  if (paidToken === null) {
    // The user may have paid, and closed the browser before its redirect.
    await verifier.verifyCurrentToken({ claimSlot: false });
    return 'cancelled';
  }

  const isRenewalPending = (): boolean =>
    paidToken === purchaseToken && store.getState().expiresAt === expiresAt;
  let result = await verifier.verifyCurrentToken({ claimSlot: true });
  for (const delayMs of RENEWAL_CHECK_DELAYS_MS) {
    if (isRenewalPending()) {
      await sleep(clock, delayMs);
      result = await verifier.verifyCurrentToken({ claimSlot: true });
    }
  }
  return isRenewalPending() && !isRequestFailure(result) ? 'renewalPending' : result;
}
