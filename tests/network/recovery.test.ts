import { setTimeout as sleep } from 'node:timers/promises';

import { RETRY_DELAYS_MS } from '@/vpn/retry-policy';

import { UPLINKS } from './testbed/addresses';
import { Testbed } from './testbed/testbed';
import { waitUntil } from './testbed/wait-until';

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
  const testbed = await Testbed.start();
  const { app, client } = testbed;
  const relay = await testbed.addRelay();
  await app.connect();

  await relay.kill();
  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await app.waitForState({ retryCount: index + 1 }, 0);
    await client.skipTime(delayMs);
  }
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

test('blocked traffic in the background raises an alert, and holds no wake lock', async () => {
  const testbed = await Testbed.start({
    settings: { autoReconnect: false },
    phone: { isAppInFront: false },
  });
  const { app, client } = testbed;
  const relay = await testbed.addRelay();
  await app.connect();
  await relay.kill();
  await app.waitForState({ status: 'error', isTrafficBlocked: true });

  await client.skipTime(15_000);

  const readSurfaces = () => app.sendCommand('readSurfaces');
  await waitUntil('the alert is shown', async () => (await readSurfaces()).alertTitle !== null);
  expect(await readSurfaces()).toMatchObject({ isServiceRunning: true, isWakeLockHeld: false });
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

test('a handover reconnects to the same relay with no backoff', async () => {
  const testbed = await Testbed.start();
  const { app, client } = testbed;
  const { activeRelay } = await testbed.connectWithSpareRelay();

  const state = await app.waitForTunnelAfter(() => client.disableUplink('wifi'));

  expect(state.publicIp).toBe(activeRelay.ip);
  expect(state.network.networkId).toBe(client.getNetworkId('cellular'));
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
