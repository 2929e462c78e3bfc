import { NETWORKS } from '../../../dev/fakes/sample-networks';
import {
  BERLIN_IP,
  FRANKFURT_IP,
  startPaidConnection,
  startSubscribedRuntime,
  ZURICH_IP,
} from '../premium/premium-runtime';
import {
  HOUR_MS,
  MINUTE_MS,
  restartProcess,
  restartRuntime,
  type TestRuntime,
} from '../support/test-runtime';

/** The only sample gateway of its country. */
const SWITZERLAND = { selectedCountry: 'CH' };

function startOutage({ engine, fakes }: TestRuntime) {
  engine.behavior.getServerBehavior = () => ({ probeFailure: 'timeout' });
  fakes.operator.behavior.responseDelayMs = Infinity;
  engine.setTunnelStalled(true);
}

function endOutage(app: TestRuntime) {
  app.restoreAllServers();
  app.fakes.operator.behavior.responseDelayMs = 250;
}

describe('a silent tunnel', () => {
  test('fails over when only another gateway answers', async () => {
    const app = await startPaidConnection();
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === FRANKFURT_IP ? { probeFailure: 'timeout' } : {};

    app.engine.setTunnelStalled(true);
    await app.clock.advanceBy(3_000);

    expect(app.engine.tunnel?.ip).toBe(BERLIN_IP);
  });

  test('fails over in a runtime that has taken it over', async () => {
    const app = await restartRuntime(await startPaidConnection());
    await app.clock.advanceBy(MINUTE_MS);
    app.engine.behavior.getServerBehavior = (ip) =>
      ip === FRANKFURT_IP ? { probeFailure: 'timeout' } : {};

    app.engine.setTunnelStalled(true);
    await app.clock.advanceBy(3_000);

    expect(app.engine.tunnel?.ip).toBe(BERLIN_IP);
  });

  test('is kept while no gateway answers', async () => {
    const app = await startPaidConnection();

    startOutage(app);
    await app.clock.advanceBy(12_000);

    expect(app.getState()).toMatchObject({ status: 'connected', isWeak: true });
  });
});

describe.each(['DE', 'CH'])('with %s selected', (selectedCountry) => {
  test.each([20, 30, 40, 50, 60, 120, 180, 300])(
    'an outage of %i s ends in a connection without a tap',
    async (durationSeconds) => {
      const app = await startPaidConnection({ selectedCountry });
      startOutage(app);
      await app.clock.advanceBy(durationSeconds * 1_000);

      endOutage(app);
      // The fake decides a login's result at its start, so one that began in the outage times out.
      await app.clock.advanceBy(15_000);

      expect(app.getState()).toMatchObject({ status: 'connected', countryCode: selectedCountry });
    },
  );
});

test('no free relay is probed during an outage', async () => {
  const app = await startPaidConnection();

  startOutage(app);
  await app.clock.advanceBy(10 * MINUTE_MS);

  expect(app.engine.probedIps).toEqual([]);
});

describe('while the operator API does not respond', () => {
  test.each([{ ignoresProbes: false }, { ignoresProbes: true }])(
    'a silent tunnel is replaced before the request times out, with ignoresProbes $ignoresProbes',
    async (serverBehavior) => {
      const app = await startSubscribedRuntime(SWITZERLAND);
      app.engine.behavior.getServerBehavior = () => serverBehavior;
      await app.connect();
      app.operator.behavior.responseDelayMs = Infinity;

      app.engine.setTunnelStalled(true);
      await app.advanceUntil(({ status }) => status === 'reconnecting');
      await app.clock.advanceBy(2_000);

      expect(app.engine.tunnel).toMatchObject({ ip: ZURICH_IP, isStalled: false });
    },
  );

  test.each([{ isReachable: false }, { responseDelayMs: Infinity }])(
    'a dropped tunnel returns to its gateway, with %o',
    async (operatorBehavior) => {
      const app = await startPaidConnection();
      Object.assign(app.operator.behavior, operatorBehavior);

      app.engine.dropTunnel();
      await app.clock.advanceBy(5_000);

      expect(app.engine.tunnel?.ip).toBe(FRANKFURT_IP);
    },
  );
});

describe('the WireGuard key', () => {
  async function startRecordingKeys() {
    const app = await startSubscribedRuntime(SWITZERLAND);
    const { calls } = jest.spyOn(app.engine, 'startWireGuardTunnel').mock;
    await app.connect();
    /** For each login after the first, whether it used another key than the first. */
    const listKeyChanges = () =>
      calls.slice(1).map(([request]) => request.privateKey !== calls[0]![0].privateKey);
    return { app, listKeyChanges };
  }

  test('is replaced for a new connection', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();
    app.connection.disconnect();
    await app.advanceUntilStable();

    await app.connect();

    expect(listKeyChanges()).toEqual([true]);
  });

  test('is replaced by a new process after a gateway has ignored it', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();
    app.engine.behavior.getServerBehavior = () =>
      listKeyChanges().at(-1) ? {} : { tunnelFailure: 'noTraffic' };

    await (await restartProcess(app)).advanceUntilStable();

    expect(listKeyChanges()).toEqual([false, false, true]);
  });

  test('is replaced in a reconnect after the clock was set back', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();

    app.clock.shiftDate(-HOUR_MS);
    app.engine.setTunnelStalled(true);
    await app.clock.advanceBy(MINUTE_MS);

    expect(listKeyChanges()).toEqual([true]);
  });

  test('is replaced after the clock was set forward and then corrected', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();
    app.clock.shiftDate(HOUR_MS);
    app.engine.emitEvent({ type: 'deviceWoke' });

    app.clock.shiftDate(-HOUR_MS);
    app.engine.setTunnelStalled(true);
    await app.clock.advanceBy(MINUTE_MS);

    expect(listKeyChanges()).toEqual([true]);
  });

  test('is replaced after a gateway has ignored it, also on a slow link', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();
    app.operator.behavior.responseDelayMs = 5_000;
    app.engine.behavior.getServerBehavior = () =>
      listKeyChanges().at(-1) ? {} : { tunnelFailure: 'noTraffic' };

    app.engine.setTunnelStalled(true);
    await app.clock.advanceBy(MINUTE_MS);

    expect(listKeyChanges()).toEqual([false, true]);
  });

  test('is kept in a handover', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();

    app.engine.setNetwork(NETWORKS.mobile);
    await app.clock.advanceBy(MINUTE_MS);

    expect(listKeyChanges()).toEqual([false]);
  });

  test('is kept in a switch, whose requests cross the running tunnel', async () => {
    const { app, listKeyChanges } = await startRecordingKeys();

    await app.connection.selectLocation({ selectedCountry: 'DE', selectedSource: 'premium' });
    await app.clock.advanceBy(MINUTE_MS);

    expect(listKeyChanges()).toEqual([false]);
  });
});
