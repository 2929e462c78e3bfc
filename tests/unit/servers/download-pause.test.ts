import { publishList, startRuntimeWithList, startSlowRefresh } from './list-runtime';
import { createRelayRow } from '../support/relay-fixtures';
import { MINUTE_MS, startRuntime, type TestRuntime } from '../support/test-runtime';

async function pauseEverySecond({ serverList, clock }: TestRuntime) {
  for (let count = 0; count < 10; count += 1) {
    serverList.pauseDownload(100);
    await clock.advanceBy(1_000);
  }
}

function isLinkIdle({ serverList, clock }: TestRuntime) {
  return serverList.isLinkIdleSince(clock.getElapsedMs());
}

describe('a pause', () => {
  test('stops the sender', async () => {
    const app = await startRuntime();
    await startSlowRefresh(app);

    app.serverList.pauseDownload(MINUTE_MS);
    await app.clock.advanceBy(app.fakes.relayListClient.behavior.drainDurationMs);

    expect(app.fakes.relayListClient.isSending).toBe(false);
  });

  test('is not a failure of the refresh', async () => {
    const app = await startRuntime();
    await startSlowRefresh(app);

    app.serverList.pauseDownload(MINUTE_MS);
    await app.clock.advanceBy(MINUTE_MS - 1);

    expect(app.serverList.refreshState.getState()).toMatchObject({
      isRefreshing: true,
      failureCauses: [],
    });
  });

  test('keeps the received rows, although the next response has others', async () => {
    const app = await startRuntime();
    await startSlowRefresh(app);
    const receivedServers = app.serverList.listCandidates();
    publishList(app, [createRelayRow()]);

    app.serverList.pauseDownload(100);
    await app.clock.advanceBy(700);

    expect(app.serverList.listCandidates()).toMatchObject([
      { ip: createRelayRow().ip },
      ...receivedServers,
    ]);
  });

  test('interrupts one refresh at most twice', async () => {
    const app = await startRuntime();
    await startSlowRefresh(app);

    await pauseEverySecond(app);

    expect(app.fakes.relayListClient.requestCount).toBe(3);
    expect(app.serverList.cache.getState().fetchedAt).not.toBeNull();
  });

  test('interrupts the next refresh again', async () => {
    const app = await startRuntime();
    await startSlowRefresh(app);
    await pauseEverySecond(app);
    await startSlowRefresh(app);

    await pauseEverySecond(app);

    expect(app.fakes.relayListClient.requestCount).toBe(6);
  });
});

describe('the link', () => {
  test('is idle as soon as the list is complete', async () => {
    const app = await startRuntimeWithList();

    expect(isLinkIdle(app)).toBe(true);
  });

  test('is idle while a blocked list host sends nothing', async () => {
    const app = await startRuntime();
    app.fakes.relayListClient.behavior.failure = 'timeout';

    await startSlowRefresh(app);

    expect(isLinkIdle(app)).toBe(true);
  });

  test.each([
    { elapsedMs: 999, expected: false },
    { elapsedMs: 1_000, expected: true },
  ])('is idle $elapsedMs ms into a pause: $expected', async ({ elapsedMs, expected }) => {
    const app = await startRuntime();
    await startSlowRefresh(app);

    app.serverList.pauseDownload(MINUTE_MS);
    await app.clock.advanceBy(elapsedMs);

    expect(isLinkIdle(app)).toBe(expected);
  });
});
