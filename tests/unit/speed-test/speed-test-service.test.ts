import { getUnavailableReason } from '@/connection-status/traffic-path';
import { type SpeedTestStatus } from '@/speed-test/speed-test-service';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { createSampleResults } from '../../../dev/speed-test/sample-results';
import {
  MINUTE_MS,
  restartRuntime,
  startConnectedRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

const getStatus = (app: TestRuntime) => app.speedTest.store.getState().status;
const getResults = (app: TestRuntime) => app.speedTest.history.getState().results;

async function runTestUntilStatus(app: TestRuntime, status: SpeedTestStatus) {
  void app.speedTest.runTest();
  await app.clock.advanceUntil(() => getStatus(app) === status);
}

afterEach(() => jest.restoreAllMocks());

describe('a finished run', () => {
  test('is saved with the connected server', async () => {
    const app = await startConnectedRuntime();

    await runTestUntilStatus(app, 'finished');

    const { serverId, countryCode } = app.getState();
    expect(getResults(await restartRuntime(app))).toMatchObject([
      { serverId, countryCode, ...app.speedTest.store.getState().readings },
    ]);
  });

  test('has no server when the VPN is off', async () => {
    const app = await startRuntime();

    await runTestUntilStatus(app, 'finished');

    expect(getResults(app)).toMatchObject([{ serverId: null, countryCode: null }]);
  });

  test('replaces the oldest of 50 results', async () => {
    const app = await startRuntime();
    const results = createSampleResults(50, app.clock.now());
    await app.speedTest.history.update({ results });

    await runTestUntilStatus(app, 'finished');

    expect(getResults(app).slice(1)).toEqual(results.slice(0, 49));
  });

  test('rejects when the result cannot be saved', async () => {
    const app = await startRuntime();
    jest.spyOn(app.fakes.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    const run = Promise.all([app.speedTest.runTest(), app.clock.advanceBy(MINUTE_MS)]);

    await expect(run).rejects.toThrow('Disk full');
  });
});

describe('nothing is saved', () => {
  test.each(['latency', 'download', 'upload'] as const)('after a cancel in %s', async (phase) => {
    const app = await startRuntime();
    await runTestUntilStatus(app, phase);

    app.speedTest.cancelTest();
    await app.clock.advanceBy(MINUTE_MS);

    expect([getStatus(app), getResults(app)]).toEqual(['cancelled', []]);
  });

  test('when the server fails during the upload', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await startRuntime();
    await runTestUntilStatus(app, 'upload');

    app.fakes.speedTestClient.link.isServerReachable = false;
    await app.clock.advanceBy(MINUTE_MS);

    expect([getStatus(app), getResults(app)]).toEqual(['failed', []]);
  });

  test.each<[string, (app: TestRuntime) => unknown]>([
    ['the tunnel drops', (app) => app.engine.dropTunnel()],
    ['the user disconnects', (app) => app.connection.disconnect()],
    ['a setting restarts the tunnel', (app) => app.settings.update({ blockAds: true })],
    ['the network changes', (app) => app.engine.setNetwork(NETWORKS.mobile)],
  ])('when %s', async (_description, changeRoute) => {
    const app = await startConnectedRuntime();
    await runTestUntilStatus(app, 'download');

    await changeRoute(app);
    await app.clock.advanceBy(MINUTE_MS);

    expect([getStatus(app), getResults(app)]).toEqual(['interrupted', []]);
  });
});

test.each<[string, (app: TestRuntime) => unknown]>([
  ['offline', (app) => app.engine.setNetwork(NETWORKS.none)],
  ['captivePortal', (app) => app.engine.setNetwork(NETWORKS.captiveWifi)],
  ['tunnelChanging', (app) => app.connection.connect()],
  ['trafficBlocked', (app) => app.connect().then(() => app.engine.dropTunnel())],
])('a run does not start with reason %s', async (reason, enterState) => {
  const app = await startRuntime();
  await enterState(app);

  await app.speedTest.runTest();

  expect([getUnavailableReason(app.getState()), getStatus(app)]).toEqual([reason, 'idle']);
});

test('a second start during a run is ignored', async () => {
  const app = await startRuntime();
  await runTestUntilStatus(app, 'download');

  await Promise.all([app.speedTest.runTest(), app.clock.advanceBy(MINUTE_MS)]);

  expect(getResults(app)).toHaveLength(1);
});

test('a cancelled run does not affect the next one', async () => {
  const app = await startRuntime();
  await runTestUntilStatus(app, 'upload');

  app.speedTest.cancelTest();
  await Promise.all([app.speedTest.runTest(), app.clock.advanceBy(MINUTE_MS)]);

  expect([getStatus(app), getResults(app).length]).toEqual(['finished', 1]);
});
