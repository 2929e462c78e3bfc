import type { ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';

import type { Subscription } from './subscription';
import type { SubscriptionStore } from './subscription-store';
import type { SubscriptionVerifier } from './subscription-verifier';

/** Timers pause in deep sleep and overflow after 24 days, so a long wait rereads the wall clock. */
const MAX_EXPIRY_DELAY_MS = 5 * 60_000;
const BASE_RETRY_DELAY_MS = 3_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

interface Dependencies {
  clock: Clock;
  isInForeground: ReadonlyStore<boolean>;
}

/**
 * Verifies a subscription that is pending or whose `expiresAt` has passed, with backoff. The phone's
 * clock never ends a subscription by itself, because it may have been renewed. An expired
 * subscription causes no request: its owner is a free user again.
 */
export function startSubscriptionMonitor(
  { clock, isInForeground }: Dependencies,
  store: SubscriptionStore,
  verifier: SubscriptionVerifier,
): void {
  let checkCount = 0;
  let cancelTimer: (() => void) | undefined;

  function scheduleCheck(): void {
    cancelTimer?.();
    const remainingMs = getDueTimeMs(store.getState()) - clock.now();
    if (remainingMs <= 0) {
      const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** checkCount, MAX_RETRY_DELAY_MS);
      cancelTimer = clock.setTimer(runCheck, delayMs);
      return;
    }
    checkCount = 0;
    if (remainingMs !== Infinity) {
      cancelTimer = clock.setTimer(runCheck, Math.min(remainingMs, MAX_EXPIRY_DELAY_MS));
    }
  }

  async function verifyIfDue(): Promise<void> {
    await verifier.syncPurchaseToken();
    if (getDueTimeMs(store.getState()) <= clock.now()) {
      await verifier.verifyCurrentToken({ claimSlot: false });
    }
  }

  function runCheck(): void {
    checkCount += 1;
    verifyIfDue()
      .catch((error: unknown) => console.warn('Failed to read the subscription', error))
      .finally(scheduleCheck);
  }

  store.subscribe(scheduleCheck);
  store.statusRecord.readStatus.subscribe((status) => status === 'loaded' && runCheck());
  isInForeground.subscribe((hasResumed) => {
    if (hasResumed) {
      checkCount = 0;
      runCheck();
    }
  });
  runCheck();
}

function getDueTimeMs({ status, expiresAt }: Subscription): number {
  if (status === 'pending') {
    return 0;
  }
  return status === 'active' && expiresAt !== null ? Date.parse(expiresAt) : Infinity;
}
