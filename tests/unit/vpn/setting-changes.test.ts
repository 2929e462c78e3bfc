import { FASTEST_FREE } from '@/settings/location-selection';

import { failCountry } from '../../../dev/fakes/server-behaviors';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { MINUTE_MS, startConnectedRuntime, startRuntime } from '../support/test-runtime';

const KOREA = { selectedCountry: 'KR', selectedSource: 'free' } as const;

describe('a country change', () => {
  test.each([true, false])(
    'reconnects there on the same interface when killSwitch is %s',
    async (killSwitch) => {
      const app = await startConnectedRuntime({ killSwitch });

      await app.connection.selectLocation(KOREA);
      await app.clock.advanceBy(MINUTE_MS);

      expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'KR' });
      expect(app.engine.interfaceCreationCount).toBe(1);
    },
  );

  test('to a country with no live relay keeps the tunnel and reports the failure', async () => {
    const app = await startConnectedRuntime();
    app.engine.behavior.getServerBehavior = failCountry('KR');

    await app.connection.selectLocation(KOREA);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.getStatusSequence()).toEqual(['connected']);
    expect(app.getState()).toMatchObject({
      errorCode: 'noServersInCountry',
      requestedCountry: 'KR',
    });
  });

  test('that fails restores the previous selection', async () => {
    const app = await startConnectedRuntime();
    app.engine.behavior.getServerBehavior = failCountry('KR');

    await app.connection.selectLocation(KOREA);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.settings.getState()).toMatchObject(FASTEST_FREE);
  });

  test('whose relays all reject the login returns to the previous relay', async () => {
    const app = await startConnectedRuntime();
    app.engine.behavior.getServerBehavior = failCountry('KR', { tunnelFailure: 'loginRejected' });

    await app.connection.selectLocation(KOREA);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.tunnel?.ip).toBe(SAMPLE_IPS[0]);
    expect(app.getState()).toMatchObject({
      errorCode: 'noServersInCountry',
      requestedCountry: 'KR',
    });
  });

  test('that is undone at once restarts nothing', async () => {
    const app = await startConnectedRuntime();

    await app.connection.selectLocation(KOREA);
    await app.connection.selectLocation(FASTEST_FREE);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.startedIps).toHaveLength(1);
    expect(app.getState().requestedCountry).toBeNull();
  });

  test('during a first connect never reports the previous country as connected', async () => {
    const app = await startRuntime();
    app.connection.connect();
    await app.advanceUntil((state) => state.status === 'connecting');

    await app.connection.selectLocation(KOREA);
    await app.advanceUntilStable();

    expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'KR' });
  });

  test('while idle connects nothing', async () => {
    const app = await startRuntime();

    await app.connection.selectLocation(KOREA);
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.getState().status).toBe('idle');
  });
});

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

describe('the kill switch', () => {
  test('turned off during a blocked error releases traffic', async () => {
    const app = await startConnectedRuntime({ autoReconnect: false });
    app.engine.dropTunnel();
    await app.advanceUntilStable();

    await app.settings.update({ killSwitch: false });
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.getState()).toMatchObject({ status: 'error', isTrafficBlocked: false });
    expect(app.engine.isServiceRunning).toBe(false);
  });

  test('turned on while reconnecting blocks traffic', async () => {
    const app = await startConnectedRuntime({ killSwitch: false });
    app.failAllServers();
    app.engine.dropTunnel();

    await app.settings.update({ killSwitch: true });
    await app.clock.advanceBy(1_000);

    expect(app.engine.isTrafficBlocked).toBe(true);
  });
});
