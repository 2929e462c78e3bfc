import { getLocationSelection } from '@/settings/location-selection';

import { keepState, type Context, type Transition } from '../transition';
import { handleAttemptTimer, redirectAttempt } from '../transitions/attempt-changes';
import { beginAttempt } from '../transitions/attempt-steps';
import { endSession } from '../transitions/session-lifecycle';
import type { TunnelEvent } from '../tunnel-event';
import type { LoadingSettingsState } from '../tunnel-state';

/** Connecting with the defaults could put a subscriber on a volunteer's relay, so this waits. */
export function handleLoadingSettings(
  state: LoadingSettingsState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'contextChanged': {
      const session = { ...state.session, location: getLocationSelection(context.settings) };
      return context.settingsStatus === 'loaded'
        ? beginAttempt({ ...state, session }, context)
        : keepState(state);
    }
    case 'wokeUp':
      return keepState(state, [{ type: 'readSettings' }]);
    case 'restore':
      return redirectAttempt(state, event, context);
    case 'timerElapsed':
      return handleAttemptTimer(state, event.timer, context);
    case 'disconnect':
    case 'snooze':
    case 'revoked':
    case 'engineFailed':
      return endSession(state, event, context);
    case 'connect':
    case 'changeServer':
    case 'dismissError':
    case 'locationSelected':
    case 'networkChanged':
    case 'subscriptionEnded':
    case 'subscriptionRenewed':
    case 'reported':
      return keepState(state);
  }
}
