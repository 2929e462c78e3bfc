import type { OperatorFailureReason, OperatorResult } from '@/api/operator-api';
import type { VerifyResponse } from '@/api/operator-schemas';

import { getRequestFailure, type RequestFailure } from './request-failure';
import {
  getSubscriptionPhase,
  UNVERIFIED_FIELDS,
  type Refusal,
  type Subscription,
  type SubscriptionPhase,
} from './subscription';

/** `none`: there is no purchase token. */
export type VerificationResult = SubscriptionPhase | RequestFailure;

type VerifiedFields = Pick<Subscription, 'status' | keyof typeof UNVERIFIED_FIELDS>;

export type Verification =
  { result: SubscriptionPhase; fields: VerifiedFields } | { result: RequestFailure; fields: null };

const REFUSALS: Partial<Record<OperatorFailureReason, Refusal>> = {
  purchaseTokenRefused: 'refused',
  subscriptionRevoked: 'revoked',
};

export function parseVerification(
  response: OperatorResult<VerifyResponse>,
  verifiedAt: string,
): Verification {
  if (!response.ok) {
    const refusal = REFUSALS[response.reason];
    if (!refusal) {
      return { result: getRequestFailure(response.reason), fields: null };
    }
    const fields: VerifiedFields = { ...UNVERIFIED_FIELDS, status: 'expired', refusal, verifiedAt };
    return { result: refusal, fields };
  }

  const { status, isDeviceReplaced, deviceCount, deviceLimit, ...otherFields } = response.body;
  const fields: VerifiedFields = {
    ...otherFields,
    status: isDeviceReplaced ? 'expired' : status,
    refusal: isDeviceReplaced ? 'replaced' : null,
    devices: { count: deviceCount, limit: deviceLimit },
    verifiedAt,
  };
  return { result: getSubscriptionPhase(fields), fields };
}
