import { createAppRuntime } from '@/runtime/app-runtime';
import type { Settings } from '@/settings/settings-store';
import { isStable, type ConnectionState } from '@/vpn/connection-state';

import { ManualClock } from './manual-clock';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fake-services';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export type TestRuntime = Awaited<ReturnType<typeof startRuntimeWithFakes>>;

/** The production runtime on the fakes, with a manual clock. */
export async function startRuntime(settings: Partial<Settings> = {}) {
  const clock = new ManualClock();
  const app = await startRuntimeWithFakes(createFakeServices({ clock }), clock);
  await app.settings.update(settings);
  return app;
}

export async function startConnectedRuntime(settings: Partial<Settings> = {}) {
  const app = await startRuntime(settings);
  await app.connect();
  await app.clock.advanceBy(MINUTE_MS);
  app.states.length = 0;
  return app;
}

/** A new JavaScript runtime on the same engine and storage. */
export function restartRuntime({ fakes, clock }: TestRuntime) {
  fakes.engine.removeListeners();
  return startRuntimeWithFakes(fakes, clock);
}

async function startRuntimeWithFakes(fakes: FakeServices, clock: ManualClock) {
  const runtime = createAppRuntime(fakes);
  await runtime.ready;
  const { getState, subscribe } = runtime.connection.store;
  const states: ConnectionState[] = [];
  subscribe((state) => states.push(state));

  const advanceUntil = (predicate: (state: ConnectionState) => boolean) =>
    clock.advanceUntil(() => predicate(getState()));

  return {
    ...runtime,
    fakes,
    engine: fakes.engine,
    clock,
    states,
    getState,
    advanceUntil,
    advanceUntilStable: () => advanceUntil(isStable),
    async connect() {
      runtime.connection.connect();
      await advanceUntil(isStable);
    },
    failAllServers() {
      fakes.engine.behavior.getServerBehavior = () => ({
        probeFailure: 'unreachable',
        latencyMs: 0,
      });
    },
    restoreAllServers() {
      fakes.engine.behavior.getServerBehavior = () => ({});
    },
    getStatusSequence: () =>
      states.map((state) => state.status).filter((status, index, all) => status !== all[index - 1]),
    getFailedIps: () =>
      runtime.serverList.cache
        .getState()
        .servers.filter((server) => server.failedUntil !== null)
        .map((server) => server.ip),
  };
}
