import { createAttempt, createSession, FIRST_CONNECT } from '../attempt';
import { enterState, keepState, type Context, type Transition } from '../transition';
import {
  createStoppedState,
  enterCheckingConsent,
  resumeSession,
  stopAfterRevocation,
} from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { SnoozedState } from '../tunnel-state';

export function handleSnoozed(
  state: SnoozedState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'timerElapsed':
      return resumeSession(state.isAutoConnected, context);
    case 'networkChanged':
      return state.isForSignIn && context.network.status === 'online'
        ? resumeSession(state.isAutoConnected, context)
        : keepState(state);
    case 'connect': {
      const session = createSession(state.isAutoConnected, context);
      const next = { session, attempt: createAttempt(FIRST_CONNECT) };
      return enterCheckingConsent({ next, isUnattended: false });
    }
    case 'snooze':
      return keepState({ ...state, resumeAtMs: state.resumeAtMs + event.durationMs });
    case 'disconnect':
      return enterState(createStoppedState(null, context));
    case 'revoked':
      return stopAfterRevocation(context);
    case 'restore':
    case 'changeServer':
    case 'dismissError':
    case 'locationSelected':
    case 'contextChanged':
    case 'wokeUp':
    case 'subscriptionEnded':
    case 'subscriptionRenewed':
    case 'engineFailed':
    case 'reported':
      return keepState(state);
  }
}
