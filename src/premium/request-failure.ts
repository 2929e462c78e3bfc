import type { OperatorApi, OperatorFailureReason, OperatorResult } from '@/api/operator-api';
import type { EventLog } from '@/diagnostics/event-log';

const REQUEST_FAILURES = [
  'unreachable',
  'certificateInvalid',
  'rateLimited',
  'serverError',
] as const;

/** A failed request that says nothing about the subscription, by the cause that users are told. */
export type RequestFailure = (typeof REQUEST_FAILURES)[number];

export function getRequestFailure(reason: OperatorFailureReason): RequestFailure {
  switch (reason) {
    case 'networkError':
    case 'timeout':
    case 'cancelled':
    case 'unexpectedResponse':
      return 'unreachable';
    case 'certificateInvalid':
      return reason;
    case 'tooManyRequests':
      return 'rateLimited';
    default:
      return 'serverError';
  }
}

export function isRequestFailure(result: string): result is RequestFailure {
  return REQUEST_FAILURES.some((failure) => failure === result);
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
