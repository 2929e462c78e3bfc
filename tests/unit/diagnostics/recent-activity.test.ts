import { getRecentActivity } from '@/diagnostics/recent-activity';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import {
  HOUR_MS,
  MINUTE_MS,
  restartRuntime,
  startConnectedRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

const getKinds = (app: TestRuntime) =>
  getRecentActivity(app.eventLog.store.getState().entries).map((activity) => activity.kind);

test('a connection is one activity, without its steps', async () => {
  const app = await startConnectedRuntime();

  expect(getKinds(app)).toEqual(['connected']);
});

test.each<[string, (app: TestRuntime) => unknown]>([
  ['disconnected', (app) => app.connection.disconnect()],
  ['snoozed', (app) => app.connection.snooze(5)],
  ['offline', (app) => app.engine.setNetwork(NETWORKS.none)],
  ['captivePortal', (app) => app.engine.setNetwork(NETWORKS.captiveWifi)],
  ['otherVpn', (app) => app.engine.revokePermission()],
])('a session that is interrupted ends with the activity %s', async (kind, interruptSession) => {
  const app = await startConnectedRuntime();

  interruptSession(app);
  await app.clock.advanceBy(MINUTE_MS);

  expect(getKinds(app)).toEqual([kind, 'connected']);
});

test('a failed first connect names its cause', async () => {
  const app = await startRuntime();
  app.failAllServers();

  await app.connect();

  expect(getKinds(app)).toEqual(['noServerAnswered']);
});

test('an hour of failed retries does not displace what led to them', async () => {
  const app = await startConnectedRuntime();
  app.failAllServers();

  app.engine.dropTunnel();
  await app.clock.advanceBy(HOUR_MS);

  expect(getKinds(app)).toEqual(['blocked', 'serverLost', 'connected']);
});

test('a JavaScript restart during a session adds nothing', async () => {
  const app = await restartRuntime(await startConnectedRuntime());

  expect(getKinds(app)).toEqual(['connected']);
});

test('keeps the last eight activities', async () => {
  const app = await startRuntime();

  for (let index = 0; index < 10; index += 1) {
    app.engine.setNetwork(index % 2 === 0 ? NETWORKS.mobile : NETWORKS.openWifi);
  }

  expect(getKinds(app)).toEqual(Array(4).fill(['publicWifi', 'mobileData']).flat());
});
