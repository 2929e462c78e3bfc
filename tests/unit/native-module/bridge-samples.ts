// One value of each type that crosses the bridge. The compiler requires a call for every method.
import {
  HEADLESS_TASK_NAME,
  type CrashRecord,
  type HeadlessTaskData,
  type InstalledApp,
  type SystemAlert,
  type SystemIntegration,
  type SystemLabels,
  type SystemOverrides,
  type SystemStatus,
} from '@/native/system-integration';
import type {
  EngineEvent,
  EngineSnapshot,
  InterfaceConfig,
  NetworkState,
  StartupPlan,
  TrafficCounters,
  VpnEngine,
} from '@/vpn/engine/vpn-engine';

type ArgumentsByMethod<Contract> = {
  [Name in keyof Contract]: Contract[Name] extends (...args: infer Args) => unknown ? Args : never;
};

const relay = { ip: '192.0.2.10', port: 443, tlsServerName: 'vpn123456789.opengw.net' };

const interfaceConfig: InterfaceConfig = {
  ipv4Address: '10.64.0.2',
  ipv6Address: 'fd00::2',
  routes: ['0.0.0.0/0', '::/0'],
  dnsServers: ['192.0.2.53'],
  scope: 'allApps',
  excludedPackages: ['com.example.bank'],
  excludedSystemPackages: ['com.android.captiveportallogin'],
  mtu: 1400,
};

const startupPlan: StartupPlan = {
  isSessionRequested: false,
  resumeAtMs: 1_799_000_300_000,
  isWatchingNetworks: true,
  interfaceConfig: { ...interfaceConfig, ipv6Address: null, routes: ['0.0.0.0/0'] },
};

const idleStatus: SystemStatus = {
  tone: 'idle',
  title: 'Нет защиты',
  location: '🇯🇵 Япония',
  command: 'connect',
  commandLabel: 'Подключить',
  notificationActions: [],
  connectedSinceMs: null,
  resumeAtMs: null,
};

const startingStatus: SystemStatus = {
  ...idleStatus,
  tone: 'busy',
  title: 'Подключение',
  command: 'disconnect',
  commandLabel: 'Отключить',
  notificationActions: [{ command: 'disconnect', label: 'Отключить' }],
};

const connectedStatus: SystemStatus = {
  ...startingStatus,
  tone: 'connected',
  title: 'Подключено',
  notificationActions: [{ command: 'snooze', label: 'Отложить', snoozeMinutes: 15 }],
  connectedSinceMs: 1_799_000_000_000,
};

const alert: SystemAlert = {
  title: 'Нет защиты',
  message: 'Откройте Tern, чтобы подключиться.',
  actions: [{ command: 'openApp', label: 'Открыть' }],
};

const labels: SystemLabels = {
  notificationChannelName: 'Состояние',
  alertChannelName: 'Предупреждения',
  watchingChannelName: 'Автоподключение',
  watchingTitle: 'Автоподключение включено',
  idleStatus,
  blockedStatus: { ...startingStatus, tone: 'recovering', title: 'Интернет приостановлен' },
  startingStatus,
  restoreFailedAlert: alert,
};

