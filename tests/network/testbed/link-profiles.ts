/** The Wi-Fi link between the phone and the router. Each value applies to both directions. */
export interface LinkProfile {
  roundTripMs: number;
  /** At most 100, because wirefilter loses packets in faster bursts. */
  rateMbps: number;
  lossPercent: number;
  /** How long a packet waits in the router's queue when that is full. */
  bufferMs: number;
  /** How long `runOutage` drops every packet. */
  outageMs: number;
}

const CLEAN_LINK = { lossPercent: 0, bufferMs: 50, outageMs: 0 };

export const LINK_PROFILES = {
  fast: { ...CLEAN_LINK, roundTripMs: 80, rateMbps: 100 },
  home: { ...CLEAN_LINK, roundTripMs: 80, rateMbps: 20, bufferMs: 100 },
  cafe: { ...CLEAN_LINK, roundTripMs: 80, rateMbps: 5, bufferMs: 100 },
  hotel: { ...CLEAN_LINK, roundTripMs: 150, rateMbps: 5, bufferMs: 150 },
  distant: { ...CLEAN_LINK, roundTripMs: 250, rateMbps: 5, bufferMs: 250 },
  lossy: { ...CLEAN_LINK, roundTripMs: 250, rateMbps: 20, bufferMs: 250, lossPercent: 1 },
  veryLossy: { ...CLEAN_LINK, roundTripMs: 250, rateMbps: 5, bufferMs: 250, lossPercent: 3 },
  intermittent: { ...CLEAN_LINK, roundTripMs: 250, rateMbps: 5, bufferMs: 250, outageMs: 6_000 },
  bufferbloat: { ...CLEAN_LINK, roundTripMs: 80, rateMbps: 2, bufferMs: 4_000 },
  satellite: { ...CLEAN_LINK, roundTripMs: 1_700, rateMbps: 2, bufferMs: 500 },
  // No test or goal uses these two. The benchmarks repeat on them with `--link`.
  mobile: { ...CLEAN_LINK, roundTripMs: 60, rateMbps: 12, bufferMs: 400 },
  train: { ...CLEAN_LINK, roundTripMs: 180, rateMbps: 3, bufferMs: 300, lossPercent: 0.5 },
} satisfies Record<string, LinkProfile>;

export type LinkProfileName = keyof typeof LINK_PROFILES;
