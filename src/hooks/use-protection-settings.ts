import { useStore } from 'zustand';

import type { ProtectionSettings } from '@/connection-status/protection';

import { useRuntime } from './use-runtime';

export function useProtectionSettings(): ProtectionSettings {
  const { settings, excludedApps } = useRuntime();
  const excludedAppCount = useStore(excludedApps, ({ apps }) => apps.length);
  return { ...useStore(settings), excludedAppCount };
}
