import { PRIVATE_KEY_STORAGE_KEY } from '@/premium/wireguard-keys';
import { runHeadlessTask } from '@/runtime/headless-task';

import {
  BERLIN_IP,
  FRANKFURT_IP,
  startPaidConnection,
  startSubscribedRuntime,
} from './premium-runtime';
import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { HOUR_MS, MINUTE_MS, restartRuntime } from '../support/test-runtime';

describe('connecting', () => {
  test("starts WireGuard with the device's private key and the provisioned peer", async () => {
    const app = await startSubscribedRuntime();
    const startWireGuardTunnel = jest.spyOn(app.engine, 'startWireGuardTunnel');

    await app.connect();

    expect(startWireGuardTunnel).toHaveBeenCalledWith(
      expect.objectContaining({
        privateKey: app.fakes.secureStorage.values.get(PRIVATE_KEY_STORAGE_KEY),
        endpoint: `${FRANKFURT_IP}:51820`,
        allowedIps: '0.0.0.0/0',
      }),
    );
  });

  test('reports the paid server', async () => {
    const app = await startPaidConnection();

    expect(app.getState()).toMatchObject({
      status: 'connected',
      serverSource: 'premium',
      countryCode: 'DE',
    });
  });

  test('gives the interface the provisioned address', async () => {
    const app = await startPaidConnection();

    expect(app.engine.interfaceConfig?.ipv4Address).toBe('100.80.0.2');
  });

  test('uses the filtering DNS when ad blocking is on', async () => {
    const app = await startPaidConnection({ blockAds: true });

    expect(app.engine.interfaceConfig?.dnsServers).toEqual(app.fakes.config.filteringDnsServers);
  });

  test('works from an always-on start with an outdated entitlement token', async () => {
    const firstApp = await startSubscribedRuntime();
    firstApp.engine.permission = 'granted';
    await firstApp.clock.advanceBy(HOUR_MS);
    const app = await restartRuntime(firstApp);

    void runHeadlessTask(app, { command: 'restore', sentAtMs: 0 });
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.engine.tunnel?.ip).toBe(FRANKFURT_IP);
  });
});

describe('failover', () => {
  test('skips a gateway that accepts no peer', async () => {
    const app = await startSubscribedRuntime();
    app.operator.behavior.unavailableServerIds = ['de-fra-1'];

    await app.connect();

    expect(app.engine.tunnel?.ip).toBe(BERLIN_IP);
  });

  test('skips a gateway whose handshake times out', async () => {
    const app = await startSubscribedRuntime();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === FRANKFURT_IP ? { tunnelFailure: 'timeout' } : {};

    await app.connect();

    expect(app.engine.tunnel?.ip).toBe(BERLIN_IP);
  });

  test("moves to the country's other gateway after a drop", async () => {
    const app = await startPaidConnection();

    app.engine.dropTunnel();
    await app.advanceUntilStable();

    expect(app.engine.tunnel?.ip).toBe(BERLIN_IP);
  });

  test('keeps the interface', async () => {
    const app = await startPaidConnection();
    app.engine.interfaceCreationCount = 0;

    app.engine.dropTunnel();
    await app.advanceUntil((state) => state.status === 'connected');

    expect(app.engine.interfaceCreationCount).toBe(0);
  });

  test('tries no other country and no free relay', async () => {
    const app = await startPaidConnection();
    app.failAllServers();

    app.engine.dropTunnel();
    await app.advanceUntilStable();

    expect(app.getState().errorCode).toBe('reconnectFailed');
    expect(new Set(app.engine.startedIps)).toEqual(new Set([FRANKFURT_IP, BERLIN_IP]));
  });
});

describe('with the operator unreachable', () => {
  test('a paid connection is not started', async () => {
    const app = await startSubscribedRuntime();
    app.operator.behavior.isReachable = false;

    await app.connect();

    expect(app.getState()).toMatchObject({ status: 'error', errorCode: 'operatorUnreachable' });
    expect(app.engine.startedIps).toEqual([]);
  });

  test('a refused certificate is named', async () => {
    const app = await startSubscribedRuntime();
    app.operator.behavior.isReachable = false;
    app.operator.behavior.connectionFailure = 'certificateInvalid';

    await app.connect();

    expect(app.getState().errorCode).toBe('certificateInvalid');
  });

  test('Retry connects once it is reachable again', async () => {
    const app = await startSubscribedRuntime();
    app.operator.behavior.isReachable = false;
    await app.connect();

    app.operator.behavior.isReachable = true;
    await app.connect();

    expect(app.getState().status).toBe('connected');
  });

  test('a handover returns to the same gateway', async () => {
    const app = await startPaidConnection();
    app.operator.behavior.isReachable = false;

    app.engine.setNetwork(NETWORKS.mobile);
    await app.advanceUntilStable();

    expect(app.engine.tunnel?.ip).toBe(FRANKFURT_IP);
  });
});
