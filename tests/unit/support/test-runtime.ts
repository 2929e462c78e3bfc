import { createAppRuntime, requirePremium } from '@/runtime/app-runtime';
import type { Settings } from '@/settings/settings-store';
import { isStable, type ConnectionState } from '@/vpn/connection-state';

import { ManualClock } from './manual-clock';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fake-services';
import type { MemoryStorage } from '../../../dev/fakes/memory-storage';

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
export function restartRuntime({ fakes, clock, stopRuntime }: TestRuntime) {
  stopRuntime();
  return startRuntimeWithFakes(fakes, clock);
}

/** A new process, in which only storage and the engine's startup plan remain. */
export async function restartProcess(app: TestRuntime) {
  app.stopRuntime();
  void app.engine.endSession();
  return restartRuntime(app);
}

/** Returns a view of `service` whose calls never return once `signal` is aborted. */
function disconnectOnAbort<Service extends object>(service: Service, signal: AbortSignal) {
  return new Proxy(service, {
    get: (_, name) =>
      signal.aborted
        ? () => new Promise(() => {})
        : (Reflect.get(service, name) as () => unknown).bind(service),
  });
}

async function startRuntimeWithFakes(fakes: FakeServices, clock: ManualClock) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const runtime = createAppRuntime({
    ...fakes,
    engine: disconnectOnAbort(fakes.engine, signal),
    system: disconnectOnAbort(fakes.system, signal),
    storage: disconnectOnAbort(fakes.storage, signal),
    secureStorage: disconnectOnAbort(fakes.secureStorage, signal),
    clock: {
      now: () => clock.now(),
      getElapsedMs: () => clock.getElapsedMs(),
      setTimer: (callback, delayMs) => clock.setTimer(() => signal.aborted || callback(), delayMs),
    },
  });
  await runtime.ready;
  const { getState, subscribe } = runtime.connection.store;
  const states: ConnectionState[] = [];
  subscribe((state) => states.push(state));

  const advanceUntil = (predicate: (state: ConnectionState) => boolean) =>
    clock.advanceUntil(() => predicate(getState()));

  return {
    ...runtime,
    premium: requirePremium(runtime),
    fakes,
    engine: fakes.engine,
    storage: fakes.storage as MemoryStorage,
    stopRuntime() {
      abortController.abort();
      fakes.engine.removeListeners();
    },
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
