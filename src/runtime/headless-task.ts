import { DEFAULT_SNOOZE_MINUTES } from '@/connection-status/snooze';
import type { HeadlessTaskData } from '@/native/system-integration';
import { waitForState } from '@/storage/wait-for-state';
import { isSessionActive, isStable } from '@/vpn/connection-state';

import type { AppRuntime } from './app-runtime';

/** Runs a command from the tile, the widget, the notification or the system, with no React tree. */
export async function runHeadlessTask(runtime: AppRuntime, data: HeadlessTaskData): Promise<void> {
  const { ready, connection, services } = runtime;
  try {
    await ready;
    await runCommand(runtime, data);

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

async function runCommand(
  { connection, services }: AppRuntime,
  { command, sentAtMs, snoozeMinutes = DEFAULT_SNOOZE_MINUTES }: HeadlessTaskData,
): Promise<void> {
  switch (command) {
    case 'connect':
    case 'disconnect':
      return connection.handleTap(command, sentAtMs);
    case 'snooze': {
      // Lockdown may have been turned on since the notification was drawn, and would cut all traffic.
      const { isLockdownEnabled } = await services.system.getOverrides();
      return isLockdownEnabled ? undefined : connection.snooze(snoozeMinutes);
    }
    case 'changeServer':
      return connection.changeServer();
    case 'restore':
      return connection.restoreSession();
    case 'awaitStable':
      return;
  }
}
