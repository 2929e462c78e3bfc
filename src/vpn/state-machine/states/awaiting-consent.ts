import { getLocationSelection } from '@/settings/location-selection';

import { enterState, keepState, type Context, type Transition } from '../transition';
import { handleAttemptTimer, redirectAttempt } from '../transitions/attempt-changes';
import { beginAttempt, enterAwaitingConsent, enterLoggingIn } from '../transitions/attempt-steps';
import { createStoppedState, endSession } from '../transitions/session-lifecycle';
import type { ConsentResult, TunnelEvent } from '../tunnel-event';
import type { AwaitingConsentState } from '../tunnel-state';

export function handleAwaitingConsent(
  state: AwaitingConsentState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'reported':
      return event.report.type === 'consentResolved'
        ? handleDialogResult(state, event.report.result, context)
        : keepState(state);
    case 'connect':
    case 'wokeUp':
      return state.isDialogOpen ? keepState(state) : enterAwaitingConsent(state, null);
    // Restarting now would open a second dialog.
    case 'locationSelected':
    case 'networkChanged':
    case 'subscriptionEnded':
      return keepState({ ...state, target: null });
    case 'timerElapsed':
      return handleAttemptTimer(state, event.timer, context);
    case 'restore':
      return redirectAttempt(state, event, context);
    case 'disconnect':
    case 'snooze':
    case 'revoked':
    case 'engineFailed':
      return endSession(state, event, context);
    case 'changeServer':
    case 'dismissError':
    case 'contextChanged':
    case 'subscriptionRenewed':
      return keepState(state);
  }
}

function handleDialogResult(
  state: AwaitingConsentState,
  result: ConsentResult,
  context: Context,
): Transition {
  switch (result) {
    case 'granted': {
      const session = { ...state.session, location: getLocationSelection(context.settings) };
      const data = { session, attempt: { ...state.attempt, hasConsent: true } };
      return state.target
        ? enterLoggingIn(data, { target: state.target, evidence: 'search' }, context)
        : beginAttempt(data, context);
    }
    case 'notShown':
      return keepState({ ...state, target: null, isDialogOpen: false });
    case 'notGranted':
      return enterState(createStoppedState('permissionDenied', context));
    case 'otherVpnActive':
    case 'otherVpnAlwaysOn':
      return enterState(createStoppedState(result, context));
  }
}
