import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SystemOverrides } from '@/native/system-integration';
import type { Action } from '@/ui/button';
import { useToast } from '@/ui/toast';

import { useRuntime } from './use-runtime';

const NO_OVERRIDES: SystemOverrides = { isPrivateDnsStrict: false, isLockdownEnabled: false };

/** Returns the Android settings that override Tern's. They are read again when the app resumes. */
export function useSystemOverrides(): SystemOverrides {
  const { services, connection } = useRuntime();
  // Android reports lockdown only while the service runs, and Private DNS only with a network.
  const status = useStore(connection.store, (state) => state.status);
  const networkId = useStore(connection.store, (state) => state.network.networkId);
  const { data } = useQuery({
    queryKey: ['systemOverrides', status, networkId],
    queryFn: () => services.system.getOverrides(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? NO_OVERRIDES;
}

export function useOpenVpnSettingsAction(): Action {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const showToast = useToast();
  return {
    label: t('alwaysOn.openSettings'),
    onPress() {
      system.openVpnSettings().catch(() => showToast(t('common.openSettingsFailed'), 'error'));
    },
  };
}
