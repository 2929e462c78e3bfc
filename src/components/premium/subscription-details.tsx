import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Checkout } from '@/hooks/use-checkout';
import { useLocale } from '@/hooks/use-locale';
import { useRuntime } from '@/hooks/use-runtime';
import { formatPrice } from '@/i18n/format';
import type { Subscription } from '@/premium/subscription';
import { LinkRow, Row, RowGroup } from '@/ui/row';
import { Text } from '@/ui/text';
import { spacing, useColors } from '@/ui/theme';
import { useWebPageOpener } from '@/ui/use-web-page-opener';

import { ActivationCodeRow } from './activation-code-row';
import { RemovePremiumCard } from './remove-premium-card';

interface SubscriptionDetailsProps {
  subscription: Subscription;
  checkout: Checkout;
}

export function SubscriptionDetails({
  subscription: { status, refusal, purchaseToken, devices },
  checkout,
}: SubscriptionDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { helpUrl } = useRuntime().services.config;
  const openPage = useWebPageOpener();
  const isActive = status === 'active';
  const needsSupport = refusal === 'revoked' || refusal === 'refused';

  return (
    <View style={styles.details}>
      <RowGroup>
        {purchaseToken !== null && <ActivationCodeRow purchaseToken={purchaseToken} />}
        {devices && (isActive || refusal === 'replaced') && (
          <Row
            icon={Smartphone}
            title={t('premium.devices.title', { used: devices.count, limit: devices.limit })}
            description={t('premium.devices.description')}
          />
        )}
        {isActive && <AddTimeRow {...checkout} />}
        {needsSupport && helpUrl !== null && (
          <LinkRow
            isExternal
            icon={LifeBuoy}
            title={t('premium.getHelp')}
            onPress={() => openPage(helpUrl)}
          />
        )}
      </RowGroup>
      {!needsSupport && (
        <Text variant="caption" color="textTertiary" style={styles.advice}>
          {t('activationCode.keepSafe')}
        </Text>
      )}
      <RemovePremiumCard />
    </View>
  );
}

function AddTimeRow({ plan, isAvailable, progressLabel, startCheckout }: Checkout): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useColors();
  const rowProps = { icon: CalendarPlus, title: t('premium.addTime.title') };
  if (progressLabel !== null || !plan) {
    return (
      <Row
        {...rowProps}
        aria-busy
        description={progressLabel ?? t('premium.plan.loading')}
        accessory={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
    );
  }

  const price = formatPrice(plan.price, plan.currency, locale);
  const description = t(`premium.addTime.${plan.period}`, { price });
  return isAvailable ? (
    <LinkRow {...rowProps} description={description} onPress={startCheckout} />
  ) : (
    <Row {...rowProps} description={description} note={t('premium.checkoutBlocked')} />
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  advice: { paddingHorizontal: spacing.xxs },
});
