// A field that ends in `AtMs` is a `Clock.getElapsedMs()` value unless it says otherwise, so that a
// change of the phone's date moves no deadline.
import type { LocationSelection } from '@/settings/location-selection';

import type { FailureCode, StopReason } from '../connection-state';
import type { FailureReason, InterfaceConfig } from '../engine/vpn-engine';
import type { ServerSummary, TunnelTarget } from '../search/server-search';

export type TunnelState =
  | IdleState
  | SnoozedState
  | CheckingConsentState
  | AttemptState
  | ConnectedState
  | BlockedState
  | FailedState
  | DisconnectingState;

/** The steps from a start, a drop or a switch to `connected`. */
export type AttemptState =
  | LoadingSettingsState
  | WaitingForNetworkState
  | SearchingState
  | AwaitingConsentState
  | LoggingInState
  | BackingOffState;

export interface IdleState {
  name: 'idle';
  stopReason: StopReason | null;
  /** Auto-connect stays off until the phone leaves this Wi-Fi. */
  dismissedWifiId: string | null;
}

export interface SnoozedState {
  name: 'snoozed';
  /** Both are epoch milliseconds, because a snooze outlasts a reboot. */
  snoozedAtMs: number;
  resumeAtMs: number;
  /** It began behind a sign-in page, and ends as soon as the network works. */
  isForSignIn: boolean;
  isAutoConnected: boolean;
}

export interface CheckingConsentState {
  name: 'checkingConsent';
  /** The attempt that begins if the check allows it. */
  next: AttemptData;
  /** No tap caused the start, so it shows no dialog and displaces no other VPN. */
  isUnattended: boolean;
}

export interface LoadingSettingsState extends AttemptData {
  name: 'loadingSettings';
}

export interface WaitingForNetworkState extends AttemptData {
  name: 'waitingForNetwork';
}

export interface SearchingState extends AttemptData {
  name: 'searching';
  /** Null until the first batch of probes starts. */
  candidateCount: number | null;
}

export interface AwaitingConsentState extends AttemptData {
  name: 'awaitingConsent';
  /** Null when a search has to follow the dialog. */
  target: TunnelTarget | null;
  /** False while the app is in the background, where Android shows no dialog. */
  isDialogOpen: boolean;
}

export interface LoggingInState extends AttemptData {
  name: 'loggingIn';
  login: Login;
  tunnelId: string;
  interfaceConfig: InterfaceConfig;
}

export interface Login {
  target: TunnelTarget;
  /** What suggests that `target` works: an earlier tunnel, a search or probe, or a trial login. */
  evidence: 'lastTunnel' | 'search' | 'trialLogin';
}

export interface BackingOffState extends AttemptData {
  name: 'backingOff';
  retryAtMs: number;
}

export interface ConnectedState {
  name: 'connected';
  session: Session;
  server: ServerSummary;
  tunnelId: string;
  interfaceConfig: InterfaceConfig;
  ipLookup: { isPending: boolean; publicIp: string | null };
  /** When the tunnel last received data. Null unless the engine has reported a stall. */
  stalledAtMs: number | null;
  /** When the last stall ended. */
  resumedAtMs: number | null;
  pendingChange: PendingChange | null;
}

/** A change that the running tunnel has not yet made way for. */
export interface PendingChange {
  location: LocationSelection;
  /** The current server, when the user asked for another one. */
  excludedServerId: string | null;
  /** The end of the debounce. Null once the new location is being probed. */
  applyAtMs: number | null;
}

/** An error in which the kill switch holds. */
export interface BlockedState {
  name: 'blocked';
  session: Session;
  outage: Outage;
  /** False when only the user or a renewal can end the error. */
  isRecovering: boolean;
  /** The next attempt that waits for no probe. */
  recheckAtMs: number | null;
}

export interface Outage {
  errorCode: FailureCode;
  startedAtMs: number;
  recheckCount: number;
  /** True when the last attempt reached a server and failed anyway, so probes tell nothing new. */
  hasServerAnswered: boolean;
}

/** An error that has ended the session, so traffic flows directly. */
export interface FailedState {
  name: 'failed';
  errorCode: FailureCode;
  failedAtMs: number;
  /** Consecutive failed connects, for auto-connect's backoff. */
  failureCount: number;
}

export interface DisconnectingState {
  name: 'disconnecting';
  next: IdleState;
}

/** What lasts from a start to a disconnect, across tunnels. */
export interface Session {
  isAutoConnected: boolean;
  /** When a session that auto-connect started ends, because the network does not match. */
  autoStopAtMs: number | null;
  location: LocationSelection;
  /** ISO time of the first connection. */
  since: string | null;
  lastTarget: TunnelTarget | null;
  /** The last time that a server ended a tunnel. */
  serverClose: { serverId: string; closedAtMs: number } | null;
  /** A switch that was reverted, until the user has dismissed the message. */
  failedSwitch: { errorCode: FailureCode; requestedCountry: string } | null;
}

export interface AttemptData {
  session: Session;
  attempt: Attempt;
}

export interface Attempt {
  purpose: Purpose;
  hasConsent: boolean;
  hasServerAnswered: boolean;
  failedLogins: FailedLogin[];
  hold: TrafficHold;
}

export interface FailedLogin {
  serverId: string;
  reason: FailureReason;
  /** `unknown` for a silent gateway that had not answered the search's probe either. */
  cause: 'server' | 'link' | 'unknown';
}

/** Decides how an attempt is shown, and what follows when it fails. */
export type Purpose =
  | { type: 'firstConnect'; failureCount: number }
  | { type: 'reconnect'; retryCount: number }
  /** The same server with new settings, or the return from a failed switch. */
  | { type: 'restart' }
  | SwitchPurpose
  | { type: 'recheck'; outage: Outage };

export interface SwitchPurpose {
  type: 'switch';
  previousLocation: LocationSelection;
  excludedServerId: string | null;
  startedAtMs: number;
}

/** The one short period for which an attempt may block traffic with the kill switch off. */
export type TrafficHold =
  { status: 'available' | 'expired' } | { status: 'active'; expiresAtMs: number };
