import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MapBackdrop } from '@/components/common/map-backdrop';
import { BillingNotice } from '@/components/premium/billing-notice';
import { PremiumBenefits } from '@/components/premium/premium-benefits';
import { PremiumControls } from '@/components/premium/premium-controls';
import { PremiumHero } from '@/components/premium/premium-hero';
import { SubscriptionDetails } from '@/components/premium/subscription-details';
import { useCheckout } from '@/hooks/use-checkout';
import { usePremium } from '@/hooks/use-premium';
import { playResultHaptic } from '@/native/haptics';
import { Screen } from '@/ui/screen';
import { spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';

/** The header, hero, benefits and purchase controls, with no space above the hero. */
const OFFER_HEIGHT = 750;
/** The fraction of the height beyond `OFFER_HEIGHT` that becomes the hero's top margin. */
const HERO_MARGIN_RATIO = 0.6;
/** On a phone, the globe's horizon runs behind the top of the emblem. */
const GLOBE_OFFSET = 36;
/** On a tablet, the globe fills the space above the hero. */
const MAX_GLOBE_TOP = 120;
const GLOBE_HEIGHT = 240;

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const premium = usePremium();
  const subscription = useStore(premium.store);
  // An unread subscription looks like none, and must not be offered a second one.
  const isLoaded = useStore(premium.readStatus) === 'loaded';
  const checkout = useCheckout();
  const { isCompact, heroMarginTop, globeTop, backdropHeight } = usePremiumLayout();

  // Runs before the first paint, which would otherwise offer a payment.
  useLayoutEffect(() => {
    void premium.restore();
    return premium.store.subscribe((current, previous) => {
      if (current.status === 'active' && previous.status !== 'active') {
        playResultHaptic();
      }
    });
  }, [premium]);

  const details =
    subscription.status === 'none' ? (
      <PremiumBenefits />
    ) : (
      <SubscriptionDetails subscription={subscription} checkout={checkout} />
    );
  const controls = isLoaded && (
    <View style={styles.controls}>
      <PremiumControls subscription={subscription} checkout={checkout} />
    </View>
  );

  return (
    <Screen
      variant="stack"
      title={t('premium.title')}
      backdrop={
        <View style={[styles.backdrop, { height: backdropHeight }]}>
          <MapBackdrop
            countryCode={null}
            color="premiumFill"
            focus={{ top: globeTop, height: GLOBE_HEIGHT }}
          />
        </View>
      }
      footer={!isCompact && controls}
    >
      <View style={{ marginTop: heroMarginTop }}>
        <PremiumHero subscription={subscription} />
      </View>
      <BillingNotice />
      {isCompact && controls}
      {details}
    </Screen>
  );
}

interface PremiumLayout {
  /** The content overflows, so the controls come before the details. */
  isCompact: boolean;
  heroMarginTop: number;
  globeTop: number;
  backdropHeight: number;
}

function usePremiumLayout(): PremiumLayout {
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const remainingHeight = useWindowDimensions().height - insets.top - insets.bottom - OFFER_HEIGHT;
  const isCompact = isLargeText || remainingHeight < 0;
  const heroMarginTop = isCompact ? 0 : remainingHeight * HERO_MARGIN_RATIO;
  return {
    isCompact,
    heroMarginTop,
    globeTop: insets.top + Math.min(heroMarginTop + GLOBE_OFFSET, MAX_GLOBE_TOP),
    backdropHeight: insets.top + heroMarginTop + GLOBE_OFFSET + GLOBE_HEIGHT,
  };
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: { gap: spacing.sm },
});
