import { isSameInterface } from '../../engine/interface-config';
import { getNoServerCause } from '../../search/server-search';
import { createFailedLogin } from '../failed-logins';
import { getLoginInterface } from '../interface-policy';
import {
  keepState,
  prependEffects,
  type Context,
  type ImmediateEffect,
  type Transition,
} from '../transition';
import {
  applySettings,
  handleAttemptTimer,
  redirectAttempt,
  retryOnCommand,
} from '../transitions/attempt-changes';
import { failAttempt } from '../transitions/attempt-failure';
import { enterConnected, enterLoggingIn, enterSearching } from '../transitions/attempt-steps';
import { endSession } from '../transitions/session-lifecycle';
import type { Report, TunnelEvent } from '../tunnel-event';
import type { FailedLogin, LoggingInState } from '../tunnel-state';

/** Bounds an attempt on a network that lets TLS through and breaks every tunnel. */
const MAX_LOGIN_COUNT = 8;
/** Makes the next attempt start with other servers than the ones that have just failed. */
const FAILED_LOGIN_AVOIDANCE_MS = 2 * 60_000;

export function handleLoggingIn(
  state: LoggingInState,
  event: TunnelEvent,
  context: Context,
): Transition {
  switch (event.type) {
    case 'reported':
      return handleReport(state, event.report, context);
    case 'connect':
      return retryOnCommand(state, context);
    case 'contextChanged':
      return restartOnNewInterface(applySettings(state, context), context);
    case 'timerElapsed':
      return restartOnNewInterface(handleAttemptTimer(state, event.timer, context), context);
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

/** Restarts the login that `transition` continues, if its interface is no longer the right one. */
function restartOnNewInterface(transition: Transition, context: Context): Transition {
  const { state } = transition;
  const isOutdated =
    state.name === 'loggingIn' &&
    !isSameInterface(state.interfaceConfig, getLoginInterface(state, state.login, context));
  return isOutdated ? enterLoggingIn(state, state.login, context) : transition;
}

function handleReport(state: LoggingInState, report: Report, context: Context): Transition {
  switch (report.type) {
    case 'loginFinished': {
      const { result, hasProbePassed } = report;
      return result.ok
        ? completeLogin(state, context)
        : tryNextServer(state, createFailedLogin(state, result.reason, hasProbePassed), context);
    }
    // The drop event can overtake the login's result.
    case 'tunnelDropped':
      return report.tunnelId === state.tunnelId
        ? tryNextServer(state, createFailedLogin(state, report.reason, false), context)
        : keepState(state);
    default:
      return keepState(state);
  }
}

function completeLogin(state: LoggingInState, context: Context): Transition {
  const { tunnelId, interfaceConfig } = state;
  const { target } = state.login;
  if (interfaceConfig.scope === 'ownApp') {
    return enterLoggingIn(state, { target, evidence: 'trialLogin' }, context);
  }

  const since = state.session.since ?? new Date(context.nowMs).toISOString();
  const session = { ...state.session, since, lastTarget: target };
  return prependEffects(
    [
      ...listFailureMarks(state),
      { type: 'saveSettings', changes: { volunteerNoticeDismissed: true } },
    ],
    enterConnected({ session, server: target, tunnelId, interfaceConfig }),
  );
}

/** Only a successful login shows that earlier failures were the servers' and not the network's. */
function listFailureMarks({ attempt: { failedLogins }, login }: LoggingInState): ImmediateEffect[] {
  const hadOutage = failedLogins.some(({ cause }) => cause === 'link');
  return failedLogins
    .filter(({ cause }) => cause === 'server' && !hadOutage)
    .map(({ serverId }) => ({ type: 'markServerFailed', source: login.target.source, serverId }));
}

function tryNextServer(
  state: LoggingInState,
  failedLogin: FailedLogin,
  context: Context,
): Transition {
  const { session, attempt, login } = state;
  // That login's timeouts came from an earlier link, so the search may choose the server again.
  if (login.evidence === 'lastTunnel') {
    return enterSearching(state, context);
  }

  const { serverId } = failedLogin;
  const failedLogins = [...attempt.failedLogins, failedLogin];
  const data = { session, attempt: { ...attempt, failedLogins } };
  return prependEffects(
    [{ type: 'avoidServer', serverId, durationMs: FAILED_LOGIN_AVOIDANCE_MS }],
    failedLogins.length < MAX_LOGIN_COUNT
      ? enterSearching(data, context)
      : failAttempt(data, getNoServerCause(session.location.selectedCountry), context),
  );
}
