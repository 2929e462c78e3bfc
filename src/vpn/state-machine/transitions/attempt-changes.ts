// The transitions that start an attempt, or restart it from any of its states.
import { isSameLocation, type LocationSelection } from '@/settings/location-selection';

import { getNoServerCause } from '../../search/server-search';
import { FIRST_CONNECT, IMMEDIATE_RECONNECT, isAutomaticRetry, resetAttempt } from '../attempt';
import { disableAutoStop } from '../auto-connect';
import { keepState, type Context, type Transition } from '../transition';
import type { RedirectEvent, TimerName } from '../tunnel-event';
import type { AttemptData, AttemptState, Purpose } from '../tunnel-state';
import { failAttempt } from './attempt-failure';
import { beginAttempt, enterSearching } from './attempt-steps';
import { enterError } from './errors';
import { stopAutoConnectedSession } from './session-lifecycle';

export function redirectAttempt(
  state: AttemptState,
  event: RedirectEvent,
  context: Context,
): Transition {
  const { session, attempt } = state;
  switch (event.type) {
    case 'restore':
      return attempt.purpose.type === 'firstConnect'
        ? beginAttempt(convertToAlwaysOn(state), context)
        : keepState(state);
    case 'locationSelected': {
      const purpose = getPurposeForLocation(state, event.location, context);
      const movedSession = { ...session, location: event.location, failedSwitch: null };
      return isSameLocation(session.location, event.location)
        ? keepState(state)
        : beginAttempt({ session: movedSession, attempt: resetAttempt(attempt, purpose) }, context);
    }
    case 'networkChanged': {
      const purpose = restartPurpose(state, context);
      return beginAttempt({ session, attempt: resetAttempt(attempt, purpose) }, context);
    }
    case 'subscriptionEnded': {
      const lastTarget = session.lastTarget?.source === 'premium' ? null : session.lastTarget;
      const nextState = { ...state, session: { ...session, lastTarget } };
      return session.location.selectedSource === 'premium'
        ? failAttempt(nextState, 'subscriptionExpired', context)
        : keepState(nextState);
    }
  }
}

/** An always-on session has consent, stays blocked when it fails, and does not end by itself. */
export function convertToAlwaysOn({ session, attempt }: AttemptData): AttemptData {
  return {
    session: disableAutoStop(session),
    attempt: { ...resetAttempt(attempt, IMMEDIATE_RECONNECT), hasConsent: true },
  };
}

/** Retry, tapped while an error is shown and a recheck runs behind it. */
export function retryOnCommand(state: AttemptState, context: Context): Transition {
  const { session, attempt } = state;
  return attempt.purpose.type === 'recheck'
    ? enterSearching({ session, attempt: resetAttempt(attempt, IMMEDIATE_RECONNECT) }, context)
    : keepState(state);
}

/** Ends an attempt that auto-reconnect or the kill switch no longer asks for. */
export function applySettings(state: AttemptState, context: Context): Transition {
  const { purpose } = state.attempt;
  if (isAutomaticRetry(state) && !context.settings.autoReconnect) {
    return enterError(state.session, 'connectionLost', context);
  }
  if (purpose.type === 'recheck' && !context.settings.killSwitch) {
    return enterError(state.session, purpose.outage.errorCode, context);
  }
  return keepState(state);
}

/** Handles the timers that run through all states of an attempt. */
export function handleAttemptTimer(
  state: AttemptState,
  timer: TimerName,
  context: Context,
): Transition {
  switch (timer) {
    case 'hold':
      return keepState({ ...state, attempt: { ...state.attempt, hold: { status: 'expired' } } });
    case 'switch':
      return failAttempt(state, getNoServerCause(state.session.location.selectedCountry), context);
    case 'autoStop':
      return stopAutoConnectedSession();
    default:
      return keepState(state);
  }
}

/** Failures on another network or in another location use up no retry. */
function restartPurpose(state: AttemptState, { elapsedMs }: Context): Purpose {
  const { purpose } = state.attempt;
  switch (purpose.type) {
    case 'firstConnect':
      return FIRST_CONNECT;
    case 'restart':
      return purpose;
    case 'switch':
      // Time without a network says nothing about the new location.
      return state.name === 'waitingForNetwork' ? { ...purpose, startedAtMs: elapsedMs } : purpose;
    case 'reconnect':
    case 'recheck':
      return IMMEDIATE_RECONNECT;
  }
}

function getPurposeForLocation(
  state: AttemptState,
  location: LocationSelection,
  context: Context,
): Purpose {
  const { session } = state;
  const { purpose } = state.attempt;
  if (purpose.type !== 'switch' && purpose.type !== 'restart') {
    return restartPurpose(state, context);
  }
  const previousLocation = purpose.type === 'switch' ? purpose.previousLocation : session.location;
  return isSameLocation(previousLocation, location)
    ? { type: 'restart' }
    : { type: 'switch', previousLocation, excludedServerId: null, startedAtMs: context.elapsedMs };
}
