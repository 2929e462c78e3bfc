import { getRemainingTime, UNVERIFIED_FIELDS, type Subscription } from '@/premium/subscription';

import { HOUR_MS } from '../support/test-runtime';

const EXPIRES_AT = '2027-02-01T00:00:00.000Z';
const EXPIRY_TIME_MS = Date.parse(EXPIRES_AT);
const SUBSCRIPTION: Subscription = {
  ...UNVERIFIED_FIELDS,
  deviceId: '5d1f0c0e-8a54-4c0b-9d53-3f6f2a7b9e11',
  status: 'active',
  expiresAt: EXPIRES_AT,
  verifiedAt: '2027-01-01T00:00:00.000Z',
  purchaseToken: 'TERNTESTACTIVE',
  dismissedExpiresAt: null,
};

test.each([
  { hourCount: 719, dayCount: 30, isExpiring: false },
  { hourCount: 73, dayCount: 3, isExpiring: false },
  { hourCount: 72, dayCount: 3, isExpiring: true },
  { hourCount: 24, dayCount: 1, isExpiring: true },
  { hourCount: 23, dayCount: 0, isExpiring: true },
])(
  '$hourCount hours count as $dayCount days, with isExpiring $isExpiring',
  ({ hourCount, ...expected }) => {
    const nowMs = EXPIRY_TIME_MS - hourCount * HOUR_MS;

    expect(getRemainingTime(SUBSCRIPTION, nowMs)).toMatchObject(expected);
  },
);

test('is unverified past expiresAt until the operator responds', () => {
  expect(getRemainingTime(SUBSCRIPTION, EXPIRY_TIME_MS).type).toBe('unverified');
});

test("is unknown when the operator calls it active past expiresAt on the phone's clock", () => {
  const verifiedAt = '2028-01-01T00:00:00.000Z';

  const remainingTime = getRemainingTime({ ...SUBSCRIPTION, verifiedAt }, Date.parse(verifiedAt));

  expect(remainingTime.type).toBe('unknown');
});
