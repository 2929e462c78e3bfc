import { formatProblemReport } from '@/diagnostics/problem-report';
import { getSubscriptionPhase } from '@/premium/subscription';
import { getIsoTime } from '@/time/clock';
import { isOnPublicWifi } from '@/vpn/public-wifi';

import type { AppRuntime } from './app-runtime';

/**
 * The report holds no token, key, device ID, address, app name or destination. Each field of a store
 * is named here, so that a field that is added later stays out until someone has checked it.
 */
export async function createProblemReport(
  runtime: AppRuntime,
  systemVersion: string,
): Promise<string> {
  const { services, premium, excludedApps, eventLog } = runtime;
  const overrides = await services.system.getOverrides().catch(() => null);
  const settings = runtime.settings.getState();
  const { network, ...connection } = runtime.connection.store.getState();

  const sections = {
    App: {
      appVersion: services.appVersion,
      systemVersion,
      createdAt: getIsoTime(services.clock),
      language: runtime.i18n.resolvedLanguage,
      subscription: premium && getSubscriptionPhase(premium.store.getState()),
    },
    Connection: {
      status: connection.status,
      errorCode: connection.errorCode,
      serverSource: connection.serverSource,
      countryCode: connection.countryCode,
      latencyMs: connection.latencyMs,
      isTrafficBlocked: connection.isTrafficBlocked,
    },
    Network: {
      status: network.status,
      isValidated: network.isValidated,
      isMetered: network.isMetered,
      isPublicWifi: isOnPublicWifi(network),
    },
    Settings: {
      readStatus: runtime.settings.readStatus.getState(),
      selectedCountry: settings.selectedCountry,
      selectedSource: settings.selectedSource,
      autoConnect: settings.autoConnect,
      killSwitch: settings.killSwitch,
      autoReconnect: settings.autoReconnect,
      blockAds: settings.blockAds,
      blockIPv6: settings.blockIPv6,
      allowLocalNetwork: settings.allowLocalNetwork,
      vpnPermissionGranted: settings.vpnPermissionGranted,
      excludedAppCount: excludedApps.getState().apps.length,
    },
    Android: { ...overrides },
  };
  return formatProblemReport(sections, eventLog.store.getState().entries);
}
