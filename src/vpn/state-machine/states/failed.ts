import type { FailureCode } from '../../connection-state';
import { matchesAutoConnect } from '../auto-connect';
import { enterState, keepState, type Context, type Transition } from '../transition';
import { isNetworkIndependent } from '../transitions/errors';
import {
  createStoppedState,
  enterIdle,
  INITIAL_IDLE_STATE,
  resumeSession,
  startAutoConnect,
  startOnTap,
  stopAfterRevocation,
} from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { FailedState } from '../tunnel-state';

/** Android takes seconds to report a sign-in page, and every connect fails meanwhile. */
const SIGN_IN_DETECTION_DELAY_MS = 30_000;

export function handleFailed(state: FailedState, event: TunnelEvent, context: Context): Transition {
  switch (event.type) {
    case 'connect':
      return startOnTap(context);
    case 'restore':
      return resumeSession(false, context);
    case 'timerElapsed':
      return startAutoConnect(state.failureCount, context);
    case 'networkChanged':
      return event.isSameNetwork &&
        wasCausedBySignInPage(state, context) &&
        !matchesAutoConnect(context)
        ? startOnTap(context)
        : enterIdle(INITIAL_IDLE_STATE, context);
    case 'locationSelected':
      return enterIdle(INITIAL_IDLE_STATE, context);
    case 'wokeUp':
      return state.errorCode === 'noInternet' && context.network.isValidated
        ? enterIdle(INITIAL_IDLE_STATE, context)
        : keepState(state);
    case 'subscriptionRenewed':
      return state.errorCode === 'subscriptionExpired'
        ? enterIdle(INITIAL_IDLE_STATE, context)
        : keepState(state);
    case 'subscriptionEnded':
      return context.settings.selectedSource === 'premium'
        ? enterState({ ...state, errorCode: 'subscriptionExpired' })
        : keepState(state);
    case 'contextChanged':
      return state.errorCode === 'connectionLost' && context.settings.autoReconnect
        ? resumeSession(false, context)
        : keepState(state);
    case 'dismissError':
    case 'disconnect':
      return enterState(createStoppedState(null, context));
    case 'revoked':
      return stopAfterRevocation(context);
    case 'snooze':
    case 'changeServer':
    case 'engineFailed':
    case 'reported':
      return keepState(state);
  }
}

export function canAutoConnectRetry({ errorCode }: FailedState, context: Context): boolean {
  return matchesAutoConnect(context) && isRetryable(errorCode);
}

function wasCausedBySignInPage({ failedAtMs, errorCode }: FailedState, context: Context): boolean {
  return (
    context.network.status === 'captivePortal' &&
    context.elapsedMs - failedAtMs < SIGN_IN_DETECTION_DELAY_MS &&
    isRetryable(errorCode)
  );
}

/** `connectionLost` means that the user has turned auto-reconnect off. */
function isRetryable(errorCode: FailureCode): boolean {
  return errorCode !== 'connectionLost' && !isNetworkIndependent(errorCode);
}
