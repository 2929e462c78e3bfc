export type NoticeAction =
  | 'retry'
  | 'disconnect'
  | 'allowVpn'
  | 'useFastest'
  | 'useFree'
  | 'restoreAccess'
  | 'signInToWifi'
  | 'snoozeForSignIn'
  | 'extendSnooze'
  | 'stayOff'
  | 'turnOffAdBlocking'
  | 'openSettings'
  | 'openDateSettings'
  | 'openVpnSettings';

/** A cause that the user has to know about, with the actions that help. */
export interface ConnectionNotice {
  /** Selects the icon and the color. */
  kind: 'paused' | 'offline' | 'wifiSignIn' | 'unprotected' | 'subscription' | 'warning' | 'error';
  title: string;
  message: string;
  /** The last action is the main one. */
  actions: NoticeAction[];
  isDismissible?: boolean;
}
