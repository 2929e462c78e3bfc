import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { HEADLESS_TASK_NAME, type HeadlessTaskData } from '@/vpn/system-integration';

import { createAppRuntime, type AppRuntime } from './app-runtime';
import { runHeadlessTask } from './headless-task';
import { RuntimeContext } from './runtime-context';
import type { Services } from './services';

const routes = require.context('../../app');

/** Starts the runtime, and registers the screens and the headless task. `Wrapper` surrounds the screens. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): AppRuntime {
  const runtime = createAppRuntime(services);

  function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </RuntimeContext>
    );
  }

  registerRootComponent(App);
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_NAME,
    () => (data: HeadlessTaskData) => runHeadlessTask(runtime, data),
  );
  return runtime;
}
