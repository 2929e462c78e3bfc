import { keepState, type Context, type Transition } from '../transition';
import {
  applyPendingChange,
  changeServer,
  finishChangeSearch,
  scheduleChange,
  scheduleRestartIfOutdated,
} from '../transitions/pending-change';
import { endSession, stopAutoConnectedSession } from '../transitions/session-lifecycle';
import {
  failOver,
  logInAgain,
  reconnectImmediately,
  reconnectWithBackoff,
  recoverFromDrop,
  stopPaidTunnel,
} from '../transitions/tunnel-loss';
import type { Report, TimerName, TunnelEvent } from '../tunnel-event';
import type { ConnectedState } from '../tunnel-state';

export function handleConnected(
  state: ConnectedState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'reported':
      return handleReport(state, event.report, context);
    case 'timerElapsed':
      return handleTimer(state, event.timer, context);
    case 'locationSelected':
      return scheduleChange(state, event.location, context);
    case 'contextChanged':
      return scheduleRestartIfOutdated(state, context);
    case 'changeServer':
      return changeServer(state, context);
    case 'networkChanged':
      // A tunnel can outlast a short loss of signal. If it does not, it stalls.
      return event.isSameNetwork
        ? updateStall(state, state.stalledAtMs, context)
        : reconnectImmediately(state, context);
    case 'subscriptionEnded':
      return state.server.source === 'premium' ? stopPaidTunnel(state, context) : keepState(state);
    case 'disconnect':
    case 'snooze':
    case 'revoked':
    case 'engineFailed':
      return endSession(state, event, context);
    case 'dismissError':
      return keepState({ ...state, session: { ...state.session, failedSwitch: null } });
    case 'connect':
    case 'restore':
    case 'wokeUp':
    case 'subscriptionRenewed':
      return keepState(state);
  }
}

function handleReport(state: ConnectedState, report: Report, context: Context): Transition {
  if ('tunnelId' in report && report.tunnelId !== state.tunnelId) {
    return keepState(state);
  }
  switch (report.type) {
    case 'publicIpResolved':
      return keepState({ ...state, ipLookup: { isPending: false, publicIp: report.publicIp } });
    case 'tunnelStalled':
      return updateStall(state, context.elapsedMs - report.silenceMs, context);
    case 'tunnelResumed':
      return updateStall({ ...state, resumedAtMs: context.elapsedMs }, null, context);
    case 'serverFoundDead':
      return failOver(state, context);
    case 'sessionExpired':
      return logInAgain(state, context);
    case 'tunnelDropped':
      return recoverFromDrop(state, report.reason, context);
    case 'searchFinished':
      return finishChangeSearch(state, report.result, context);
    default:
      return keepState(state);
  }
}

function handleTimer(state: ConnectedState, timer: TimerName, context: Context): Transition {
  switch (timer) {
    case 'debounce':
      return applyPendingChange(state, context);
    case 'silence':
      return reconnectWithBackoff(state, context);
    case 'autoStop':
      return stopAutoConnectedSession();
    default:
      return keepState(state);
  }
}

/** A stalled tunnel is kept, while probes try to tell a dead server from a dead link. */
function updateStall(
  state: ConnectedState,
  stalledAtMs: number | null,
  { network }: Context,
): Transition {
  const target = state.session.lastTarget;
  const canDiagnose = stalledAtMs !== null && target !== null && network.status === 'online';
  return keepState({ ...state, stalledAtMs }, [
    canDiagnose
      ? { type: 'diagnoseStall', target, stalledAtMs }
      : { type: 'cancelTask', taskType: 'diagnoseStall' },
  ]);
}
