import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/runtime/services';
import type { Clock } from '@/time/clock';

import { FakeIpLookup } from './fake-ip-lookup';
import { FakeRelayListClient } from './fake-relay-list-client';
import { FakeSystemIntegration } from './fake-system-integration';
import { FakeVpnEngine } from './fake-vpn-engine';
import { MemoryStorage } from './memory-storage';
import { runtimeClock } from './runtime-clock';
import { SAMPLE_CONFIG } from './sample-config';
import { version } from '../../package.json';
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
  isInForeground: StoreApi<boolean>;
  /** Changes the phone's date, which moves no timer. */
  shiftDate(offsetMs: number): void;
}

export type FakeServices = Services & ConnectionFakes & FakePremiumServices & FakeSpeedTestServices;

export interface FakeServiceOptions extends Partial<
  Pick<Services, 'clock' | 'storage' | 'getDeviceLanguageTags' | 'uses24HourClock'>
> {
  /** The address of a real operator API to call in place of the stub. */
  operatorApiUrl?: string;
}

export function createFakeServices({
  clock: baseClock = runtimeClock,
  storage = new MemoryStorage(),
  getDeviceLanguageTags = () => ['en-US'],
  uses24HourClock = () => null,
  operatorApiUrl,
}: FakeServiceOptions = {}): FakeServices {
  const config = SAMPLE_CONFIG;
  let dateOffsetMs = 0;
  const clock: Clock = {
    now: () => baseClock.now() + dateOffsetMs,
    getElapsedMs: () => baseClock.getElapsedMs(),
    setTimer: (callback, delayMs) => baseClock.setTimer(callback, delayMs),
  };
  const isInForeground = createStore(() => true);
  const engine = new FakeVpnEngine(clock, isInForeground);
  return {
    config,
    appVersion: version,
    engine,
    system: new FakeSystemIntegration(clock),
    clock,
    storage,
    relayListClient: new FakeRelayListClient(clock, engine),
    ipLookup: new FakeIpLookup(clock, engine),
    isInForeground,
    shiftDate(offsetMs) {
      dateOffsetMs += offsetMs;
    },
    getDeviceLanguageTags,
    uses24HourClock,
    ...createFakePremiumServices({
      config: config.premium,
      engine,
      clock,
      storage,
      operatorApiUrl,
    }),
    ...createFakeSpeedTestServices({ engine, clock }),
  };
}
