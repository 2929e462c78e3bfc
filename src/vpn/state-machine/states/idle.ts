import { keepState, type Context, type Transition } from '../transition';
import {
  enterIdle,
  INITIAL_IDLE_STATE,
  resumeSession,
  startOnTap,
  stopAfterRevocation,
} from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { IdleState } from '../tunnel-state';

export function handleIdle(state: IdleState, event: TunnelEvent, context: Context): Transition {
  switch (event.type) {
    case 'connect':
      return startOnTap(context);
    case 'restore':
      return resumeSession(false, context);
    case 'networkChanged':
    case 'wokeUp':
      return enterIdle(state, context);
    case 'contextChanged': {
      const hasGainedConsent =
        state.stopReason === 'consentMissing' && context.settings.vpnPermissionGranted;
      return enterIdle(hasGainedConsent ? INITIAL_IDLE_STATE : state, context);
    }
    case 'dismissError':
    case 'disconnect':
    case 'locationSelected':
      return keepState({ ...state, stopReason: null });
    case 'revoked':
      return stopAfterRevocation(context);
    case 'snooze':
    case 'changeServer':
    case 'subscriptionEnded':
    case 'subscriptionRenewed':
    case 'engineFailed':
    case 'timerElapsed':
    case 'reported':
      return keepState(state);
  }
}
