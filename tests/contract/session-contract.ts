import { EMPTY_STARTUP_PLAN } from '@/vpn/engine/vpn-engine';

import { connectToRelay, INTERFACE_CONFIG, recordEvents, waitForEvent } from './engine-calls';
import type { CreateFixture } from './engine-fixture';

const SESSION_PLAN = {
  isSessionRequested: true,
  resumeAtMs: Date.parse('2100-01-01T00:00:00Z'),
  isWatchingNetworks: true,
  interfaceConfig: INTERFACE_CONFIG,
};

const EXPECTED_NETWORKS = [
  ['mobile', { status: 'online', isMetered: true, isValidated: true, wifi: null }],
  ['none', { status: 'offline', networkId: null, isValidated: false, wifi: null }],
  ['openWifi', { status: 'online', isMetered: false, wifi: { isOpen: true, signIn: 'none' } }],
  ['captiveWifi', { status: 'captivePortal', isValidated: false, wifi: { signIn: 'required' } }],
  ['mobileWithCaptiveWifi', { status: 'online', isMetered: true, wifi: { signIn: 'required' } }],
  ['signedInWifi', { status: 'online', isMetered: false, wifi: { signIn: 'completed' } }],
] as const;

export function describeSessionContract(createFixture: CreateFixture): void {
  describe('consent', () => {
    test('an accepted dialog grants it', async () => {
      const { engine } = await createFixture({ hasConsent: false });
      expect(await engine.checkPermission()).toBe('notGranted');

      expect(await engine.requestPermission()).toBe('granted');

      expect(await engine.checkPermission()).toBe('granted');
    });

    test('no dialog is shown in the background', async () => {
      const { engine } = await createFixture({ hasConsent: false, isAppInFront: false });

      expect(await engine.requestPermission()).toBe('notShown');

      expect(await engine.checkPermission()).toBe('notGranted');
    });

    test('a request in the background finds earlier consent', async () => {
      const { engine } = await createFixture({ isAppInFront: false });

      expect(await engine.requestPermission()).toBe('granted');
    });

    test('without it, openInterface rejects and reports a revocation', async () => {
      const { engine } = await createFixture({ hasConsent: false });
      const revocation = waitForEvent(engine, 'revoked');

      await expect(engine.openInterface(INTERFACE_CONFIG)).rejects.toThrow();

      expect(await revocation).toEqual({ type: 'revoked' });
    });
  });

  describe('the interface', () => {
    test('a new engine has no interface, tunnel or plan', async () => {
      const { engine } = await createFixture();

      expect(await engine.getSnapshot()).toMatchObject({
        interfaceConfig: null,
        tunnelId: null,
        isTunnelStalled: false,
        startupPlan: EMPTY_STARTUP_PLAN,
      });
    });

    test('an equal config keeps the tunnel', async () => {
      const fixture = await createFixture();
      await connectToRelay(fixture);

      await fixture.engine.openInterface({ ...INTERFACE_CONFIG });

      expect(await fixture.engine.getSnapshot()).toMatchObject({ tunnelId: 'first' });
    });

    test('another config replaces it and stops the tunnel', async () => {
      const fixture = await createFixture();
      await connectToRelay(fixture);
      const interfaceConfig = { ...INTERFACE_CONFIG, scope: 'ownApp' } as const;

      await fixture.engine.openInterface(interfaceConfig);

      expect(await fixture.engine.getSnapshot()).toMatchObject({ interfaceConfig, tunnelId: null });
    });

    test.each(['closeInterface', 'endSession'] as const)(
      '%s closes it and stops the tunnel',
      async (methodName) => {
        const fixture = await createFixture();
        await connectToRelay(fixture);

        await fixture.engine[methodName]();

        const snapshot = await fixture.engine.getSnapshot();
        expect(snapshot).toMatchObject({ interfaceConfig: null, tunnelId: null });
      },
    );

    test('commands take effect in call order', async () => {
      const { engine } = await createFixture();
      const interfaceConfig = { ...INTERFACE_CONFIG, mtu: 1280 };

      await Promise.all([
        engine.openInterface(INTERFACE_CONFIG),
        engine.endSession(),
        engine.openInterface(interfaceConfig),
      ]);

      expect(await engine.getSnapshot()).toMatchObject({ interfaceConfig });
    });
  });

  describe('the startup plan', () => {
    test('it outlives the session', async () => {
      const { engine } = await createFixture();
      await engine.startSession();
      await engine.saveStartupPlan(SESSION_PLAN);

      await engine.endSession();

      expect((await engine.getSnapshot()).startupPlan).toEqual(SESSION_PLAN);
    });
  });

  describe('another VPN', () => {
    test("the engine's own interface does not count as one", async () => {
      const { engine } = await createFixture();

      await engine.openInterface(INTERFACE_CONFIG);

      expect(await engine.isOtherVpnActive()).toBe(false);
    });

    test('it ends the session and the snooze before the engine reports it', async () => {
      const { engine, startOtherVpn } = await createFixture();
      await engine.openInterface(INTERFACE_CONFIG);
      await engine.saveStartupPlan(SESSION_PLAN);
      const revocation = waitForEvent(engine, 'revoked');

      await startOtherVpn();
      await revocation;

      expect(await engine.getSnapshot()).toMatchObject({
        interfaceConfig: null,
        startupPlan: { ...SESSION_PLAN, isSessionRequested: false, resumeAtMs: null },
      });
    });

    test('with the interface closed, only isOtherVpnActive shows it', async () => {
      const { engine, startOtherVpn } = await createFixture();
      await engine.startSession();
      const events = recordEvents(engine);

      await startOtherVpn();

      expect(await engine.isOtherVpnActive()).toBe(true);
      expect(events).toEqual([]);
    });
  });

  describe('the network', () => {
    test.each(EXPECTED_NETWORKS)('a move to %s is reported', async (name, expected) => {
      const { engine, moveToNetwork } = await createFixture();
      const { network: previousNetwork } = await engine.getSnapshot();
      const events = recordEvents(engine);

      await moveToNetwork(name);

      const { network } = await engine.getSnapshot();
      expect(network).toMatchObject(expected);
      expect(network.networkId).not.toBe(previousNetwork.networkId);
      expect(events.at(-1)).toEqual({ type: 'networkChanged', network });
    });

    test('local addresses are reported only while their network is joined', async () => {
      const { engine, moveToNetwork } = await createFixture();
      const { network: joinedNetwork } = await engine.getSnapshot();

      await moveToNetwork('none');

      expect(joinedNetwork.localAddresses).toContainEqual(expect.stringMatching(/^[\d.]+\.1$/));
      expect((await engine.getSnapshot()).network.localAddresses).toEqual([]);
    });
  });
}
