// The entries into an attempt's states, with the tasks that each starts.
import { PROBE_INTERVAL_MS } from '../../retry-policy';
import { needsAvoidedAddress, type TunnelTarget } from '../../search/server-search';
import { createAwaitAnswerTask, getLastTarget, isAutomaticRetry, startHold } from '../attempt';
import { listExhaustedServerIds } from '../failed-logins';
import { getLoginInterface } from '../interface-policy';
import {
  enterState,
  type Context,
  type SearchTask,
  type Task,
  type Transition,
} from '../transition';
import type { AttemptData, ConnectedState, Login } from '../tunnel-state';

interface Backoff {
  delayMs: number;
  /** The link may be what failed, so the first server that answers a probe ends the backoff. */
  endsOnAnswer: boolean;
}

/** Takes the first step that the settings and the network allow. The last server goes first. */
export function beginAttempt({ session, attempt }: AttemptData, context: Context): Transition {
  const data = { session, attempt };
  if (context.settingsStatus !== 'loaded') {
    return enterState({ name: 'loadingSettings', ...data }, [{ type: 'readSettings' }]);
  }
  if (context.network.status !== 'online') {
    // By the time that a network appears the app may be in the background, with no dialog.
    return attempt.hasConsent
      ? enterState({ name: 'waitingForNetwork', ...data })
      : enterAwaitingConsent(data, null);
  }
  const target = attempt.purpose.type === 'switch' ? null : getLastTarget(session);
  return target
    ? enterLoggingIn(data, { target, evidence: 'lastTunnel' }, context)
    : enterSearching(data, context);
}

/** Continues after a probe has shown that the link works again. */
export function handleServerAnswer(
  { session, attempt }: AttemptData,
  isLastServer: boolean,
  context: Context,
): Transition {
  const data = { session, attempt: { ...attempt, hasServerAnswered: true } };
  const target = isLastServer ? getLastTarget(session) : null;
  return target
    ? enterLoggingIn(data, { target, evidence: 'search' }, context)
    : enterSearching(data, context);
}

export function enterSearching({ session, attempt }: AttemptData, context: Context): Transition {
  const tasks: Task[] = [createSearchTask({ session, attempt }, context)];
  // On a dead link a search waits for its timeouts, and would miss the link's return meanwhile.
  if (attempt.purpose.type === 'reconnect' && !attempt.hasServerAnswered) {
    tasks.push(createAwaitAnswerTask(session, context.elapsedMs + PROBE_INTERVAL_MS));
  }
  return enterState({ name: 'searching', session, attempt, candidateCount: null }, tasks);
}

export function enterAwaitingConsent(
  { session, attempt }: AttemptData,
  target: TunnelTarget | null,
): Transition {
  const state = { name: 'awaitingConsent', session, attempt, target, isDialogOpen: true } as const;
  return enterState(state, [{ type: 'requestConsent' }]);
}

export function enterLoggingIn(
  { session, attempt }: AttemptData,
  login: Login,
  context: Context,
): Transition {
  if (needsAvoidedAddress(login.target, context.avoidedAddresses)) {
    return enterSearching({ session, attempt }, context);
  }
  const hold = attempt.hold.status === 'available' ? startHold(context) : attempt.hold;
  const data = { session, attempt: { ...attempt, hold } };
  const interfaceConfig = getLoginInterface(data, login, context);
  const tunnelId = context.newTunnelId;
  const isSpeculative = login.evidence === 'lastTunnel' || attempt.failedLogins.length > 0;
  return enterState({ name: 'loggingIn', ...data, login, tunnelId, interfaceConfig }, [
    { type: 'logIn', tunnelId, target: login.target, isSpeculative },
  ]);
}

export function enterBackingOff(
  { session, attempt }: AttemptData,
  { delayMs, endsOnAnswer }: Backoff,
  { elapsedMs }: Context,
): Transition {
  return enterState(
    { name: 'backingOff', session, attempt, retryAtMs: elapsedMs + delayMs },
    endsOnAnswer ? [createAwaitAnswerTask(session, elapsedMs)] : [],
  );
}

export function enterConnected(
  fields: Pick<ConnectedState, 'session' | 'server' | 'tunnelId' | 'interfaceConfig'>,
): Transition {
  const ipLookup = { isPending: true, publicIp: null };
  return enterState(
    {
      name: 'connected',
      ...fields,
      ipLookup,
      stalledAtMs: null,
      resumedAtMs: null,
      pendingChange: null,
    },
    [{ type: 'lookUpPublicIp' }, { type: 'maintainSession', source: fields.server.source }],
  );
}

function createSearchTask(
  { session, attempt }: AttemptData,
  { avoidedAddresses }: Context,
): SearchTask {
  const { purpose, failedLogins, hasServerAnswered } = attempt;
  const rejectedServerIds =
    purpose.type === 'switch' && purpose.excludedServerId ? [purpose.excludedServerId] : [];
  return {
    type: 'search',
    location: session.location,
    excludedServerIds: [...rejectedServerIds, ...listExhaustedServerIds(failedLogins)],
    excludesAvoidedServers: rejectedServerIds.length > 0,
    avoidedAddresses,
    failedLoginCount: failedLogins.length,
    lastTarget: getLastTarget(session),
    prefersLastTarget: isAutomaticRetry({ session, attempt }) && !hasServerAnswered,
    isFirstSearch:
      purpose.type === 'firstConnect' && purpose.failureCount === 0 && failedLogins.length === 0,
  };
}
