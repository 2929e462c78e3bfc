import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapBackdrop } from '@/components/common/map-backdrop';
import { ActivationCodeCard } from '@/components/premium/activation-code-card';
import { BillingNotice } from '@/components/premium/billing-notice';
import { CheckoutBlockedNotice } from '@/components/premium/checkout-blocked-notice';
import { PlanCard, PlanCardSkeleton } from '@/components/premium/plan-card';
import { PremiumActions } from '@/components/premium/premium-actions';
import { PremiumBenefits } from '@/components/premium/premium-benefits';
import { PremiumHero } from '@/components/premium/premium-hero';
import { useRuntime } from '@/hooks/use-runtime';
import { playResultHaptic } from '@/native/haptics';
import { Screen } from '@/ui/screen';
import { spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';

/** The header, hero, benefits and purchase controls, with no space above the hero. */
const OFFER_HEIGHT = 690;
/** The fraction of the height beyond `OFFER_HEIGHT` that becomes the hero's top margin. */
const HERO_MARGIN_RATIO = 0.6;
/** Keeps the globe's glow below the header. */
const MIN_GLOBE_OFFSET = 80;
const GLOBE_FOCUS_HEIGHT = 200;

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const { premium, connection } = useRuntime();
  // The kill switch blocks the browser too, and with it the checkout.
  const isTrafficBlocked = useStore(connection.store, (state) => state.isTrafficBlocked);
  const subscription = useStore(premium.store);
  const { status, expiresAt, purchaseToken } = subscription;
  const { isCompact, heroMarginTop, globeFocus } = usePremiumLayout();
  const { data: plan } = useQuery({
    queryKey: ['plan'],
    queryFn: premium.getPlan,
    gcTime: 0,
    throwOnError: true,
  });

  useEffect(() => {
    void premium.restore();
    return premium.store.subscribe((current, previous) => {
      if (current.status === 'active' && previous.status !== 'active') {
        playResultHaptic();
      }
    });
  }, [premium]);

  // A refused token has no end date. It may never have been active, so it is not shown as ended.
  const isRefused = status === 'expired' && expiresAt === null;
  const displayedStatus = isRefused ? 'none' : status;
  // The owner of a refused token needs the code to ask for help.
  const isCodeShown = purchaseToken !== null && (status !== 'expired' || isRefused);
  const details = isCodeShown ? (
    <ActivationCodeCard purchaseToken={purchaseToken} />
  ) : (
    <PremiumBenefits />
  );

  return (
    <Screen
      variant="stack"
      title={t('premium.title')}
      backdrop={
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <MapBackdrop countryCode={null} color="premiumFill" focus={globeFocus} />
        </View>
      }
    >
      <View style={{ marginTop: heroMarginTop }}>
        <PremiumHero status={displayedStatus} />
      </View>
      {!isCompact && details}
      <View style={[styles.controls, !isCompact && styles.bottomAligned]}>
        {isTrafficBlocked && status !== 'active' ? <CheckoutBlockedNotice /> : <BillingNotice />}
        {plan ? <PlanCard plan={plan} subscription={subscription} /> : <PlanCardSkeleton />}
        <PremiumActions
          status={displayedStatus}
          canPurchase={plan !== undefined && !isTrafficBlocked}
        />
      </View>
      {isCompact && details}
    </Screen>
  );
}

interface PremiumLayout {
  /** The content overflows, so the controls come before the details. */
  isCompact: boolean;
  heroMarginTop: number;
  globeFocus: { top: number; height: number };
}

function usePremiumLayout(): PremiumLayout {
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const remainingHeight = useWindowDimensions().height - insets.top - insets.bottom - OFFER_HEIGHT;
  const isCompact = isLargeText || remainingHeight < 0;
  const heroMarginTop = isCompact ? 0 : remainingHeight * HERO_MARGIN_RATIO;
  const top = insets.top + Math.max(heroMarginTop, MIN_GLOBE_OFFSET);
  return { isCompact, heroMarginTop, globeFocus: { top, height: GLOBE_FOCUS_HEIGHT } };
}

const styles = StyleSheet.create({
  // Dimmed, because the hero's text lies directly on the map.
  backdrop: { opacity: 0.75 },
  controls: { gap: spacing.sm },
  bottomAligned: { marginTop: 'auto' },
});
