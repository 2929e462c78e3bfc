import type { HeadlessTaskData } from '@/native/system-integration';
import { runHeadlessTask } from '@/runtime/headless-task';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import {
  MINUTE_MS,
  restartRuntime,
  startConnectedRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

async function runTaskToEnd(app: TestRuntime, command: HeadlessTaskData['command']) {
  let hasEnded = false;
  const task = runHeadlessTask(app, { command, sentAtMs: app.clock.now() }).finally(
    () => (hasEnded = true),
  );
  await app.clock.advanceUntil(() => hasEnded);
  await task;
}

test('connect uses the saved settings, and ends when connected', async () => {
  const app = await restartRuntime(await startRuntime({ selectedCountry: 'KR' }));

  await runTaskToEnd(app, 'connect');

  expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'KR' });
});

test('disconnect ends when idle', async () => {
  const app = await startConnectedRuntime();

  await runTaskToEnd(app, 'disconnect');

  expect(app.getState().status).toBe('idle');
});

test.each([
  { tapIntervalMs: 200, expectedStatus: 'connected' },
  { tapIntervalMs: 1_500, expectedStatus: 'idle' },
])(
  'two taps $tapIntervalMs ms apart, before JavaScript started, end in $expectedStatus',
  async ({ tapIntervalMs, expectedStatus }) => {
    const app = await startRuntime();

    void runHeadlessTask(app, { command: 'connect', sentAtMs: 0 });
    void runHeadlessTask(app, { command: 'disconnect', sentAtMs: tapIntervalMs });
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.getState().status).toBe(expectedStatus);
  },
);

test('snooze takes its minutes from the task', async () => {
  const app = await startConnectedRuntime();
  const expectedResumeAt = new Date(app.clock.now() + 15 * MINUTE_MS).toISOString();

  await runHeadlessTask(app, { command: 'snooze', snoozeMinutes: 15, sentAtMs: app.clock.now() });

  expect(app.getState().resumeAt).toBe(expectedResumeAt);
});

test('changeServer moves to another server', async () => {
  const app = await startConnectedRuntime();

  await runTaskToEnd(app, 'changeServer');
  await app.clock.advanceBy(MINUTE_MS);

  expect(new Set(app.engine.startedIps).size).toBe(2);
});

test('awaitStable lasts through a failover', async () => {
  const app = await startConnectedRuntime();
  app.engine.dropTunnel();

  await runTaskToEnd(app, 'awaitStable');

  expect(app.getStatusSequence()).toEqual(['reconnecting', 'connected']);
});

test('awaitStable ends while the controller waits for a network', async () => {
  const app = await startConnectedRuntime();
  app.engine.setNetwork(NETWORKS.none);

  await runTaskToEnd(app, 'awaitStable');

  expect(app.getState()).toMatchObject({ errorCode: 'offline', isTrafficBlocked: true });
});

test('stops a service that the command left without a session', async () => {
  const app = await startRuntime();
  app.engine.isSessionRunning = true;

  await runTaskToEnd(app, 'awaitStable');

  expect(app.engine.isServiceRunning).toBe(false);
});

test('resolves when the runtime fails to start', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = { ...(await startRuntime()), ready: Promise.reject(new Error('No engine')) };

  await expect(runHeadlessTask(app, { command: 'connect', sentAtMs: 0 })).resolves.toBeUndefined();
});

describe('restore', () => {
  test.each([true, false])(
    'with killSwitch %s blocks accordingly before it loads the list',
    async (killSwitch) => {
      const app = await startRuntime({ killSwitch });
      app.engine.permission = 'granted';

      void runHeadlessTask(app, { command: 'restore', sentAtMs: 0 });
      await app.clock.advanceBy(0);

      expect(app.engine.isTrafficBlocked).toBe(killSwitch);
    },
  );

  test('connects even with auto-reconnect off', async () => {
    const app = await startRuntime({ autoReconnect: false });
    app.engine.permission = 'granted';

    await runTaskToEnd(app, 'restore');

    expect(app.getState().status).toBe('connected');
  });

  test('keeps traffic blocked when no relay responds', async () => {
    const app = await startRuntime();
    app.engine.permission = 'granted';
    app.failAllServers();

    await runTaskToEnd(app, 'restore');

    expect(app.getState()).toMatchObject({ status: 'error', isTrafficBlocked: true });
  });

  test('does not restart a running tunnel', async () => {
    const app = await startConnectedRuntime();

    await runTaskToEnd(app, 'restore');

    expect(app.states).toEqual([]);
  });
});
