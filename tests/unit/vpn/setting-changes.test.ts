import { failCountry } from '../../../dev/fakes/server-behaviors';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { MINUTE_MS, startConnectedRuntime } from '../support/test-runtime';

const KOREA = { selectedCountry: 'KR', selectedSource: 'free' } as const;

describe('a tunnel setting change', () => {
  test('restarts the tunnel with the new config', async () => {
    const app = await startConnectedRuntime();

    await app.settings.update({ blockAds: true });
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.interfaceConfig?.dnsServers).toEqual(app.fakes.config.filteringDnsServers);
    expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[0]);
  });

  test('never closes the interface, even with the kill switch off', async () => {
    const app = await startConnectedRuntime({ killSwitch: false });
    const closeInterface = jest.spyOn(app.engine, 'closeInterface');

    await app.settings.update({ blockAds: true });
    await app.clock.advanceBy(MINUTE_MS);

    expect(closeInterface).not.toHaveBeenCalled();
  });

  test('several quick ones cause one restart', async () => {
    const app = await startConnectedRuntime();

    await app.settings.update({ blockAds: true });
    await app.clock.advanceBy(400);
    await app.connection.selectLocation(KOREA);
    await app.clock.advanceBy(400);
    await app.excludedApps.update({
      apps: [{ packageName: 'com.example.bank', label: 'Bank', addedAt: '2027-01-01T00:00:00Z' }],
    });
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.startedIps).toHaveLength(2);
  });

  test('is applied even when a simultaneous country change fails', async () => {
    const app = await startConnectedRuntime();
    app.engine.behavior.getServerBehavior = failCountry('KR');

    await app.settings.update({ blockIPv6: false });
    await app.connection.selectLocation(KOREA);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.interfaceConfig?.ipv6Address).toBeNull();
    expect(app.getState()).toMatchObject({ status: 'connected', errorCode: 'noServersInCountry' });
  });
});

test.each([{ language: 'de' }, { autoReconnect: false }, { killSwitch: false }])(
  'changing %j leaves the tunnel running',
  async (changes) => {
    const app = await startConnectedRuntime();

    await app.settings.update(changes);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.startedIps).toHaveLength(1);
  },
);

describe('auto-reconnect', () => {
  test.each([true, false])(
    'turned on after a drop reconnects when killSwitch is %s',
    async (killSwitch) => {
      const app = await startConnectedRuntime({ autoReconnect: false, killSwitch });
      app.engine.dropTunnel();

      await app.settings.update({ autoReconnect: true });
      await app.advanceUntilStable();

      expect(app.getState().status).toBe('connected');
    },
  );

  test('turned off during the retries ends them', async () => {
    const app = await startConnectedRuntime();
    app.failAllServers();
    app.engine.dropTunnel();
    await app.advanceUntil((state) => state.retryCount === 2);

    await app.settings.update({ autoReconnect: false });

    expect(app.getState()).toMatchObject({ status: 'error', errorCode: 'connectionLost' });
  });

  test('turned off in a blocked error ends the probes', async () => {
    const app = await startConnectedRuntime();
    app.failAllServers();
    app.engine.dropTunnel();
    await app.advanceUntilStable();

    await app.settings.update({ autoReconnect: false });
    app.restoreAllServers();
    await app.clock.advanceBy(10 * MINUTE_MS);

    expect(app.getState().status).toBe('error');
  });
});
