import { createServerListCache } from '@/servers/server-list-cache';

import {
  connectAndWait,
  SLOW_DELAY_MS,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import { NETWORKS } from '../fakes/fake-vpn-engine';

const HOUR_MS = 60 * 60_000;
const UNUSABLE_AGE_HOURS = 48;

async function setCacheAge({ fakes, runtime }: ScenarioContext, ageHours: number): Promise<void> {
  await runtime.serverList.refresh();
  await createServerListCache(fakes).update({
    servers: runtime.serverList.cache.getState().servers,
    fetchedAt: new Date(fakes.clock.now() - ageHours * HOUR_MS).toISOString(),
  });
  await runtime.serverList.load();
}

async function simulateOffline(context: ScenarioContext, cacheAgeHours: number): Promise<void> {
  await setCacheAge(context, cacheAgeHours);
  context.fakes.engine.setNetwork(NETWORKS.none);
  await context.runtime.serverList.refresh();
}

export const serverListScenarios: ScenarioGroup = {
  title: 'Server list',

  async reset({ fakes, runtime }) {
    fakes.relayListClient.resetBehavior();
    void runtime.serverList.refreshIfStale();
  },

  scenarios: {
    offline: (context) => simulateOffline(context, UNUSABLE_AGE_HOURS),

    'offline-with-cache': (context) => simulateOffline(context, 3),

    'slow-list': async (context) => {
      await setCacheAge(context, UNUSABLE_AGE_HOURS);
      context.fakes.relayListClient.behavior.delayMs = SLOW_DELAY_MS;
      await connectAndWait(context);
    },

    'list-error-page': async (context) => {
      await setCacheAge(context, UNUSABLE_AGE_HOURS);
      context.fakes.relayListClient.behavior.responseText = '<html>Service Unavailable</html>';
      await connectAndWait(context);
    },
  },
};
