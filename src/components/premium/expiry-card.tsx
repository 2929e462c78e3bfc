import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-locale';
import { useRuntime } from '@/hooks/use-runtime';
import { useIsExpiring, useSubscription } from '@/hooks/use-subscription';
import { formatDate } from '@/i18n/format';
import { Notice } from '@/ui/notice';

/** The warning of a subscription's last three days. */
export function ExpiryCard(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { premium } = useRuntime();
  const expiresAt = useSubscription()?.expiresAt;
  if (!useIsExpiring() || !expiresAt) {
    return null;
  }

  const date = formatDate(expiresAt, locale, { month: 'long', day: 'numeric' });
  return (
    <Notice
      color="premium"
      icon={CalendarPlus}
      title={t('premium.expiry.title', { date })}
      message={t('premium.expiry.message')}
      actions={[{ label: t('premium.addTime.title'), onPress: () => router.navigate('/premium') }]}
      onDismiss={premium?.dismissExpiryWarning}
    />
  );
}
