import type { RelayRow } from './relay-list-csv';

export interface SampleRelay extends RelayRow {
  /** What the fake engine measures. The list's own `pingMs` says nothing about the phone. */
  latencyMs: number;
}

/** The figures of each country's best relay, for a phone in Japan. */
const SAMPLE_COUNTRIES = [
  { countryCode: 'JP', relayCount: 41, listPingMs: 2, latencyMs: 9 },
  { countryCode: 'KR', relayCount: 23, listPingMs: 21, latencyMs: 27 },
  { countryCode: 'TH', relayCount: 6, listPingMs: 4, latencyMs: 64 },
  { countryCode: 'US', relayCount: 4, listPingMs: 8, latencyMs: 182 },
  { countryCode: 'RU', relayCount: 3, listPingMs: 33, latencyMs: 118 },
  { countryCode: 'FR', relayCount: 2, listPingMs: 5, latencyMs: 236 },
  { countryCode: 'VN', relayCount: 1, listPingMs: 24, latencyMs: 71 },
  { countryCode: 'SG', relayCount: 1, listPingMs: 1, latencyMs: 83 },
  { countryCode: 'AE', relayCount: 1, listPingMs: 12, latencyMs: 154 },
  { countryCode: 'PE', relayCount: 1, listPingMs: null, latencyMs: 250 },
];

export const SAMPLE_RELAYS: SampleRelay[] = SAMPLE_COUNTRIES.flatMap(
  ({ countryCode, relayCount, listPingMs, latencyMs }) =>
    Array.from({ length: relayCount }, (_, index) => ({
      hostName: `vpn-${countryCode.toLowerCase()}-${index + 1}`,
      countryCode,
      pingMs: listPingMs === null ? null : listPingMs + index,
      latencyMs: latencyMs + 3 * index,
      port: countryCode === 'JP' ? 443 : 1300 + index,
    })),
).map((relay, index) => ({
  ...relay,
  ip: `203.0.113.${48 + index}`,
  score: 3_000_000 - 30_000 * index,
  protocol: 'tcp',
}));
