import type { ExcludedApp } from '@/settings/excluded-apps-store';
import type { LocationSelection } from '@/settings/location-selection';
import type { Settings } from '@/settings/settings-store';
import type { ReadStatus } from '@/storage/persistent-store';

import type { TunnelState } from './tunnel-state';
import type { DnsConfig } from '../engine/interface-config';
import type { NetworkState, StartupPlan } from '../engine/vpn-engine';
import type { ServerSummary, TunnelTarget } from '../search/server-search';

/** Everything outside the state that a handler may read. */
export interface Context {
  settings: Settings;
  excludedApps: ExcludedApp[];
  /** Until this is `loaded`, the two fields above hold defaults. */
  settingsStatus: ReadStatus;
  /** The plan that the engine had when the runtime started. It stands in for unread settings. */
  initialPlan: StartupPlan;
  config: DnsConfig;
  network: NetworkState;
  /** The device's address on paid gateways, once one has assigned it. */
  wireGuardAddress: string | null;
  /** The interface must not have these: the network's addresses, fixed at a session's first collision. */
  avoidedAddresses: string[];
  /** An ID that no tunnel has had. */
  newTunnelId: string;
  nowMs: number;
  elapsedMs: number;
}

export interface Transition {
  state: TunnelState;
  effects: Effect[];
  /** The previous state was left, which cancels its tasks. A state can be entered from itself. */
  isEntry: boolean;
}

export type Effect = Task | ImmediateEffect;

/** Asynchronous work that sends `Report`s. It replaces a running task of the same type. */
export type Task =
  | { type: 'checkConsent'; isUnattended: boolean }
  | { type: 'requestConsent' }
  | { type: 'readSettings' }
  | SearchTask
  | AwaitAnswerTask
  | LogInTask
  | DiagnoseStallTask
  | { type: 'lookUpPublicIp' }
  | { type: 'maintainSession'; source: ServerSummary['source'] }
  | { type: 'verifySubscription' }
  | { type: 'awaitEngine' };

export interface SearchTask {
  type: 'search';
  location: LocationSelection;
  excludedServerIds: string[];
  /** Change server must not return to a server that the user has just left. */
  excludesAvoidedServers: boolean;
  avoidedAddresses: string[];
  lastTarget: TunnelTarget | null;
  prefersLastTarget: boolean;
  isFirstSearch: boolean;
  failedLoginCount: number;
}

export interface LogInTask {
  type: 'logIn';
  tunnelId: string;
  target: TunnelTarget;
  /** No probe has preceded this login, or another one has failed. */
  isSpeculative: boolean;
}

export interface DiagnoseStallTask {
  type: 'diagnoseStall';
  target: TunnelTarget;
  stalledAtMs: number;
}

/** Probes `lastTarget` and a rotating other server of `location` until one answers. */
export interface AwaitAnswerTask {
  type: 'awaitAnswer';
  location: LocationSelection;
  lastTarget: TunnelTarget | null;
  /** The start of the probe schedule. A time in the future delays the first probe. */
  startAtMs: number;
}

export type ImmediateEffect =
  | { type: 'cancelTask'; taskType: Task['type'] }
  | { type: 'saveSettings'; changes: Partial<Settings> }
  | { type: 'markServerFailed'; source: ServerSummary['source']; serverId: string }
  | { type: 'avoidServer'; serverId: string; durationMs: number }
  | { type: 'skipHandshakeBackoff' };

export function enterState(state: TunnelState, effects: Effect[] = []): Transition {
  return { state, effects, isEntry: true };
}

/** Stays in the current state, whose tasks keep running. */
export function keepState(state: TunnelState, effects: Effect[] = []): Transition {
  return { state, effects, isEntry: false };
}

export function prependEffects(effects: ImmediateEffect[], transition: Transition): Transition {
  return { ...transition, effects: [...effects, ...transition.effects] };
}
