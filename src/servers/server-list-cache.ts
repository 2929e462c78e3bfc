import dayjs from 'dayjs';
import { z } from 'zod/v3';

import {
  createPersistentStore,
  type KeyValueStorage,
  type PersistentStore,
} from '@/storage/persistent-store';

import { serverSchema, type Server } from './server';

/** A list up to this age is used without a fetch. */
export const FRESH_LIST_MAX_AGE_MS = 60 * 60_000;
/** A list under this age is used when a fetch fails. */
export const USABLE_LIST_MAX_AGE_MS = 24 * 60 * 60_000;

const cacheSchema = z.object({
  fetchedAt: z.string().datetime().nullable(),
  servers: z.array(serverSchema),
});

export type ServerListCache = z.infer<typeof cacheSchema>;

export function createServerListCache(storage: KeyValueStorage): PersistentStore<ServerListCache> {
  return createPersistentStore(storage, {
    key: 'tern.serverList',
    version: 1,
    schema: cacheSchema,
    defaultValue: { fetchedAt: null, servers: [] },
  });
}

export function getCacheAgeMs({ fetchedAt }: ServerListCache, nowMs: number): number {
  // Absolute, so that setting the phone's clock back does not keep a list fresh.
  return fetchedAt === null ? Infinity : Math.abs(dayjs(nowMs).diff(fetchedAt));
}

export function getUsableServers(cache: ServerListCache, nowMs: number): Server[] {
  return getCacheAgeMs(cache, nowMs) < USABLE_LIST_MAX_AGE_MS ? cache.servers : [];
}
