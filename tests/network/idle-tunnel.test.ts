import { setTimeout as sleep } from 'node:timers/promises';

import { Testbed } from './testbed/testbed';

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
