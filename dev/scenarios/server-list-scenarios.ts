import { sleep } from '@/time/sleep';

import {
  connectAndWait,
  SLOW_DELAY_MS,
  type ScenarioContext,
  type ScenarioGroup,
} from './scenario';
import type { ListHostBehavior } from '../fakes/fake-relay-list-client';
import { NETWORKS } from '../fakes/sample-networks';
import { failCountry } from '../fakes/server-behaviors';

const HOUR_MS = 60 * 60_000;
const UNUSABLE_AGE_HOURS = 48;
const RENDER_DELAY_MS = 100;

/** Downloads the list while the phone's date is set back. */
async function setListAge({ fakes, runtime }: ScenarioContext, ageHours: number): Promise<void> {
  fakes.relayListClient.behavior.delayMs = 0;
  await runtime.serverList.refresh();
  // The components that a first list mounts must read the true date.
  await sleep(fakes.clock, RENDER_DELAY_MS);
  fakes.shiftDate(-ageHours * HOUR_MS);
  await runtime.serverList.refresh();
  fakes.shiftDate(ageHours * HOUR_MS);
  fakes.relayListClient.resetBehavior();
}

/** Leaves no usable list and no known relay. */
async function expireList(context: ScenarioContext): Promise<void> {
  const { serverList } = context.runtime;
  const { behavior } = context.fakes.engine;
  behavior.getServerBehavior = () => ({ latencyMs: 0 });
  await setListAge(context, UNUSABLE_AGE_HOURS);
  serverList.listCandidates().forEach(({ id }) => serverList.markFailed(id));
  behavior.getServerBehavior = () => ({});
}

/** Nothing has been measured on a new network. */
function joinNewNetwork({ fakes }: ScenarioContext): void {
  fakes.engine.setNetwork({ ...NETWORKS.wifi, networkId: `wifi-${fakes.clock.now()}` });
}

async function connectWithoutList(
  context: ScenarioContext,
  behavior: Partial<ListHostBehavior>,
): Promise<void> {
  await expireList(context);
  Object.assign(context.fakes.relayListClient.behavior, behavior);
  joinNewNetwork(context);
  await connectAndWait(context);
}

export const serverListScenarios: ScenarioGroup = {
  title: 'Server list',

  async reset({ fakes, runtime }) {
    fakes.relayListClient.resetBehavior();
    runtime.serverList.pauseDownload(0);
    void runtime.serverList.refreshIfStale();
    await runtime.settings.update({ favoriteCountries: [] });
  },

  scenarios: {
    offline: async (context) => {
      await expireList(context);
      context.fakes.engine.setNetwork(NETWORKS.none);
    },

    'offline-with-cache': async (context) => {
      await setListAge(context, 3);
      context.fakes.engine.setNetwork(NETWORKS.none);
    },

    'list-behind-sign-in': async (context) => {
      await expireList(context);
      context.fakes.engine.setNetwork(NETWORKS.captiveWifi);
    },

    'slow-list': (context) => connectWithoutList(context, { delayMs: SLOW_DELAY_MS }),

    'list-error-page': (context) =>
      connectWithoutList(context, { responseText: '<html>Service Unavailable</html>' }),

    'list-wrong-date': (context) => connectWithoutList(context, { failure: 'certificateInvalid' }),

    'list-refreshing': async (context) => {
      await setListAge(context, 3);
      context.fakes.relayListClient.behavior.delayMs = SLOW_DELAY_MS;
      await context.runtime.serverList.refresh();
    },

    'measuring-pings': (context) => {
      context.fakes.engine.behavior.getServerBehavior = () => ({ latencyMs: 950 });
      joinNewNetwork(context);
    },

    'country-not-answering': (context) => {
      context.fakes.engine.behavior.getServerBehavior = failCountry('TH');
      joinNewNetwork(context);
    },

    'countries-without-servers': async ({ runtime }) => {
      await runtime.settings.update({ favoriteCountries: ['JP', 'GB'] });
      await runtime.connection.selectLocation({ selectedCountry: 'DE', selectedSource: 'free' });
    },
  },
};
