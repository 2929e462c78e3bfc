import { keepState, type Context, type Transition } from '../transition';
import { applySettings, handleAttemptTimer, redirectAttempt } from '../transitions/attempt-changes';
import { enterSearching, handleServerAnswer } from '../transitions/attempt-steps';
import { endSession } from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { BackingOffState } from '../tunnel-state';

export function handleBackingOff(
  state: BackingOffState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'timerElapsed':
      return event.timer === 'retry'
        ? enterSearching(state, context)
        : handleAttemptTimer(state, event.timer, context);
    case 'reported':
      return event.report.type === 'serverAnswered'
        ? handleServerAnswer(state, event.report.isLastServer, context)
        : keepState(state);
    case 'contextChanged':
      return applySettings(state, context);
    case 'restore':
    case 'locationSelected':
    case 'networkChanged':
    case 'subscriptionEnded':
      return redirectAttempt(state, event, context);
    case 'disconnect':
    case 'snooze':
    case 'revoked':
    case 'engineFailed':
      return endSession(state, event, context);
    case 'connect':
    case 'changeServer':
    case 'dismissError':
    case 'wokeUp':
    case 'subscriptionRenewed':
      return keepState(state);
  }
}
