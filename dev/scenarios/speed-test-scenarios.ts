import { waitForState } from '@/storage/wait-for-state';
import { sleep } from '@/time/sleep';

import { connectAndWait, type ScenarioContext, type ScenarioGroup } from './scenario';
import { NETWORKS } from '../fakes/sample-networks';
import { DEFAULT_LINK } from '../speed-test/fake-speed-test-services';
import { createSampleResults } from '../speed-test/sample-results';

function saveSampleResults(
  { fakes, runtime }: ScenarioContext,
  resultCount: number,
): Promise<void> {
  const results = createSampleResults(resultCount, fakes.clock.now());
  return runtime.speedTest.history.update({ results });
}

async function runUntilDownload(context: ScenarioContext): Promise<void> {
  const { speedTest } = context.runtime;
  await connectAndWait(context);
  void speedTest.runTest();
  await waitForState(speedTest.store, ({ status }) => status !== 'latency');
}

export const speedTestScenarios: ScenarioGroup = {
  title: 'Speed test',

  reset(context) {
    context.runtime.speedTest.resetTest();
    context.fakes.speedTestClient.link = { ...DEFAULT_LINK };
    return saveSampleResults(context, 0);
  },

  scenarios: {
    'speed-history': (context) => saveSampleResults(context, 8),

    'speed-full-history': (context) => saveSampleResults(context, 50),

    'speed-running': async (context) => {
      await saveSampleResults(context, 8);
      await runUntilDownload(context);
    },

    'speed-slow-relay': (context) => {
      const slowLink = { ...DEFAULT_LINK, latencyMs: 900, downMbps: 1.6, upMbps: 0.4 };
      context.fakes.speedTestClient.link = slowLink;
      return runUntilDownload(context);
    },

    'speed-high-latency': (context) => {
      context.fakes.speedTestClient.link.latencyMs = 1_800;
      return runUntilDownload(context);
    },

    'speed-stalled': async (context) => {
      await runUntilDownload(context);
      await sleep(context.fakes.clock, 2_500);
      context.fakes.speedTestClient.link.downMbps = 0;
    },

    'speed-failed-without-vpn': async ({ fakes, runtime }) => {
      fakes.speedTestClient.link.isServerReachable = false;
      await runtime.speedTest.runTest();
    },

    'speed-cancelled': async (context) => {
      await runUntilDownload(context);
      context.runtime.speedTest.cancelTest();
    },

    'speed-failed': async (context) => {
      await runUntilDownload(context);
      context.fakes.speedTestClient.link.isServerReachable = false;
    },

    'speed-interrupted': async (context) => {
      await runUntilDownload(context);
      context.fakes.engine.setNetwork(NETWORKS.signedInWifi);
    },

    'speed-offline': ({ fakes }) => fakes.engine.setNetwork(NETWORKS.none),

    'speed-metered': ({ fakes }) => fakes.engine.setNetwork(NETWORKS.mobile),
  },
};
