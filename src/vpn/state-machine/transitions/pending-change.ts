// How `connected` applies a change of country, server or setting: it probes first, and keeps the
// tunnel until another server has answered.
import { isSameLocation, type LocationSelection } from '@/settings/location-selection';
import { FASTEST } from '@/settings/settings-store';

import { isSameInterface } from '../../engine/interface-config';
import type { SearchResult } from '../../search/server-search';
import { createAttempt, isInLocation, startHold } from '../attempt';
import { getInterfaceForSource } from '../interface-policy';
import {
  keepState,
  prependEffects,
  type Context,
  type SearchTask,
  type Transition,
} from '../transition';
import type { AttemptData, ConnectedState, PendingChange, Purpose } from '../tunnel-state';
import { beginAttempt, enterLoggingIn } from './attempt-steps';

/** Changes that follow each other within this time cause one restart. */
const DEBOUNCE_MS = 600;
const CHANGED_SERVER_AVOIDANCE_MS = 30 * 60_000;

export function scheduleChange(
  state: ConnectedState,
  location: LocationSelection,
  { elapsedMs }: Context,
): Transition {
  const pendingChange = { location, excludedServerId: null, applyAtMs: elapsedMs + DEBOUNCE_MS };
  const session = { ...state.session, failedSwitch: null };
  if (!state.pendingChange && !needsOtherServer(state, pendingChange)) {
    return keepState({ ...state, session: { ...session, location } });
  }
  return keepState({ ...state, session, pendingChange }, [
    { type: 'cancelTask', taskType: 'search' },
  ]);
}

export function scheduleRestartIfOutdated(state: ConnectedState, context: Context): Transition {
  if (!isInterfaceOutdated(state, context)) {
    return keepState(state);
  }
  const pendingChange = { ...getChange(state), applyAtMs: context.elapsedMs + DEBOUNCE_MS };
  return keepState({ ...state, pendingChange }, [{ type: 'cancelTask', taskType: 'search' }]);
}

export function changeServer(state: ConnectedState, context: Context): Transition {
  if (isLeavingServer(state)) {
    return keepState(state);
  }
  const { serverId } = state.server;
  const pendingChange = { ...getChange(state), excludedServerId: serverId };
  const session = { ...state.session, location: pendingChange.location, failedSwitch: null };
  return prependEffects(
    [{ type: 'avoidServer', serverId, durationMs: CHANGED_SERVER_AVOIDANCE_MS }],
    applyPendingChange({ ...state, session, pendingChange }, context),
  );
}

export function applyPendingChange(state: ConnectedState, context: Context): Transition {
  const change = getChange(state);
  // New settings do not wait for a search: until they apply, traffic can bypass the tunnel.
  if (isInterfaceOutdated(state, context)) {
    return beginAttempt(createChangeAttempt(state, context), context);
  }
  return isLeavingServer(state)
    ? keepState({ ...state, pendingChange: { ...change, applyAtMs: null } }, [
        createSearchTask(change, context),
      ])
    : keepTunnel(state);
}

export function finishChangeSearch(
  state: ConnectedState,
  result: SearchResult,
  context: Context,
): Transition {
  const { location, excludedServerId } = getChange(state);
  if (!result.ok) {
    const errorCode = excludedServerId === null ? result.cause : 'noOtherServer';
    const failedSwitch = { errorCode, requestedCountry: location.selectedCountry } as const;
    return keepState(
      { ...state, session: { ...state.session, failedSwitch }, pendingChange: null },
      [{ type: 'saveSettings', changes: state.session.location }],
    );
  }
  const login = { target: result.target, evidence: 'search' } as const;
  return result.target.serverId === state.server.serverId
    ? keepTunnel(state)
    : enterLoggingIn(createChangeAttempt(state, context), login, context);
}

/** True while the user's request for another country or server is pending. */
export function isLeavingServer(state: ConnectedState): boolean {
  return needsOtherServer(state, getChange(state));
}

/** Returns the attempt that applies the pending change without the current tunnel. */
export function createChangeAttempt(state: ConnectedState, context: Context): AttemptData {
  const { location, excludedServerId } = getChange(state);
  const previousLocation = state.session.location;
  const purpose: Purpose = isLeavingServer(state)
    ? { type: 'switch', previousLocation, excludedServerId, startedAtMs: context.elapsedMs }
    : { type: 'restart' };
  return {
    session: { ...state.session, location },
    attempt: createAttempt(purpose, startHold(context)),
  };
}

export function getChange({ pendingChange, session }: ConnectedState): PendingChange {
  return pendingChange ?? { location: session.location, excludedServerId: null, applyAtMs: null };
}

function keepTunnel(state: ConnectedState): Transition {
  const session = { ...state.session, location: getChange(state).location };
  return keepState({ ...state, session, pendingChange: null });
}

function needsOtherServer(
  { server, session }: ConnectedState,
  { location, excludedServerId }: PendingChange,
): boolean {
  // Every server is in Fastest, but one that was chosen for its country may not be the fastest.
  const isNewlyFastest =
    location.selectedCountry === FASTEST && !isSameLocation(location, session.location);
  return excludedServerId !== null || isNewlyFastest || !isInLocation(server, location);
}

function isInterfaceOutdated(
  { interfaceConfig, server }: ConnectedState,
  context: Context,
): boolean {
  return !isSameInterface(interfaceConfig, getInterfaceForSource(server.source, context));
}

function createSearchTask(
  { location, excludedServerId }: PendingChange,
  { avoidedAddresses }: Context,
): SearchTask {
  return {
    type: 'search',
    location,
    excludedServerIds: excludedServerId === null ? [] : [excludedServerId],
    excludesAvoidedServers: excludedServerId !== null,
    avoidedAddresses,
    failedLoginCount: 0,
    lastTarget: null,
    prefersLastTarget: false,
    isFirstSearch: true,
  };
}
