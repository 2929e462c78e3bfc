import type { OperatorFailureReason } from '@/api/operator-api';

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
