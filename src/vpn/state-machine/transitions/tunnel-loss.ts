// How `connected` is left when its tunnel is lost.
import type { FailureReason } from '../../engine/vpn-engine';
import { RETRY_DELAYS_MS } from '../../retry-policy';
import { createAttempt, IMMEDIATE_RECONNECT, startHold } from '../attempt';
import { prependEffects, type Context, type Transition } from '../transition';
import type { ConnectedState, Session } from '../tunnel-state';
import { beginAttempt, enterBackingOff } from './attempt-steps';
import { enterError } from './errors';
import { createChangeAttempt, getChange, isLeavingServer } from './pending-change';

/** A server that ends two sessions within this time has failed. */
const REPEATED_CLOSE_WINDOW_MS = 5 * 60_000;
const DROPPED_SERVER_AVOIDANCE_MS = 5 * 60_000;
/** The data that a relay queued during an outage ends the stall, and its close follows. */
const CLOSE_AFTER_STALL_WINDOW_MS = 5_000;

export function reconnectImmediately(state: ConnectedState, context: Context): Transition {
  const attempt = createAttempt(IMMEDIATE_RECONNECT, startHold(context));
  return isLeavingServer(state)
    ? beginAttempt(createChangeAttempt(state, context), context)
    : beginAttempt({ session: getContinuedSession(state), attempt }, context);
}

export function recoverFromDrop(
  state: ConnectedState,
  reason: FailureReason,
  context: Context,
): Transition {
  const { serverId } = state.server;
  if (reason !== 'connectionClosed') {
    return prependEffects(
      [{ type: 'avoidServer', serverId, durationMs: DROPPED_SERVER_AVOIDANCE_MS }],
      reconnectWithBackoff(state, context),
    );
  }
  // A relay also ends a session that the link has kept silent, which says nothing against it.
  const sinceResumeMs = context.elapsedMs - (state.resumedAtMs ?? -Infinity);
  if (state.stalledAtMs !== null || sinceResumeMs < CLOSE_AFTER_STALL_WINDOW_MS) {
    return logInAgain(state, context);
  }

  const { serverClose } = state.session;
  const isRepeated =
    serverClose?.serverId === serverId &&
    context.elapsedMs - serverClose.closedAtMs < REPEATED_CLOSE_WINDOW_MS;
  const session = { ...state.session, serverClose: { serverId, closedAtMs: context.elapsedMs } };
  return isRepeated ? failOver(state, context) : logInAgain({ ...state, session }, context);
}

export function failOver(state: ConnectedState, context: Context): Transition {
  const { source, serverId } = state.server;
  return prependEffects(
    [{ type: 'markServerFailed', source, serverId }],
    reconnectWithBackoff(state, context),
  );
}

export function reconnectWithBackoff(state: ConnectedState, context: Context): Transition {
  const session = getContinuedSession(state);
  if (isLeavingServer(state)) {
    return beginAttempt(createChangeAttempt(state, context), context);
  }
  if (!context.settings.autoReconnect) {
    return enterError(session, 'connectionLost', context);
  }
  if (context.network.status !== 'online') {
    return beginAttempt({ session, attempt: createAttempt(IMMEDIATE_RECONNECT) }, context);
  }
  // The silence counts toward the first backoff.
  const silenceMs = context.elapsedMs - (state.stalledAtMs ?? context.elapsedMs);
  const delayMs = Math.max(0, RETRY_DELAYS_MS[0] - silenceMs);
  const attempt = createAttempt({ type: 'reconnect', retryCount: 1 });
  return enterBackingOff({ session, attempt }, { delayMs, endsOnAnswer: false }, context);
}

/** Moves to a volunteer's relay only if the user had already chosen one. */
export function stopPaidTunnel(state: ConnectedState, context: Context): Transition {
  const data = createChangeAttempt(
    { ...state, session: { ...state.session, lastTarget: null } },
    context,
  );
  return data.session.location.selectedSource === 'free'
    ? beginAttempt(data, context)
    : enterError(data.session, 'subscriptionExpired', context);
}

/** Open connections can survive a new login to the same server, and never one to another. */
export function logInAgain(state: ConnectedState, context: Context): Transition {
  return context.settings.autoReconnect
    ? reconnectImmediately(state, context)
    : reconnectWithBackoff(state, context);
}

function getContinuedSession(state: ConnectedState): Session {
  return { ...state.session, location: getChange(state).location };
}
