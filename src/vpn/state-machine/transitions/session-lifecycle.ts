// The transitions that start and end a session.
import type { StopReason } from '../../connection-state';
import { createAttempt, createSession, FIRST_CONNECT, IMMEDIATE_RECONNECT } from '../attempt';
import { getWifiId, matchesAutoConnect } from '../auto-connect';
import { enterState, type Context, type Transition } from '../transition';
import type { SessionEndEvent } from '../tunnel-event';
import type { Attempt, CheckingConsentState, IdleState, Purpose, Session } from '../tunnel-state';
import { addFailedRecheck, enterBlocked, enterError, enterFailed } from './errors';

export const INITIAL_IDLE_STATE: IdleState = {
  name: 'idle',
  stopReason: null,
  dismissedWifiId: null,
};

/** Enters `state`, unless auto-connect has to start a session. */
export function enterIdle(state: IdleState, context: Context): Transition {
  const isDismissed = state.dismissedWifiId === getWifiId(context);
  if (matchesAutoConnect(context) && !isDismissed) {
    return startAutoConnect(0, context);
  }
  const dismissedWifiId = isDismissed ? state.dismissedWifiId : null;
  // Unread settings hold the default, in which auto-connect is off.
  const needsSettings =
    context.settingsStatus === 'failed' && context.initialPlan.isWatchingNetworks;
  return enterState({ ...state, dismissedWifiId }, needsSettings ? [{ type: 'readSettings' }] : []);
}

export function enterCheckingConsent(fields: Omit<CheckingConsentState, 'name'>): Transition {
  const { isUnattended } = fields;
  return enterState({ name: 'checkingConsent', ...fields }, [
    { type: 'checkConsent', isUnattended },
  ]);
}

export function startOnTap(context: Context): Transition {
  const next = { session: createSession(false, context), attempt: createAttempt(FIRST_CONNECT) };
  return enterCheckingConsent({ next, isUnattended: false });
}

export function startAutoConnect(failureCount: number, context: Context): Transition {
  const session = createSession(true, context);
  const attempt = createAttempt({ type: 'firstConnect', failureCount });
  return enterCheckingConsent({ next: { session, attempt }, isUnattended: true });
}

/** For always-on and the end of a snooze. Unlike a first connect, it stays blocked. */
export function resumeSession(isAutoConnected: boolean, context: Context): Transition {
  const session = createSession(isAutoConnected, context);
  const attempt = createAttempt(IMMEDIATE_RECONNECT);
  return enterCheckingConsent({ next: { session, attempt }, isUnattended: true });
}

export function endSession(
  { session, attempt }: { session: Session; attempt?: Attempt },
  event: SessionEndEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'disconnect':
      return enterDisconnecting(createStoppedState(null, context));
    case 'snooze':
      return enterState({
        name: 'snoozed',
        snoozedAtMs: context.nowMs,
        resumeAtMs: context.nowMs + event.durationMs,
        isForSignIn: context.network.status === 'captivePortal',
        isAutoConnected: session.isAutoConnected,
      });
    case 'revoked':
      return stopAfterRevocation(context);
    case 'engineFailed':
      return event.isInterfaceOpen && attempt?.purpose.type !== 'firstConnect'
        ? blockAfterEngineFailure(session, attempt?.purpose, context)
        : enterFailed('engineFailure', 1, context);
  }
}

function blockAfterEngineFailure(
  session: Session,
  purpose: Purpose | undefined,
  context: Context,
): Transition {
  return purpose?.type === 'recheck'
    ? enterBlocked(session, addFailedRecheck(purpose.outage, 'engineFailure', false), context)
    : enterError(session, 'engineFailure', context);
}

/** Unlike Disconnect, it leaves auto-connect on for the current Wi-Fi, which can match later. */
export function stopAutoConnectedSession(): Transition {
  return enterDisconnecting(INITIAL_IDLE_STATE);
}

export function stopAfterRevocation(context: Context): Transition {
  return enterDisconnecting(createStoppedState('revoked', context));
}

/** Returns an idle state that auto-connect does not leave on the current Wi-Fi. */
export function createStoppedState(stopReason: StopReason | null, context: Context): IdleState {
  return { name: 'idle', stopReason, dismissedWifiId: getWifiId(context) };
}

function enterDisconnecting(next: IdleState): Transition {
  return enterState({ name: 'disconnecting', next }, [{ type: 'awaitEngine' }]);
}
