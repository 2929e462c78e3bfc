import { createStore } from 'zustand/vanilla';

import type { RelayListClient } from '@/api/relay-list-client';
import type { KeyValueStorage, ReadonlyStore } from '@/storage/persistent-store';
import { getIsoTime, type Clock } from '@/time/clock';

import { parseRelayList } from './relay-list-parser';
import { isMarkedFailed, type Server } from './server';
import {
  createServerListCache,
  FRESH_LIST_MAX_AGE_MS,
  getCacheAgeMs,
  type ServerListCache,
} from './server-list-cache';

const FAILURE_DURATION_MS = 30 * 60_000;

export interface RefreshState {
  isRefreshing: boolean;
  /** The last fetch failed, so any displayed list comes from the cache. */
  hasRefreshFailed: boolean;
}

/** The free relays, with what probes and tunnels have shown about each. */
export interface ServerList {
  cache: ReadonlyStore<ServerListCache>;
  refreshState: ReadonlyStore<RefreshState>;
  load(): Promise<void>;
  /** Concurrent calls share one fetch. Never rejects: a failure sets `hasRefreshFailed`. */
  refresh(): Promise<void>;
  refreshIfStale(maxAgeMs?: number): Promise<void>;
  recordProbe(serverId: string, latencyMs: number): void;
  recordFailure(serverId: string): void;
  /** Removes the failures that were recorded within the last `durationMs`. */
  clearRecentFailures(durationMs: number): void;
}

interface Dependencies {
  relayListClient: RelayListClient;
  storage: KeyValueStorage;
  clock: Clock;
}

export function createServerList({ relayListClient, storage, clock }: Dependencies): ServerList {
  const cache = createServerListCache({ storage, clock });
  const refreshState = createStore<RefreshState>(() => ({
    isRefreshing: false,
    hasRefreshFailed: false,
  }));
  let pendingRefresh: Promise<void> | null = null;

  async function fetchList(): Promise<void> {
    refreshState.setState({ isRefreshing: true });
    try {
      const fetchedServers = parseRelayList(await relayListClient.fetchCsv());
      if (fetchedServers.length === 0) {
        throw new Error('The relay list holds no usable relay');
      }
      const servers = copyMeasurements(cache.getState().servers, fetchedServers);
      cache.updateInBackground({ fetchedAt: getIsoTime(clock), servers });
      refreshState.setState({ isRefreshing: false, hasRefreshFailed: false });
    } catch {
      refreshState.setState({ isRefreshing: false, hasRefreshFailed: true });
    }
  }

  function refresh(): Promise<void> {
    pendingRefresh ??= fetchList().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function updateServers(isAffected: (server: Server) => boolean, changes: Partial<Server>): void {
    const { servers } = cache.getState();
    if (servers.some(isAffected)) {
      cache.updateInBackground({
        servers: servers.map((server) => (isAffected(server) ? { ...server, ...changes } : server)),
      });
    }
  }

  return {
    cache,
    refreshState,
    load: cache.load,
    refresh,

    async refreshIfStale(maxAgeMs = FRESH_LIST_MAX_AGE_MS) {
      if (getCacheAgeMs(cache.getState(), clock.now()) > maxAgeMs) {
        await refresh();
      }
    },

    recordProbe(serverId, latencyMs) {
      updateServers((server) => server.id === serverId, {
        probeLatencyMs: latencyMs,
        lastProbeAt: getIsoTime(clock),
        failedUntil: null,
      });
    },

    recordFailure(serverId) {
      updateServers((server) => server.id === serverId, {
        probeLatencyMs: null,
        failedUntil: new Date(clock.now() + FAILURE_DURATION_MS).toISOString(),
      });
    },

    clearRecentFailures(durationMs) {
      const oldestFailedUntilMs = clock.now() - durationMs + FAILURE_DURATION_MS;
      updateServers((server) => isMarkedFailed(server, oldestFailedUntilMs), { failedUntil: null });
    },
  };
}

function copyMeasurements(previousServers: Server[], fetchedServers: Server[]): Server[] {
  const previousById = new Map(previousServers.map((server) => [server.id, server]));
  return fetchedServers.map((server) => {
    const { probeLatencyMs, lastProbeAt, failedUntil } = previousById.get(server.id) ?? server;
    return { ...server, probeLatencyMs, lastProbeAt, failedUntil };
  });
}
