import { keepState, type Context, type Transition } from '../transition';
import { enterFailed } from '../transitions/errors';
import {
  enterIdle,
  resumeSession,
  startOnTap,
  stopAfterRevocation,
} from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { DisconnectingState } from '../tunnel-state';

export function handleDisconnecting(
  state: DisconnectingState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'reported':
      return event.report.type === 'engineSettled'
        ? enterIdle(state.next, context)
        : keepState(state);
    case 'connect':
      return startOnTap(context);
    case 'restore':
      return resumeSession(false, context);
    case 'revoked':
      return stopAfterRevocation(context);
    case 'engineFailed':
      // The call that reveals a revocation also rejects.
      return event.isInterfaceOpen ? enterFailed('engineFailure', 1, context) : keepState(state);
    case 'disconnect':
    case 'snooze':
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
