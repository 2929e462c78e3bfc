import { MirrorDownload } from '@/servers/mirror-download';

import type { ListHostBehavior } from '../../../dev/fakes/fake-relay-list-client';
import { createFakeServices } from '../../../dev/fakes/fake-services';
import { formatRelayList } from '../../../dev/fakes/relay-list-csv';
import { ManualClock } from '../support/manual-clock';
import { createRelayRow } from '../support/relay-fixtures';

/** Each host lists one relay, named `host-<index>`, and responds after 500 ms by default. */
async function downloadFromHosts(...behaviors: Partial<ListHostBehavior>[]) {
  const clock = new ManualClock();
  const { relayListClient } = createFakeServices({ clock });
  behaviors.forEach((behavior, index) => {
    const responseText = formatRelayList([createRelayRow({ hostName: `host-${index}` })]);
    relayListClient.behaviorsByUrl[`https://${index}.tern.example`] = { responseText, ...behavior };
  });
  const outcome = new MirrorDownload({ relayListClient, clock, onProgress: jest.fn() })
    .run(Object.keys(relayListClient.behaviorsByUrl))
    .then((result) => ({
      ...result,
      hostName: result.ok ? result.servers[0]?.hostName : null,
      durationMs: clock.getElapsedMs(),
      requestCount: relayListClient.requestCount,
    }));
  await clock.advanceBy(60_000);
  return outcome;
}

test('a working first host is the only one requested', async () => {
  expect(await downloadFromHosts({}, {})).toMatchObject({ hostName: 'host-0', requestCount: 1 });
});

test('a slow download that has begun causes no other request', async () => {
  const outcome = await downloadFromHosts({ lineIntervalMs: 900 }, {});

  expect(outcome).toMatchObject({ hostName: 'host-0', durationMs: 4_100, requestCount: 1 });
});

test.each([
  ['refuses', { failure: 'unreachable' }],
  ['sends a block page', { responseText: '<html>Blocked</html>' }],
] as const)('the mirror follows immediately when the first host %s', async (_name, behavior) => {
  const outcome = await downloadFromHosts(behavior, {});

  expect(outcome).toMatchObject({ hostName: 'host-1', durationMs: 1_000 });
});

test('a silent first host delays the mirror by 2.5 s', async () => {
  const outcome = await downloadFromHosts({ failure: 'timeout' }, {});

  expect(outcome).toMatchObject({ hostName: 'host-1', durationMs: 3_000 });
});

test('on a slow link the first host is not given up for the mirror', async () => {
  const outcome = await downloadFromHosts({ delayMs: 8_000 }, { delayMs: 8_000 });

  expect(outcome).toMatchObject({ hostName: 'host-0', durationMs: 8_000 });
});

test('the mirror takes over from a download that breaks', async () => {
  const outcome = await downloadFromHosts(
    { lineIntervalMs: 900, failure: 'timeout', lineCountBeforeFailure: 3 },
    {},
  );

  expect(outcome.hostName).toBe('host-1');
});

test('reports the cause for each host', async () => {
  const outcome = await downloadFromHosts({ failure: 'httpError' }, { failure: 'timeout' });

  expect(outcome).toMatchObject({ ok: false, causes: ['httpError', 'timeout'] });
});
