import type { Server } from '@/servers/server';
import {
  estimateCountryLatenciesMs,
  hasUsableList,
  type ServerListCache,
} from '@/servers/server-list-cache';
import type { Clock } from '@/time/clock';

import type { RelayProbeSet } from './relay-probe-set';

/** A relay this near is used immediately, because no other could be much better. */
const NEAR_LATENCY_MS = 100;
export const NEAR_PROBE_DURATION_MS = 400;

/** A list host that is farther than the relay can still be sending during the first handshake. */
const MAX_REMEASUREMENT_COUNT = 2;
const REMEASUREMENT_TIMEOUT_MS = 2 * NEAR_LATENCY_MS;

export function hasNearRelay({ bestProbe }: RelayProbeSet): boolean {
  return bestProbe !== null && bestProbe.latencyMs <= NEAR_LATENCY_MS;
}

/**
 * Predicts whether one of `candidates` is near. The list's download would then only inflate its
 * latency and delay the login, whereas a search that finds only far relays waits for that download.
 */
export function expectsNearRelay(
  candidates: Server[],
  cache: ServerListCache,
  nowMs: number,
): boolean {
  const countryLatenciesMs = estimateCountryLatenciesMs(cache);
  const latenciesMs = candidates.flatMap(
    ({ countryCode }) => countryLatenciesMs[countryCode] ?? [],
  );
  if (latenciesMs.length === 0) {
    // Without a stored list, the search depends on the download wherever the relays are.
    return candidates.length > 0 && hasUsableList(cache, nowMs);
  }
  return Math.min(...latenciesMs) <= NEAR_LATENCY_MS;
}

/** For probes that have queued behind the last packets of a download that is now paused. */
export async function remeasureUntilNear(
  probes: RelayProbeSet,
  clock: Clock,
  deadlineMs: number,
): Promise<void> {
  for (let count = 0; count < MAX_REMEASUREMENT_COUNT; count += 1) {
    if (hasNearRelay(probes) || clock.getElapsedMs() + REMEASUREMENT_TIMEOUT_MS > deadlineMs) {
      return;
    }
    await probes.remeasureBestProbe(REMEASUREMENT_TIMEOUT_MS);
  }
}
