import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { canSnooze } from '@/connection-status/snooze';
import type { Action } from '@/ui/button';

import { useRuntime } from './use-runtime';

export function useCanSnooze(): boolean {
  const { connection, statusContext } = useRuntime();
  const isLockdownEnabled = useStore(statusContext, (context) => context.isLockdownEnabled);
  return useStore(connection.store, (state) => canSnooze(state, isLockdownEnabled));
}

/** The action opens the choice of durations. Null with no session, and under lockdown. */
export function useSnoozeAction(): Action | null {
  const { t } = useTranslation();
  return useCanSnooze()
    ? { label: t('snooze.action'), onPress: () => router.navigate('/snooze') }
    : null;
}

/** Null unless connected. */
export function useChangeServerAction(): Action | null {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  const isConnected = useStore(connection.store, (state) => state.status === 'connected');
  return isConnected
    ? { label: t('connection.changeServer'), onPress: () => connection.changeServer() }
    : null;
}
