import {
  createSstpRequest,
  createWireGuardRequest,
  INTERFACE_CONFIG,
  LONG_TIMEOUT_MS,
  SHORT_TIMEOUT_MS,
} from './engine-calls';
import type { CreateFixture } from './engine-fixture';

const CANCELLATION = { ok: false, reason: 'cancelled' };
const PASSED_PROBE = { ok: true, latencyMs: expect.any(Number) };

/** The whole timeout elapses, and the handshake must fit into it. */
const HANDSHAKE_TIMEOUT_MS = 8_000;

export function describeTunnelStartContract(createFixture: CreateFixture): void {
  async function createFixtureWithInterface() {
    const fixture = await createFixture();
    await fixture.engine.openInterface(INTERFACE_CONFIG);
    return fixture;
  }

  describe('a probe', () => {
    test('passes without consent', async () => {
      const { engine, addRelay } = await createFixture({ hasConsent: false });

      expect(await engine.probeRelay(await addRelay(), LONG_TIMEOUT_MS)).toEqual(PASSED_PROBE);
    });

    test('reaches a relay while traffic is blocked', async () => {
      const { engine, addRelay } = await createFixtureWithInterface();

      expect(await engine.probeRelay(await addRelay(), LONG_TIMEOUT_MS)).toEqual(PASSED_PROBE);
    });

    test('reaches a gateway while traffic is blocked', async () => {
      const { engine, addGateway } = await createFixtureWithInterface();

      expect(await engine.probeGateway(await addGateway(), LONG_TIMEOUT_MS)).toEqual(PASSED_PROBE);
    });

    test.each([
      ['wrongName', 'certificateMismatch'],
      ['expired', 'certificateInvalid'],
    ] as const)('reports the certificate fault %s as %s', async (fault, reason) => {
      const { engine, addRelay } = await createFixture();

      const result = await engine.probeRelay(await addRelay(fault), LONG_TIMEOUT_MS);

      expect(result).toEqual({ ok: false, reason });
    });

    test('times out on a silent relay', async () => {
      const { engine, addRelay, setServerSilent } = await createFixture();
      const relay = await addRelay();
      await setServerSilent(relay, true);

      const result = await engine.probeRelay(relay, SHORT_TIMEOUT_MS);

      expect(result).toEqual({ ok: false, reason: 'timeout' });
    });

    test('reports filtered TLS as tlsTimeout', async () => {
      const { engine, addRelay, filterTls } = await createFixture();
      const relay = await addRelay();
      await filterTls(relay);

      const result = await engine.probeRelay(relay, HANDSHAKE_TIMEOUT_MS);

      expect(result).toEqual({ ok: false, reason: 'tlsTimeout' });
    });

    test('finds a relay unreachable with no network', async () => {
      const { engine, addRelay, moveToNetwork } = await createFixtureWithInterface();
      await moveToNetwork('none');

      const result = await engine.probeRelay(await addRelay(), LONG_TIMEOUT_MS);

      expect(result).toEqual({ ok: false, reason: 'unreachable' });
    });
  });

  describe('a tunnel start', () => {
    test.each([
      ['wrongName', 'certificateMismatch'],
      ['rejectsLogin', 'loginRejected'],
      ['assignsNoAddress', 'noAddress'],
      ['forwardsNothing', 'noTraffic'],
    ] as const)('reports the relay fault %s as %s', async (fault, reason) => {
      const { engine, addRelay } = await createFixtureWithInterface();
      const request = createSstpRequest(await addRelay(fault));

      const result = await engine.startSstpTunnel({ ...request, dnsTimeoutMs: SHORT_TIMEOUT_MS });

      expect(result).toEqual({ ok: false, reason });
    });

    test('reports a silent gateway as noTraffic', async () => {
      const { engine, addGateway, setServerSilent } = await createFixtureWithInterface();
      const gateway = await addGateway();
      await setServerSilent(gateway, true);
      const request = { ...createWireGuardRequest(gateway), timeoutMs: SHORT_TIMEOUT_MS };

      const result = await engine.startWireGuardTunnel(request);

      expect(result).toEqual({ ok: false, reason: 'noTraffic' });
    });

    test('reports a gateway that forwards nothing as dnsUnanswered', async () => {
      const { engine, addGateway } = await createFixtureWithInterface();
      const gateway = await addGateway('forwardsNothing');
      const request = { ...createWireGuardRequest(gateway), timeoutMs: HANDSHAKE_TIMEOUT_MS };

      const result = await engine.startWireGuardTunnel(request);

      expect(result).toEqual({ ok: false, reason: 'dnsUnanswered' });
    });

    test('is cancelled with no interface', async () => {
      const { engine, addRelay } = await createFixture();

      const result = await engine.startSstpTunnel(createSstpRequest(await addRelay()));

      expect(result).toEqual(CANCELLATION);
    });

    test('is cancelled by stopTunnel', async () => {
      const { engine, addRelay, setServerSilent } = await createFixtureWithInterface();
      const relay = await addRelay();
      await setServerSilent(relay, true);
      const start = engine.startSstpTunnel(createSstpRequest(relay));

      await engine.stopTunnel();

      expect(await start).toEqual(CANCELLATION);
    });

    test('is cancelled by the next start, which succeeds', async () => {
      const { engine, addRelay, addGateway, setServerSilent } = await createFixtureWithInterface();
      const relay = await addRelay();
      const gateway = await addGateway();
      await setServerSilent(gateway, true);

      const results = await Promise.all([
        engine.startWireGuardTunnel(createWireGuardRequest(gateway)),
        engine.startSstpTunnel(createSstpRequest(relay, 'second')),
      ]);

      expect(results).toEqual([CANCELLATION, { ok: true }]);
    });
  });
}
