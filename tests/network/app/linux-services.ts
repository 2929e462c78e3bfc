import { webcrypto } from 'node:crypto';

import { createHttpClient } from '@/api/http-client';
import { createIpLookup } from '@/api/ip-lookup';
import { createOperatorApi } from '@/api/operator-api';
import { createRelayListClient } from '@/api/relay-list-client';
import type { AppConfig } from '@/config/app-config';
import type { Services } from '@/runtime/services';
import { type Clock, runtimeClock } from '@/time/clock';
import type { VpnEngine } from '@/vpn/engine/vpn-engine';
import { RETRY_DELAYS_MS } from '@/vpn/retry-policy';

import type { AppOptions } from './app-options';
import { createFakeServices } from '../../../dev/fakes/fake-services';
import { SAMPLE_CONFIG } from '../../../dev/fakes/sample-config';
import * as addresses from '../testbed/addresses';

const config: AppConfig = {
  ...SAMPLE_CONFIG,
  relayListUrl: `https://${addresses.RELAY_LIST_HOST_NAME}/relay-list`,
  ipLookupUrl: `https://${addresses.ECHO_HOST_NAME}/ip`,
  operatorApiUrl: `https://${addresses.OPERATOR_API_HOST_NAME}`,
  standardDnsServers: [addresses.STANDARD_DNS_IP],
  filteringDnsServers: [addresses.FILTERING_DNS_IP],
};

const shortBackoffClock: Clock = {
  now: runtimeClock.now,
  setTimer: (callback, delayMs) =>
    runtimeClock.setTimer(callback, RETRY_DELAYS_MS.includes(delayMs) ? 100 : delayMs),
};

/** The production HTTP clients on `engine`. Storage and the phone's system features are fakes. */
export function createLinuxServices(engine: VpnEngine, options: AppOptions): Services {
  const clock = options.hasShortBackoff ? shortBackoffClock : runtimeClock;
  const httpClient = createHttpClient(engine);
  const fakes = createFakeServices({ clock });
  return {
    ...fakes,
    config,
    engine,
    relayListClient: createRelayListClient(httpClient, config.relayListUrl),
    ipLookup: createIpLookup(config.ipLookupUrl),
    premiumServices: {
      billing: fakes.billing,
      operatorApi: createOperatorApi(httpClient, `https://${addresses.OPERATOR_API_HOST_NAME}`),
      random: webcrypto,
    },
  };
}
