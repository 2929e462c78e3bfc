import type { KeyValueStorage, ReadonlyStore } from '@/storage/persistent-store';
import { getIsoTime } from '@/time/clock';

import {
  createListRefresher,
  type ListRefresher,
  type ListRefresherDependencies,
} from './list-refresher';
import { removeDuplicateServers, type Server } from './server';
import {
  clearMeasurements,
  copyMeasurements,
  createServerListCache,
  FRESH_LIST_MAX_AGE_MS,
  getCacheAgeMs,
  getUsableServers,
  hasUsableList,
  listStoredServers,
  replaceList,
  storeServer,
  type ServerListCache,
} from './server-list-cache';

const FAILURE_DURATION_MS = 30 * 60_000;

/** The free relays, with what probes and tunnels have shown about each on the current network. */
export interface ServerList extends ListRefresher {
  cache: ReadonlyStore<ServerListCache>;
  load(): Promise<void>;
  refreshIfStale(maxAgeMs?: number): Promise<void>;
  /** The usable relays of the cache, and the rows that an unfinished download has received. */
  listCandidates(): Server[];
  /** Records a probe that passed. Null keeps the relay's stored latency. */
  recordProbe(serverId: string, latencyMs: number | null): void;
  /** Ignores a relay that has been marked failed since its probe. */
  recordLatency(serverId: string, latencyMs: number): void;
  markFailed(serverId: string): void;
}

interface Dependencies extends ListRefresherDependencies {
  storage: KeyValueStorage;
}

export function createServerList(dependencies: Dependencies): ServerList {
  const { network, clock } = dependencies;
  const cache = createServerListCache(dependencies);
  /** A probe can finish after a new list has replaced its relay. */
  let replacedServers: Server[] = [];

  const refresher = createListRefresher(dependencies, (servers) => {
    const nowMs = clock.now();
    replacedServers = listCandidates();
    cache.updateInBackground((current) => replaceList(current, servers, nowMs));
  });

  network.subscribe(({ networkId, status }, previous) => {
    const isNewNetwork = networkId !== null && networkId !== cache.getState().networkId;
    // A sign-in page answers for every relay, with a certificate for its own name.
    const hasSignedIn = previous.status === 'captivePortal' && status === 'online';
    if (isNewNetwork || hasSignedIn) {
      cache.updateInBackground((current) => ({ ...clearMeasurements(current), networkId }));
    }
  });

  function listCandidates(): Server[] {
    const { receivedServers } = refresher.refreshState.getState();
    return removeDuplicateServers([
      ...copyMeasurements(cache.getState(), receivedServers),
      ...getUsableServers(cache.getState(), clock.now()),
    ]);
  }

  function findServer(serverId: string): Server | undefined {
    const { receivedServers } = refresher.refreshState.getState();
    return [
      ...copyMeasurements(cache.getState(), receivedServers),
      ...listStoredServers(cache.getState()),
      ...replacedServers,
    ].find(({ id }) => id === serverId);
  }

  function updateServer(serverId: string, changes: Partial<Server>): void {
    const nowMs = clock.now();
    const server = findServer(serverId);
    if (server) {
      cache.updateInBackground((current) => storeServer(current, { ...server, ...changes }, nowMs));
    }
  }

  return {
    ...refresher,
    cache,
    load: cache.load,
    listCandidates,

    async refreshIfStale(maxAgeMs = FRESH_LIST_MAX_AGE_MS) {
      const list = cache.getState();
      if (!hasUsableList(list, clock.now()) || getCacheAgeMs(list, clock.now()) > maxAgeMs) {
        await refresher.refresh();
      }
    },

    recordProbe(serverId, latencyMs) {
      const probeLatencyMs = latencyMs ?? findServer(serverId)?.probeLatencyMs ?? null;
      updateServer(serverId, { probeLatencyMs, lastProbeAt: getIsoTime(clock), failedUntil: null });
    },

    recordLatency(serverId, latencyMs) {
      if (findServer(serverId)?.failedUntil === null) {
        updateServer(serverId, { probeLatencyMs: latencyMs });
      }
    },

    markFailed(serverId) {
      const failedUntil = new Date(clock.now() + FAILURE_DURATION_MS).toISOString();
      updateServer(serverId, { probeLatencyMs: null, lastProbeAt: null, failedUntil });
    },
  };
}
