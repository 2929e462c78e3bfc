import { listLoggedFailures, publishList, refreshList, startRuntimeWithList } from './list-runtime';
import { formatRelayList } from '../../../dev/fakes/relay-list-csv';
import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { SAMPLE_RELAYS } from '../../../dev/fakes/sample-relays';
import { createRelayRow, createServer, SAMPLE_IPS } from '../support/relay-fixtures';
import {
  HOUR_MS,
  MINUTE_MS,
  restartRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

const SERVER_ID = `vpn-jp-1@${SAMPLE_IPS[0]}`;

function findServer({ serverList }: TestRuntime) {
  return serverList.listCandidates().find((server) => server.id === SERVER_ID);
}

describe('a refresh', () => {
  test('is stored for the next start', async () => {
    const app = await startRuntimeWithList(MINUTE_MS);

    const restartedApp = await restartRuntime(app);

    expect(restartedApp.serverList.listCandidates()).toHaveLength(SAMPLE_RELAYS.length);
  });

  test.each([
    ['an HTML page', '<html>Service Unavailable</html>'],
    ['an error text', 'Please retry later'],
    ['a list with no relays', formatRelayList([])],
  ])('that gets %s fails and keeps the cache', async (_description, responseText) => {
    const app = await startRuntimeWithList();
    const previousCache = app.serverList.cache.getState();
    app.fakes.relayListClient.behavior.responseText = responseText;

    await refreshList(app);

    expect(app.serverList.refreshState.getState().failureCauses).toEqual(['invalidList']);
    expect(app.serverList.cache.getState()).toBe(previousCache);
  });

  test('joins the download in progress', async () => {
    const app = await startRuntime();

    void app.serverList.refresh();
    await refreshList(app);

    expect(app.fakes.relayListClient.requestCount).toBe(1);
  });

  test('sends no request without a network', async () => {
    const app = await startRuntime();
    app.engine.setNetwork(NETWORKS.none);

    await refreshList(app);

    expect(app.serverList.refreshState.getState().failureCauses).toEqual(['offline']);
    expect(app.fakes.relayListClient.requestCount).toBe(0);
  });

  test('that failed on another network leaves no cause', async () => {
    const app = await startRuntimeWithList();
    app.fakes.relayListClient.behavior.failure = 'certificateInvalid';
    await refreshList(app);

    app.engine.setNetwork(NETWORKS.mobile);

    expect(app.serverList.refreshState.getState().failureCauses).toEqual([]);
  });

  test('that keeps failing is logged with its cause, but not each time', async () => {
    const app = await startRuntime();
    app.fakes.relayListClient.behavior.failure = 'timeout';

    for (let count = 0; count < 20; count += 1) {
      await refreshList(app);
    }

    expect(listLoggedFailures(app, 'listDownload')).toMatchObject([
      { cause: 'timeout', count: 1 },
      { cause: 'timeout', count: 10 },
    ]);
  });
});

describe('measurements', () => {
  test('a failure mark lasts 30 minutes', async () => {
    const app = await startRuntimeWithList();

    app.serverList.markFailed(SERVER_ID);

    expect(Date.parse(findServer(app)!.failedUntil!)).toBe(app.clock.now() + 30 * MINUTE_MS);
  });

  test('a failure mark survives a refresh', async () => {
    const app = await startRuntimeWithList();
    app.serverList.markFailed(SERVER_ID);

    await refreshList(app);

    expect(app.getFailedIps()).toEqual([SAMPLE_IPS[0]]);
  });

  test('a failure mark does not apply on another network', async () => {
    const app = await startRuntimeWithList();
    app.serverList.markFailed(SERVER_ID);

    app.engine.setNetwork(NETWORKS.mobile);

    expect(app.getFailedIps()).toEqual([]);
  });

  test('signing in to a Wi-Fi clears the marks that its sign-in page caused', async () => {
    const app = await startRuntimeWithList();
    app.engine.setNetwork(NETWORKS.uncheckedWifi);
    app.serverList.markFailed(SERVER_ID);

    app.engine.setNetwork(NETWORKS.captiveWifi);
    app.engine.setNetwork(NETWORKS.signedInWifi);

    expect(app.getFailedIps()).toEqual([]);
  });

  test.each([
    { networkName: 'wifi', expectedLatencyMs: 38 },
    { networkName: 'mobile', expectedLatencyMs: null },
  ] as const)(
    'a latency from wifi is $expectedLatencyMs after a restart on $networkName',
    async ({ networkName, expectedLatencyMs }) => {
      const app = await startRuntimeWithList();
      app.serverList.recordProbe(SERVER_ID, 38);
      await app.clock.advanceBy(MINUTE_MS);
      app.engine.network = NETWORKS[networkName];

      const restartedApp = await restartRuntime(app);

      expect(findServer(restartedApp)?.probeLatencyMs).toBe(expectedLatencyMs);
    },
  );

  test('the probe results of a connect share one write', async () => {
    const app = await startRuntimeWithList(MINUTE_MS);
    const setItem = jest.spyOn(app.storage, 'setItem');

    await app.connect();
    await app.clock.advanceBy(MINUTE_MS);

    expect(setItem.mock.calls.filter(([key]) => key === 'tern.serverList')).toHaveLength(1);
  });
});

describe('a relay that has passed a probe', () => {
  async function startWithUnlistedRelay() {
    const app = await startRuntimeWithList();
    app.serverList.recordProbe(SERVER_ID, 38);
    publishList(app, [createRelayRow()]);
    await refreshList(app);
    return app;
  }

  test('stays a candidate after it leaves the list, unlike the others', async () => {
    const app = await startWithUnlistedRelay();

    const candidateIps = app.serverList.listCandidates().map((server) => server.ip);

    expect(candidateIps).toEqual([createRelayRow().ip, SAMPLE_IPS[0]]);
  });

  test.each([
    { ageHours: 7 * 24 - 1, expectedCount: 1 },
    { ageHours: 7 * 24, expectedCount: 0 },
  ])(
    'leaves $expectedCount candidates after $ageHours hours',
    async ({ ageHours, expectedCount }) => {
      const app = await startWithUnlistedRelay();

      await app.clock.advanceBy(ageHours * HOUR_MS);

      expect(app.serverList.listCandidates()).toHaveLength(expectedCount);
    },
  );

  test('is dropped when it fails after leaving the list', async () => {
    const app = await startWithUnlistedRelay();

    app.serverList.markFailed(SERVER_ID);

    expect(findServer(app)).toBeUndefined();
  });

  test('is one of at most 30, which cover every country', async () => {
    const app = await startRuntimeWithList();
    app.serverList.listCandidates().forEach(({ id }) => app.serverList.recordProbe(id, 38));

    await app.clock.advanceBy(24 * HOUR_MS);

    const countryCodes = app.serverList.listCandidates().map((server) => server.countryCode);
    expect(countryCodes).toHaveLength(30);
    expect(new Set(countryCodes)).toEqual(new Set(SAMPLE_RELAYS.map((relay) => relay.countryCode)));
  });
});

test('a list dated days ahead of the clock is not usable', async () => {
  const app = await startRuntimeWithList();

  app.clock.shiftDate(-96 * HOUR_MS);

  expect(app.serverList.listCandidates()).toEqual([]);
});

test('an expired version 1 list yields the relays whose last probe passed', async () => {
  const app = await startRuntime();
  const lastProbeAt = '2026-12-30T00:00:00.000Z';
  const servers = [
    createServer({ id: 'passed', lastProbeAt, probeLatencyMs: 38 }),
    createServer({ id: 'failed', lastProbeAt, failedUntil: '2026-12-30T01:00:00.000Z' }),
  ];
  const record = { version: 1, data: { fetchedAt: lastProbeAt, servers } };
  app.storage.values.set('tern.serverList', JSON.stringify(record));

  const restartedApp = await restartRuntime(app);

  expect(restartedApp.serverList.listCandidates()).toMatchObject([{ id: 'passed' }]);
});
