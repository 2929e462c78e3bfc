import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Checkout } from '@/hooks/use-checkout';
import { useRuntime } from '@/hooks/use-runtime';
import { useIsExpiring } from '@/hooks/use-subscription';
import {
  getSubscriptionPhase,
  type Subscription,
  type SubscriptionPhase,
} from '@/premium/subscription';
import { spacing } from '@/ui/theme';

import { CheckoutBlockedNotice } from './checkout-blocked-notice';
import { PlanCard, PlanCardSkeleton } from './plan-card';
import { PremiumActions } from './premium-actions';

const OFFER_PHASES: SubscriptionPhase[] = ['none', 'pending', 'expired', 'revoked'];

interface PremiumControlsProps {
  subscription: Subscription;
  checkout: Checkout;
}

/** The plan, where it is on offer, and the buttons. */
export function PremiumControls({ subscription, checkout }: PremiumControlsProps): ReactElement {
  const { connection } = useRuntime();
  const isTrafficBlocked = useStore(connection.store, (state) => state.isTrafficBlocked);
  const isExpiring = useIsExpiring();
  const phase = getSubscriptionPhase(subscription);
  const isOnOffer = OFFER_PHASES.includes(phase);
  const { plan } = checkout;

  return (
    <>
      {isOnOffer && isTrafficBlocked && <CheckoutBlockedNotice />}
      {isOnOffer &&
        (plan ? <PlanCard plan={plan} subscription={subscription} /> : <PlanCardSkeleton />)}
      <View style={styles.buttons}>
        <PremiumActions phase={isExpiring ? 'expiring' : phase} checkout={checkout} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xxs },
});
