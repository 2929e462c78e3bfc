import { keepState, type Context, type Transition } from '../transition';
import { handleAttemptTimer, redirectAttempt } from '../transitions/attempt-changes';
import { endSession } from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { WaitingForNetworkState } from '../tunnel-state';

/** Offline or behind a sign-in page. It sends nothing, and consumes no retry. */
export function handleWaitingForNetwork(
  state: WaitingForNetworkState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'timerElapsed':
      return handleAttemptTimer(state, event.timer, context);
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
    case 'contextChanged':
    case 'wokeUp':
    case 'subscriptionRenewed':
    case 'reported':
      return keepState(state);
  }
}
