import { formatTime } from '@/i18n/format';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { startConnectedRuntime, startRuntime } from '../support/test-runtime';

const PAUSED_STATUS = {
  title: 'Internet is paused',
  command: 'disconnect',
  commandLabel: 'Disconnect',
  connectedSinceMs: null,
};

afterEach(() => jest.restoreAllMocks());

test('publishes the idle status at startup', async () => {
  const { fakes } = await startRuntime();

  expect(fakes.system.publishedStatus).toEqual({
    tone: 'idle',
    title: 'Not protected',
    location: 'Fastest',
    command: 'connect',
    commandLabel: 'Connect',
    notificationActions: [{ command: 'connect', label: 'Connect' }],
    connectedSinceMs: null,
    resumeAtMs: null,
  });
});

test('publishes the country and the session start while connected', async () => {
  const app = await startConnectedRuntime();

  expect(app.fakes.system.publishedStatus).toMatchObject({
    tone: 'connected',
    title: 'Connected',
    location: '🇯🇵 Japan',
    command: 'disconnect',
    commandLabel: 'Disconnect',
    connectedSinceMs: Date.parse(app.getState().since!),
  });
});

test('publishes the end time of a snooze', async () => {
  const app = await startConnectedRuntime();

  app.connection.snooze(15);

  const endTime = formatTime(app.getState().resumeAt!, app.locale.getState());
  expect(app.fakes.system.publishedStatus).toMatchObject({
    title: `Snoozed until ${endTime}`,
    command: 'connect',
    commandLabel: 'Resume',
  });
});

test('publishes a weak connection in the color of recovery', async () => {
  const app = await startConnectedRuntime();

  app.engine.setTunnelStalled(true);

  expect(app.fakes.system.publishedStatus).toMatchObject({
    title: 'Weak connection',
    tone: 'recovering',
  });
});

test('publishes a blocked reconnect as paused', async () => {
  const app = await startConnectedRuntime();

  app.engine.dropTunnel();

  expect(app.fakes.system.publishedStatus).toMatchObject({ ...PAUSED_STATUS, tone: 'recovering' });
});

test('publishes a blocked error as paused', async () => {
  const app = await startConnectedRuntime({ autoReconnect: false });

  app.engine.dropTunnel();
  await app.advanceUntilStable();

  expect(app.fakes.system.publishedStatus).toMatchObject({ ...PAUSED_STATUS, tone: 'error' });
});

test('reports no pause after 10 s offline with the kill switch off', async () => {
  const app = await startConnectedRuntime({ killSwitch: false });

  app.engine.setNetwork(NETWORKS.none);
  await app.clock.advanceBy(10_000);

  expect(app.fakes.system.publishedStatus?.title).toBe('Waiting for a network');
});

test('keeps the connected country while another one is being probed', async () => {
  const app = await startConnectedRuntime();

  await app.connection.selectLocation({ selectedCountry: 'KR', selectedSource: 'free' });

  expect(app.fakes.system.publishedStatus?.location).toBe('🇯🇵 Japan');
});

test('saves cold-start labels that do not describe the current session', async () => {
  const { fakes } = await startConnectedRuntime();

  expect(fakes.system.publishedLabels).toMatchObject({
    idleStatus: { tone: 'idle', location: 'Fastest', command: 'connect' },
    blockedStatus: { ...PAUSED_STATUS, tone: 'recovering' },
    startingStatus: { tone: 'busy', title: 'Connecting', command: 'disconnect' },
  });
});

test('publishes again in a newly chosen language', async () => {
  const app = await startConnectedRuntime();

  await app.settings.update({ language: 'ru' });

  expect(app.fakes.system.publishedStatus?.location).toBe('🇯🇵 Япония');
});

test('publishes only when the visible status changes', async () => {
  const app = await startRuntime({ selectedCountry: 'JP' });
  const publishStatus = jest.spyOn(app.fakes.system, 'publishStatus');

  await app.connect();
  await app.clock.advanceBy(60_000);

  const titles = publishStatus.mock.calls.map(([status]) => status.title);
  expect(titles).toEqual(['Connecting', 'Connected']);
});

test('repeats a failed publication at the next store update', async () => {
  const app = await startRuntime();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.fakes.system, 'publishStatus').mockRejectedValueOnce(new Error('Binder failure'));
  await app.settings.update({ selectedCountry: 'JP' });

  await app.settings.update({ blockAds: true });

  expect(app.fakes.system.publishedStatus?.location).toBe('🇯🇵 Japan');
});
