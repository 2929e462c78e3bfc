import type { TunnelTarget } from '../../search/server-search';
import { keepState, type Context, type Transition } from '../transition';
import {
  applySettings,
  handleAttemptTimer,
  redirectAttempt,
  retryOnCommand,
} from '../transitions/attempt-changes';
import { failAttempt } from '../transitions/attempt-failure';
import {
  enterAwaitingConsent,
  enterLoggingIn,
  handleServerAnswer,
} from '../transitions/attempt-steps';
import { endSession } from '../transitions/session-lifecycle';
import type { Report, TunnelEvent } from '../tunnel-event';
import type { SearchingState } from '../tunnel-state';

export function handleSearching(
  state: SearchingState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'reported':
      return handleReport(state, event.report, context);
    case 'connect':
      return retryOnCommand(state, context);
    case 'contextChanged':
      return applySettings(state, context);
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
    case 'changeServer':
    case 'dismissError':
    case 'wokeUp':
    case 'subscriptionRenewed':
      return keepState(state);
  }
}

function handleReport(state: SearchingState, report: Report, context: Context): Transition {
  switch (report.type) {
    case 'batchStarted':
      return keepState({ ...state, candidateCount: report.candidateCount });
    case 'searchFinished':
      return report.result.ok
        ? acceptTarget(state, report.result.target, context)
        : failAttempt(state, report.result.cause, context);
    case 'serverAnswered':
      return handleServerAnswer(state, report.isLastServer, context);
    default:
      return keepState(state);
  }
}

function acceptTarget(
  { session, attempt }: SearchingState,
  target: TunnelTarget,
  context: Context,
): Transition {
  const hasServerAnswered = attempt.hasServerAnswered || target.latencyMs !== null;
  const data = { session, attempt: { ...attempt, hasServerAnswered } };
  return attempt.hasConsent
    ? enterLoggingIn(data, { target, evidence: 'search' }, context)
    : enterAwaitingConsent(data, target);
}
