import { getLocationSelection } from '@/settings/location-selection';

import type { StopReason } from '../../connection-state';
import { enterState, keepState, type Context, type Transition } from '../transition';
import { convertToAlwaysOn } from '../transitions/attempt-changes';
import { beginAttempt } from '../transitions/attempt-steps';
import { createStoppedState, endSession } from '../transitions/session-lifecycle';
import type { ConsentResult, TunnelEvent } from '../tunnel-event';
import type { CheckingConsentState } from '../tunnel-state';

export function handleCheckingConsent(
  state: CheckingConsentState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'reported':
      return event.report.type === 'consentResolved'
        ? handleConsentResult(state, event.report.result, context)
        : keepState(state);
    case 'restore':
      return keepState({ ...state, next: convertToAlwaysOn(state.next), isUnattended: true });
    case 'disconnect':
    case 'snooze':
    case 'revoked':
    case 'engineFailed':
      return endSession(state.next, event, context);
    case 'connect':
    case 'changeServer':
    case 'dismissError':
    case 'locationSelected':
    case 'networkChanged':
    case 'contextChanged':
    case 'wokeUp':
    case 'subscriptionEnded':
    case 'subscriptionRenewed':
    case 'timerElapsed':
      return keepState(state);
  }
}

function handleConsentResult(
  { next, isUnattended }: CheckingConsentState,
  result: ConsentResult,
  context: Context,
): Transition {
  const stopReason = getStopReason(result, isUnattended);
  if (stopReason) {
    return enterState(createStoppedState(stopReason, context));
  }
  const session = { ...next.session, location: getLocationSelection(context.settings) };
  const attempt = { ...next.attempt, hasConsent: result === 'granted' };
  return beginAttempt({ session, attempt }, context);
}

/** After a tap, missing consent stops nothing: the dialog follows once a server has been found. */
function getStopReason(result: ConsentResult, isUnattended: boolean): StopReason | null {
  if (result === 'otherVpnActive' || result === 'otherVpnAlwaysOn') {
    return result;
  }
  return result !== 'granted' && isUnattended ? 'consentMissing' : null;
}
