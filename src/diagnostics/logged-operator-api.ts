import type { OperatorApi, OperatorFailureReason, OperatorResult } from '@/api/operator-api';

import type { EventLog } from './event-log';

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
