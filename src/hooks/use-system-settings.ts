import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SystemOverrides } from '@/native/system-integration';
import type { Action } from '@/ui/button';
import { useToast } from '@/ui/toast';

import { useRuntime } from './use-runtime';

export const SYSTEM_OVERRIDES_QUERY_KEY = 'systemOverrides';

const NO_OVERRIDES: SystemOverrides = {
  isPrivateDnsStrict: false,
  isLockdownEnabled: false,
  isAlwaysOnEnabled: false,
  areNotificationsEnabled: true,
  canDetectOpenWifi: true,
};

/** Returns the Android settings that override Tern's. They are read again when the app resumes. */
export function useSystemOverrides(): SystemOverrides {
  const { services, connection } = useRuntime();
  // Android reports lockdown only while the service runs, and Private DNS only with a network.
  const status = useStore(connection.store, (state) => state.status);
  const networkId = useStore(connection.store, (state) => state.network.networkId);
  const { data } = useQuery({
    queryKey: [SYSTEM_OVERRIDES_QUERY_KEY, status, networkId],
    queryFn: () => services.system.getOverrides(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? NO_OVERRIDES;
}

/** Returns a rejection handler for a call that opens one of Android's screens. */
export function useOpenFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast(t('common.openSettingsFailed'), 'error');
}

export function useOpenVpnSettingsAction(): Action {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const reportOpenFailure = useOpenFailureToast();
  return {
    label: t('alwaysOn.openSettings'),
    onPress: () => system.openVpnSettings().catch(reportOpenFailure),
  };
}
