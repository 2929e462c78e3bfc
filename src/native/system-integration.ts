/** The parts of the native module that carry no traffic: system UI, settings and installed apps. */
export interface SystemIntegration {
  /** Redraws the tile, the widget and the notification, and saves `labels` for a cold start. */
  publishStatus(status: SystemStatus, labels: SystemLabels): Promise<void>;
  /** Posts the one alert on its own channel, replacing an earlier one without a second sound. */
  showAlert(alert: SystemAlert): Promise<void>;
  clearAlert(): Promise<void>;

  getOverrides(): Promise<SystemOverrides>;
  /** Launchable apps and Android Auto, without Tern. */
  listInstalledApps(): Promise<InstalledApp[]>;
  /** Returns the fatal JavaScript errors since the last call, oldest first. */
  takeCrashRecords(): Promise<CrashRecord[]>;

  openVpnSettings(): Promise<void>;
  openWifiSignIn(): Promise<void>;
  openDateSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  /** Shows the system dialog, on the first call only. Resolves when the user has answered. */
  requestNotificationPermission(): Promise<void>;
  requestAddTile(): Promise<AddShortcutResult>;
  requestAddWidget(): Promise<AddShortcutResult>;
}

/** What the tile, the widget and the notification show. All text is already translated. */
export interface SystemStatus {
  /** Selects the color. Only `connected` may be drawn as active. */
  tone: 'idle' | 'busy' | 'connected' | 'recovering' | 'error';
  /** For example "Connected", "Internet is paused" or "Snoozed until 3:40 PM". */
  title: string;
  /** The flag and country name, or "Fastest". */
  location: string;
  /** What a tap on the tile or on the widget's toggle sends. */
  command: 'connect' | 'disconnect';
  commandLabel: string;
  /** At most three. */
  notificationActions: SystemAction[];
  /** Epoch milliseconds, from which the notification counts up. */
  connectedSinceMs: number | null;
  /** Epoch milliseconds, to which the notification counts down. */
  resumeAtMs: number | null;
}

export type UserCommand = 'connect' | 'disconnect' | 'snooze' | 'changeServer';

/** A notification's button. Native code handles `openApp` and `signInToWifi` itself. */
export interface SystemAction {
  command: UserCommand | 'openApp' | 'signInToWifi';
  label: string;
  /** Only with the command `snooze`. */
  snoozeMinutes?: number;
}

export interface SystemAlert {
  title: string;
  message: string;
  /** At most three. */
  actions: SystemAction[];
}

/** What native code shows while JavaScript is not running, in the app's language. */
export interface SystemLabels {
  notificationChannelName: string;
  alertChannelName: string;
  /** The channel and the title of the quiet notification while auto-connect watches networks. */
  watchingChannelName: string;
  watchingTitle: string;
  /** No session, for example after a reboot or process death. */
  idleStatus: SystemStatus;
  /** A session started by the system, with the startup interface open. */
  blockedStatus: SystemStatus;
  /** A session started by the system, with no startup interface. */
  startingStatus: SystemStatus;
  /** Native code could not continue the startup plan. */
  restoreFailedAlert: SystemAlert;
}

export interface SystemOverrides {
  /** Private DNS names a provider, which overrides the tunnel's DNS. */
  isPrivateDnsStrict: boolean;
  /** "Block connections without VPN". Android reports it only while the service runs. */
  isLockdownEnabled: boolean;
  /** Android reports it only while the service runs. */
  isAlwaysOnEnabled: boolean;
  areNotificationsEnabled: boolean;
  /** False before Android 12, where only a sign-in page shows that a Wi-Fi is public. */
  canDetectOpenWifi: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
  /** A URI that `Image` can load. */
  iconUri: string | null;
}

/** Holds no error message, because a message can quote a secret or an address. */
export interface CrashRecord {
  /** Epoch milliseconds. */
  atMs: number;
  /** For example "TypeError". */
  errorName: string;
  /** The innermost stack frames. */
  functionNames: string[];
}

/** `requested`: the launcher shows its own dialog and does not report the answer. */
export type AddShortcutResult =
  'added' | 'alreadyAdded' | 'requested' | 'declined' | 'unsupported' | 'failed';

/** The Headless JS task that native code starts. It ends when the connection state is stable. */
export const HEADLESS_TASK_NAME = 'TernVpnCommand';

export interface HeadlessTaskData {
  /**
   * `restore`: an always-on start.
   * `awaitStable`: starts JavaScript for an engine event, or to continue the startup plan.
   */
  command: UserCommand | 'restore' | 'awaitStable';
  /** Only with the command `snooze`. */
  snoozeMinutes?: number;
  /** Epoch milliseconds. Commands that wait for JavaScript to start arrive together. */
  sentAtMs: number;
}
