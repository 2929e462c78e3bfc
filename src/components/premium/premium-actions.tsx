import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import type { BillingAction, BillingActionResult } from '@/premium/billing-actions';
import type { SubscriptionStatus } from '@/premium/subscription';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { spacing } from '@/ui/theme';

/** After these results of a restore, only an activation code can bring the subscription back. */
const CODE_NEEDED_RESULTS: BillingActionResult[] = ['none', 'expired', 'refused'];

interface PremiumActionsProps {
  status: SubscriptionStatus;
  canPurchase: boolean;
}

export function PremiumActions({ status, canPurchase }: PremiumActionsProps): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case 'active':
      return (
        <Button
          label={t('premium.chooseLocation')}
          onPress={() => router.dismissTo('/locations')}
        />
      );
    case 'pending':
      return <PendingActions canPurchase={canPurchase} />;
    case 'none':
    case 'expired':
      return <OfferActions status={status} canPurchase={canPurchase} />;
  }
}

function OfferActions({ status, canPurchase }: PremiumActionsProps): ReactElement {
  const { t } = useTranslation();
  const { premium } = useRuntime();
  const isPurchasing = useIsRunning('purchase');
  const restore = useMutation({ mutationFn: premium.restore });
  const subscribeLabel = t(status === 'expired' ? 'premium.subscribeAgain' : 'premium.subscribe');

  function restorePurchase(): void {
    // A callback of `mutate` does not run once the user has left the screen.
    restore.mutate(undefined, {
      onSuccess(result) {
        if (CODE_NEEDED_RESULTS.includes(result)) {
          openCodeEntry();
        }
      },
    });
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={isPurchasing ? t('premium.purchasing') : subscribeLabel}
        disabled={!canPurchase}
        isLoading={isPurchasing}
        onPress={premium.purchase}
      />
      <Button
        variant="text"
        label={t('premium.restore')}
        disabled={isPurchasing}
        isLoading={restore.isPending}
        onPress={restorePurchase}
      />
    </View>
  );
}

function PendingActions({ canPurchase }: { canPurchase: boolean }): ReactElement {
  const { t } = useTranslation();
  const { premium } = useRuntime();
  const isChecking = useIsRunning('restore');
  const isPurchasing = useIsRunning('purchase');
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function startNewPayment(): void {
    setIsDialogVisible(false);
    void premium.purchase();
  }

  return (
    <View style={styles.buttons}>
      <Button label={t('premium.checkAgain')} isLoading={isChecking} onPress={premium.restore} />
      <View style={styles.alternatives}>
        <Button variant="text" label={t('premium.enterCode')} onPress={openCodeEntry} />
        <Button
          variant="text"
          label={t('premium.payAgain.action')}
          disabled={!canPurchase}
          isLoading={isPurchasing}
          onPress={() => setIsDialogVisible(true)}
        />
        <ConfirmDialog
          isVisible={isDialogVisible}
          title={t('premium.payAgain.title')}
          message={t('premium.payAgain.message')}
          confirmLabel={t('premium.payAgain.confirm')}
          onConfirm={startNewPayment}
          onCancel={() => setIsDialogVisible(false)}
        />
      </View>
    </View>
  );
}

function useIsRunning(action: BillingAction): boolean {
  const { premium } = useRuntime();
  return useStore(premium.actionStore, (state) => state.runningActions.includes(action));
}

function openCodeEntry(): void {
  router.navigate('/activation-code');
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xxs },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
