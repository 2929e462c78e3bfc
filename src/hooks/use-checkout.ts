import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Plan } from '@/premium/billing';
import { useToast } from '@/ui/toast';

import { useIsActionRunning, usePremium } from './use-premium';
import { useRuntime } from './use-runtime';

export interface Checkout {
  plan: Plan | undefined;
  /** False while the plan loads, and while the kill switch blocks the browser. */
  isAvailable: boolean;
  /** Says what is in progress. No payment is offered meanwhile, because it may already be made. */
  progressLabel: string | null;
  startCheckout(): void;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const premium = usePremium();
  const showToast = useToast();
  const isBlocked = useStore(useRuntime().connection.store, (state) => state.isTrafficBlocked);
  const status = useStore(premium.store, (subscription) => subscription.status);
  const isPurchasing = useIsActionRunning('purchase');
  const isChecking = useIsActionRunning('restore') && status !== 'none';
  const { data: plan } = useQuery({
    queryKey: ['plan'],
    queryFn: premium.getPlan,
    gcTime: 0,
    throwOnError: true,
  });

  async function runCheckout(): Promise<void> {
    const result = await premium.purchase();
    if (status === 'active' && result === 'active') {
      showToast(t('premium.addTime.done'), 'success');
    }
  }

  const checkingLabel = isChecking ? t('premium.checking') : null;
  return {
    plan,
    isAvailable: plan !== undefined && !isBlocked,
    progressLabel: isPurchasing ? t('premium.purchasing') : checkingLabel,
    startCheckout: () => void runCheckout(),
  };
}
