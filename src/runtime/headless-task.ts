import { DEFAULT_SNOOZE_MINUTES } from '@/connection-status/snooze';
import type { HeadlessTaskData } from '@/native/system-integration';
import { waitForState } from '@/storage/wait-for-state';
import type { ConnectionController } from '@/vpn/connection-controller';
import { isSessionActive, isStable } from '@/vpn/connection-state';

import type { AppRuntime } from './app-runtime';

/** Runs a command from the tile, the widget, the notification or the system, with no React tree. */
export async function runHeadlessTask(
  { ready, connection, services }: AppRuntime,
  data: HeadlessTaskData,
): Promise<void> {
  try {
    await ready;
    runCommand(connection, data);

    await waitForState(connection.store, isStable);
    if (!isSessionActive(connection.store.getState())) {
      // Native code starts the service before it knows whether the command has any effect.
      await services.engine.endSession();
    }
  } catch (error) {
    // React Native never finishes a task that rejects.
    console.warn(`Headless command ${data.command} failed`, error);
  }
}

function runCommand(
  connection: ConnectionController,
  { command, sentAtMs, snoozeMinutes = DEFAULT_SNOOZE_MINUTES }: HeadlessTaskData,
): void {
  switch (command) {
    case 'connect':
    case 'disconnect':
      return connection.handleTap(command, sentAtMs);
    case 'snooze':
      return connection.snooze(snoozeMinutes);
    case 'changeServer':
      return connection.changeServer();
    case 'restore':
      return connection.restoreSession();
    case 'awaitStable':
      return;
  }
}
