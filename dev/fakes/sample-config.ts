import type { AppConfig } from '@/config/app-config';

/** Every host and address is a reserved example, so nothing outside is ever contacted. */
export const SAMPLE_CONFIG = {
  relayListUrls: ['https://relays.tern.example/list'],
  ipLookupUrl: 'https://ip.tern.example',
  standardDnsServers: ['192.0.2.53'],
  filteringDnsServers: ['192.0.2.54'],
  premium: {
    operatorApiUrl: 'https://api.tern.example',
    checkoutUrl: 'https://tern.example/checkout',
    plan: { price: 3.99, currency: 'USD', period: 'month' },
  },
  speedTest: {
    downloadUrl: 'https://speed.tern.example/download',
    uploadUrl: 'https://speed.tern.example/upload',
  },
  helpUrl: 'https://tern.example/help',
} satisfies AppConfig;
