/** The parts of the native module that carry no traffic: system UI, settings and installed apps. */
export interface SystemIntegration {
  /** Redraws the tile, the widget and the notification, and saves `labels` for a cold start. */
  publishStatus(status: SystemStatus, labels: SystemLabels): Promise<void>;

  getOverrides(): Promise<SystemOverrides>;
  /** Launchable apps, without Tern. */
  listInstalledApps(): Promise<InstalledApp[]>;

  openVpnSettings(): Promise<void>;
  openWifiSignIn(): Promise<void>;
  requestAddTile(): Promise<AddShortcutResult>;
  requestAddWidget(): Promise<AddShortcutResult>;
}

/** What the tile, the widget and the notification show. All text is already translated. */
export interface SystemStatus {
  /** Selects the color. Only `connected` may be drawn as active. */
  tone: 'idle' | 'busy' | 'connected' | 'recovering' | 'error';
  /** For example "Connected" or "Internet is paused". */
  title: string;
  /** The flag and country name, or "Fastest". */
  location: string;
  /** What a tap on the tile, the widget's toggle or the notification's action sends. */
  command: 'connect' | 'disconnect';
  commandLabel: string;
  /** Epoch milliseconds, for the notification's chronometer. */
  connectedSinceMs: number | null;
}

/** What native code shows while JavaScript is not running, in the app's language. */
export interface SystemLabels {
  notificationChannelName: string;
  /** No session, for example after a reboot or process death. */
  idleStatus: SystemStatus;
  /** A session started by the system, with the startup interface open. */
  blockedStatus: SystemStatus;
  /** A session started by the system, with no startup interface. */
  startingStatus: SystemStatus;
}

export interface SystemOverrides {
  /** Private DNS names a provider, which overrides the tunnel's DNS. */
  isPrivateDnsStrict: boolean;
  /** "Block connections without VPN". Android reports it only while the service runs. */
  isLockdownEnabled: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
  /** A URI that `Image` can load. */
  iconUri: string | null;
}

/** `requested`: the launcher shows its own dialog and does not report the answer. */
export type AddShortcutResult = 'added' | 'alreadyAdded' | 'requested' | 'declined' | 'unsupported';

/** The Headless JS task that native code starts. It ends when the connection state is stable. */
export const HEADLESS_TASK_NAME = 'TernVpnCommand';

export interface HeadlessTaskData {
  /**
   * `restore`: an always-on start, or a restart after process death.
   * `awaitStable`: sent with an engine event, to hold the wake lock while the controller handles it.
   */
  command: 'connect' | 'disconnect' | 'restore' | 'awaitStable';
  /** Epoch milliseconds. Commands that wait for JavaScript to start arrive together. */
  sentAtMs: number;
}
