import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import type { BillingActionResult } from '@/premium/billing-actions';
import { Notice } from '@/ui/notice';
import { useWebPageOpener } from '@/ui/use-web-page-opener';

const FAILURE_RESULTS = [
  'unreachable',
  'storageFailure',
  'refused',
  'checkoutUnavailable',
] as const satisfies BillingActionResult[];

/** Says why the last purchase or restore failed. */
export function BillingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { premium, services } = useRuntime();
  const openPage = useWebPageOpener();
  const lastResult = useStore(premium.actionStore, (state) => state.lastResult);
  const failure = FAILURE_RESULTS.find((result) => result === lastResult);
  if (!failure) {
    return null;
  }

  // The purchase may have been paid already, so Retry never opens another checkout.
  const retryAction = { label: t('common.retry'), onPress: premium.restore };
  const actionsByFailure = {
    unreachable: [retryAction],
    storageFailure: [
      { label: t('premium.enterCode'), onPress: () => router.navigate('/activation-code') },
      retryAction,
    ],
    refused: [{ label: t('premium.getHelp'), onPress: () => openPage(services.config.helpUrl) }],
    checkoutUnavailable: [],
  };
  return (
    <Notice
      color={failure === 'unreachable' ? 'warning' : 'error'}
      title={t(`premium.errors.${failure}.title`)}
      message={t(`premium.errors.${failure}.message`)}
      actions={actionsByFailure[failure]}
    />
  );
}
