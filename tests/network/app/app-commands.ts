import type { StoreApi } from 'zustand/vanilla';

import { getSubscriptionPhase } from '@/premium/subscription';
import { requirePremium, type AppRuntime } from '@/runtime/app-runtime';
import { listStoredServers } from '@/servers/server-list-cache';
import type { LocationSelection } from '@/settings/location-selection';
import { getIsoTime } from '@/time/clock';
import type { VpnEngine } from '@/vpn/engine/vpn-engine';

import type { LinuxBridge } from './linux-bridge';
import type { PhoneState } from './phone-state';

/** What a test can ask of the app process. Arguments and results travel as JSON. */
export type AppCommands = ReturnType<typeof createPhoneCommands> &
  ReturnType<typeof createRuntimeCommands>;

/** These reach native code, and leave it to start the runtime. */
export function createPhoneCommands(
  bridge: LinuxBridge,
  engine: VpnEngine,
  phone: StoreApi<PhoneState>,
  corePid: number,
) {
  return {
    setPhoneState(state: PhoneState) {
      phone.setState(state);
      return bridge.setPhoneState(state);
    },
    tapNotificationAction: bridge.tapNotificationAction.bind(bridge),
    readSurfaces: bridge.readSurfaces.bind(bridge),
    getProcessIds: () => ({ appPid: process.pid, corePid }),

    getSnapshot: engine.getSnapshot,
    getTrafficCounters: engine.getTrafficCounters,
    probeRelay: engine.probeRelay,
    openInterface: engine.openInterface,
    startSstpTunnel: engine.startSstpTunnel,
  };
}

/** No store shows which gateways are marked failed, so this records the calls that mark them. */
function recordFailedGatewayIds({ connection }: AppRuntime): string[] {
  const search = connection['dependencies'].searches.premium;
  const { markFailed } = search;
  const gatewayIds: string[] = [];
  search.markFailed = (serverId) => {
    gatewayIds.push(serverId);
    markFailed(serverId);
  };
  return gatewayIds;
}

/** These act as the screens do. */
export function createRuntimeCommands(runtime: AppRuntime) {
  const { connection, excludedApps, serverList, services, settings } = runtime;
  const premium = requirePremium(runtime);
  const failedGatewayIds = recordFailedGatewayIds(runtime);
  return {
    connect: () => connection.connect(),
    disconnect: () => connection.disconnect(),
    requestConsent: () => connection.requestConsent(),
    selectLocation: (location: LocationSelection) => connection.selectLocation(location),
    updateSettings: settings.update,
    excludePackage: (packageName: string) =>
      excludedApps.update({
        apps: [{ packageName, label: packageName, addedAt: getIsoTime(services.clock) }],
      }),
    clearExcludedPackages: () => excludedApps.update({ apps: [] }),

    refreshServerList: serverList.refresh,
    listFailedRelayIps: () =>
      listStoredServers(serverList.cache.getState())
        .filter((server) => server.failedUntil !== null)
        .map((server) => server.ip),
    listFailedGatewayIds: () => failedGatewayIds,

    activatePremium: (activationCode: string) => premium.activate(activationCode),
    claimPremiumSlot: premium.claimSlot,
    getSubscriptionPhase: () => getSubscriptionPhase(premium.store.getState()),
    listPremiumServers: () => premium.listServers(),
  };
}
