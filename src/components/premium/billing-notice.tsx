import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePremium } from '@/hooks/use-premium';
import type { BillingActionResult } from '@/premium/billing-actions';
import { Notice } from '@/ui/notice';

const FAILURE_RESULTS = [
  'unreachable',
  'certificateInvalid',
  'rateLimited',
  'serverError',
  'renewalPending',
  'storageFailure',
  'checkoutUnavailable',
] as const satisfies BillingActionResult[];

/** Says why the last purchase or check failed. */
export function BillingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const premium = usePremium();
  const lastResult = useStore(premium.actionStore, (state) => state.lastResult);
  const failure = FAILURE_RESULTS.find((result) => result === lastResult);
  if (!failure) {
    return null;
  }

  const texts = {
    title: t(`premium.errors.${failure}.title`),
    message: t(`premium.errors.${failure}.message`),
  };
  // The purchase may have been paid already, so this never opens another checkout.
  const checkAction = { label: t('premium.checkAgain'), onPress: premium.restore };
  const codeAction = {
    label: t('premium.enterCode'),
    onPress: () => router.navigate('/activation-code'),
  };
  switch (failure) {
    case 'checkoutUnavailable':
      return <Notice {...texts} color="error" />;
    case 'storageFailure':
      return <Notice {...texts} color="error" actions={[codeAction, checkAction]} />;
    default:
      return <Notice {...texts} color="warning" actions={[checkAction]} />;
  }
}
