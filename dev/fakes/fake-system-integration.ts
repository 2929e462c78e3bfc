import type {
  AddShortcutResult,
  CrashRecord,
  InstalledApp,
  SystemAlert,
  SystemIntegration,
  SystemLabels,
  SystemOverrides,
  SystemStatus,
} from '@/native/system-integration';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { SAMPLE_APPS } from './sample-apps';

export interface SystemBehavior {
  overrides: Partial<SystemOverrides>;
  installedApps: InstalledApp[];
  appListDelayMs: number;
  canListApps: boolean;
  canOpenVpnSettings: boolean;
  tileResult: AddShortcutResult;
  widgetResult: AddShortcutResult;
}

const DEFAULT_OVERRIDES: SystemOverrides = {
  isPrivateDnsStrict: false,
  isLockdownEnabled: false,
  isAlwaysOnEnabled: false,
  areNotificationsEnabled: true,
  canDetectOpenWifi: true,
};

const DEFAULT_BEHAVIOR: SystemBehavior = {
  overrides: {},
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
  readonly openedScreens: (
    'vpnSettings' | 'wifiSignIn' | 'dateSettings' | 'notificationSettings'
  )[] = [];
  alert: SystemAlert | null = null;
  /** Replacing a posted alert makes no sound. */
  alertSoundCount = 0;
  readonly crashRecords: CrashRecord[] = [];
  wasNotificationPermissionRequested = false;

  constructor(private readonly clock: Clock) {}

  resetBehavior(changes: Partial<SystemBehavior> = {}): void {
    this.behavior = { ...DEFAULT_BEHAVIOR, ...changes };
  }

  async publishStatus(status: SystemStatus, labels: SystemLabels): Promise<void> {
    this.publishedStatus = status;
    this.publishedLabels = labels;
  }

  async showAlert(alert: SystemAlert): Promise<void> {
    this.alertSoundCount += this.alert ? 0 : 1;
    this.alert = alert;
  }

  async clearAlert(): Promise<void> {
    this.alert = null;
  }

  async takeCrashRecords(): Promise<CrashRecord[]> {
    return this.crashRecords.splice(0);
  }

  async getOverrides(): Promise<SystemOverrides> {
    return { ...DEFAULT_OVERRIDES, ...this.behavior.overrides };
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

  async openDateSettings(): Promise<void> {
    this.openedScreens.push('dateSettings');
  }

  async openNotificationSettings(): Promise<void> {
    this.openedScreens.push('notificationSettings');
  }

  async requestNotificationPermission(): Promise<void> {
    this.wasNotificationPermissionRequested = true;
  }

  async requestAddTile(): Promise<AddShortcutResult> {
    return this.behavior.tileResult;
  }

  async requestAddWidget(): Promise<AddShortcutResult> {
    return this.behavior.widgetResult;
  }
}
