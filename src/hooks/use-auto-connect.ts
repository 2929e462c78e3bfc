import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { Settings } from '@/settings/settings-store';
import { useSaveFailureToast } from '@/ui/toast';

import { useRuntime } from './use-runtime';
import { SYSTEM_OVERRIDES_QUERY_KEY, useOpenFailureToast } from './use-system-settings';

export type AutoConnectMode = Settings['autoConnect'];

interface AutoConnectSetup {
  /** Saves `mode`, then asks for the permissions that it needs. */
  selectMode(mode: AutoConnectMode): void;
  requestPermissions(): void;
  isRequestingPermissions: boolean;
}

export function useAutoConnectSetup(): AutoConnectSetup {
  const { connection, settings, services } = useRuntime();
  const queryClient = useQueryClient();
  const reportSaveFailure = useSaveFailureToast();
  const reportOpenFailure = useOpenFailureToast();

  async function showPermissionDialogs(): Promise<void> {
    // Asking again for consent that Tern already has would stop another app's VPN.
    const consent = settings.getState().vpnPermissionGranted
      ? 'granted'
      : await connection.requestConsent();
    if (consent === 'granted') {
      await services.system.requestNotificationPermission();
    } else if (consent === 'otherVpnAlwaysOn') {
      router.navigate({ pathname: '/permission-denied', params: { reason: consent } });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: showPermissionDialogs,
    onError: reportOpenFailure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [SYSTEM_OVERRIDES_QUERY_KEY] }),
  });

  function selectMode(mode: AutoConnectMode): void {
    settings
      .update({ autoConnect: mode, autoConnectOfferDismissed: true })
      .catch(reportSaveFailure);
    if (mode !== 'off') {
      mutate();
    }
  }

  return { selectMode, requestPermissions: () => mutate(), isRequestingPermissions: isPending };
}
