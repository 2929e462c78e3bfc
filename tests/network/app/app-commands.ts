import { getSubscriptionPhase } from '@/premium/subscription';
import { requirePremium, type AppRuntime } from '@/runtime/app-runtime';
import type { LocationSelection } from '@/settings/location-selection';
import { getIsoTime } from '@/time/clock';

export type AppCommands = ReturnType<typeof createAppCommands>;

/** What a test can ask of the app process. Arguments and results travel as JSON. */
export function createAppCommands(runtime: AppRuntime, corePid: number) {
  const { connection, excludedApps, serverList, services, settings } = runtime;
  const premium = requirePremium(runtime);
  return {
    connect: () => connection.connect(),
    disconnect: () => connection.disconnect(),
    selectLocation: (location: LocationSelection) => connection.selectLocation(location),
    updateSettings: settings.update,
    excludePackage: (packageName: string) =>
      excludedApps.update({
        apps: [{ packageName, label: packageName, addedAt: getIsoTime(services.clock) }],
      }),

    refreshServerList: serverList.refresh,
    clearRecentFailures: serverList.clearRecentFailures,
    listFailedServerIps: () =>
      serverList.cache
        .getState()
        .servers.filter((server) => server.failedUntil !== null)
        .map((server) => server.ip),

    activatePremium: (activationCode: string) => premium.activate(activationCode),
    claimPremiumSlot: premium.claimSlot,
    getSubscriptionPhase: () => getSubscriptionPhase(premium.store.getState()),
    listPremiumServers: () => premium.listServers(),

    getProcessIds: () => ({ appPid: process.pid, corePid }),
    probeRelay: services.engine.probeRelay,
    openInterface: services.engine.openInterface,
    startSstpTunnel: services.engine.startSstpTunnel,
  };
}