export const ENGINE_ARGUMENTS: ArgumentsByMethod<Omit<VpnEngine, 'subscribe'>> = {
  getSnapshot: [],
  isOtherVpnActive: [],
  checkPermission: [],
  requestPermission: [],
  // A timeout that scales with the round trip can have a fraction.
  probeRelay: [relay, 3_000.5],
  probeGateway: [{ ip: '192.0.2.20', port: 51820 }, 3_000],
  startSession: [],
  openInterface: [interfaceConfig],
  closeInterface: [],
  endSession: [],
  saveStartupPlan: [startupPlan],
  acquireWakeLock: [45_000],
  releaseWakeLock: [],
  startSstpTunnel: [
    {
      tunnelId: 'tunnel-1',
      relay,
      username: 'vpn',
      password: 'secret',
      connectTimeoutMs: 5_000,
      replyTimeoutMs: 1_820,
      loginTimeoutMs: 6_000,
      dnsTimeoutMs: 4_000,
    },
  ],
  startWireGuardTunnel: [
    {
      tunnelId: 'tunnel-2',
      privateKey: 'cHJpdmF0ZS1rZXktcHJpdmF0ZS1rZXktcHJpdmF0ZS0=',
      peerPublicKey: 'cHVibGljLWtleS1wdWJsaWMta2V5LXB1YmxpYy1rZXk=',
      endpoint: '192.0.2.20:51820',
      allowedIps: '0.0.0.0/0',
      timeoutMs: 12_000,
    },
  ],
  stopTunnel: [],
  getTrafficCounters: [],
  sendProtectedRequest: [
    {
      url: 'https://api.tern.example/v1/subscription/verify',
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"claimSlot":false}',
      timeoutMs: 10_000,
      maxResponseBytes: 65_536,
    },
  ],
  openDownload: [
    { downloadId: 'download-1', url: 'https://list.tern.example/', inactivityTimeoutMs: 8_000 },
  ],
  readDownload: ['download-1'],
  closeDownload: ['download-1'],
};

export const SYSTEM_ARGUMENTS: ArgumentsByMethod<SystemIntegration> = {
  publishStatus: [connectedStatus, labels],
  showAlert: [alert],
  clearAlert: [],
  getOverrides: [],
  listInstalledApps: [],
  takeCrashRecords: [],
  openVpnSettings: [],
  openWifiSignIn: [],
  openDateSettings: [],
  openNotificationSettings: [],
  requestNotificationPermission: [],
  requestAddTile: [],
  requestAddWidget: [],
};

const network: NetworkState = {
  status: 'online',
  networkId: 'cellular',
  isMetered: true,
  isValidated: true,
  wifi: { networkId: 'wifi', isOpen: true, signIn: 'required' },
  localAddresses: ['192.168.1.1'],
};

const events: { [Type in EngineEvent['type']]: Extract<EngineEvent, { type: Type }> } = {
  tunnelStalled: { type: 'tunnelStalled', tunnelId: 'tunnel-1', silenceMs: 3_000 },
  tunnelResumed: { type: 'tunnelResumed', tunnelId: 'tunnel-1' },
  tunnelDropped: { type: 'tunnelDropped', tunnelId: 'tunnel-1', reason: 'connectionClosed' },
  networkChanged: { type: 'networkChanged', network },
  deviceWoke: { type: 'deviceWoke' },
  revoked: { type: 'revoked' },
};

/** What native code sends. */
export const NATIVE_VALUES = {
  events,
  snapshot: {
    interfaceConfig,
    tunnelId: null,
    isTunnelStalled: false,
    network,
    startupPlan,
  } satisfies EngineSnapshot,
  trafficCounters: { sentBytes: 0, receivedBytes: 0 } satisfies TrafficCounters,
  overrides: {
    isPrivateDnsStrict: true,
    isLockdownEnabled: false,
    isAlwaysOnEnabled: true,
    areNotificationsEnabled: false,
    canDetectOpenWifi: true,
  } satisfies SystemOverrides,
  installedApps: [
    { packageName: 'com.example.bank', label: 'Bank', iconUri: null },
  ] satisfies InstalledApp[],
  crashRecords: [
    { atMs: 1_799_000_000_000, errorName: 'TypeError', functionNames: ['selectRelay', 'connect'] },
  ] satisfies CrashRecord[],
  headlessTaskName: HEADLESS_TASK_NAME,
  headlessTasks: [
    { command: 'snooze', snoozeMinutes: 15, sentAtMs: 1_799_000_000_000 },
    { command: 'changeServer', sentAtMs: 1_799_000_000_000 },
  ] satisfies HeadlessTaskData[],
};
