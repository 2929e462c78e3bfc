import type { TaskServices } from './task-context';
import type { ConsentResult } from '../state-machine/tunnel-event';

type ConsentServices = Pick<TaskServices, 'engine' | 'settings'>;

/** Asks the system every time, because the user can withdraw consent outside the app. */
export async function checkConsent(
  isUnattended: boolean,
  { engine, settings }: ConsentServices,
): Promise<ConsentResult> {
  if (isUnattended && (await engine.isOtherVpnActive())) {
    return 'otherVpnActive';
  }
  const result = await engine.checkPermission();
  settings.updateInBackground({ vpnPermissionGranted: result === 'granted' });
  return result;
}

export async function requestConsent({
  engine,
  settings,
}: ConsentServices): Promise<ConsentResult> {
  const result = await engine.requestPermission();
  settings.updateInBackground({ vpnPermissionGranted: result === 'granted' });
  return result;
}
