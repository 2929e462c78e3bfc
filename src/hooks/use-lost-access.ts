import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeLostAccess, type LostAccessAction } from '@/premium/lost-access';
import { isRequestFailure } from '@/premium/request-failure';
import { requirePremium } from '@/runtime/app-runtime';
import type { Action } from '@/ui/button';
import { useToast } from '@/ui/toast';

import { useRuntime } from './use-runtime';
import { useSubscription } from './use-subscription';

/** The result of `describeLostAccess`, with a handler for its action. */
export function useLostAccess(): { title: string; message: string; action: Action | null } {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const { title, message, action } = describeLostAccess(useSubscription(), t);
  const slotClaim = useMutation({
    mutationFn: () => requirePremium(runtime).claimSlot(),
    onSuccess(result) {
      if (result === 'active') {
        runtime.connection.connect();
      } else if (isRequestFailure(result) || result === 'storageFailure') {
        showToast(t(`premium.errors.${result}.title`), 'error');
      }
    },
  });

  if (action === null) {
    return { title, message, action };
  }
  const handlers: Record<LostAccessAction, () => void> = {
    renew: () => router.navigate('/premium'),
    openPremium: () => router.navigate('/premium'),
    enterCode: () => router.navigate('/activation-code'),
    claimSlot: () => slotClaim.mutate(),
  };
  const label = t(slotClaim.isPending ? 'premium.checking' : `premium.${action}`);
  return { title, message, action: { label, onPress: handlers[action] } };
}
