// What follows when an attempt finds no working server.
import type { FailureCode } from '../../connection-state';
import { RETRY_DELAYS_MS } from '../../retry-policy';
import type { SearchFailureCause } from '../../search/server-search';
import { resetAttempt } from '../attempt';
import { getFailureCode } from '../failure-code';
import { prependEffects, type Context, type Transition } from '../transition';
import type { AttemptData, SwitchPurpose } from '../tunnel-state';
import { beginAttempt, enterBackingOff } from './attempt-steps';
import { addFailedRecheck, createOutage, enterBlocked, enterFailed } from './errors';

export function failAttempt(
  data: AttemptData,
  cause: SearchFailureCause,
  context: Context,
): Transition {
  const { purpose, hasServerAnswered } = data.attempt;
  const errorCode = getFailureCode(data, cause, context.network);
  switch (purpose.type) {
    case 'firstConnect':
      return enterFailed(errorCode, purpose.failureCount + 1, context);
    case 'switch':
      return revertSwitch(data, purpose, errorCode, context);
    case 'restart':
      return retryWithBackoff(data, 0, errorCode, context);
    case 'reconnect':
      return retryWithBackoff(data, purpose.retryCount, errorCode, context);
    case 'recheck': {
      const outage = addFailedRecheck(purpose.outage, errorCode, hasServerAnswered);
      return enterBlocked(data.session, outage, context);
    }
  }
}

function retryWithBackoff(
  { session, attempt }: AttemptData,
  retryCount: number,
  errorCode: FailureCode,
  context: Context,
): Transition {
  const { hasServerAnswered } = attempt;
  const delayMs = RETRY_DELAYS_MS[retryCount];
  const canRetry = context.settings.autoReconnect && errorCode !== 'subscriptionExpired';
  if (!canRetry || delayMs === undefined) {
    return enterBlocked(session, createOutage(errorCode, hasServerAnswered, context), context);
  }
  const nextAttempt = resetAttempt(attempt, { type: 'reconnect', retryCount: retryCount + 1 });
  const backoff = { delayMs, endsOnAnswer: !hasServerAnswered };
  return enterBackingOff({ session, attempt: nextAttempt }, backoff, context);
}

function revertSwitch(
  data: AttemptData,
  { previousLocation, excludedServerId }: SwitchPurpose,
  errorCode: FailureCode,
  context: Context,
): Transition {
  const failedSwitch = {
    errorCode: excludedServerId === null ? errorCode : 'noOtherServer',
    requestedCountry: data.session.location.selectedCountry,
  } as const;
  const session = { ...data.session, location: previousLocation, failedSwitch };
  return prependEffects(
    [{ type: 'saveSettings', changes: previousLocation }],
    beginAttempt({ session, attempt: resetAttempt(data.attempt, { type: 'restart' }) }, context),
  );
}
