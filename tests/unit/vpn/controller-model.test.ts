import * as fc from 'fast-check';

import { matchesCountry } from '@/settings/location-selection';
import { isSessionActive, isStable } from '@/vpn/connection-state';
import { buildInterfaceConfig } from '@/vpn/engine/interface-config';

import { commandsArbitrary, type ControllerModel } from './model-commands';
import { MINUTE_MS, startRuntime, type TestRuntime } from '../support/test-runtime';

type Property = (
  app: TestRuntime,
  runCommands: (afterEachCommand?: () => void) => Promise<void>,
  model: ControllerModel,
) => Promise<void>;

/** Checks `property` on 300 seeded sequences of taps, drops, setting changes and network events. */
function checkSequences(property: Property) {
  return fc.assert(
    fc.asyncProperty(commandsArbitrary, fc.boolean(), async (commands, startsConnected) => {
      const app = await startRuntime();
      const model: ControllerModel = { mustHoldInterface: false };
      app.connection.store.subscribe(({ status, isTrafficBlocked }) => {
        const isProtected =
          status === 'connected' || (isTrafficBlocked && status !== 'disconnecting');
        model.mustHoldInterface ||= isProtected && app.settings.getState().killSwitch;
      });
      if (startsConnected) {
        await app.connect();
      }

      async function runCommands(afterEachCommand?: () => void) {
        for (const command of commands) {
          await command.execute(app, model);
          afterEachCommand?.();
        }
        await app.clock.advanceBy(10 * MINUTE_MS);
      }
      await property(app, runCommands, model);
    }),
    { seed: 20270101, numRuns: 300 },
  );
}

jest.setTimeout(120_000);

test('never starts a tunnel while it holds another', () =>
  checkSequences(async ({ engine }, runCommands) => {
    let overlapCount = 0;
    const startSstpTunnel = engine.startSstpTunnel.bind(engine);
    engine.startSstpTunnel = (request) => {
      overlapCount += Number(engine.tunnel !== null || engine.isTunnelStarting);
      return startSstpTunnel(request);
    };

    await runCommands();

    expect(overlapCount).toBe(0);
  }));

test('never reports connected without a tunnel', () =>
  checkSequences(async (app, runCommands) => {
    let violationCount = 0;
    const countViolation = () => {
      violationCount += Number(app.getState().status === 'connected' && !app.engine.tunnel);
    };
    app.connection.store.subscribe(countViolation);

    await runCommands(countViolation);

    expect(violationCount).toBe(0);
  }));

test('never lifts a block unasked', () =>
  checkSequences(async ({ engine }, runCommands, model) => {
    let unaskedCloseCount = 0;
    const closeInterface = engine.closeInterface.bind(engine);
    engine.closeInterface = () => {
      unaskedCloseCount += Number(model.mustHoldInterface);
      return closeInterface();
    };

    await runCommands();

    expect(unaskedCloseCount).toBe(0);
  }));

test('ends in a stable state that describes the engine', () =>
  checkSequences(async (app, runCommands) => {
    await runCommands();

    const state = app.getState();
    expect(isStable(state)).toBe(true);
    expect(state.isTrafficBlocked).toBe(app.engine.isTrafficBlocked);
    expect(state.status === 'connected').toBe(app.engine.tunnel !== null);
    expect(app.engine.isServiceRunning && !isSessionActive(state)).toBe(false);
  }));

test('a connection ends up matching the settings', () =>
  checkSequences(async (app, runCommands) => {
    await runCommands();
    const { status, countryCode } = app.getState();
    fc.pre(status === 'connected' && countryCode !== null);

    const settings = app.settings.getState();
    const inputs = { settings, excludedApps: [], config: app.fakes.config, wireGuardAddress: null };
    expect(app.engine.interfaceConfig).toEqual(buildInterfaceConfig(inputs));
    expect(matchesCountry(settings.selectedCountry, { countryCode })).toBe(true);
  }));
