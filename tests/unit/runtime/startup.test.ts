import { restartRuntime, startConnectedRuntime, startRuntime } from '../support/test-runtime';

test('a fresh install has the safe defaults', async () => {
  const app = await startRuntime();

  expect(app.settings.getState()).toMatchObject({
    killSwitch: true,
    autoReconnect: true,
    blockIPv6: true,
    blockAds: false,
    allowLocalNetwork: false,
  });
});

test('a runtime that starts while the tunnel runs reports its server and start time', async () => {
  const previousApp = await startConnectedRuntime();
  const { serverId, since } = previousApp.getState();

  const app = await restartRuntime(previousApp);

  expect(app.getState()).toMatchObject({ status: 'connected', serverId, since, countryCode: 'JP' });
});

test('a runtime that starts while traffic is blocked reconnects on the same interface', async () => {
  const previousApp = await startConnectedRuntime();
  previousApp.engine.removeListeners();
  previousApp.engine.dropTunnel();

  const app = await restartRuntime(previousApp);
  await app.advanceUntilStable();

  expect(app.getState().status).toBe('connected');
  expect(app.engine.interfaceCreationCount).toBe(1);
});

test('a drop that overtakes the startup snapshot is not reported as connected', async () => {
  const previousApp = await startConnectedRuntime();
  const { engine } = previousApp;
  const outdatedSnapshot = await engine.getSnapshot();
  jest.spyOn(engine, 'getSnapshot').mockImplementationOnce(async () => {
    engine.dropTunnel();
    return outdatedSnapshot;
  });

  const app = await restartRuntime(previousApp);

  expect(app.getState().status).toBe('reconnecting');
});

describe('the startup interface', () => {
  test('equals the interface of a free connection', async () => {
    const app = await startConnectedRuntime({ blockAds: true });

    expect(app.engine.startupPlan.interfaceConfig).toEqual(app.engine.interfaceConfig);
  });

  test('is removed when the kill switch is turned off', async () => {
    const app = await startRuntime();

    await app.settings.update({ killSwitch: false });

    expect(app.engine.startupPlan.interfaceConfig).toBeNull();
  });
});
