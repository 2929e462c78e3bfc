import type { PremiumServer } from '@/api/operator-schemas';

export interface SampleGateway extends PremiumServer {
  endpoint: string;
  /** What the fake engine measures. */
  latencyMs: number;
}

const WIREGUARD_PORT = 51_820;

/** The endpoints are RFC 5737 documentation addresses. */
export const SAMPLE_GATEWAYS: SampleGateway[] = [
  { id: 'ch-zrh-1', countryCode: 'CH', city: 'Zürich', address: '192.0.2.11', latencyMs: 44 },
  { id: 'de-fra-1', countryCode: 'DE', city: 'Frankfurt', address: '192.0.2.12', latencyMs: 27 },
  { id: 'de-ber-1', countryCode: 'DE', city: 'Berlin', address: '192.0.2.13', latencyMs: 39 },
  { id: 'sg-sin-1', countryCode: 'SG', city: 'Singapore', address: '192.0.2.14', latencyMs: 188 },
  { id: 'us-nyc-1', countryCode: 'US', city: 'New York', address: '192.0.2.15', latencyMs: 104 },
].map((gateway) => ({
  ...gateway,
  probePort: WIREGUARD_PORT,
  endpoint: `${gateway.address}:${WIREGUARD_PORT}`,
}));
