import type { OperatorApi, OperatorFailureReason, OperatorResult } from '@/api/operator-api';
import type { EventLog } from '@/diagnostics/event-log';

/** A failed request that says nothing about the subscription, by the cause that users are told. */
export type RequestFailure = 'unreachable' | 'rateLimited' | 'serverError';

export function getRequestFailure(reason: OperatorFailureReason): RequestFailure {
  switch (reason) {
    case 'networkError':
    case 'timeout':
    case 'cancelled':
    case 'unexpectedResponse':
      return 'unreachable';
    case 'tooManyRequests':
      return 'rateLimited';
    default:
      return 'serverError';
  }
}

export function isRequestFailure(result: string | null): result is RequestFailure {
  return result === 'unreachable' || result === 'rateLimited' || result === 'serverError';
}

/** Entitlement tokens are short-lived, and a cancelled request has not failed. */
const ROUTINE_REASONS: OperatorFailureReason[] = ['invalidEntitlementToken', 'cancelled'];

export function createLoggedOperatorApi(api: OperatorApi, eventLog: EventLog): OperatorApi {
  function logFailure<T>(result: OperatorResult<T>): OperatorResult<T> {
    if (!result.ok && !ROUTINE_REASONS.includes(result.reason)) {
      eventLog.recordEvent({ type: 'failure', operation: 'operatorRequest', cause: result.reason });
    }
    return result;
  }

  return {
    verifySubscription: (request) => api.verifySubscription(request).then(logFailure),
    releaseDevice: (request) => api.releaseDevice(request).then(logFailure),
    listServers: (options) => api.listServers(options).then(logFailure),
    provisionPeer: (request, options) => api.provisionPeer(request, options).then(logFailure),
  };
}
