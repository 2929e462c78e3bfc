// The entries into the two error states.
import type { FailureCode } from '../../connection-state';
import { getRecheckDelayMs } from '../../retry-policy';
import { createAwaitAnswerTask } from '../attempt';
import { enterState, type Context, type Task, type Transition } from '../transition';
import type { BlockedState, Outage, Session } from '../tunnel-state';

const NETWORK_INDEPENDENT_CODES: FailureCode[] = ['subscriptionExpired', 'engineFailure'];

/** Enters an error that no failed attempt led to. */
export function enterError(session: Session, errorCode: FailureCode, context: Context): Transition {
  return enterBlocked(session, createOutage(errorCode, false, context), context);
}

/** With the kill switch off nothing is blocked, so the session ends in `failed`. */
export function enterBlocked(session: Session, outage: Outage, context: Context): Transition {
  if (!context.settings.killSwitch) {
    return enterFailed(outage.errorCode, 1, context);
  }
  const isRecovering = canRecover(outage, context);
  const isPaid = session.location.selectedSource === 'premium';
  // The operator API, and a gateway with no probe port, answer no probe.
  const needsRecheck = isRecovering && (isPaid || !canProbeDetectEnd(outage));
  const recheckAtMs = needsRecheck
    ? context.elapsedMs + getRecheckDelayMs(outage.recheckCount)
    : null;

  const state = { name: 'blocked', session, outage, isRecovering, recheckAtMs } as const;
  return enterState(state, listRecoveryTasks(state, outage.startedAtMs, context));
}

export function enterFailed(
  errorCode: FailureCode,
  failureCount: number,
  { elapsedMs, settings }: Context,
): Transition {
  // A gateway drops a revoked subscription silently, and only a verify can name that cause.
  const needsVerify = errorCode === 'connectionLost' && settings.selectedSource === 'premium';
  return enterState(
    { name: 'failed', errorCode, failedAtMs: elapsedMs, failureCount },
    needsVerify ? [{ type: 'verifySubscription' }] : [],
  );
}

export function createOutage(
  errorCode: FailureCode,
  hasServerAnswered: boolean,
  { elapsedMs }: Context,
): Outage {
  return { errorCode, startedAtMs: elapsedMs, recheckCount: 0, hasServerAnswered };
}

export function addFailedRecheck(
  outage: Outage,
  errorCode: FailureCode,
  hasServerAnswered: boolean,
): Outage {
  return { ...outage, errorCode, recheckCount: outage.recheckCount + 1, hasServerAnswered };
}

export function isNetworkIndependent(errorCode: FailureCode): boolean {
  return NETWORK_INDEPENDENT_CODES.includes(errorCode);
}

export function canRecover({ errorCode }: Outage, { settings }: Context): boolean {
  return settings.autoReconnect && errorCode !== 'subscriptionExpired';
}

/** A probe cannot show that logins or the engine work again. */
function canProbeDetectEnd({ errorCode, hasServerAnswered }: Outage): boolean {
  return !hasServerAnswered && errorCode !== 'engineFailure';
}

/** The probes that find the end of an outage, or the verifies that find a renewal. */
export function listRecoveryTasks(
  { session, outage, isRecovering }: BlockedState,
  probeStartAtMs: number,
  { network }: Context,
): Task[] {
  if (isRecovering) {
    return canProbeDetectEnd(outage) ? [createAwaitAnswerTask(session, probeStartAtMs)] : [];
  }
  const needsVerify = session.location.selectedSource === 'premium' && network.status === 'online';
  return needsVerify ? [{ type: 'verifySubscription' }] : [];
}
