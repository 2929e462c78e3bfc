import type { TunnelDriver, TunnelDriverDependencies } from './tunnel-driver';

/**
 * Calls `onChange` when the kill switch or the interface config changes, and keeps the engine's
 * startup interface equal to them.
 */
export function watchTunnelSettings(
  { engine, settings, excludedApps }: TunnelDriverDependencies,
  driver: TunnelDriver,
  onChange: () => void,
): void {
  function saveStartupInterface(): void {
    const config = settings.getState().killSwitch ? driver.buildConfig(null) : null;
    engine.saveStartupInterface(config).catch((error: unknown) => {
      console.warn('Failed to save the startup interface', error);
    });
  }

  function serializeTunnelSettings(): string {
    return JSON.stringify([settings.getState().killSwitch, driver.buildConfig(null)]);
  }

  let previousJson = serializeTunnelSettings();

  function handleStoreChange(): void {
    const json = serializeTunnelSettings();
    if (json !== previousJson) {
      previousJson = json;
      saveStartupInterface();
      onChange();
    }
  }

  saveStartupInterface();
  settings.subscribe(handleStoreChange);
  excludedApps.subscribe(handleStoreChange);
}
