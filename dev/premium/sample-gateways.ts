import type { PremiumServer } from '@/api/operator-schemas';

export interface SampleGateway extends PremiumServer {
  endpoint: string;
}

/** The endpoints are RFC 5737 documentation addresses. */
export const SAMPLE_GATEWAYS: SampleGateway[] = [
  { id: 'ch-zrh-1', countryCode: 'CH', city: 'Zürich', endpoint: '192.0.2.11:51820' },
  { id: 'de-fra-1', countryCode: 'DE', city: 'Frankfurt', endpoint: '192.0.2.12:51820' },
  { id: 'de-ber-1', countryCode: 'DE', city: 'Berlin', endpoint: '192.0.2.13:51820' },
  { id: 'sg-sin-1', countryCode: 'SG', city: 'Singapore', endpoint: '192.0.2.14:51820' },
  { id: 'us-nyc-1', countryCode: 'US', city: 'New York', endpoint: '192.0.2.15:51820' },
];
