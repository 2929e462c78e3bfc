import { SAMPLE_IPS } from '../support/relay-fixtures';
import { HOUR_MS, MINUTE_MS, startRuntime } from '../support/test-runtime';

describe('probing', () => {
  test('connects to the relay with the lowest latency, not the highest score', async () => {
    const app = await startRuntime();
    app.engine.behavior.getServerBehavior = (ip) => ({ latencyMs: ip === SAMPLE_IPS[6] ? 5 : 80 });

    await app.connect();

    expect(app.engine.startedIps).toEqual([SAMPLE_IPS[6]]);
  });

  test('dead candidates do not delay the live one', async () => {
    const app = await startRuntime();
    await Promise.all([app.serverList.refresh(), app.clock.advanceBy(MINUTE_MS)]);
    app.engine.permission = 'granted';
    app.engine.behavior.tunnelStartDelayMs = 0;
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[9] ? { latencyMs: 0 } : { probeFailure: 'timeout' };
    const startTimeMs = app.clock.now();

    await app.connect();

    expect(app.getState().status).toBe('connected');
    expect(app.clock.now()).toBe(startTimeMs);
  });

  test('probes with the advertised port, the opengw.net name and a 3 s timeout', async () => {
    const app = await startRuntime({ selectedCountry: 'VN' });
    const probeRelay = jest.spyOn(app.engine, 'probeRelay');

    await app.connect();

    expect(probeRelay.mock.calls).toEqual([
      [{ ip: app.engine.tunnel?.ip, port: 1300, tlsServerName: 'vpn-vn-1.opengw.net' }, 3_000],
    ]);
  });

  test('probes that finish after the connect still record their latency', async () => {
    const app = await startRuntime();
    app.engine.behavior.getServerBehavior = (ip) => ({ latencyMs: ip === SAMPLE_IPS[0] ? 5 : 900 });

    await app.connect();
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.serverList.cache.getState().servers[1]?.probeLatencyMs).toBe(900);
  });

  test('acceptance 7: a relay with a mismatched certificate is marked failed and skipped', async () => {
    const app = await startRuntime();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[0] ? { probeFailure: 'certificateInvalid' } : {};

    await app.connect();

    expect(app.getFailedIps()).toEqual([SAMPLE_IPS[0]]);
    expect(app.engine.startedIps).toEqual([SAMPLE_IPS[1]]);
  });

  test('finds a live relay in the third batch', async () => {
    const app = await startRuntime({ selectedCountry: 'JP' });
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[29] ? {} : { probeFailure: 'timeout' };

    await app.connect();

    expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[29]);
  });

  test('reports an error after three batches', async () => {
    const app = await startRuntime({ selectedCountry: 'JP' });
    app.failAllServers();

    await app.connect();

    expect(app.engine.probedIps).toEqual(SAMPLE_IPS.slice(0, 30));
    expect(app.getState().status).toBe('error');
  });

  test('Retry probes again when every candidate is marked failed', async () => {
    const app = await startRuntime({ selectedCountry: 'TH' });
    app.failAllServers();
    await app.connect();
    app.restoreAllServers();

    await app.connect();

    expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'TH' });
  });
});

describe('logins', () => {
  test.each(['loginRejected', 'noAddress', 'noTraffic'] as const)(
    'a relay that fails with %s is marked failed and the next is used',
    async (tunnelFailure) => {
      const app = await startRuntime();
      app.engine.behavior.getServerBehavior = (ip) =>
        ip === SAMPLE_IPS[0] ? { tunnelFailure } : {};

      await app.connect();

      expect(app.getFailedIps()).toEqual([SAMPLE_IPS[0]]);
      expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[1]);
    },
  );

  test('stops after eight failed logins', async () => {
    const app = await startRuntime();
    app.engine.behavior.getServerBehavior = () => ({ tunnelFailure: 'timeout' });

    await app.connect();

    expect(app.engine.startedIps).toHaveLength(8);
  });

  test('a drop event that precedes the start result counts as a failed login', async () => {
    const app = await startRuntime();
    jest.spyOn(app.engine, 'startSstpTunnel').mockImplementationOnce(async ({ tunnelId }) => {
      app.engine.emitEvent({ type: 'tunnelDropped', tunnelId, reason: 'connectionClosed' });
      return { ok: true };
    });

    await app.connect();

    expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[1]);
  });
});

describe('list age', () => {
  async function startRuntimeWithListAge(ageMs: number) {
    const app = await startRuntime();
    app.fakes.relayListClient.behavior.delayMs = 0;
    await Promise.all([app.serverList.refresh(), app.clock.advanceBy(ageMs)]);
    app.fakes.relayListClient.requestCount = 0;
    return app;
  }

  test.each([
    { ageMinutes: 60, expectedRequestCount: 0 },
    { ageMinutes: 61, expectedRequestCount: 1 },
  ])(
    'a list of $ageMinutes minutes causes $expectedRequestCount fetches',
    async ({ ageMinutes, expectedRequestCount }) => {
      const app = await startRuntimeWithListAge(ageMinutes * MINUTE_MS);

      await app.connect();

      expect(app.fakes.relayListClient.requestCount).toBe(expectedRequestCount);
    },
  );

  test.each([
    { ageHours: 23, expectedStatus: 'connected' },
    { ageHours: 24, expectedStatus: 'error' },
  ])(
    'a failed fetch with a list of $ageHours hours ends in $expectedStatus',
    async ({ ageHours, expectedStatus }) => {
      const app = await startRuntimeWithListAge(ageHours * HOUR_MS);
      app.fakes.relayListClient.behavior.responseText = 'Server error';

      await app.connect();

      expect(app.getState().status).toBe(expectedStatus);
    },
  );
});
