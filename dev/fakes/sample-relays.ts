import type { RelayRow } from './relay-list-csv';

const SAMPLE_COUNTRIES = [
  { countryCode: 'JP', relayCount: 41, bestPingMs: 9 },
  { countryCode: 'KR', relayCount: 23, bestPingMs: 27 },
  { countryCode: 'TH', relayCount: 6, bestPingMs: 64 },
  { countryCode: 'US', relayCount: 4, bestPingMs: 182 },
  { countryCode: 'RU', relayCount: 3, bestPingMs: 118 },
  { countryCode: 'FR', relayCount: 2, bestPingMs: 236 },
  { countryCode: 'VN', relayCount: 1, bestPingMs: 71 },
  { countryCode: 'SG', relayCount: 1, bestPingMs: 83 },
  { countryCode: 'AE', relayCount: 1, bestPingMs: 154 },
  { countryCode: 'PE', relayCount: 1, bestPingMs: null },
];

export const SAMPLE_RELAYS: RelayRow[] = SAMPLE_COUNTRIES.flatMap(
  ({ countryCode, relayCount, bestPingMs }) =>
    Array.from({ length: relayCount }, (_, index) => ({
      hostName: `vpn-${countryCode.toLowerCase()}-${index + 1}`,
      countryCode,
      pingMs: bestPingMs === null ? null : bestPingMs + 3 * index,
      port: countryCode === 'JP' ? 443 : 1300 + index,
    })),
).map((relay, index) => ({
  ...relay,
  ip: `203.0.113.${48 + index}`,
  score: 3_000_000 - 30_000 * index,
  protocol: 'tcp',
}));
