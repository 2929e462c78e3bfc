import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { formatDate, formatPrice } from '@/i18n/format';
import type { Plan } from '@/premium/billing';
import type { Subscription } from '@/premium/subscription';
import { Card } from '@/ui/card';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/theme';
import { useLargeText } from '@/ui/use-large-text';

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
  const isLargeText = useLargeText();
  const isPending = status === 'pending';
  const statusText = expiresAt
    ? t('premium.plan.endedOn', { date: formatDate(expiresAt, locale) })
    : t(isPending ? 'premium.plan.pending' : 'premium.plan.none');

  return (
    <Card accessible isSelected={!isPending} style={[styles.card, !isLargeText && styles.row]}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{t(`premium.plan.${plan.period}`)}</Text>
        <Text variant="caption" color={isPending ? 'warning' : 'textTertiary'}>
          {statusText}
        </Text>
      </View>
      <Text variant="cardTitle">{formatPrice(plan.price, plan.currency, locale)}</Text>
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
