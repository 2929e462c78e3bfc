import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Checkout } from '@/hooks/use-checkout';
import { useIsActionRunning, usePremium } from '@/hooks/use-premium';
import { useRuntime } from '@/hooks/use-runtime';
import type { SubscriptionPhase } from '@/premium/subscription';
import { FASTEST_PREMIUM } from '@/settings/location-selection';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { useSaveFailureToast } from '@/ui/toast';

interface PremiumActionsProps {
  phase: SubscriptionPhase | 'expiring';
  checkout: Checkout;
}

/** The main button and its alternative. */
export function PremiumActions({ phase, checkout }: PremiumActionsProps): ReactElement {
  const { t } = useTranslation();
  switch (phase) {
    case 'none':
    case 'revoked':
      return (
        <>
          <CheckoutButton label={t('premium.subscribe')} checkout={checkout} />
          <Button variant="text" label={t('premium.restore')} onPress={openCodeEntry} />
        </>
      );
    case 'pending':
      return <PendingActions checkout={checkout} />;
    case 'active':
      return (
        <>
          <ConnectButton variant="primary" />
          <Button
            variant="text"
            label={t('premium.chooseLocation')}
            onPress={() => router.dismissTo('/locations')}
          />
        </>
      );
    case 'expiring':
      return (
        <>
          <CheckoutButton label={t('premium.renew')} checkout={checkout} />
          <ConnectButton variant="text" />
        </>
      );
    case 'expired':
      return (
        <>
          <CheckoutButton label={t('premium.renew')} checkout={checkout} />
          <Button variant="text" label={t('premium.enterCode')} onPress={openCodeEntry} />
        </>
      );
    case 'refused':
      return <Button label={t('premium.enterCode')} onPress={openCodeEntry} />;
    case 'replaced':
      return <ClaimSlotButton />;
  }
}

function CheckoutButton({ label, checkout }: { label: string; checkout: Checkout }): ReactElement {
  return (
    <Button
      label={checkout.progressLabel ?? label}
      disabled={!checkout.isAvailable}
      isLoading={checkout.progressLabel !== null}
      onPress={checkout.startCheckout}
    />
  );
}

function ConnectButton({ variant }: { variant: 'primary' | 'text' }): ReactElement {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  const reportSaveFailure = useSaveFailureToast();

  async function connectToFastest(): Promise<void> {
    await connection.selectLocation(FASTEST_PREMIUM);
    connection.connect();
    router.dismissTo('/');
  }

  return (
    <Button
      variant={variant}
      label={t('premium.connectFastest')}
      onPress={() => connectToFastest().catch(reportSaveFailure)}
    />
  );
}

function ClaimSlotButton(): ReactElement {
  const { t } = useTranslation();
  const { claimSlot } = usePremium();
  const isClaiming = useIsActionRunning('claimSlot');
  return <Button label={t('premium.claimSlot')} isLoading={isClaiming} onPress={claimSlot} />;
}

function PendingActions({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { restore } = usePremium();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { isAvailable, progressLabel } = checkout;
  const isBusy = progressLabel !== null;

  function startNewPayment(): void {
    setIsDialogVisible(false);
    checkout.startCheckout();
  }

  return (
    <>
      <Button
        label={progressLabel ?? t('premium.checkAgain')}
        isLoading={isBusy}
        onPress={restore}
      />
      <View style={styles.alternatives}>
        <Button variant="text" label={t('premium.enterCode')} onPress={openCodeEntry} />
        <Button
          variant="text"
          label={t('premium.payAgain.action')}
          disabled={!isAvailable || isBusy}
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
    </>
  );
}

function openCodeEntry(): void {
  router.navigate('/activation-code');
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
