import type { Settings } from '@/settings/settings-store';

import { BROWSER_APP } from './app/installed-apps';
import { AD_HOST_NAME, ECHO_IP, ECHO_IPV6, LOCAL_DEVICE_IP, UPLINKS } from './testbed/addresses';
import { Testbed } from './testbed/testbed';

async function connectWithSettings(settings: Partial<Settings> = {}) {
  const testbed = await Testbed.start({ settings });
  const relay = await testbed.addRelay();
  await testbed.app.connect();
  return { app: testbed.app, client: testbed.client, relay };
}

test('acceptance 8: an excluded browser shows the real IP while other apps use the relay', async () => {
  const { app, client, relay } = await connectWithSettings();
  expect(await client.fetchVisibleIp({ uid: BROWSER_APP.uid })).toBe(relay.ip);

  await app.waitForTunnelAfter(() => app.sendCommand('excludePackage', BROWSER_APP.packageName));

  expect(await client.fetchVisibleIp({ uid: BROWSER_APP.uid })).toBe(UPLINKS.wifi.clientIp);
  expect(await client.fetchVisibleIp()).toBe(relay.ip);
});

test('the tunnel starts when an excluded app is no longer installed', async () => {
  const { app, client, relay } = await connectWithSettings();

  await app.waitForTunnelAfter(() => app.sendCommand('excludePackage', 'org.example.uninstalled'));

  expect(await client.fetchVisibleIp()).toBe(relay.ip);
});

test('acceptance 9: with blocking on, an ad domain resolves to a blocked answer', async () => {
  const { app, client } = await connectWithSettings();
  expect(await client.resolveHostName(AD_HOST_NAME)).toBe(ECHO_IP);

  await app.waitForTunnelAfter(() => app.sendCommand('updateSettings', { blockAds: true }));

  expect(await client.resolveHostName(AD_HOST_NAME)).toBe('0.0.0.0');
});

test('IPv6 is blocked by default', async () => {
  const { client } = await connectWithSettings();

  expect(await client.isRequestBlocked({ echoHost: `[${ECHO_IPV6}]` })).toBe(true);
});

test('IPv6 goes out directly with IPv6 blocking off', async () => {
  const { client } = await connectWithSettings({ blockIPv6: false });

  const visibleIp = await client.fetchVisibleIp({ echoHost: `[${ECHO_IPV6}]` });

  expect(visibleIp).toBe(`${UPLINKS.wifi.ipv6Prefix}2`);
});

test('a local device is unreachable by default', async () => {
  const { client } = await connectWithSettings();

  expect(await client.isRequestBlocked({ echoHost: LOCAL_DEVICE_IP })).toBe(true);
});

test('local network access reaches a local device', async () => {
  const { client } = await connectWithSettings({ allowLocalNetwork: true });

  expect(await client.fetchVisibleIp({ echoHost: LOCAL_DEVICE_IP })).toBe(UPLINKS.wifi.clientIp);
});

test('local network access keeps public traffic in the tunnel', async () => {
  const { client, relay } = await connectWithSettings({ allowLocalNetwork: true });

  expect(await client.fetchVisibleIp()).toBe(relay.ip);
});
