import { NETWORKS } from '../../../dev/fakes/sample-networks';
import { SAMPLE_RELAYS } from '../../../dev/fakes/sample-relays';
import { measureSearchMs, publishList, startRuntimeWithList } from '../servers/list-runtime';
import { createRelayRow } from '../support/relay-fixtures';
import { HOUR_MS, MINUTE_MS, startRuntime } from '../support/test-runtime';

const NEW_RELAY = createRelayRow({ countryCode: 'DE' });

async function startRuntimeWithoutList() {
  const app = await startRuntime();
  app.engine.permission = 'granted';
  return app;
}

describe('a stored list', () => {
  test.each([
    { ageMinutes: 55, expectedRequestCount: 0 },
    { ageMinutes: 61, expectedRequestCount: 1 },
  ])(
    'of $ageMinutes minutes causes $expectedRequestCount downloads',
    async ({ ageMinutes, expectedRequestCount }) => {
      const app = await startRuntimeWithList(ageMinutes * MINUTE_MS);

      await app.connect();
      await app.clock.advanceBy(MINUTE_MS);

      expect(app.fakes.relayListClient.requestCount).toBe(expectedRequestCount);
    },
  );

  test.each([
    { ageHours: 23, expectedErrorCode: null },
    { ageHours: 24, expectedErrorCode: 'serverListUnavailable' },
  ])(
    'of $ageHours hours and a failed download give the error $expectedErrorCode',
    async ({ ageHours, expectedErrorCode }) => {
      const app = await startRuntimeWithList(ageHours * HOUR_MS);
      app.fakes.relayListClient.behavior.failure = 'unreachable';

      await app.connect();

      expect(app.getState().errorCode).toBe(expectedErrorCode);
    },
  );

  test('that yields nothing is replaced once', async () => {
    const app = await startRuntimeWithList();
    publishList(app, [NEW_RELAY]);
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === NEW_RELAY.ip ? {} : { probeFailure: 'timeout' };

    await app.connect();

    expect(app.engine.tunnel?.ip).toBe(NEW_RELAY.ip);
    expect(app.fakes.relayListClient.requestCount).toBe(1);
  });

  test('that has expired leaves the known relays, although the list host is blocked', async () => {
    const app = await startRuntimeWithList();
    await app.connect();
    app.connection.disconnect();
    await app.clock.advanceBy(72 * HOUR_MS);
    app.fakes.relayListClient.behavior.failure = 'timeout';

    expect(await measureSearchMs(app)).toBe(3 * SAMPLE_RELAYS[0]!.latencyMs);
  });
});

describe('with a stale list', () => {
  test('a near relay is used immediately', async () => {
    const app = await startRuntimeWithList(2 * HOUR_MS);
    app.engine.behavior.getServerBehavior = () => ({ latencyMs: 100 });

    expect(await measureSearchMs(app)).toBe(300);
  });

  test('the download does not compete with the login to a near relay', async () => {
    const app = await startRuntimeWithList(2 * HOUR_MS);
    app.engine.behavior.getServerBehavior = () => ({ latencyMs: 80 });

    await app.connect();

    expect(app.fakes.relayListClient.requestCount).toBe(0);
  });

  test('a far relay is used after 3 s without the list', async () => {
    const app = await startRuntimeWithList(2 * HOUR_MS);
    app.engine.behavior.getServerBehavior = () => ({ latencyMs: 250 });
    app.fakes.relayListClient.behavior.failure = 'timeout';

    expect(await measureSearchMs(app)).toBe(3_000);
  });

  test('a far relay gives way to a nearer one of the new list', async () => {
    const app = await startRuntimeWithList(2 * HOUR_MS);
    publishList(app, [NEW_RELAY]);
    app.engine.behavior.getServerBehavior = (ip) => ({
      latencyMs: ip === NEW_RELAY.ip ? 150 : 250,
    });

    await app.connect();

    expect(app.engine.startedIps).toEqual([NEW_RELAY.ip]);
  });

  test('a blocked download starts again through the tunnel', async () => {
    const app = await startRuntimeWithList(2 * HOUR_MS);
    app.engine.behavior.getServerBehavior = () => ({ latencyMs: 250 });
    app.fakes.relayListClient.behavior.failure = 'timeout';
    await app.connect();

    app.fakes.relayListClient.behavior.failure = null;
    publishList(app, [NEW_RELAY]);
    await app.clock.advanceBy(15_000);

    expect(app.serverList.cache.getState().servers).toMatchObject([{ ip: NEW_RELAY.ip }]);
  });
});

