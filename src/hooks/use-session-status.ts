import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getSessionStatus, type SessionStatus } from '@/connection-status/session-status';

import { useRuntime } from './use-runtime';

/** Returns what `StatusBanner` shows, or null when a screen needs no banner. */
export function useSessionStatus(): SessionStatus | null {
  const { connection, statusContext } = useRuntime();
  const context = useStore(statusContext);
  return useStore(
    connection.store,
    useShallow((state) => getSessionStatus(state, context)),
  );
}
