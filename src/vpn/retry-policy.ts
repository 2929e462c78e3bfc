import { USABLE_LIST_MAX_AGE_MS } from '@/servers/server-list-cache';

/** The backoff before each reconnect attempt. */
export const RETRY_DELAYS_MS = [2_000, 4_000, 8_000, 16_000, 30_000];
export const MAX_RETRY_COUNT = RETRY_DELAYS_MS.length;

const LATER_RETRY_LIST_MAX_AGE_MS = 5 * 60_000;

/**
 * The first attempt does not wait for a list download. Later ones fetch a new list, because
 * consecutive lists share few relays.
 */
export function getMaxListAgeMs(retryCount: number): number {
  return retryCount <= 1 ? USABLE_LIST_MAX_AGE_MS : LATER_RETRY_LIST_MAX_AGE_MS;
}
