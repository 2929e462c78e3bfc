import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { SAMPLE_RELAYS } from '../../../dev/fakes/sample-relays';
import { failCountry } from '../../../dev/fakes/server-behaviors';
import { setLinkLatency, startRuntimeWithList, startSlowRefresh } from '../servers/list-runtime';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { MINUTE_MS, type TestRuntime } from '../support/test-runtime';

const BEST_IPS = SAMPLE_RELAYS.filter((relay) => relay.hostName.endsWith('-1')).map(({ ip }) => ip);

/** Returns the addresses that were probed within a minute. */
async function measureDueCountries({ relayPingMeter, engine, clock }: TestRuntime) {
  relayPingMeter.measureDueCountries();
  await clock.advanceBy(MINUTE_MS);
  return engine.probedIps.splice(0);
}

test("probes each country's best relay", async () => {
  expect(await measureDueCountries(await startRuntimeWithList())).toEqual(BEST_IPS);
});

test.each(['unreachable', 'timeout'] as const)(
  'measures the second relay when the best fails with %s',
  async (probeFailure) => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[0] ? { probeFailure } : { latencyMs: 38 };

    app.relayPingMeter.measureDueCountries();
    await app.clock.advanceBy(3_200);

    expect(app.serverList.listCandidates()[1]?.probeLatencyMs).toBe(38);
  },
);

test('a country is not answering after two relays have failed', async () => {
  const app = await startRuntimeWithList();
  app.engine.behavior.getServerBehavior = failCountry('JP');

  const probedIps = await measureDueCountries(app);

  expect(app.relayPingMeter.statuses.getState()).toEqual({ JP: 'notAnswering' });
  expect(probedIps).not.toContain(SAMPLE_IPS[2]);
});

test("a country is being measured until the list's download has ended", async () => {
  const app = await startRuntimeWithList();
  await startSlowRefresh(app);

  app.relayPingMeter.measureDueCountries();
  await app.clock.advanceBy(2_000);

  expect(app.relayPingMeter.statuses.getState().JP).toBe('measuring');
  expect(app.serverList.listCandidates()[0]?.probeLatencyMs).toBeNull();
});

test("a ping excludes the queue of the list's download", async () => {
  const app = await startRuntimeWithList();
  setLinkLatency(app, 80);
  await startSlowRefresh(app);

  await measureDueCountries(app);

  expect(app.serverList.listCandidates()[0]?.probeLatencyMs).toBe(80);
});

test('a dead link marks no relay', async () => {
  const app = await startRuntimeWithList();
  app.failAllServers();

  await measureDueCountries(app);

  expect(app.getFailedIps()).toEqual([]);
});

test.each([
  { minuteCount: 4, expectedCount: 0 },
  { minuteCount: 5, expectedCount: BEST_IPS.length },
])(
  '$minuteCount minutes later, $expectedCount relays are due',
  async ({ minuteCount, expectedCount }) => {
    const app = await startRuntimeWithList();
    await measureDueCountries(app);

    await app.clock.advanceBy((minuteCount - 1) * MINUTE_MS);

    expect(await measureDueCountries(app)).toHaveLength(expectedCount);
  },
);

test('every country is due on another network', async () => {
  const app = await startRuntimeWithList();
  await measureDueCountries(app);

  app.engine.setNetwork(NETWORKS.mobile);

  expect(await measureDueCountries(app)).toEqual(BEST_IPS);
});

test('a measurement that a handover interrupts leaves no status', async () => {
  const app = await startRuntimeWithList();
  app.relayPingMeter.measureDueCountries();

  app.engine.setNetwork(NETWORKS.mobile);
  await app.clock.advanceBy(MINUTE_MS);

  expect(app.relayPingMeter.statuses.getState()).toEqual({});
});

test.each(['none', 'captiveWifi'] as const)('probes nothing on the network %s', async (name) => {
  const app = await startRuntimeWithList();

  app.engine.setNetwork(NETWORKS[name]);

  expect(await measureDueCountries(app)).toEqual([]);
});
