import { useStore } from 'zustand';

import { getConnectionNotice } from '@/connection-status/connection-notice';
import type { ConnectionNotice } from '@/connection-status/notice';

import { useRuntime } from './use-runtime';

export function useConnectionNotice(): ConnectionNotice | null {
  const { connection, statusContext } = useRuntime();
  return getConnectionNotice(useStore(connection.store), useStore(statusContext));
}
