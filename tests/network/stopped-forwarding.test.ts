import { Testbed } from './testbed/testbed';

test('a relay that answers echoes but stops forwarding is replaced', async () => {
  const testbed = await Testbed.start();
  const { activeRelay, spareRelay } = await testbed.connectWithSpareRelay();
  testbed.client.startBackgroundPing();

  await testbed.app.waitForTunnelAfter(() =>
    activeRelay.host.runScript('sysctl -q net.ipv4.ip_forward=0'),
  );

  expect(await testbed.client.fetchVisibleIp()).toBe(spareRelay.ip);
});
