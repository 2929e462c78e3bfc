import type { Clock } from '@/time/clock';
import type {
  AddShortcutResult,
  InstalledApp,
  SystemIntegration,
  SystemLabels,
  SystemOverrides,
  SystemStatus,
} from '@/vpn/system-integration';

import { sleep } from './sleep';

export class FakeSystemIntegration implements SystemIntegration {
  overrides: SystemOverrides = { isPrivateDnsStrict: false, isLockdownEnabled: false };
  installedApps: InstalledApp[] = [];
  publishedStatus: SystemStatus | null = null;
  publishedLabels: SystemLabels | null = null;
  readonly openedScreens: ('vpnSettings' | 'wifiSignIn')[] = [];

  constructor(private readonly clock: Clock) {}

  async publishStatus(status: SystemStatus, labels: SystemLabels): Promise<void> {
    this.publishedStatus = status;
    this.publishedLabels = labels;
  }

  async getOverrides(): Promise<SystemOverrides> {
    return this.overrides;
  }

  async listInstalledApps(): Promise<InstalledApp[]> {
    await sleep(this.clock, 300);
    return this.installedApps;
  }

  async openVpnSettings(): Promise<void> {
    this.openedScreens.push('vpnSettings');
  }

  async openWifiSignIn(): Promise<void> {
    this.openedScreens.push('wifiSignIn');
  }

  async requestAddTile(): Promise<AddShortcutResult> {
    return 'added';
  }

  async requestAddWidget(): Promise<AddShortcutResult> {
    return 'requested';
  }
}
