import type {
  AddShortcutResult,
  InstalledApp,
  SystemIntegration,
  SystemLabels,
  SystemOverrides,
  SystemStatus,
} from '@/native/system-integration';
import type { Clock } from '@/time/clock';

import { SAMPLE_APPS } from './sample-apps';
import { sleep } from './sleep';

export interface SystemBehavior {
  overrides: SystemOverrides;
  installedApps: InstalledApp[];
  appListDelayMs: number;
  canListApps: boolean;
  canOpenVpnSettings: boolean;
  tileResult: AddShortcutResult;
  widgetResult: AddShortcutResult;
}

const DEFAULT_BEHAVIOR: SystemBehavior = {
  overrides: { isPrivateDnsStrict: false, isLockdownEnabled: false },
  installedApps: SAMPLE_APPS,
  appListDelayMs: 300,
  canListApps: true,
  canOpenVpnSettings: true,
  tileResult: 'added',
  widgetResult: 'requested',
};

export class FakeSystemIntegration implements SystemIntegration {
  behavior: SystemBehavior = { ...DEFAULT_BEHAVIOR };
  publishedStatus: SystemStatus | null = null;
  publishedLabels: SystemLabels | null = null;
  readonly openedScreens: ('vpnSettings' | 'wifiSignIn')[] = [];

  constructor(private readonly clock: Clock) {}

  resetBehavior(changes: Partial<SystemBehavior> = {}): void {
    this.behavior = { ...DEFAULT_BEHAVIOR, ...changes };
  }

  async publishStatus(status: SystemStatus, labels: SystemLabels): Promise<void> {
    this.publishedStatus = status;
    this.publishedLabels = labels;
  }

  async getOverrides(): Promise<SystemOverrides> {
    return this.behavior.overrides;
  }

  async listInstalledApps(): Promise<InstalledApp[]> {
    await sleep(this.clock, this.behavior.appListDelayMs);
    if (!this.behavior.canListApps) {
      throw new Error('The simulated package manager is unavailable');
    }
    return this.behavior.installedApps;
  }

  async openVpnSettings(): Promise<void> {
    if (!this.behavior.canOpenVpnSettings) {
      throw new Error('No activity handles the VPN settings intent');
    }
    this.openedScreens.push('vpnSettings');
  }

  async openWifiSignIn(): Promise<void> {
    this.openedScreens.push('wifiSignIn');
  }

  async requestAddTile(): Promise<AddShortcutResult> {
    return this.behavior.tileResult;
  }

  async requestAddWidget(): Promise<AddShortcutResult> {
    return this.behavior.widgetResult;
  }
}
