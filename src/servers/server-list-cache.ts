import dayjs from 'dayjs';
import { z } from 'zod/v3';

import {
  createPersistentStore,
  type PersistentStore,
  type StorageServices,
} from '@/storage/persistent-store';
import { createLenientArraySchema } from '@/storage/record-format';

import { serverSchema, type Server } from './server';

/** A list up to this age is used without a fetch. */
export const FRESH_LIST_MAX_AGE_MS = 60 * 60_000;
/** A list under this age is used when a fetch fails. */
export const USABLE_LIST_MAX_AGE_MS = 24 * 60 * 60_000;

const cacheSchema = z.object({
  fetchedAt: z.string().datetime().nullable(),
  servers: createLenientArraySchema(serverSchema),
});

export type ServerListCache = z.infer<typeof cacheSchema>;

export function createServerListCache(services: StorageServices): PersistentStore<ServerListCache> {
  return createPersistentStore(services, {
    key: 'tern.serverList',
    version: 1,
    schema: cacheSchema,
    defaultValue: { fetchedAt: null, servers: [] },
    // The probes of one batch finish within a second or two of each other.
    writeDelayMs: 2_000,
  });
}

export function getCacheAgeMs({ fetchedAt }: ServerListCache, nowMs: number): number {
  // Absolute, so that setting the phone's clock back does not keep a list fresh.
  return fetchedAt === null ? Infinity : Math.abs(dayjs(nowMs).diff(fetchedAt));
}

export function getUsableServers(cache: ServerListCache, nowMs: number): Server[] {
  return getCacheAgeMs(cache, nowMs) < USABLE_LIST_MAX_AGE_MS ? cache.servers : [];
}
