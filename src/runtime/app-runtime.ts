import type { i18n as I18n } from 'i18next';

import { startAlertPublisher } from '@/connection-status/alert-publisher';
import { createStatusContextStore, type StatusContext } from '@/connection-status/status-context';
import { startStatusPublisher } from '@/connection-status/status-publisher';
import { getTrafficPath } from '@/connection-status/traffic-path';
import { logCrashes } from '@/diagnostics/crash-log';
import { createEventLog, type EventLog } from '@/diagnostics/event-log';
import { createLoggedStorage } from '@/diagnostics/logged-storage';
import { createI18n } from '@/i18n/create-i18n';
import { createLocaleStore, type Locale } from '@/i18n/locale';
import { NO_PREMIUM_ACCESS } from '@/premium/premium-access';
import { createPremiumService, type PremiumService } from '@/premium/premium-service';
import { createServerList, type ServerList } from '@/servers/server-list';
import { createExcludedAppsStore, type ExcludedAppsStore } from '@/settings/excluded-apps-store';
import { createSettingsStore, type SettingsStore } from '@/settings/settings-store';
import { createSpeedTestService, type SpeedTestService } from '@/speed-test/speed-test-service';
import { createDerivedStore } from '@/storage/derived-store';
import type { ReadonlyStore } from '@/storage/persistent-store';
import { ConnectionController } from '@/vpn/connection-controller';
import { createNetworkStore } from '@/vpn/engine/network-store';
import { AvoidedServers } from '@/vpn/search/avoided-servers';
import { createGatewayProbes, type GatewayProbes } from '@/vpn/search/gateway-probes';
import { createGatewaySearch } from '@/vpn/search/gateway-search';
import { HandshakeBackoff } from '@/vpn/search/handshake-backoff';
import { createRelayPingMeter, type RelayPingMeter } from '@/vpn/search/relay-ping-meter';
import { RelayProber } from '@/vpn/search/relay-prober';
import { createRelaySearch } from '@/vpn/search/relay-search';

import { isSubscriber, startPremiumSelection } from './premium-selection';
import type { Services } from './services';

/** The app's state and logic. One per JavaScript runtime, shared by screens and headless tasks. */
export interface AppRuntime {
  services: Services;
  eventLog: EventLog;
  settings: SettingsStore;
  excludedApps: ExcludedAppsStore;
  serverList: ServerList;
  relayPingMeter: RelayPingMeter;
  connection: ConnectionController;
  /** Null in a build without Premium. */
  premium: PremiumService | null;
  gatewayProbes: GatewayProbes;
  speedTest: SpeedTestService;
  i18n: I18n;
  locale: ReadonlyStore<Locale>;
  statusContext: ReadonlyStore<StatusContext>;
  /** Resolves when each record has been read once and `connection` holds the engine's true state. */
  ready: Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  const eventLog = createEventLog(services);
  const dependencies = {
    ...services,
    eventLog,
    storage: createLoggedStorage(services.storage, eventLog),
    secureStorage: createLoggedStorage(services.secureStorage, eventLog),
    network: createNetworkStore(),
    handshakeBackoff: new HandshakeBackoff(services.clock),
  };

  const { premiumServices } = services;
  const premium = premiumServices && createPremiumService({ ...dependencies, ...premiumServices });
  const settings = createSettingsStore(
    dependencies,
    () => premium !== null && isSubscriber(premium),
  );
  const excludedApps = createExcludedAppsStore(dependencies);
  const serverList = createServerList(dependencies);
  const prober = new RelayProber({ ...dependencies, serverList });
  const relayServices = { ...dependencies, serverList, prober };
  const premiumAccess = premium ?? NO_PREMIUM_ACCESS;
  const gatewayProbes = createGatewayProbes(dependencies);
  const connection = new ConnectionController({
    ...dependencies,
    settings,
    excludedApps,
    premium: premiumAccess,
    avoidedServers: new AvoidedServers(services.clock),
    searches: {
      free: createRelaySearch(relayServices),
      premium: createGatewaySearch({ ...dependencies, premium: premiumAccess, gatewayProbes }),
    },
  });
  const trafficPath = createDerivedStore(connection.store, getTrafficPath);
  const speedTest = createSpeedTestService({ ...dependencies, trafficPath });
  const i18n = createI18n({ ...dependencies, settings });
  const locale = createLocaleStore({ ...dependencies, i18n });
  const statusSources = { ...dependencies, connectionStore: connection.store };
  const statusContext = createStatusContextStore({
    ...statusSources,
    i18n,
    locale,
    settings,
    premium,
  });

  /** The default selection depends on the subscription. */
  async function loadPremiumAndSettings(): Promise<void> {
    await premium?.load();
    await settings.load();
  }

  async function startRuntime(): Promise<void> {
    const loads = [eventLog, excludedApps, serverList, speedTest].map((store) => store.load());
    await Promise.all([...loads, loadPremiumAndSettings(), logCrashes(dependencies)]);
    await connection.initialize();
    startPremiumSelection({ premium, settings, connection });
    startStatusPublisher({ ...statusSources, statusContext });
    startAlertPublisher({ ...statusSources, statusContext });
  }

  return {
    services,
    eventLog,
    settings,
    excludedApps,
    serverList,
    relayPingMeter: createRelayPingMeter({ ...relayServices, settings }),
    connection,
    premium,
    gatewayProbes,
    speedTest,
    i18n,
    locale,
    statusContext,
    ready: startRuntime(),
  };
}

export function requirePremium({ premium }: Pick<AppRuntime, 'premium'>): PremiumService {
  if (!premium) {
    throw new Error('runtime.premium is null, because the build has no Premium variables');
  }
  return premium;
}
