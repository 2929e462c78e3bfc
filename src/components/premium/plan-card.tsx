import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { formatDate, formatNumber } from '@/i18n/format';
import type { Plan } from '@/premium/billing';
import type { Subscription, SubscriptionStatus } from '@/premium/subscription';
import { Card } from '@/ui/card';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { sizes, spacing, useColors, type ColorName } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';

const STATUS_COLORS: Record<SubscriptionStatus, { border: ColorName; text: ColorName }> = {
  none: { border: 'accent', text: 'textTertiary' },
  expired: { border: 'accent', text: 'textTertiary' },
  pending: { border: 'divider', text: 'warning' },
  active: { border: 'divider', text: 'success' },
};

interface PlanCardProps {
  plan: Plan;
  subscription: Subscription;
}

export function PlanCard({
  plan,
  subscription: { status, expiresAt },
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useColors();
  const isLargeText = useLargeText();
  const borderColor = colors[STATUS_COLORS[status].border];
  const statusText = expiresAt
    ? t(status === 'active' ? 'premium.plan.activeUntil' : 'premium.plan.endedOn', {
        date: formatDate(expiresAt, locale),
      })
    : t(`premium.plan.${status}`);

  return (
    <Card accessible style={[styles.card, !isLargeText && styles.row, { borderColor }]}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{t(`premium.plan.${plan.period}`)}</Text>
        <Text variant="caption" color={STATUS_COLORS[status].text}>
          {statusText}
        </Text>
      </View>
      <Text variant="cardTitle">
        {formatNumber(plan.price, locale, { style: 'currency', currency: plan.currency })}
      </Text>
    </Card>
  );
}

export function PlanCardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Skeleton label={t('premium.plan.loading')}>
      <Card style={[styles.card, styles.row]}>
        <View style={[styles.texts, styles.skeletonLines]}>
          <SkeletonBlock width={72} height={14} />
          <SkeletonBlock width={104} height={10} />
        </View>
        <SkeletonBlock width={56} height={18} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.row,
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
  skeletonLines: { gap: spacing.xs },
});
