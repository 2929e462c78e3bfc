import { UPLINKS } from './testbed/addresses';
import type { Host } from './testbed/host';
import { countLeakedPackets, NO_LEAKED_PACKETS } from './testbed/leak-detector';
import { PROTOCOLS, startWithTwoServers } from './testbed/protocols';

const SNOOZE_MINUTES = 15;
const SNOOZE_MS = SNOOZE_MINUTES * 60_000;

/** What remains of the gateway's clamped MSS after TCP's timestamp option. */
const SEGMENT_PAYLOAD_BYTES = 1_168;

/** A busy machine causes retransmissions, which are part of a transfer's traffic. */
async function countRetransmittedBytes(sender: Host) {
  return (await sender.readCounter('TcpRetransSegs')) * SEGMENT_PAYLOAD_BYTES;
}

describe.each(PROTOCOLS)('%s with the app in the background', (protocol) => {
  async function connectInBackground() {
    const setup = await startWithTwoServers(protocol);
    await setup.app.connect();
    await setup.client.updateState({ isAppInFront: false });
    return setup;
  }

  async function startSnooze() {
    const setup = await connectInBackground();
    await setup.app.sendCommand('tapNotificationAction', 'snooze', SNOOZE_MINUTES);
    await setup.client.waitForInterface('closed');
    await setup.app.waitForStartupPlan((plan) => plan.resumeAtMs !== null);
    return setup;
  }

  test('a snooze releases traffic and takes it back', async () => {
    const { app, client, serverIps } = await startSnooze();
    expect(await client.fetchVisibleIp()).toBe(UPLINKS.wifi.clientIp);

    await app.waitForTunnelAfter(() => client.skipTime(SNOOZE_MS));

    expect(serverIps).toContain(await client.fetchVisibleIp());
  });

  test('a snooze continues in a new process, and takes traffic back', async () => {
    const { app, client, serverIps } = await startSnooze();
    const { resumeAt } = app.state;
    await app.kill();
    app.start();
    await app.waitForState({ resumeAt }, app.stateHistory.length);
    expect(await client.fetchVisibleIp()).toBe(UPLINKS.wifi.clientIp);

    await app.waitForTunnelAfter(() => client.skipTime(SNOOZE_MS));

    expect(serverIps).toContain(await client.fetchVisibleIp());
  });

  test('a snooze that ended while no process ran takes traffic back', async () => {
    const { app, client, serverIps } = await startSnooze();
    await app.kill();
    await client.skipTime(SNOOZE_MS);

    await app.waitForTunnelAfter(async () => app.start());

    expect(serverIps).toContain(await client.fetchVisibleIp());
  });

  test('Change server gives another exit address with no leak', async () => {
    const { app, client, serverIps } = await connectInBackground();
    const firstIp = await client.fetchVisibleIp();

    const leaks = await countLeakedPackets(client, () =>
      app.waitForTunnelAfter(() => app.sendCommand('tapNotificationAction', 'changeServer')),
    );

    expect(new Set([firstIp, await client.fetchVisibleIp()])).toEqual(new Set(serverIps));
    expect(leaks).toEqual(NO_LEAKED_PACKETS);
  });

  test.each([
    ['receivedBytes', 'downloadBytes'],
    ['sentBytes', 'uploadBytes'],
  ] as const)('%s is within a tenth of a known transfer', async (counterName, transferName) => {
    const { testbed, app, client } = await connectInBackground();
    const sender = transferName === 'uploadBytes' ? client : testbed.services;

    const byteCount = await client[transferName](2_000_000);

    const counters = await app.sendCommand('getTrafficCounters');
    const retransmittedBytes = await countRetransmittedBytes(sender.host);
    expect(counters[counterName]).toBeGreaterThan(byteCount);
    expect(counters[counterName]).toBeLessThan(1.1 * (byteCount + retransmittedBytes));
  });
});
