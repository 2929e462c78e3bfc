import { z } from 'zod/v3';

const DAY_MS = 24 * 60 * 60_000;
const EXPIRY_WARNING_DAY_COUNT = 3;

export const subscriptionSchema = z.object({
  deviceId: z.string().uuid(),
  /** `expired` whenever the subscription does not cover this phone. */
  status: z.enum(['none', 'active', 'expired', 'pending']),
  /**
   * Why `status` is `expired`, unless the paid time has run out. `refused`: the operator does not
   * know the purchase token. `replaced`: other phones hold every slot.
   */
  refusal: z.enum(['revoked', 'refused', 'replaced']).nullable(),
  expiresAt: z.string().datetime().nullable(),
  /** The phone's time at the operator's last response. */
  verifiedAt: z.string().datetime().nullable(),
  devices: z.object({ count: z.number(), limit: z.number() }).nullable(),
  renewalReference: z.string().nullable(),
  entitlementToken: z.string().nullable(),
  /** The token that the other fields describe. Users know it as their activation code. */
  purchaseToken: z.string().nullable(),
  /** The `expiresAt` for which the user has dismissed the warning. */
  dismissedExpiresAt: z.string().datetime().nullable(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type SubscriptionStatus = Subscription['status'];
export type Refusal = NonNullable<Subscription['refusal']>;
export type SubscriptionPhase = SubscriptionStatus | Refusal;

/** The fields that only a verify response fills. */
export const UNVERIFIED_FIELDS = {
  refusal: null,
  expiresAt: null,
  verifiedAt: null,
  devices: null,
  renewalReference: null,
  entitlementToken: null,
} satisfies Partial<Subscription>;

export function getSubscriptionPhase({
  status,
  refusal,
}: Pick<Subscription, 'status' | 'refusal'>): SubscriptionPhase {
  return refusal ?? status;
}

/** The time since the last verify response. A date change in either direction adds to it. */
export function getVerificationAgeMs({ verifiedAt }: Subscription, nowMs: number): number {
  return verifiedAt === null ? Infinity : Math.abs(nowMs - Date.parse(verifiedAt));
}

export type RemainingTime =
  /** `dayCount` is rounded, and zero in the last 24 hours. */
  | { type: 'known'; expiresAt: string; dayCount: number; isExpiring: boolean }
  /** `expiresAt` has passed, and the operator has not responded since. */
  | { type: 'unverified'; expiresAt: string }
  /** The operator calls it active past `expiresAt`, so the phone's date is wrong. */
  | { type: 'unknown' };

/** For a subscription with status `active`. */
export function getRemainingTime(
  { expiresAt, verifiedAt }: Subscription,
  nowMs: number,
): RemainingTime {
  if (expiresAt === null) {
    return { type: 'unknown' };
  }
  const days = (Date.parse(expiresAt) - nowMs) / DAY_MS;
  if (days <= 0) {
    const isConfirmed = verifiedAt !== null && Date.parse(verifiedAt) >= Date.parse(expiresAt);
    return isConfirmed ? { type: 'unknown' } : { type: 'unverified', expiresAt };
  }
  const dayCount = days < 1 ? 0 : Math.round(days);
  return { type: 'known', expiresAt, dayCount, isExpiring: days <= EXPIRY_WARNING_DAY_COUNT };
}
