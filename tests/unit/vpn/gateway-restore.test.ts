import { PRIVATE_KEY_STORAGE_KEY } from '@/premium/wireguard-keys';

import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { BERLIN_IP, FRANKFURT_IP, startPaidConnection } from '../premium/premium-runtime';
import { MINUTE_MS, restartProcess } from '../support/test-runtime';

describe('a new process that cannot reach the operator API', () => {
  async function connectAndBlockApi() {
    const app = await startPaidConnection();
    app.operator.behavior.responseDelayMs = Infinity;
    return app;
  }

  test("returns to the session's gateway", async () => {
    const app = await restartProcess(await connectAndBlockApi());

    await app.clock.advanceBy(1_000);

    expect(app.engine.tunnel?.ip).toBe(FRANKFURT_IP);
  });

  test('notices the end of an outage', async () => {
    const previousApp = await connectAndBlockApi();
    previousApp.engine.behavior.getServerBehavior = () => ({ probeFailure: 'timeout' });
    const app = await restartProcess(previousApp);
    await app.clock.advanceBy(MINUTE_MS);

    app.restoreAllServers();
    // The fake decides a login's result at its start, so one that began in the outage times out.
    await app.clock.advanceBy(15_000);

    expect(app.getState().status).toBe('connected');
  });

  test('repeats a failed read of the private key', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const previousApp = await connectAndBlockApi();
    previousApp.engine.setNetwork(NETWORKS.none);
    const { engine, clock, fakes } = await restartProcess(previousApp);
    await clock.advanceBy(1_000);
    const startTunnel = jest.spyOn(engine, 'startWireGuardTunnel');
    startTunnel.mockResolvedValueOnce({ ok: false, reason: 'noTraffic' });
    jest.spyOn(fakes.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));

    engine.setNetwork(NETWORKS.wifi);
    await clock.advanceBy(MINUTE_MS);

    const storedKey = fakes.secureStorage.values.get(PRIVATE_KEY_STORAGE_KEY);
    expect(startTunnel.mock.lastCall![0].privateKey).toBe(storedKey);
  });
});

test('a new process leaves a dead gateway after two handshakes', async () => {
  const previousApp = await startPaidConnection();
  previousApp.engine.behavior.getServerBehavior = (ip) =>
    ip === FRANKFURT_IP ? { probeFailure: 'timeout' } : {};

  const app = await restartProcess(previousApp);
  await app.clock.advanceBy(9_000);

  expect(app.engine.tunnel?.ip).toBe(BERLIN_IP);
});

test("a new process does not log in to the session's gateway without a subscription", async () => {
  const previousApp = await startPaidConnection();
  previousApp.storage.values.delete('tern.subscription');
  previousApp.fakes.secureStorage.values.clear();
  previousApp.operator.behavior.isRevoked = true;

  const app = await restartProcess(previousApp);
  await app.advanceUntilStable();

  expect(app.getState().errorCode).toBe('subscriptionExpired');
  expect(app.engine.startedIps).toEqual([FRANKFURT_IP]);
});
