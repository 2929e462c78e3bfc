import type { TrafficCounters } from '@/vpn/engine/vpn-engine';

export const SAMPLE_INTERVAL_MS = 1_000;
/** One minute. */
export const MAX_RATE_COUNT = 60;

/** A longer gap means that polling was stopped, and its mean rate would not be a live one. */
const MAX_SAMPLE_GAP_MS = 5 * SAMPLE_INTERVAL_MS;

export interface TrafficSample extends TrafficCounters {
  elapsedMs: number;
}

export interface TrafficRate {
  downloadMbps: number;
  uploadMbps: number;
}

export interface TrafficHistory {
  lastSample: TrafficSample | null;
  /** Oldest first. */
  rates: TrafficRate[];
}

export const EMPTY_TRAFFIC_HISTORY: TrafficHistory = { lastSample: null, rates: [] };

export function addSample(
  { lastSample, rates }: TrafficHistory,
  sample: TrafficSample,
): TrafficHistory {
  const rate = lastSample && getRate(lastSample, sample);
  return { lastSample: sample, rates: rate ? [...rates, rate].slice(-MAX_RATE_COUNT) : [] };
}

/** Returns null across a gap in polling, and across a reset of the counters. */
function getRate(previous: TrafficSample, current: TrafficSample): TrafficRate | null {
  const durationMs = current.elapsedMs - previous.elapsedMs;
  const receivedBytes = current.receivedBytes - previous.receivedBytes;
  const sentBytes = current.sentBytes - previous.sentBytes;
  if (durationMs <= 0 || durationMs > MAX_SAMPLE_GAP_MS || receivedBytes < 0 || sentBytes < 0) {
    return null;
  }
  const convertToMbps = (byteCount: number): number => (8 * byteCount) / (1_000 * durationMs);
  return { downloadMbps: convertToMbps(receivedBytes), uploadMbps: convertToMbps(sentBytes) };
}
