/** The backoff before each reconnect attempt. */
export const RETRY_DELAYS_MS = [2_000, 4_000, 8_000, 16_000, 30_000] as const;
export const MAX_RETRY_COUNT = RETRY_DELAYS_MS.length;

export const PROBE_INTERVAL_MS = 2_000;
const FREQUENT_PROBING_DURATION_MS = 4 * 60_000;
const FIRST_RECHECK_DELAY_MS = 30_000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** TCP sends a lost SYN again after 1 s. */
export const PACKET_LOSS_ALLOWANCE_MS = 1_200;
const PROBE_ROUND_TRIP_COUNT = 4;

/** How long a probe of a live server can take while the link is as it was at `latencyMs`. */
export function getProbeAllowanceMs(latencyMs: number | null): number {
  return PACKET_LOSS_ALLOWANCE_MS + PROBE_ROUND_TRIP_COUNT * (latencyMs ?? 0);
}

/** The backoff before an attempt that follows an error, after `recheckCount` such attempts. */
export function getRecheckDelayMs(recheckCount: number): number {
  return Math.min(FIRST_RECHECK_DELAY_MS * 2 ** recheckCount, MAX_BACKOFF_MS);
}

/**
 * The delay until the next probe, once no server has answered for `waitedMs`. `randomFraction`, from
 * 0 to 1, keeps the phones behind one failed link from probing in step.
 */
export function getProbeIntervalMs(waitedMs: number, randomFraction: number): number {
  const backoffElapsedMs = waitedMs - FREQUENT_PROBING_DURATION_MS;
  if (backoffElapsedMs < 0) {
    return PROBE_INTERVAL_MS;
  }
  // Waiting as long again as the backoff has lasted doubles the interval each time.
  const intervalMs = Math.min(2 * PROBE_INTERVAL_MS + backoffElapsedMs, MAX_BACKOFF_MS);
  return Math.round(intervalMs * (1 - randomFraction / 4));
}

/** Returns a start time for the probe schedule at which its backoff has not begun by `elapsedMs`. */
export function resetProbeBackoff(startAtMs: number, elapsedMs: number): number {
  return Math.max(startAtMs, elapsedMs - FREQUENT_PROBING_DURATION_MS);
}
