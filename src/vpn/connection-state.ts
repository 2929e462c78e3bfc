import type { NetworkState } from './engine/vpn-engine';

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

export type ConnectionErrorCode =
  // With status `idle`.
  | 'permissionDenied'
  | 'otherVpnAlwaysOn'
  | 'revoked'
  // With status `reconnecting`, after a first tap too. The controller resumes by itself.
  | 'offline'
  | 'captivePortal'
  // With status `error`, or with `connected` when a location change failed and was reverted.
  | 'serverListUnavailable'
  | 'noServersInCountry'
  | 'noServersReachable'
  | 'certificateInvalid'
  | 'operatorUnreachable'
  | 'subscriptionExpired'
  // With status `error`.
  | 'connectionLost'
  | 'reconnectFailed'
  | 'engineFailure';

export interface ConnectionState {
  status: ConnectionStatus;
  errorCode: ConnectionErrorCode | null;
  /** The server in use or being connected to. The next three fields describe it. */
  serverId: string | null;
  serverSource: 'free' | 'premium' | null;
  countryCode: string | null;
  latencyMs: number | null;
  /** ISO time at which the session first connected. Reconnects keep it. */
  since: string | null;
  /** While connected: null with `isPublicIpPending` false means that the lookup failed. */
  publicIp: string | null;
  isPublicIpPending: boolean;
  /** The reconnect attempt in progress, 1 to 5. Zero for a restart or a handover. */
  retryCount: number;
  /** The number of relays in the current probe batch. */
  candidateCount: number;
  /** The interface is open with no tunnel, while `reconnecting` or in `error`. */
  isTrafficBlocked: boolean;
  /**
   * While `connected`: the newly selected country (or `FASTEST`) that is being probed or, together
   * with `errorCode`, that could not be reached.
   */
  requestedCountry: string | null;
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
  publicIp: null,
  isPublicIpPending: false,
  retryCount: 0,
  candidateCount: 0,
  isTrafficBlocked: false,
  requestedCountry: null,
};

export function isSessionActive({ status, isTrafficBlocked }: ConnectionState): boolean {
  return isTrafficBlocked || (status !== 'idle' && status !== 'error');
}

export type TapCommand = 'connect' | 'disconnect';

/** What a tap on the power button, the tile or the widget does. */
export function getTapCommand(state: ConnectionState): TapCommand {
  return isSessionActive(state) ? 'disconnect' : 'connect';
}

function isWaitingForNetwork({ status, errorCode }: ConnectionState): boolean {
  return status === 'reconnecting' && (errorCode === 'offline' || errorCode === 'captivePortal');
}

/** True when nothing changes until the user or the system acts. */
export function isStable(state: ConnectionState): boolean {
  return ['idle', 'connected', 'error'].includes(state.status) || isWaitingForNetwork(state);
}
