import * as fc from 'fast-check';

import { FASTEST_FREE, matchesCountry } from '@/settings/location-selection';
import type { ConnectionState } from '@/vpn/connection-state';
import { getRequiredInterface } from '@/vpn/state-machine/interface-policy';

import { commandsArbitrary, renewSubscription, type Command } from './model-commands';
import { startSubscribedRuntime } from '../premium/premium-runtime';
import { HOUR_MS, type TestRuntime } from '../support/test-runtime';

interface Property {
  /** Runs before each command. The function that it returns runs after it. */
  observeCommand?(app: TestRuntime, command: Command): (nextApp: TestRuntime) => void;
  checkEnd?(app: TestRuntime): Promise<void>;
}

/** Checks `property` on seeded sequences of every command and event. */
function checkSequences({ observeCommand, checkEnd }: Property) {
  const locationArbitrary = fc.constantFrom(FASTEST_FREE, FASTEST_FREE, {});
  return fc.assert(
    fc.asyncProperty(
      commandsArbitrary,
      locationArbitrary,
      fc.boolean(),
      async (commands, location, startsConnected) => {
        let app: TestRuntime = await startSubscribedRuntime();
        await app.settings.update(location);
        if (startsConnected) {
          await app.connect();
        }
        for (const command of commands) {
          const checkCommand = observeCommand?.(app, command);
          app = (await command.execute(app)) ?? app;
          await app.clock.advanceBy(0);
          checkCommand?.(app);
        }
        await checkEnd?.(app);
      },
    ),
    { seed: 20270101, numRuns: 300 },
  );
}

async function stopFaults(app: TestRuntime) {
  app.restoreAllServers();
  renewSubscription(app);
  app.fakes.operator.behavior.isReachable = true;
  app.storage.isFull = false;
  app.storage.unreadableKeys.clear();
  app.fakes.isInForeground.setState(true);
  app.engine.setTunnelStalled(false);
  const { network } = app.engine;
  app.engine.setNetwork({ ...network, status: 'online', networkId: network.networkId ?? 'mobile' });
  await app.clock.advanceBy(HOUR_MS);
}

function isWaitingForUser(
  app: TestRuntime,
  { status, errorCode, isTrafficBlocked }: ConnectionState,
) {
  const { autoReconnect, selectedCountry } = app.settings.getState();
  const hasSessionEnded = status === 'idle' || (status === 'error' && !isTrafficBlocked);
  const needsChoice = !autoReconnect || selectedCountry === 'IS';
  return hasSessionEnded || (status === 'error' && needsChoice);
}

jest.setTimeout(300_000);

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test('after every step the engine does what the state requires and says', () =>
  checkSequences({
    observeCommand: () => (app) => {
      const { state, context } = app.connection.machine.getState();
      const currentContext = {
        ...context,
        settings: app.settings.getState(),
        excludedApps: app.excludedApps.getState().apps,
      };

      expect(app.engine.interfaceConfig).toEqual(getRequiredInterface(state, currentContext));
      expect(app.engine.isTrafficBlocked).toBe(app.getState().isTrafficBlocked);
      expect(app.engine.tunnel !== null).toBe(app.getState().status === 'connected');
    },
  }));

test('a session that the kill switch protects keeps its interface until a command releases it', () =>
  checkSequences({
    observeCommand({ engine, connection, settings }, { mayRelease }) {
      const { state } = connection.machine.getState();
      const isFirstConnect = 'attempt' in state && state.attempt.purpose.type === 'firstConnect';
      // A failed first connect, and auto-connect on another network, end a session by themselves.
      const mayEnd = isFirstConnect || connection.store.getState().isAutoConnected;
      const hasKillSwitch =
        settings.getState().killSwitch && engine.startupPlan.interfaceConfig !== null;
      const mustHold = 'session' in state && hasKillSwitch && !mayEnd && !mayRelease;
      const closeInterface = jest.spyOn(engine, 'closeInterface').mockClear();

      return () => expect(mustHold ? closeInterface.mock.calls : []).toEqual([]);
    },
  }));

test('a tunnel never starts while another is held', () =>
  checkSequences({
    observeCommand({ engine }) {
      return () => expect(engine.overlappingStartCount).toBe(0);
    },
  }));

test('once faults stop, a session reaches the selected location unless it waits for the user', () =>
  checkSequences({
    async checkEnd(app) {
      await stopFaults(app);
      const state = app.getState();
      fc.pre(!isWaitingForUser(app, state));

      const { selectedCountry, selectedSource, blockIPv6 } = app.settings.getState();
      expect(state).toMatchObject({ status: 'connected', serverSource: selectedSource });
      expect(matchesCountry(selectedCountry, { countryCode: state.countryCode! })).toBe(true);
      expect(app.engine.interfaceConfig?.ipv6Address !== null).toBe(blockIPv6);
    },
  }));
