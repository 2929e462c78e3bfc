import { isSameLocation } from '@/settings/location-selection';

import { IDLE_STATE, type ConnectionState } from '../connection-state';
import { getLastTarget } from './attempt';
import { isTrafficBlocked } from './interface-policy';
import type { Context } from './transition';
import type { AttemptState, ConnectedState, TunnelState } from './tunnel-state';
import type { ServerSummary } from '../search/server-search';

type Fields = Partial<ConnectionState>;

export function getConnectionState(state: TunnelState, context: Context): ConnectionState {
  return {
    ...IDLE_STATE,
    network: context.network,
    isTrafficBlocked: isTrafficBlocked(state, context),
    isAutoConnected: 'session' in state && state.session.isAutoConnected,
    ...getStateFields(state, context),
  };
}

function getStateFields(state: TunnelState, context: Context): Fields {
  switch (state.name) {
    case 'idle':
      return { errorCode: state.stopReason };
    case 'snoozed':
      return {
        isAutoConnected: state.isAutoConnected,
        snoozedAt: new Date(state.snoozedAtMs).toISOString(),
        resumeAt: new Date(state.resumeAtMs).toISOString(),
      };
    case 'checkingConsent':
      return {
        status: state.next.attempt.purpose.type === 'firstConnect' ? 'loadingList' : 'reconnecting',
        isAutoConnected: state.next.session.isAutoConnected,
      };
    case 'connected':
      return getConnectedFields(state);
    case 'blocked':
      return { status: 'error', errorCode: state.outage.errorCode };
    case 'failed':
      return { status: 'error', errorCode: state.errorCode };
    case 'disconnecting':
      return { status: 'disconnecting' };
    default:
      return getAttemptFields(state, context);
  }
}

function getConnectedFields(state: ConnectedState): Fields {
  const { session, pendingChange, ipLookup } = state;
  const isNewLocation = pendingChange && !isSameLocation(pendingChange.location, session.location);
  return {
    status: 'connected',
    ...getServerFields(state.server),
    since: session.since,
    publicIp: ipLookup.publicIp,
    isPublicIpPending: ipLookup.isPending,
    isWeak: state.stalledAtMs !== null,
    isSwitching: pendingChange !== null,
    requestedCountry: isNewLocation ? pendingChange.location.selectedCountry : null,
    ...session.failedSwitch,
  };
}

function getAttemptFields(state: AttemptState, context: Context): Fields {
  const { session } = state;
  const { purpose } = state.attempt;
  const server = state.name === 'loggingIn' ? state.login.target : getLastTarget(session);
  const step = { ...getServerFields(server), ...getStepFields(state, context) };
  const reconnect = { ...step, status: 'reconnecting', since: session.since } as const;
  switch (purpose.type) {
    case 'firstConnect':
      return step;
    case 'reconnect':
      return { ...reconnect, retryCount: purpose.retryCount };
    case 'restart':
      return { ...reconnect, isSwitching: true };
    case 'switch':
      return {
        ...reconnect,
        isSwitching: true,
        requestedCountry: session.location.selectedCountry,
      };
    case 'recheck':
      return { status: 'error', errorCode: purpose.outage.errorCode };
  }
}

function getStepFields(state: AttemptState, { network, settingsStatus }: Context): Fields {
  switch (state.name) {
    case 'loadingSettings':
      return settingsStatus === 'failed'
        ? { status: 'reconnecting', errorCode: 'storageUnavailable' }
        : { status: 'loadingList' };
    case 'waitingForNetwork': {
      const errorCode = network.status === 'captivePortal' ? 'captivePortal' : 'offline';
      return { status: 'reconnecting', errorCode };
    }
    case 'searching':
      // The status does not step back between two logins.
      if (state.attempt.failedLogins.length > 0) {
        return { status: 'connecting' };
      }
      return state.candidateCount === null
        ? { status: 'loadingList' }
        : { status: 'probing', candidateCount: state.candidateCount };
    case 'awaitingConsent':
      return {
        status: 'awaitingPermission',
        errorCode: state.isDialogOpen ? null : 'consentMissing',
      };
    case 'loggingIn':
      return { status: 'connecting' };
    case 'backingOff':
      return { status: 'reconnecting' };
  }
}

function getServerFields(server: ServerSummary | null): Fields {
  if (!server) {
    return {};
  }
  const { serverId, source: serverSource, countryCode, latencyMs } = server;
  return { serverId, serverSource, countryCode, latencyMs };
}
