import { create, getAdapter } from 'axios';

import { createOperatorApi } from '@/api/operator-api';
import type { PremiumConfig } from '@/config/app-config';
import type { PremiumServices } from '@/premium/premium-service';
import type { KeyValueStorage } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';

import { FakeBilling } from './fake-billing';
import { fakeRandomSource } from './fake-random-source';
import { StubOperator } from './stub-operator';
import type { FakeVpnEngine } from '../fakes/fake-vpn-engine';
import { MemoryStorage } from '../fakes/memory-storage';

export interface FakePremiumServices {
  premiumServices: PremiumServices;
  billing: FakeBilling;
  secureStorage: MemoryStorage;
  operator: StubOperator;
}

interface Dependencies {
  config: PremiumConfig;
  engine: FakeVpnEngine;
  clock: Clock;
  storage: KeyValueStorage;
  operatorApiUrl?: string;
}

export function createFakePremiumServices({
  config,
  engine,
  clock,
  storage,
  operatorApiUrl,
}: Dependencies): FakePremiumServices {
  const operator = new StubOperator(clock, engine);
  const httpClient = create({
    adapter: (request) =>
      operatorApiUrl && !operator.behavior.replacesRealApi
        ? getAdapter(['xhr', 'http'])(request)
        : operator.handleRequest(request),
  });
  const operatorApi = createOperatorApi(
    httpClient,
    operatorApiUrl ?? config.operatorApiUrl,
    operator,
  );
  // Test tokens are no secret. In `storage`, a simulated purchase survives a reload.
  const billing = new FakeBilling(config, clock, storage, operator);

  return {
    operator,
    billing,
    premiumServices: { billing, operatorApi, random: fakeRandomSource },
    secureStorage: new MemoryStorage(),
  };
}
