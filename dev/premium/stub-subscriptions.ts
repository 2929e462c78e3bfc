import { normalizePurchaseToken } from '@/api/operator-schemas';

import { TEST_PURCHASE_TOKENS } from '../operator/test-purchase-tokens';

export const DEVICE_LIMIT = 5;

export interface StubSubscription {
  /** The status with which it was issued. */
  name: 'active' | 'expired' | 'pending';
  id: string;
  purchaseToken: string;
  /** The most recently used device comes first. */
  deviceIds: string[];
}

export function createStubSubscriptions(): StubSubscription[] {
  return (['active', 'expired', 'pending'] as const).map((name, index) => ({
    name,
    id: `0b0f6c1e-7c0a-4f55-9a55-0d6f3f6f2a1${index}`,
    purchaseToken: normalizePurchaseToken(TEST_PURCHASE_TOKENS[name]),
    deviceIds: [],
  }));
}

/** At the device limit, a new `deviceId` replaces the least recently used one. */
export function recordDeviceUse(subscription: StubSubscription, deviceId: string): void {
  subscription.deviceIds = [...new Set([deviceId, ...subscription.deviceIds])].slice(
    0,
    DEVICE_LIMIT,
  );
}
