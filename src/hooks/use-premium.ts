import { useStore } from 'zustand';

import type { BillingAction } from '@/premium/billing-actions';
import type { PremiumService } from '@/premium/premium-service';
import { requirePremium } from '@/runtime/app-runtime';

import { useRuntime } from './use-runtime';

/** For the Premium routes, which a build without Premium does not have. */
export function usePremium(): PremiumService {
  return requirePremium(useRuntime());
}

export function useIsActionRunning(action: BillingAction): boolean {
  return useStore(usePremium().actionStore, (state) => state.runningActions.includes(action));
}
