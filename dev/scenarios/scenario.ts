import type { AppRuntime } from '@/runtime/app-runtime';
import { waitForState } from '@/storage/wait-for-state';
import { isStable } from '@/vpn/connection-state';

import type { FakeServices } from '../fakes/fake-services';

/** Holds a transient state on screen long enough to look at it. */
export const SLOW_DELAY_MS = 15_000;

export interface ScenarioContext {
  fakes: FakeServices;
  runtime: AppRuntime;
}

/** Sets up the fakes and drives the real runtime into a state. */
export type Scenario = (context: ScenarioContext) => Promise<void> | void;

export interface ScenarioGroup {
  title: string;
  /** Undoes every scenario of the group. All groups are reset before a scenario runs. */
  reset(context: ScenarioContext): Promise<void>;
  /** Keyed by the value of the `scenario` URL parameter. */
  scenarios: Record<string, Scenario>;
}

export async function connectAndWait({ runtime }: ScenarioContext): Promise<void> {
  runtime.connection.connect();
  await waitForState(runtime.connection.store, isStable);
}
