import type { Settings } from '@/settings/settings-store';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import {
  HOUR_MS,
  MINUTE_MS,
  restartProcess,
  startRuntime,
  type TestRuntime,
} from '../support/test-runtime';

async function startWatching(autoConnect: Settings['autoConnect'] = 'publicWifi') {
  const app = await startRuntime({ vpnPermissionGranted: true });
  app.engine.permission = 'granted';
  app.engine.setNetwork(NETWORKS.mobile);
  app.fakes.isInForeground.setState(false);
  await app.settings.update({ autoConnect });
  return app;
}

async function joinNetwork(
  app: TestRuntime,
  networkName: keyof typeof NETWORKS,
  durationMs = 10_000,
) {
  app.engine.setNetwork(NETWORKS[networkName]);
  await app.clock.advanceBy(durationMs);
}

async function startAutoConnectedSession() {
  const app = await startWatching();
  await joinNetwork(app, 'openWifi');
  return app;
}

test.each([
  ['off', 'openWifi', 'idle'],
  ['publicWifi', 'openWifi', 'connected'],
  ['publicWifi', 'signedInWifi', 'connected'],
  ['publicWifi', 'mobileWithCaptiveWifi', 'connected'],
  ['publicWifi', 'wifi', 'idle'],
  ['anyWifi', 'wifi', 'connected'],
  ['anyWifi', 'mobile', 'idle'],
] as const)('mode %s on network %s ends %s', async (mode, networkName, expectedStatus) => {
  const app = await startWatching(mode);

  await joinNetwork(app, networkName);

  expect(app.getState().status).toBe(expectedStatus);
});

test('blocks traffic while the Wi-Fi waits for its sign-in', async () => {
  const app = await startWatching();

  await joinNetwork(app, 'captiveWifi');

  expect(app.getState()).toMatchObject({ errorCode: 'captivePortal', isTrafficBlocked: true });
});

test.each(['captiveWifi', 'mobileWithCaptiveWifi'] as const)(
  'stays connected after the sign-in from %s',
  async (networkName) => {
    const app = await startWatching();
    await joinNetwork(app, networkName, 5 * MINUTE_MS);

    await joinNetwork(app, 'signedInWifi', HOUR_MS);

    expect(app.getState().status).toBe('connected');
    expect(app.engine.interfaceCreationCount).toBe(1);
  },
);

test('watching keeps the service', async () => {
  const app = await startWatching();

  await app.clock.advanceBy(MINUTE_MS);

  expect(app.engine.isServiceRunning).toBe(true);
});

test('watching needs no wake lock and no timer', async () => {
  const app = await startWatching();

  await app.clock.advanceBy(MINUTE_MS);

  expect(app.engine.isWakeLockHeld).toBe(false);
  expect(app.clock.pendingTimerCount).toBe(0);
});

test('a new process on a matching Wi-Fi connects', async () => {
  const previousApp = await startWatching();
  previousApp.engine.network = NETWORKS.openWifi;

  const app = await restartProcess(previousApp);
  await app.advanceUntilStable();

  expect(app.getState().status).toBe('connected');
});

test('another VPN is not displaced', async () => {
  const app = await startWatching();
  app.engine.hasOtherVpn = true;

  await joinNetwork(app, 'openWifi', HOUR_MS);

  expect(app.engine).toMatchObject({ hasOtherVpn: true, interfaceConfig: null });
});

test('watching continues after another VPN has taken over once', async () => {
  const app = await startAutoConnectedSession();

  app.engine.revokePermission();
  await app.advanceUntilStable();

  expect(app.engine.startupPlan.isWatchingNetworks).toBe(true);
});

test('consent that is granted on a matching Wi-Fi connects', async () => {
  const app = await startRuntime({ autoConnect: 'anyWifi' });
  await app.advanceUntil((state) => state.errorCode === 'consentMissing');

  void app.connection.requestConsent();
  await app.clock.advanceBy(MINUTE_MS);

  expect(app.getState().status).toBe('connected');
});

describe('Disconnect', () => {
  async function disconnectOnPublicWifi() {
    const app = await startAutoConnectedSession();
    app.connection.disconnect();
    await app.clock.advanceBy(HOUR_MS);
    return app;
  }

  test('holds on that Wi-Fi', async () => {
    const app = await disconnectOnPublicWifi();

    await joinNetwork(app, 'openWifi');

    expect(app.getState().status).toBe('idle');
  });

  test('holds in a new process', async () => {
    const app = await restartProcess(await disconnectOnPublicWifi());

    expect(app.getState().status).toBe('idle');
  });

  test('ends when the phone leaves that Wi-Fi', async () => {
    const app = await disconnectOnPublicWifi();

    await joinNetwork(app, 'mobile');
    await joinNetwork(app, 'openWifi');

    expect(app.getState().status).toBe('connected');
  });
});

describe('on a network that does not match', () => {
  test.each([
    { seconds: 59, expectedStatus: 'connected' },
    { seconds: 61, expectedStatus: 'idle' },
  ])('its session is $expectedStatus after $seconds s', async ({ seconds, expectedStatus }) => {
    const app = await startAutoConnectedSession();

    await joinNetwork(app, 'mobile', seconds * 1_000);

    expect(app.getState().status).toBe(expectedStatus);
  });

  test('a return within the minute keeps its session', async () => {
    const app = await startAutoConnectedSession();

    await joinNetwork(app, 'mobile', 50_000);
    await joinNetwork(app, 'openWifi', HOUR_MS);

    expect(app.getStatusSequence()).not.toContain('disconnecting');
  });

  test('a session that the user started continues', async () => {
    const app = await startWatching();
    await app.connect();
    await joinNetwork(app, 'openWifi');

    await joinNetwork(app, 'mobile', HOUR_MS);

    expect(app.getState().status).toBe('connected');
  });
});

describe('a failed auto-connect', () => {
  async function failAutoConnect() {
    const app = await startWatching();
    app.failAllServers();
    app.engine.setNetwork(NETWORKS.openWifi);
    await app.advanceUntilStable();
    return app;
  }

  test('releases traffic', async () => {
    const app = await failAutoConnect();

    expect(app.getState()).toMatchObject({ status: 'error', isTrafficBlocked: false });
  });

  test('does not block again while its retries find no server', async () => {
    const app = await failAutoConnect();

    await app.clock.advanceBy(HOUR_MS);

    expect(app.engine.interfaceCreationCount).toBe(1);
  });

  test('connects by itself once a server answers', async () => {
    const app = await failAutoConnect();
    await app.clock.advanceBy(HOUR_MS);

    app.restoreAllServers();
    await app.clock.advanceBy(6 * MINUTE_MS);

    expect(app.getState().status).toBe('connected');
  });
});
