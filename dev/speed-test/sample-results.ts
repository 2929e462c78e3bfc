import type { SpeedTestResult } from '@/speed-test/speed-test-history';

const INTERVAL_MS = 19 * 60 * 60_000 + 7 * 60_000;

const SAMPLES = [
  { downMbps: 48.2, upMbps: 19.4, latencyMs: 38, countryCode: 'JP' },
  { downMbps: 41, upMbps: 16.3, latencyMs: 52, countryCode: 'KR' },
  { downMbps: 57.6, upMbps: 23.8, latencyMs: 14, countryCode: null },
  { downMbps: 37.9, upMbps: 15.1, latencyMs: 41, countryCode: 'JP' },
  { downMbps: 44.3, upMbps: 17.2, latencyMs: 36, countryCode: 'JP' },
  { downMbps: 26.8, upMbps: 9.7, latencyMs: 88, countryCode: 'TH' },
  { downMbps: 31.5, upMbps: 12.4, latencyMs: 57, countryCode: 'KR' },
  { downMbps: 21.7, upMbps: 8.9, latencyMs: 196, countryCode: 'US' },
];

/** Returns results from `nowMs` backward, newest first. */
export function createSampleResults(resultCount: number, nowMs: number): SpeedTestResult[] {
  return Array.from({ length: resultCount }, (_, index) => {
    const sample = SAMPLES[index % SAMPLES.length]!;
    const at = new Date(nowMs - index * INTERVAL_MS).toISOString();
    return { ...sample, id: at, at, serverId: sample.countryCode && `relay-${index}` };
  });
}
