import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { RuntimeContext } from '@/hooks/use-runtime';
import { createAppRuntime, type AppRuntime } from '@/runtime/app-runtime';
import type { Services } from '@/runtime/services';

const routes = require.context('../../app');

/** Starts the runtime and registers the screens, with `Wrapper` around them. */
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
  return runtime;
}
