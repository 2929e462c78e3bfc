import { webcrypto } from 'node:crypto';

import { create } from 'axios';

import { createHttpClient } from '@/api/http-client';
import { createIpLookup } from '@/api/ip-lookup';
import { createOperatorApi } from '@/api/operator-api';
import { createRelayListClient } from '@/api/relay-list-client';
import type { AppConfig } from '@/config/app-config';
import type { Services } from '@/runtime/services';
import { createDerivedStore } from '@/storage/derived-store';
import type { ReadonlyStore } from '@/storage/persistent-store';

import { sendWithCallTimeout } from './call-timeout-adapter';
import { FileStorage } from './file-storage';
import type { LinuxBridge } from './linux-bridge';
import { PhoneClock } from './phone-clock';
import { APP_DATA_DIRECTORY } from './phone-paths';
import type { PhoneState } from './phone-state';
import { createFakeServices } from '../../../dev/fakes/fake-services';
import { SAMPLE_CONFIG } from '../../../dev/fakes/sample-config';
import { createNativeSystemIntegration } from '../../../modules/vpn-engine/src/native-system-integration';
import { createNativeVpnEngine } from '../../../modules/vpn-engine/src/native-vpn-engine';
import * as addresses from '../testbed/addresses';

const OPERATOR_API_URL = `https://${addresses.OPERATOR_API_HOST_NAME}`;

const config: AppConfig = {
  ...SAMPLE_CONFIG,
  // The echo host serves as the mirror.
  relayListUrls: [addresses.RELAY_LIST_HOST_NAME, addresses.ECHO_HOST_NAME].map(
    (hostName) => `https://${hostName}/relay-list`,
  ),
  ipLookupUrl: `https://${addresses.ECHO_HOST_NAME}/ip`,
  premium: { ...SAMPLE_CONFIG.premium, operatorApiUrl: OPERATOR_API_URL },
  standardDnsServers: [addresses.STANDARD_DNS_IP],
  filteringDnsServers: [addresses.FILTERING_DNS_IP],
};

/** The production bindings and HTTP clients. Billing and the speed test are fakes. */
export function createLinuxServices(
  bridge: LinuxBridge,
  phone: ReadonlyStore<PhoneState>,
): Services {
  const clock = new PhoneClock(phone);
  const engine = createNativeVpnEngine(bridge);
  const httpClient = createHttpClient(engine, sendWithCallTimeout);
  const fakes = createFakeServices({
    clock,
    storage: new FileStorage(`${APP_DATA_DIRECTORY}/storage`),
  });
  return {
    ...fakes,
    config,
    engine,
    system: createNativeSystemIntegration(bridge),
    secureStorage: new FileStorage(`${APP_DATA_DIRECTORY}/secure-storage`),
    relayListClient: createRelayListClient(engine),
    ipLookup: createIpLookup(config.ipLookupUrl, create({ adapter: sendWithCallTimeout })),
    isInForeground: createDerivedStore(phone, (state) => state.isAppInFront),
    premiumServices: {
      billing: fakes.billing,
      operatorApi: createOperatorApi(httpClient, OPERATOR_API_URL, engine),
      random: webcrypto,
    },
  };
}
