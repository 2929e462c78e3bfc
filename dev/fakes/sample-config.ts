import { parseAppConfig, type AppConfig } from '@/config/app-config';

/** Every host and address is a reserved example, so nothing outside is ever contacted. */
export const SAMPLE_CONFIG: AppConfig = parseAppConfig({
  TERN_RELAY_LIST_URL: 'https://relays.tern.example/list',
  TERN_IP_LOOKUP_URL: 'https://ip.tern.example',
  TERN_STANDARD_DNS: '192.0.2.53',
  TERN_FILTERING_DNS: '192.0.2.54',
  TERN_OPERATOR_API_URL: 'https://api.tern.example',
  TERN_CHECKOUT_URL: 'https://tern.example/checkout',
  TERN_PLAN_PRICE: '3.99',
  TERN_PLAN_CURRENCY: 'USD',
  TERN_SPEED_TEST_DOWNLOAD_URL: 'https://speed.tern.example/download',
  TERN_SPEED_TEST_UPLOAD_URL: 'https://speed.tern.example/upload',
  TERN_HELP_URL: 'https://tern.example/help',
});
