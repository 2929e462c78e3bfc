import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { getRemainingTime, type Subscription } from '@/premium/subscription';
import { summarizeSubscription, type SubscriptionSummary } from '@/premium/subscription-summary';
import type { ReadonlyStore } from '@/storage/persistent-store';

import { useLocale } from './use-locale';
import { useNow } from './use-now';
import { useRuntime } from './use-runtime';

const SUMMARY_INTERVAL_MS = 5_000;
const WARNING_INTERVAL_MS = 60_000;
const NO_SUBSCRIPTION_STORE = createStore(() => null);

/** Null in a build without Premium. */
export function useSubscription(): Subscription | null {
  const store: ReadonlyStore<Subscription | null> =
    useRuntime().premium?.store ?? NO_SUBSCRIPTION_STORE;
  return useStore(store);
}

export function useSubscriptionSummary(subscription: Subscription): SubscriptionSummary {
  const { t } = useTranslation();
  return summarizeSubscription(subscription, useNow(SUMMARY_INTERVAL_MS), useLocale(), t);
}

/** True in the last three days, until the user dismisses the warning. */
export function useIsExpiring(): boolean {
  const subscription = useSubscription();
  const nowMs = useNow(WARNING_INTERVAL_MS);
  if (subscription?.status !== 'active') {
    return false;
  }
  const remainingTime = getRemainingTime(subscription, nowMs);
  const isDismissed = subscription.dismissedExpiresAt === subscription.expiresAt;
  return remainingTime.type === 'known' && remainingTime.isExpiring && !isDismissed;
}
