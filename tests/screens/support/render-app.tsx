import { act } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { RuntimeContext } from '@/hooks/use-runtime';
import { createAppRuntime, type AppRuntime } from '@/runtime/app-runtime';
import { createSettingsStore, type Settings } from '@/settings/settings-store';
import type { KeyValueStorage } from '@/storage/persistent-store';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/fake-services';
import { runScenario } from '../../../dev/scenarios/run-scenario';

const SCENARIO_SETUP_MS = 5_000;
const DEFAULT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Loads every screen now, so that a cold transform cache does not count against a test's timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((routePath) => routeContext(routePath));

interface RenderAppOptions {
  route?: string;
  window?: Partial<typeof DEFAULT_WINDOW>;
  /** Saved before the app starts. */
  settings?: Partial<Settings>;
  languageTags?: string[];
  /** Pass an earlier app's storage to simulate a restart. */
  storage?: KeyValueStorage;
  /** Runs before the app starts. */
  prepare?: (fakes: FakeServices) => unknown;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the routes on `runtime`, as Android does when it creates the activity. */
export async function mountScreens(runtime: AppRuntime, route = '/') {
  const result = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await advanceTime(0);
  return result;
}

/** Starts the real routes and runtime on fake services and fake timers. */
export async function renderApp({
  route,
  window,
  settings,
  languageTags = ['en-US'],
  storage,
  prepare,
}: RenderAppOptions = {}) {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...window } });
  const fakes = createFakeServices({ storage, getDeviceLanguageTags: () => languageTags });
  if (settings) {
    await createSettingsStore(fakes).update(settings);
  }
  await prepare?.(fakes);

  const runtime = createAppRuntime(fakes);
  const { getPathname } = await mountScreens(runtime, route);

  /** Starts a scenario of the dev entry point, and lets `durationMs` pass. */
  async function startScenario(name: string, durationMs = SCENARIO_SETUP_MS) {
    await act(async () => {
      const timeAdvance = jest.advanceTimersByTimeAsync(durationMs);
      // A scenario that holds a transient state does not settle within durationMs.
      await Promise.race([runScenario(name, { fakes, runtime }), timeAdvance]);
      await timeAdvance;
    });
  }

  return { fakes, runtime, getPathname, startScenario };
}
