import { z } from 'zod/v3';

import {
  createPersistentStore,
  type PersistentStore,
  type StorageServices,
} from '@/storage/persistent-store';
import { createLenientArraySchema } from '@/storage/record-format';

import {
  groupByIndexInCountry,
  isMarkedFailed,
  removeDuplicateServers,
  serverSchema,
  type Server,
} from './server';

const HOUR_MS = 60 * 60_000;

/** A list up to this age is used without a download. */
export const FRESH_LIST_MAX_AGE_MS = HOUR_MS;
/** A list under this age is used while no newer one is available. */
export const USABLE_LIST_MAX_AGE_MS = 24 * HOUR_MS;

const KNOWN_RELAY_MAX_AGE_MS = 7 * 24 * HOUR_MS;
const MAX_KNOWN_RELAY_COUNT = 30;

const serversSchema = createLenientArraySchema(serverSchema);

const cacheSchema = z.object({
  fetchedAt: z.string().datetime().nullable(),
  servers: serversSchema,
  /** Relays that this phone has probed and that `servers` lacks. Each list replaces most relays. */
  unlistedServers: serversSchema,
  /** The network on which the latencies and failure marks were measured. */
  networkId: z.string().nullable(),
  /** Each country's lowest latency on the last earlier network where any was measured. */
  previousLatenciesMs: z.record(z.number()),
});

export type ServerListCache = z.infer<typeof cacheSchema>;

export function createServerListCache(services: StorageServices): PersistentStore<ServerListCache> {
  return createPersistentStore(services, {
    key: 'tern.serverList',
    version: 2,
    migrations: { 1: migrateFromVersion1 },
    schema: cacheSchema,
    defaultValue: {
      fetchedAt: null,
      servers: [],
      unlistedServers: [],
      networkId: null,
      previousLatenciesMs: {},
    },
    // The probes of one batch finish within a second or two of each other.
    writeDelayMs: 2_000,
  });
}

/** Version 1 kept the `lastProbeAt` of a relay that failed, which would now make it a known relay. */
function migrateFromVersion1(fields: Record<string, unknown>): Record<string, unknown> {
  const servers = serversSchema
    .parse(fields.servers)
    .map((server) => (server.probeLatencyMs === null ? { ...server, lastProbeAt: null } : server));
  return { ...fields, servers, unlistedServers: [], networkId: null };
}

export function getCacheAgeMs({ fetchedAt }: ServerListCache, nowMs: number): number {
  return getAgeMs(fetchedAt, nowMs);
}

export function hasUsableList(cache: ServerListCache, nowMs: number): boolean {
  return cache.servers.length > 0 && getCacheAgeMs(cache, nowMs) < USABLE_LIST_MAX_AGE_MS;
}

/** Returns the relays of a list under 24 hours old, and the known relays. */
export function getUsableServers(cache: ServerListCache, nowMs: number): Server[] {
  return hasUsableList(cache, nowMs)
    ? [...cache.servers, ...selectKnownServers(cache.unlistedServers, nowMs)]
    : selectKnownServers(listStoredServers(cache), nowMs);
}

/** Returns `servers` with what `cache` holds of this phone's own measurements. */
export function copyMeasurements(cache: ServerListCache, servers: Server[]): Server[] {
  const storedById = new Map(listStoredServers(cache).map((server) => [server.id, server]));
  return servers.map((server) => {
    const { probeLatencyMs, lastProbeAt, failedUntil } = storedById.get(server.id) ?? server;
    return { ...server, probeLatencyMs, lastProbeAt, failedUntil };
  });
}

export function replaceList(
  cache: ServerListCache,
  servers: Server[],
  nowMs: number,
): Partial<ServerListCache> {
  const listedIds = new Set(servers.map((server) => server.id));
  const unlistedServers = listStoredServers(cache).filter((server) => !listedIds.has(server.id));
  return {
    fetchedAt: new Date(nowMs).toISOString(),
    servers: copyMeasurements(cache, servers),
    unlistedServers: pruneUnlistedServers(unlistedServers, nowMs),
  };
}

export function storeServer(
  { servers, unlistedServers }: ServerListCache,
  server: Server,
  nowMs: number,
): Partial<ServerListCache> {
  if (servers.some(({ id }) => id === server.id)) {
    return { servers: servers.map((other) => (other.id === server.id ? server : other)) };
  }
  const updatedServers = removeDuplicateServers([server, ...unlistedServers]);
  return { unlistedServers: pruneUnlistedServers(updatedServers, nowMs) };
}

/**
 * Returns each country's lowest latency on this network or, if nothing has been measured here, on
 * the previous one. Not for display.
 */
export function estimateCountryLatenciesMs(cache: ServerListCache): Record<string, number> {
  const latenciesMs: Record<string, number> = {};
  for (const { countryCode, probeLatencyMs } of listStoredServers(cache)) {
    if (probeLatencyMs !== null) {
      latenciesMs[countryCode] = Math.min(probeLatencyMs, latenciesMs[countryCode] ?? Infinity);
    }
  }
  return Object.keys(latenciesMs).length > 0 ? latenciesMs : cache.previousLatenciesMs;
}

export function clearMeasurements(cache: ServerListCache): Partial<ServerListCache> {
  const clearServer = (server: Server): Server => ({
    ...server,
    probeLatencyMs: null,
    failedUntil: null,
  });
  return {
    servers: cache.servers.map(clearServer),
    unlistedServers: cache.unlistedServers.map(clearServer),
    previousLatenciesMs: estimateCountryLatenciesMs(cache),
  };
}

export function listStoredServers({ servers, unlistedServers }: ServerListCache): Server[] {
  return [...servers, ...unlistedServers];
}

/**
 * A known relay has passed this phone's probe recently. The limit is filled round-robin, so
 * that Japan's many relays do not displace the only one of another country.
 */
function selectKnownServers(servers: Server[], nowMs: number): Server[] {
  const getProbeAgeMs = (server: Server): number => getAgeMs(server.lastProbeAt, nowMs);
  const recentServers = servers
    .filter((server) => getProbeAgeMs(server) < KNOWN_RELAY_MAX_AGE_MS)
    .sort((first, second) => getProbeAgeMs(first) - getProbeAgeMs(second));
  return groupByIndexInCountry(recentServers).flat().slice(0, MAX_KNOWN_RELAY_COUNT);
}

/** A failure mark is kept until it expires, because the next list may have the relay again. */
function pruneUnlistedServers(servers: Server[], nowMs: number): Server[] {
  const markedServers = servers.filter((server) => isMarkedFailed(server, nowMs));
  return [...selectKnownServers(servers, nowMs), ...markedServers];
}

function getAgeMs(isoTime: string | null, nowMs: number): number {
  // Absolute, so that setting the phone's clock back does not keep a list fresh.
  return isoTime === null ? Infinity : Math.abs(nowMs - Date.parse(isoTime));
}