describe('without a list', () => {
  test('the first row is probed before the rest has arrived', async () => {
    const app = await startRuntimeWithoutList();
    app.fakes.relayListClient.behavior.lineIntervalMs = 300;
    app.engine.behavior.getServerBehavior = () => ({ latencyMs: 0 });

    expect(await measureSearchMs(app)).toBe(500 + 2 * 300);
  });

  test('the download pauses during the login', async () => {
    const app = await startRuntimeWithoutList();
    app.fakes.relayListClient.behavior.lineIntervalMs = 50;

    await app.connect();

    expect(app.serverList.listCandidates()).toHaveLength(1);
    expect(app.fakes.relayListClient.isSending).toBe(false);
  });

  test('the download starts again after the login', async () => {
    const app = await startRuntimeWithoutList();
    app.fakes.relayListClient.behavior.lineIntervalMs = 50;

    await app.connect();
    await app.clock.advanceBy(MINUTE_MS);

    expect(app.serverList.cache.getState().servers).toHaveLength(SAMPLE_RELAYS.length);
    expect(app.fakes.relayListClient.requestCount).toBe(2);
  });

  test('a country in the last row is found in a download of a minute', async () => {
    const app = await startRuntime({ selectedCountry: 'PE' });
    app.fakes.relayListClient.behavior.lineIntervalMs = 700;

    await app.connect();

    expect(app.getState()).toMatchObject({ status: 'connected', countryCode: 'PE' });
  });

  test('the rows of a download that breaks are used', async () => {
    const app = await startRuntimeWithoutList();
    app.fakes.relayListClient.behavior.failure = 'connectionClosed';
    app.fakes.relayListClient.behavior.lineCountBeforeFailure = 5;

    await app.connect();

    expect(app.getState().status).toBe('connected');
  });

  test.each([
    ['a handover', [NETWORKS.mobile]],
    ['a sign-in', [NETWORKS.captiveWifi, NETWORKS.signedInWifi]],
  ])('%s during the download causes a new request', async (_description, networks) => {
    const app = await startRuntimeWithoutList();
    app.engine.setNetwork(NETWORKS.uncheckedWifi);
    app.fakes.relayListClient.behavior.failure = 'timeout';
    app.connection.connect();
    await app.clock.advanceBy(1_000);

    app.fakes.relayListClient.resetBehavior();
    networks.forEach((network) => app.engine.setNetwork(network));
    await app.clock.advanceBy(2_000);

    expect(app.getState().status).toBe('connected');
  });

  test.each([
    ['certificateInvalid', 'certificateInvalid'],
    ['certificateMismatch', 'serverListUnavailable'],
    ['timeout', 'serverListUnavailable'],
  ] as const)('a download that fails with %s gives %s', async (failure, expectedErrorCode) => {
    const app = await startRuntimeWithoutList();
    app.fakes.relayListClient.behavior.failure = failure;

    await app.connect();

    expect(app.getState().errorCode).toBe(expectedErrorCode);
  });
});

test.each([
  { networkName: 'wifi', expectedRequestCount: 6 },
  { networkName: 'mobile', expectedRequestCount: 1 },
] as const)(
  'a session of 8 hours on $networkName downloads the list $expectedRequestCount times',
  async ({ networkName, expectedRequestCount }) => {
    const app = await startRuntimeWithList();
    app.engine.setNetwork(NETWORKS[networkName]);
    await app.connect();

    await app.clock.advanceBy(8 * HOUR_MS);

    expect(app.fakes.relayListClient.requestCount).toBe(expectedRequestCount);
  },
);
