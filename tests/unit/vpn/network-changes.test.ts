import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { MINUTE_MS, startConnectedRuntime, startRuntime } from '../support/test-runtime';

describe.each([
  { errorCode: 'offline', network: NETWORKS.none },
  { errorCode: 'captivePortal', network: NETWORKS.captiveWifi },
])('on a network with status $errorCode', ({ errorCode, network }) => {
  async function waitTenMinutes() {
    const app = await startConnectedRuntime();
    app.engine.setNetwork(network);
    await app.clock.advanceBy(10 * MINUTE_MS);
    return app;
  }

  test('waits, blocked, without consuming a retry', async () => {
    const app = await waitTenMinutes();

    expect(app.getState()).toMatchObject({
      status: 'reconnecting',
      errorCode,
      retryCount: 0,
      isTrafficBlocked: true,
    });
  });

  test('probes nothing and holds no wake lock', async () => {
    const app = await waitTenMinutes();
    app.engine.probedIps.length = 0;

    await app.clock.advanceBy(10 * MINUTE_MS);

    expect(app.engine).toMatchObject({ probedIps: [], isWakeLockHeld: false });
  });

  test('marks no relay failed', async () => {
    const app = await waitTenMinutes();

    expect(app.getFailedIps()).toEqual([]);
  });

  test('clears the failures from just before Android reported it', async () => {
    const app = await startConnectedRuntime();
    app.failAllServers();
    app.engine.dropTunnel();
    await app.clock.advanceBy(5_000);

    app.engine.setNetwork(network);
    await app.advanceUntilStable();

    expect(app.getFailedIps()).toEqual([]);
  });

  test('resumes by itself when the network works', async () => {
    const app = await waitTenMinutes();

    app.engine.setNetwork(NETWORKS.signedInWifi);
    await app.advanceUntilStable();

    expect(app.getState().status).toBe('connected');
  });

  test('a first tap waits with traffic blocked', async () => {
    const app = await startRuntime();
    app.engine.setNetwork(network);

    await app.connect();

    expect(app.getState()).toMatchObject({ errorCode, isTrafficBlocked: true });
  });

  test('a first tap waits in the foreground service', async () => {
    const app = await startRuntime();
    app.engine.permission = 'granted';
    app.engine.setNetwork(network);

    await app.connect();

    expect(app.engine.isServiceRunning).toBe(true);
  });

  test('a first tap connects by itself when the network works', async () => {
    const app = await startRuntime();
    app.engine.setNetwork(network);
    await app.connect();

    app.engine.setNetwork(NETWORKS.signedInWifi);
    await app.advanceUntilStable();

    expect(app.getState().status).toBe('connected');
  });
});

describe('a handover', () => {
  test('reconnects to the same relay with no backoff', async () => {
    const app = await startConnectedRuntime();

    app.engine.setNetwork(NETWORKS.mobile);
    await app.clock.advanceBy(0);

    expect(app.engine.startedIps).toEqual([SAMPLE_IPS[0], SAMPLE_IPS[0]]);
  });

  test('that is reported after the drop it caused still returns to the same relay', async () => {
    const app = await startConnectedRuntime();
    app.engine.dropTunnel();
    await app.clock.advanceBy(100);

    app.engine.setNetwork(NETWORKS.mobile);
    await app.advanceUntilStable();

    expect(app.engine.startedIps).toEqual([SAMPLE_IPS[0], SAMPLE_IPS[0]]);
  });

  test('moves to another relay when the new network cannot reach the first', async () => {
    const app = await startConnectedRuntime();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[0] ? { probeFailure: 'timeout' } : {};

    app.engine.setNetwork(NETWORKS.mobile);
    await app.advanceUntilStable();

    expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[1]);
  });
});

describe('a loss of signal', () => {
  async function loseSignalFor(durationMs: number) {
    const app = await startRuntime();
    app.engine.setNetwork(NETWORKS.mobile);
    await app.connect();
    app.engine.setNetwork(NETWORKS.mobileWithoutSignal);
    await app.clock.advanceBy(durationMs);
    return app;
  }

  test('of 6 s keeps the tunnel', async () => {
    const app = await loseSignalFor(6_000);

    app.engine.setNetwork(NETWORKS.mobile);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.startedIps).toHaveLength(1);
  });

  test('of ten minutes waits for a network without consuming a retry', async () => {
    const app = await loseSignalFor(10 * MINUTE_MS);

    expect(app.getState()).toMatchObject({
      status: 'reconnecting',
      errorCode: 'offline',
      retryCount: 0,
    });
  });

  test('of ten minutes ends in a reconnect when the signal returns', async () => {
    const app = await loseSignalFor(10 * MINUTE_MS);

    app.engine.setNetwork(NETWORKS.mobile);
    await app.advanceUntilStable();

    expect(app.getState().status).toBe('connected');
  });
});

test('a change of the metered flag alone restarts nothing', async () => {
  const app = await startConnectedRuntime();

  app.engine.setNetwork({ ...NETWORKS.wifi, isMetered: true });
  await app.clock.advanceBy(MINUTE_MS);

  expect(app.engine.startedIps).toHaveLength(1);
});

describe('a new network during a blocked error', () => {
  test.each([
    { autoReconnect: true, expectedStatus: 'connected' },
    { autoReconnect: false, expectedStatus: 'error' },
  ])(
    'with autoReconnect $autoReconnect ends in $expectedStatus',
    async ({ autoReconnect, expectedStatus }) => {
      const app = await startConnectedRuntime({ autoReconnect });
      app.failAllServers();
      app.engine.dropTunnel();
      await app.advanceUntilStable();
      app.restoreAllServers();

      app.engine.setNetwork(NETWORKS.mobile);
      await app.advanceUntilStable();

      expect(app.getState().status).toBe(expectedStatus);
    },
  );
});
