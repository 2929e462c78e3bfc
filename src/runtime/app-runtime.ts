import type { i18n as I18n } from 'i18next';

import { startStatusPublisher } from '@/connection-status/status-publisher';
import { getTrafficPath } from '@/connection-status/traffic-path';
import { createI18n } from '@/i18n/create-i18n';
import { createPremiumService, type PremiumService } from '@/premium/premium-service';
import { createServerList, type ServerList } from '@/servers/server-list';
import { createExcludedAppsStore, type ExcludedAppsStore } from '@/settings/excluded-apps-store';
import { createSettingsStore, type SettingsStore } from '@/settings/settings-store';
import { createSpeedTestService, type SpeedTestService } from '@/speed-test/speed-test-service';
import { createDerivedStore } from '@/storage/derived-store';
import { ConnectionController } from '@/vpn/connection-controller';

import type { Services } from './services';

/** The app's state and logic. One per JavaScript runtime, shared by screens and headless tasks. */
export interface AppRuntime {
  services: Services;
  settings: SettingsStore;
  excludedApps: ExcludedAppsStore;
  serverList: ServerList;
  connection: ConnectionController;
  premium: PremiumService;
  speedTest: SpeedTestService;
  i18n: I18n;
  /** Resolves when stored data has loaded and `connection` holds the engine's true state. */
  ready: Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  const settings = createSettingsStore(services.storage);
  const excludedApps = createExcludedAppsStore(services.storage);
  const serverList = createServerList(services);
  const premium = createPremiumService(services);
  const connection = new ConnectionController({
    ...services,
    settings,
    excludedApps,
    serverList,
    premium,
  });
  const trafficPath = createDerivedStore(connection.store, getTrafficPath);
  const speedTest = createSpeedTestService({ ...services, trafficPath });
  const i18n = createI18n({ ...services, settings });

  async function startRuntime(): Promise<void> {
    await Promise.all(
      [settings, excludedApps, serverList, premium, speedTest].map((store) => store.load()),
    );
    await connection.initialize();
    startStatusPublisher({ ...services, connectionStore: connection.store, settings, i18n });
  }

  return {
    services,
    settings,
    excludedApps,
    serverList,
    connection,
    premium,
    speedTest,
    i18n,
    ready: startRuntime(),
  };
}
