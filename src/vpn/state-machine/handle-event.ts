import { updateAutoStop } from './auto-connect';
import { handleAwaitingConsent } from './states/awaiting-consent';
import { handleBackingOff } from './states/backing-off';
import { handleBlocked } from './states/blocked';
import { handleCheckingConsent } from './states/checking-consent';
import { handleConnected } from './states/connected';
import { handleDisconnecting } from './states/disconnecting';
import { handleFailed } from './states/failed';
import { handleIdle } from './states/idle';
import { handleLoadingSettings } from './states/loading-settings';
import { handleLoggingIn } from './states/logging-in';
import { handleSearching } from './states/searching';
import { handleSnoozed } from './states/snoozed';
import { handleWaitingForNetwork } from './states/waiting-for-network';
import type { Context, Transition } from './transition';
import type { TunnelEvent } from './tunnel-event';
import type { TunnelState } from './tunnel-state';

/** The state machine. It is pure: the effect runner does what the transition describes. */
export function handleEvent(
  currentState: TunnelState,
  event: TunnelEvent,
  context: Context,
): Transition {
  const state = updateAutoStop(currentState, event, context);
  switch (state.name) {
    case 'idle':
      return handleIdle(state, event, context);
    case 'snoozed':
      return handleSnoozed(state, event, context);
    case 'checkingConsent':
      return handleCheckingConsent(state, event, context);
    case 'loadingSettings':
      return handleLoadingSettings(state, event, context);
    case 'waitingForNetwork':
      return handleWaitingForNetwork(state, event, context);
    case 'searching':
      return handleSearching(state, event, context);
    case 'awaitingConsent':
      return handleAwaitingConsent(state, event, context);
    case 'loggingIn':
      return handleLoggingIn(state, event, context);
    case 'backingOff':
      return handleBackingOff(state, event, context);
    case 'connected':
      return handleConnected(state, event, context);
    case 'blocked':
      return handleBlocked(state, event, context);
    case 'failed':
      return handleFailed(state, event, context);
    case 'disconnecting':
      return handleDisconnecting(state, event, context);
  }
}
