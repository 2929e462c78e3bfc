import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { failCountry, type ServerBehavior } from '../../../dev/fakes/server-behaviors';
import { listLoggedFailures, startRuntimeWithList } from '../servers/list-runtime';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { MINUTE_MS, startConnectedRuntime } from '../support/test-runtime';

const SILENT: ServerBehavior = { probeFailure: 'timeout' };

describe('failure marks', () => {
  test.each(['timeout', 'unreachable', 'certificateInvalid'] as const)(
    'a relay that fails with %s while others answer is marked',
    async (probeFailure) => {
      const app = await startRuntimeWithList();
      app.engine.behavior.getServerBehavior = (ip) =>
        ip === SAMPLE_IPS[0] ? { probeFailure } : {};

      await app.connect();
      await app.clock.advanceBy(MINUTE_MS);

      expect(app.getFailedIps()).toEqual([SAMPLE_IPS[0]]);
    },
  );

  test.each(['timeout', 'unreachable', 'certificateInvalid'] as const)(
    'no relay is marked when all fail with %s',
    async (probeFailure) => {
      const app = await startRuntimeWithList(0, { selectedCountry: 'TH' });
      app.engine.behavior.getServerBehavior = () => ({ probeFailure });

      await app.connect();
      await app.clock.advanceBy(MINUTE_MS);

      expect(app.getFailedIps()).toEqual([]);
    },
  );

  test('a certificate for the wrong name marks its relay without any other answer', async () => {
    const app = await startRuntimeWithList(0, { selectedCountry: 'VN' });
    app.engine.behavior.getServerBehavior = () => ({ probeFailure: 'certificateMismatch' });

    await app.connect();

    expect(app.getFailedIps()).toEqual([app.engine.probedIps[0]]);
  });

  test('an outage that ends during the search marks no relay', async () => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = () => SILENT;
    app.connection.connect();
    await app.clock.advanceBy(2_000);

    app.restoreAllServers();
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.getState().status).toBe('connected');
    expect(app.getFailedIps()).toEqual([]);
  });

  test.each([10_000, 30_000])(
    'an outage of %d ms that begins after the first answer marks no relay',
    async (outageMs) => {
      const app = await startRuntimeWithList();
      app.engine.behavior.getServerBehavior = (ip) => (ip === SAMPLE_IPS[0] ? {} : SILENT);
      await app.connect();

      app.engine.behavior.getServerBehavior = () => SILENT;
      await app.clock.advanceBy(outageMs);
      app.restoreAllServers();
      await app.clock.advanceBy(MINUTE_MS);

      expect(app.getFailedIps()).toEqual([]);
    },
  );

  test('a full buffer that only one probe passes in time marks no relay', async () => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = (ip) => ({
      latencyMs: ip === SAMPLE_IPS[0] ? 3_800 : 4_200,
    });

    await app.connect();
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.getState().status).toBe('connected');
    expect(app.getFailedIps()).toEqual([]);
  });
});

test('a probe that outlasts its network records no latency', async () => {
  const app = await startRuntimeWithList();
  app.connection.connect();
  await app.clock.advanceBy(1);
  app.connection.disconnect();

  app.engine.setNetwork(NETWORKS.mobile);
  await app.clock.advanceBy(MINUTE_MS);

  expect(app.engine.probedIps).toContain(SAMPLE_IPS[0]);
  expect(app.serverList.listCandidates()[0]?.probeLatencyMs).toBeNull();
});

describe('with a country selected', () => {
  test('silence there while other countries answer is reported within 7 s', async () => {
    const app = await startRuntimeWithList(0, { selectedCountry: 'TH' });
    app.engine.behavior.getServerBehavior = failCountry('TH', SILENT);

    app.connection.connect();
    await app.clock.advanceBy(7_000);

    expect(app.getState().errorCode).toBe('noServersInCountry');
  });

  test('a list without that country is noServersInCountry', async () => {
    const app = await startRuntimeWithList(0, { selectedCountry: 'DE' });

    await app.connect();

    expect(app.getState().errorCode).toBe('noServersInCountry');
  });

  test.each([
    ['timeout', 'noServersReachable'],
    ['certificateInvalid', 'certificateInvalid'],
  ] as const)('%s from every relay is %s', async (probeFailure, expectedErrorCode) => {
    const app = await startRuntimeWithList(0, { selectedCountry: 'TH' });
    app.engine.behavior.getServerBehavior = () => ({ probeFailure });

    await app.connect();

    expect(app.getState().errorCode).toBe(expectedErrorCode);
  });

  test('an outage that ends during the search does not fail the country', async () => {
    const app = await startRuntimeWithList(0, { selectedCountry: 'VN' });
    app.engine.behavior.getServerBehavior = () => SILENT;
    app.connection.connect();
    await app.clock.advanceBy(2_000);

    app.restoreAllServers();
    await app.advanceUntilStable();

    expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'VN' });
  });
});

describe('the event log', () => {
  test('has one entry for each cause among the probes of a search', async () => {
    const app = await startRuntimeWithList();
    app.engine.behavior.getServerBehavior = failCountry('JP', SILENT);

    await app.connect();
    await app.clock.advanceBy(MINUTE_MS);

    expect(listLoggedFailures(app, 'probe')).toMatchObject([{ cause: 'timeout', count: 10 }]);
  });

  test('is not flooded by the probes of a four-minute outage', async () => {
    const app = await startConnectedRuntime();
    app.engine.behavior.getServerBehavior = () => SILENT;

    app.engine.setTunnelStalled(true);
    await app.clock.advanceBy(4 * MINUTE_MS);

    expect(app.engine.probedIps.length).toBeGreaterThan(200);
    expect(listLoggedFailures(app, 'probe').length).toBeLessThan(15);
  });
});
