import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { UPLINKS } from './testbed/addresses';
import { Testbed } from './testbed/testbed';

test('acceptance 4: a blocked relay pauses traffic until another relay takes over', async () => {
  const testbed = await Testbed.start();
  const { app, client, router } = testbed;
  const { activeRelay, spareRelay } = await testbed.connectWithSpareRelay();
  client.startBackgroundPing();

  // The spare relay stays unreachable until the request has failed, so that no reconnect races it.
  await router.addBlackHole(spareRelay.ip);
  await router.addBlackHole(activeRelay.ip);
  await app.waitForState({ status: 'reconnecting', isTrafficBlocked: true });
  expect(await client.isRequestBlocked()).toBe(true);

  await app.waitForTunnelAfter(() => router.removeBlackHole(spareRelay.ip));
  expect(await client.fetchVisibleIp()).toBe(spareRelay.ip);
});

test('acceptance 5: after five failed attempts, traffic stays blocked until Disconnect', async () => {
  const testbed = await Testbed.start({ hasShortBackoff: true });
  const { app, client } = testbed;
  const relay = await testbed.addRelay();
  await app.connect();

  await relay.kill();
  const state = await app.waitForState({ status: 'error' });

  const retryCounts = new Set(app.stateHistory.map(({ retryCount }) => retryCount));
  expect([...retryCounts]).toEqual([0, 1, 2, 3, 4, 5]);
  expect(state).toMatchObject({ errorCode: 'reconnectFailed', isTrafficBlocked: true });
  expect(await client.isRequestBlocked()).toBe(true);

  await app.disconnect();
  expect(await client.fetchVisibleIp()).toBe(UPLINKS.wifi.clientIp);
});

test('fetches the relay list outside the interface while traffic is blocked', async () => {
  const testbed = await Testbed.start({ settings: { autoReconnect: false } });
  const { app, client, services } = testbed;
  const oldRelay = await testbed.addRelay();
  await app.connect();
  await oldRelay.kill();
  await app.waitForState({ status: 'error', isTrafficBlocked: true });
  const newRelay = await testbed.addRelay();

  await app.sendCommand('refreshServerList');

  const { clientIp } = UPLINKS.wifi;
  expect(await services.listRelayListRequestIps()).toEqual([clientIp, clientIp]);
  expect(await client.isRequestBlocked()).toBe(true);
  expect(await app.connect()).toMatchObject({ publicIp: newRelay.ip });
});

test('a 3 s stall is not a drop', async () => {
  const testbed = await Testbed.start();
  const relay = await testbed.addRelay();
  await testbed.app.connect();
  testbed.client.startBackgroundPing();

  await testbed.router.addBlackHole(relay.ip, 3_000);
  await sleep(10_000);

  expect(await testbed.client.fetchVisibleIp()).toBe(relay.ip);
  expect(testbed.app.statusHistory).not.toContain('reconnecting');
});

test("an idle tunnel outlives the relay's timeout", async () => {
  const testbed = await Testbed.start();
  const relay = await testbed.addRelay();
  await testbed.app.connect();

  // SoftEther drops a silent client after 10 s in version 4, and after 20 s in version 5.
  await sleep(35_000);

  expect(await testbed.client.fetchVisibleIp()).toBe(relay.ip);
  expect(testbed.app.statusHistory).not.toContain('reconnecting');
});

test('an idle tunnel sends no more than it receives', async () => {
  const testbed = await Testbed.start();
  const relay = await testbed.addRelay();
  await testbed.app.connect();
  await sleep(3_000);

  const before = await testbed.client.countDataSegments(relay.ip);
  await sleep(15_000);
  const after = await testbed.client.countDataSegments(relay.ip);

  // The first reading can fall between one of the relay's echo requests and its reply.
  expect(after.sent - before.sent).toBeLessThanOrEqual(after.received - before.received + 1);
});

test('a handover reconnects to the same relay with no backoff', async () => {
  const testbed = await Testbed.start();
  const { app, client } = testbed;
  const { activeRelay } = await testbed.connectWithSpareRelay();

  const state = await app.waitForTunnelAfter(() => client.disableUplink('wifi'));

  expect(state).toMatchObject({ publicIp: activeRelay.ip, network: { networkId: 'cellular' } });
  expect(app.stateHistory.filter(({ retryCount }) => retryCount > 0)).toEqual([]);
});

test('waits while offline and resumes when an uplink returns', async () => {
  const testbed = await Testbed.start();
  const { app, client } = testbed;
  const relay = await testbed.addRelay();
  await app.connect();
  await client.disableUplink('cellular');
  await client.disableUplink('wifi');
  await app.waitForState({ status: 'reconnecting', errorCode: 'offline' });

  const state = await app.waitForTunnelAfter(() => client.enableUplink('wifi'));

  expect(state.publicIp).toBe(relay.ip);
});

test('fifty failovers keep one interface and flat thread and descriptor counts', async () => {
  const testbed = await Testbed.start({ hasShortBackoff: true });
  const { app, client } = testbed;
  let { activeRelay, spareRelay } = await testbed.connectWithSpareRelay();
  const [tunDeviceIndex] = await client.listTunDeviceIndexes();
  const { corePid } = await app.sendCommand('getProcessIds');
  const threadCounts: number[] = [];
  const descriptorCounts: number[] = [];

  for (let failoverCount = 0; failoverCount < 50; failoverCount += 1) {
    const state = await app.waitForTunnelAfter(() => activeRelay.kill());
    expect(state.publicIp).toBe(spareRelay.ip);
    await activeRelay.start();
    [activeRelay, spareRelay] = [spareRelay, activeRelay];
    threadCounts.push(readdirSync(`/proc/${corePid}/task`).length);
    descriptorCounts.push(readdirSync(`/proc/${corePid}/fd`).length);
  }

  // Pool and compiler threads are transient, so a single high sample does not count as growth.
  const getGrowth = (counts: number[]) =>
    Math.min(...counts.slice(-10)) - Math.max(...counts.slice(0, 10));
  expect(await client.listTunDeviceIndexes()).toEqual([tunDeviceIndex]);
  expect(getGrowth(threadCounts)).toBeLessThanOrEqual(2);
  expect(getGrowth(descriptorCounts)).toBeLessThanOrEqual(0);
}, 900_000);
