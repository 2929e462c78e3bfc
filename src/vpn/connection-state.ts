import type { NetworkState } from './engine/vpn-engine';
import type { SearchFailureCause } from './search/server-search';

export type ConnectionStatus =
  | 'idle'
  | 'loadingList'
  | 'probing'
  | 'awaitingPermission'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'disconnecting'
  | 'error';

/** Why the status is `idle`. The last two follow a start without a tap. */
export type StopReason =
  'permissionDenied' | 'otherVpnAlwaysOn' | 'revoked' | 'consentMissing' | 'otherVpnActive';

/** What a session with status `reconnecting` waits for. It resumes by itself. */
type WaitReason = 'offline' | 'captivePortal' | 'storageUnavailable';

/** With status `error`, or with `connected` when a switch failed and was reverted. */
export type FailureCode =
  | SearchFailureCause
  | 'noInternet'
  | 'dnsUnreachable'
  /** Change server found no other server that works. */
  | 'noOtherServer'
  /** A drop with auto-reconnect off. */
  | 'connectionLost'
  /** `noServersReachable`, in every retry after a drop. */
  | 'reconnectFailed'
  | 'engineFailure';

export type ConnectionErrorCode = StopReason | WaitReason | FailureCode;

/** What screens and native surfaces show. It is derived from the state machine's `TunnelState`. */
export interface ConnectionState {
  status: ConnectionStatus;
  /** `consentMissing` with status `awaitingPermission`: the dialog waits for the app to open. */
  errorCode: ConnectionErrorCode | null;
  /** The server in use or being connected to. The next three fields describe it. */
  serverId: string | null;
  serverSource: 'free' | 'premium' | null;
  countryCode: string | null;
  latencyMs: number | null;
  /** ISO time at which the session first connected. Reconnects keep it. */
  since: string | null;
  /** Auto-connect started the session. */
  isAutoConnected: boolean;
  /** While connected: null with `isPublicIpPending` false means that the lookup failed. */
  publicIp: string | null;
  isPublicIpPending: boolean;
  /** The reconnect attempt in progress, 1 to 5. Zero for a switch or a handover. */
  retryCount: number;
  /** The number of servers in the current probe batch. */
  candidateCount: number;
  /** The interface is open with no tunnel, so apps have no internet. */
  isTrafficBlocked: boolean;
  /** While `connected`: the tunnel has fallen silent, and may recover. */
  isWeak: boolean;
  /** A change of country, server or setting is being applied, so `reconnecting` is no fault. */
  isSwitching: boolean;
  /**
   * The newly selected country (or `FASTEST`) that is being switched to or, together with
   * `errorCode`, that could not be reached.
   */
  requestedCountry: string | null;
  /** With status `idle`: the ISO times at which the snooze began and will end. */
  snoozedAt: string | null;
  resumeAt: string | null;
  network: NetworkState;
}

export const IDLE_STATE: Omit<ConnectionState, 'network'> = {
  status: 'idle',
  errorCode: null,
  serverId: null,
  serverSource: null,
  countryCode: null,
  latencyMs: null,
  since: null,
  isAutoConnected: false,
  publicIp: null,
  isPublicIpPending: false,
  retryCount: 0,
  candidateCount: 0,
  isTrafficBlocked: false,
  isWeak: false,
  isSwitching: false,
  requestedCountry: null,
  snoozedAt: null,
  resumeAt: null,
};

export function isSessionActive({ status, isTrafficBlocked }: ConnectionState): boolean {
  return isTrafficBlocked || (status !== 'idle' && status !== 'error');
}

export type TapCommand = 'connect' | 'disconnect';

/** What a tap on the power button, the tile or the widget does. */
export function getTapCommand(state: ConnectionState): TapCommand {
  return isSessionActive(state) ? 'disconnect' : 'connect';
}

/** True when the status stays until the user, the system or a server acts. */
export function isStable({ status, errorCode }: ConnectionState): boolean {
  return status === 'idle' || status === 'connected' || errorCode !== null;
}
