import type { UserCommand } from '@/native/system-integration';
import { runHeadlessTask } from '@/runtime/headless-task';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import {
  MINUTE_MS,
  startConnectedRuntime,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

function listLabels({ fakes }: TestRuntime) {
  return fakes.system.publishedStatus?.notificationActions.map((action) => action.label);
}

/** Sends what native code sends for a tap on the notification's button. */
async function pressAction(app: TestRuntime, label: string) {
  const { notificationActions } = app.fakes.system.publishedStatus!;
  const { command, snoozeMinutes } = notificationActions.find((action) => action.label === label)!;
  const data = { command: command as UserCommand, snoozeMinutes, sentAtMs: app.clock.now() };
  await Promise.all([runHeadlessTask(app, data), app.clock.advanceBy(5_000)]);
}

test('offers Disconnect, Snooze and Change server while connected', async () => {
  const app = await startConnectedRuntime();

  expect(listLabels(app)).toEqual(['Disconnect', 'Snooze', 'Change server']);
});

test('offers no Snooze under lockdown', async () => {
  const app = await startRuntime();
  app.fakes.system.behavior.overrides = { isLockdownEnabled: true };

  await app.connect();

  expect(listLabels(app)).toEqual(['Disconnect', 'Change server']);
});

test.each([
  [['Snooze'], 5],
  [['Snooze', '+10 min'], 15],
  [['Snooze', '+55 min'], 60],
  [['Snooze', '+10 min', '+45 min'], 60],
])('pressing %j counts down a snooze of %i minutes', async (labels, expectedMinutes) => {
  const app = await startConnectedRuntime();
  const startTimeMs = app.clock.now();

  for (const label of labels) {
    await pressAction(app, label);
  }

  expect(app.fakes.system.publishedStatus?.resumeAtMs).toBe(
    startTimeMs + expectedMinutes * MINUTE_MS,
  );
});

test('Resume ends a snooze', async () => {
  const app = await startConnectedRuntime();
  await pressAction(app, 'Snooze');

  await pressAction(app, 'Resume');

  expect(app.getState().status).toBe('connected');
});

test('offers Retry and Disconnect in a blocked error', async () => {
  const app = await startConnectedRuntime({ autoReconnect: false });

  app.engine.dropTunnel();

  expect(listLabels(app)).toEqual(['Retry', 'Disconnect', 'Snooze']);
});

test('offers the sign-in page first behind one', async () => {
  const app = await startConnectedRuntime();

  app.engine.setNetwork(NETWORKS.captiveWifi);

  expect(listLabels(app)).toEqual(['Sign in to Wi-Fi', 'Disconnect', 'Snooze']);
});
