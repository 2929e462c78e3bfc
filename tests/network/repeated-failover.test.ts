import { readdirSync } from 'node:fs';

import { Testbed } from './testbed/testbed';

test('fifty failovers keep one interface and flat thread and descriptor counts', async () => {
  const testbed = await Testbed.start();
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
