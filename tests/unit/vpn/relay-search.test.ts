import { SAMPLE_RELAYS } from '../../../dev/fakes/sample-relays';
import { measureSearchMs, publishList, startRuntimeWithList } from '../servers/list-runtime';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { MINUTE_MS, startRuntime } from '../support/test-runtime';

describe('probing', () => {
  test('connects to the relay with the lowest latency, not the highest score', async () => {
    const app = await startRuntime();
    app.engine.behavior.getServerBehavior = (ip) => ({ latencyMs: ip === SAMPLE_IPS[6] ? 5 : 80 });

    await app.connect();

    expect(app.engine.startedIps).toEqual([SAMPLE_IPS[6]]);
  });

  test('dead candidates do not delay the live one', async () => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[9] ? { latencyMs: 250 } : { probeFailure: 'timeout' };

    expect(await measureSearchMs(app)).toBe(750);
  });

  test('the next batch starts when no probe has passed in 3 s', async () => {
    const app = await startRuntimeWithList(0, { selectedCountry: 'JP' });
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[10] ? { latencyMs: 0 } : { probeFailure: 'timeout' };

    expect(await measureSearchMs(app)).toBe(3_000);
  });

  test.each(['FASTEST', 'VN'])('an answer after 11.7 s counts for %s', async (selectedCountry) => {
    const app = await startRuntimeWithList(0, { selectedCountry });
    app.engine.behavior.getServerBehavior = () => ({ latencyMs: 3_900 });

    expect(await measureSearchMs(app)).toBe(11_700);
  });

  test('probes with the advertised port and the opengw.net name', async () => {
    const app = await startRuntime({ selectedCountry: 'VN' });
    const probeRelay = jest.spyOn(app.engine, 'probeRelay');

    await app.connect();

    expect(probeRelay.mock.calls).toEqual([
      [{ ip: app.engine.tunnel?.ip, port: 1300, tlsServerName: 'vpn-vn-1.opengw.net' }, 12_000],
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
      ip === SAMPLE_IPS[0] ? { probeFailure: 'certificateMismatch' } : {};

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

    expect(app.engine.probedIps.slice(0, 30)).toEqual(SAMPLE_IPS.slice(0, 30));
    expect(app.engine.probedIps).not.toContain(SAMPLE_IPS[30]);
    expect(app.getState().status).toBe('error');
  });

  test('a marked relay is probed when no other passes', async () => {
    const app = await startRuntimeWithList();
    app.serverList.markFailed(`vpn-jp-1@${SAMPLE_IPS[0]}`);
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[0] ? {} : { probeFailure: 'timeout' };

    await app.connect();

    expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[0]);
  });

  test('a probe that the engine rejects ends the attempt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await startRuntimeWithList();
    jest.spyOn(app.engine, 'probeRelay').mockRejectedValue(new Error('The core is closed'));

    await app.connect();

    expect(app.getState().errorCode).toBe('engineFailure');
  });
});

describe('logins', () => {
  test.each(['loginRejected', 'noAddress', 'noTraffic', 'timeout'] as const)(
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

  test('the next login needs no new probe', async () => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[0] ? { tunnelFailure: 'timeout' } : {};
    await measureSearchMs(app);
    const probeCount = app.engine.probedIps.length;

    await app.advanceUntilStable();

    expect(app.engine.startedIps).toEqual(SAMPLE_IPS.slice(0, 2));
    expect(app.engine.probedIps.slice(probeCount)).not.toContain(SAMPLE_IPS[1]);
  });

  test('the search after a failed login joins a probe in flight', async () => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === SAMPLE_IPS[0] ? { tunnelFailure: 'loginRejected' } : { latencyMs: 500 };
    const { startedIps, probedIps } = app.engine;

    app.connection.connect();
    await app.clock.advanceUntil(() => startedIps.length === 2);

    expect(probedIps.filter((ip) => ip === startedIps[1])).toHaveLength(1);
  });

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

test('Change server skips another host name of the same address', async () => {
  const app = await startRuntime();
  publishList(app, [...SAMPLE_RELAYS, { ...SAMPLE_RELAYS[0]!, hostName: 'alias' }]);
  await app.connect();

  app.connection.changeServer();
  await app.clock.advanceBy(MINUTE_MS);

  expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[1]);
});
