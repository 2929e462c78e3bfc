import type { TunnelDriver, TunnelDriverDependencies } from './tunnel-driver';

/**
 * Calls `onChange` when the kill switch or the interface config changes, and keeps the engine's
 * startup interface equal to them.
 */
export function watchTunnelSettings(
  { settings, excludedApps }: TunnelDriverDependencies,
  driver: TunnelDriver,
  onChange: () => void,
): void {
  function serializeTunnelSettings(): string {
    return JSON.stringify([settings.getState().killSwitch, driver.buildConfig(null)]);
  }

  let previousJson = serializeTunnelSettings();

  function handleStoreChange(): void {
    const json = serializeTunnelSettings();
    if (json !== previousJson) {
      previousJson = json;
      driver.saveStartupInterface();
      onChange();
    }
  }

  settings.subscribe(handleStoreChange);
  excludedApps.subscribe(handleStoreChange);
}
