import { getLocationSelection } from '@/settings/location-selection';

import { resetProbeBackoff } from '../../retry-policy';
import { createAttempt, IMMEDIATE_RECONNECT } from '../attempt';
import { keepState, type Context, type Transition } from '../transition';
import { beginAttempt, enterSearching, handleServerAnswer } from '../transitions/attempt-steps';
import {
  canRecover,
  enterBlocked,
  enterError,
  isNetworkIndependent,
  listRecoveryTasks,
} from '../transitions/errors';
import { endSession, stopAutoConnectedSession } from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { AttemptData, BlockedState } from '../tunnel-state';

export function handleBlocked(
  state: BlockedState,
  event: TunnelEvent,
  context: Context,
): Transition {
  const { session, outage } = state;
  switch (event.type) {
    case 'connect':
    case 'restore':
      return retryImmediately(state, context);
    case 'locationSelected':
      return retryImmediately({ ...state, session: { ...session, failedSwitch: null } }, context);
    case 'reported':
      return event.report.type === 'serverAnswered'
        ? handleServerAnswer(createRecheck(state), event.report.isLastServer, context)
        : keepState(state);
    case 'timerElapsed':
      return event.timer === 'autoStop'
        ? stopAutoConnectedSession()
        : beginSearch(createRecheck(state), context);
    case 'wokeUp': {
      // One round of probes is too few: the radio may still be asleep, and half of all relays are dead.
      const probeStartAtMs = resetProbeBackoff(outage.startedAtMs, context.elapsedMs);
      const tasks = listRecoveryTasks(state, probeStartAtMs, context);
      return keepState(state, [{ type: 'skipHandshakeBackoff' }, ...tasks]);
    }
    case 'networkChanged':
      return handleNetworkChange(state, context);
    case 'contextChanged':
      return applySettings(state, context);
    case 'subscriptionEnded':
      return session.location.selectedSource === 'premium'
        ? enterError({ ...session, lastTarget: null }, 'subscriptionExpired', context)
        : keepState(state);
    case 'subscriptionRenewed':
      return outage.errorCode === 'subscriptionExpired'
        ? retryImmediately(state, context)
        : keepState(state);
    case 'engineFailed':
      // Entering the state again would repeat the call that failed.
      return event.isInterfaceOpen && outage.errorCode === 'engineFailure'
        ? keepState(state)
        : endSession(state, event, context);
    case 'disconnect':
    case 'snooze':
    case 'revoked':
      return endSession(state, event, context);
    case 'changeServer':
    case 'dismissError':
      return keepState(state);
  }
}

function createRecheck({ session, outage }: BlockedState): AttemptData {
  return { session, attempt: createAttempt({ type: 'recheck', outage }) };
}

function retryImmediately(state: BlockedState, context: Context): Transition {
  const session = { ...state.session, location: getLocationSelection(context.settings) };
  return beginSearch({ session, attempt: createAttempt(IMMEDIATE_RECONNECT) }, context);
}

/** Searches without trying the last server first, because that one has already failed. */
function beginSearch(data: AttemptData, context: Context): Transition {
  const canSearch = context.network.status === 'online' && context.settingsStatus === 'loaded';
  return canSearch ? enterSearching(data, context) : beginAttempt(data, context);
}

function handleNetworkChange(
  { session, outage, isRecovering }: BlockedState,
  context: Context,
): Transition {
  if (isRecovering) {
    return beginAttempt({ session, attempt: createAttempt(IMMEDIATE_RECONNECT) }, context);
  }
  // Any other error described the previous network.
  const errorCode = isNetworkIndependent(outage.errorCode) ? outage.errorCode : 'connectionLost';
  return enterError(session, errorCode, context);
}

function applySettings(state: BlockedState, context: Context): Transition {
  const isRecovering = canRecover(state.outage, context);
  if (isRecovering && !state.isRecovering) {
    return retryImmediately(state, context);
  }
  const isCurrent = context.settings.killSwitch && isRecovering === state.isRecovering;
  return isCurrent ? keepState(state) : enterBlocked(state.session, state.outage, context);
}
