import { useStore } from 'zustand';

import { listStoredServers } from '@/servers/server-list-cache';
import type { ConnectionState } from '@/vpn/connection-state';

import { useRuntime } from './use-runtime';

/**
 * Returns the latency of the session's server. The list's download can inflate the probe that chose
 * a relay, which is then measured again on the idle link.
 */
export function useServerLatencyMs({ serverId, latencyMs }: ConnectionState): number | null {
  const storedLatencyMs = useStore(
    useRuntime().serverList.cache,
    (cache) => listStoredServers(cache).find(({ id }) => id === serverId)?.probeLatencyMs,
  );
  return latencyMs === null ? null : Math.min(latencyMs, storedLatencyMs ?? Infinity);
}
