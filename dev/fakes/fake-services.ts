import type { Services } from '@/runtime/services';
import { runtimeClock } from '@/time/clock';

import { FakeIpLookup } from './fake-ip-lookup';
import { FakeRelayListClient } from './fake-relay-list-client';
import { FakeSystemIntegration } from './fake-system-integration';
import { FakeVpnEngine } from './fake-vpn-engine';
import { MemoryStorage } from './memory-storage';
import { SAMPLE_CONFIG } from './sample-config';
import {
  createFakePremiumServices,
  type FakePremiumServices,
} from '../premium/fake-premium-services';
import {
  createFakeSpeedTestServices,
  type FakeSpeedTestServices,
} from '../speed-test/fake-speed-test-services';

interface ConnectionFakes {
  engine: FakeVpnEngine;
  system: FakeSystemIntegration;
  relayListClient: FakeRelayListClient;
  ipLookup: FakeIpLookup;
}

export type FakeServices = Services & ConnectionFakes & FakePremiumServices & FakeSpeedTestServices;

export interface FakeServiceOptions extends Partial<
  Pick<Services, 'clock' | 'storage' | 'getDeviceLanguageTags'>
> {
  /** The address of a real operator API to call in place of the stub. */
  operatorApiUrl?: string;
}

export function createFakeServices({
  clock = runtimeClock,
  storage = new MemoryStorage(),
  getDeviceLanguageTags = () => ['en-US'],
  operatorApiUrl,
}: FakeServiceOptions = {}): FakeServices {
  const config = SAMPLE_CONFIG;
  const engine = new FakeVpnEngine(clock);
  return {
    config,
    engine,
    system: new FakeSystemIntegration(clock),
    clock,
    storage,
    relayListClient: new FakeRelayListClient(clock, engine),
    ipLookup: new FakeIpLookup(clock, engine),
    getDeviceLanguageTags,
    ...createFakePremiumServices({ config, engine, clock, storage, operatorApiUrl }),
    ...createFakeSpeedTestServices({ engine, clock }),
  };
}
