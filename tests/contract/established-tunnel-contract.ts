import {
  connectToGateway,
  connectToRelay,
  INTERFACE_CONFIG,
  recordEvents,
  waitForEvent,
} from './engine-calls';
import type { CreateFixture } from './engine-fixture';

const BLOCKING_SNAPSHOT = { interfaceConfig: INTERFACE_CONFIG, tunnelId: null };

export function describeEstablishedTunnelContract(createFixture: CreateFixture): void {
  describe.each([
    ['an SSTP', connectToRelay],
    ['a WireGuard', connectToGateway],
  ])('%s tunnel', (_, connectToServer) => {
    async function createConnectedFixture() {
      const fixture = await createFixture();
      return { ...fixture, server: await connectToServer(fixture) };
    }

    test('stopTunnel keeps the interface and emits no event', async () => {
      const { engine } = await createConnectedFixture();
      const events = recordEvents(engine);

      await engine.stopTunnel();

      expect(await engine.getSnapshot()).toMatchObject(BLOCKING_SNAPSHOT);
      expect(events).toEqual([]);
    });

    test('silence stalls it and does not end it', async () => {
      const { engine, server, setServerSilent } = await createConnectedFixture();
      const stall = waitForEvent(engine, 'tunnelStalled');

      await setServerSilent(server, true);

      expect(await stall).toMatchObject({ tunnelId: 'first', silenceMs: expect.any(Number) });
      expect(await engine.getSnapshot()).toMatchObject({
        tunnelId: 'first',
        isTunnelStalled: true,
      });
    });

    test('it resumes when the silence ends', async () => {
      const { engine, server, setServerSilent } = await createConnectedFixture();
      await Promise.all([waitForEvent(engine, 'tunnelStalled'), setServerSilent(server, true)]);
      const resumption = waitForEvent(engine, 'tunnelResumed');

      await setServerSilent(server, false);

      expect(await resumption).toMatchObject({ tunnelId: 'first' });
      expect(await engine.getSnapshot()).toMatchObject({
        tunnelId: 'first',
        isTunnelStalled: false,
      });
    });

    test('its byte counts outlive it and the interface', async () => {
      const { engine, sendTraffic } = await createConnectedFixture();
      await sendTraffic();

      await engine.closeInterface();

      const { sentBytes, receivedBytes } = await engine.getTrafficCounters();
      expect(sentBytes).toBeGreaterThan(0);
      expect(receivedBytes).toBeGreaterThan(0);
    });

    test('endSession resets the byte counts', async () => {
      const { engine, sendTraffic } = await createConnectedFixture();
      await sendTraffic();

      await engine.endSession();

      expect(await engine.getTrafficCounters()).toEqual({ sentBytes: 0, receivedBytes: 0 });
    });
  });

  test('a relay that ends the connection drops the tunnel, and the interface stays', async () => {
    const fixture = await createFixture();
    const relay = await connectToRelay(fixture);
    const drop = waitForEvent(fixture.engine, 'tunnelDropped');

    await fixture.stopRelay(relay);

    expect(await drop).toMatchObject({ tunnelId: 'first', reason: 'connectionClosed' });
    expect(await fixture.engine.getSnapshot()).toMatchObject(BLOCKING_SNAPSHOT);
  });
}
