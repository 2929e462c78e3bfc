import type { HeadlessTaskData } from '@/native/system-integration';
import { waitForState } from '@/storage/wait-for-state';
import { isSessionActive, isStable } from '@/vpn/connection-state';

import type { AppRuntime } from './app-runtime';

/** Runs a command from the tile, the widget, the notification or the system, with no React tree. */
export async function runHeadlessTask(
  { ready, connection, services }: AppRuntime,
  { command, sentAtMs }: HeadlessTaskData,
): Promise<void> {
  try {
    await ready;
    if (command === 'restore') {
      connection.restoreSession();
    } else if (command !== 'awaitStable') {
      connection.handleTap(command, sentAtMs);
    }

    await waitForState(connection.store, isStable);
    if (!isSessionActive(connection.store.getState())) {
      // Native code starts the service before it knows whether the command has any effect.
      await services.engine.endSession();
    }
  } catch (error) {
    // React Native never finishes a task that rejects.
    console.warn(`Headless command ${command} failed`, error);
  }
}
