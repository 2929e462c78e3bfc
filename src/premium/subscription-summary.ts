import type { TFunction } from 'i18next';

import { formatDate } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

import { describeLostAccess } from './lost-access';
import { getRemainingTime, type Subscription } from './subscription';

export interface SubscriptionSummary {
  title: string;
  message: string;
}

export function summarizeSubscription(
  subscription: Subscription,
  nowMs: number,
  locale: Locale,
  t: TFunction,
): SubscriptionSummary {
  if (subscription.status === 'none') {
    return { title: t('premium.hero.none.title'), message: t('premium.hero.none.message') };
  }
  if (subscription.status !== 'active') {
    return describeLostAccess(subscription, t);
  }

  const remainingTime = getRemainingTime(subscription, nowMs);
  if (remainingTime.type === 'unknown') {
    return { title: t('premium.hero.active.title'), message: t('premium.hero.active.message') };
  }
  const date = formatDate(remainingTime.expiresAt, locale);
  if (remainingTime.type === 'unverified') {
    return {
      title: t('premium.remaining.unverified.title'),
      message: t('premium.remaining.unverified.message', { date }),
    };
  }
  const count = remainingTime.dayCount;
  return {
    title: count === 0 ? t('premium.remaining.lastDay') : t('premium.remaining.days', { count }),
    message: t('premium.remaining.until', { date }),
  };
}
