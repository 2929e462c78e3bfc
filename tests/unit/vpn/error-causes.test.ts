import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { failCountry } from '../../../dev/fakes/server-behaviors';
import { SAMPLE_IPS } from '../support/relay-fixtures';
import { startConnectedRuntime, startRuntime } from '../support/test-runtime';

describe('a first connect', () => {
  test('reports serverListUnavailable when there is no list', async () => {
    const app = await startRuntime();
    app.fakes.relayListClient.behavior.responseText = '<html>Error</html>';

    await app.connect();

    expect(app.getState()).toMatchObject({ status: 'error', errorCode: 'serverListUnavailable' });
  });

  test('reports noServersInCountry when no relay of the country responds', async () => {
    const app = await startRuntime({ selectedCountry: 'TH' });
    app.engine.behavior.getServerBehavior = failCountry('TH');

    await app.connect();

    expect(app.getState().errorCode).toBe('noServersInCountry');
  });

  test('reports certificateInvalid when every relay that responds fails verification', async () => {
    const app = await startRuntime();
    app.engine.behavior.getServerBehavior = (ip) => ({
      probeFailure: ip === SAMPLE_IPS[0] ? 'certificateInvalid' : 'timeout',
    });

    await app.connect();

    expect(app.getState().errorCode).toBe('certificateInvalid');
  });
});

describe.each([
  {
    errorCode: 'certificateInvalid',
    network: NETWORKS.wifi,
    behavior: { probeFailure: 'certificateInvalid' },
  },
  { errorCode: 'dnsUnreachable', network: NETWORKS.wifi, behavior: { tunnelFailure: 'noTraffic' } },
  {
    errorCode: 'noInternet',
    network: NETWORKS.wifiWithoutInternet,
    behavior: { probeFailure: 'timeout' },
  },
] as const)('$errorCode', ({ errorCode, network, behavior }) => {
  async function failFirstConnect() {
    const app = await startRuntime();
    app.engine.setNetwork(network);
    app.engine.behavior.getServerBehavior = () => behavior;
    await app.connect();
    return app;
  }

  test('is named after a first connect', async () => {
    const app = await failFirstConnect();

    expect(app.getState()).toMatchObject({ status: 'error', errorCode });
  });

  test('is named after a reconnect', async () => {
    const app = await startConnectedRuntime();
    app.engine.setNetwork(network);
    app.engine.behavior.getServerBehavior = () => behavior;

    app.engine.dropTunnel();
    await app.advanceUntilStable();

    expect(app.getState()).toMatchObject({ status: 'error', errorCode });
  });

  test('marks no relay failed', async () => {
    const app = await failFirstConnect();

    expect(app.getFailedIps()).toEqual([]);
  });

  test('is cleared when the network changes', async () => {
    const app = await failFirstConnect();

    app.engine.setNetwork(NETWORKS.mobile);

    expect(app.getState()).toMatchObject({ status: 'idle', errorCode: null });
  });
});

test('a blocked error that waits for the user loses its cause when the network changes', async () => {
  const app = await startConnectedRuntime({ autoReconnect: false });
  app.engine.behavior.getServerBehavior = () => ({ tunnelFailure: 'noTraffic' });
  app.engine.dropTunnel();
  await app.connect();

  app.engine.setNetwork(NETWORKS.mobile);

  expect(app.getState()).toMatchObject({ errorCode: 'connectionLost', isTrafficBlocked: true });
});
