import type { PeerResponse, PremiumServer } from '@/api/operator-schemas';

import type { RequestFailure } from './request-failure';

/**
 * `notSubscribed`: the subscription does not cover this phone, and its store says why.
 * `serverUnavailable`: the operator responded, but the requested gateway is down or unknown.
 */
export type PremiumFailureReason = 'notSubscribed' | 'serverUnavailable' | RequestFailure;

export class PremiumError extends Error {
  constructor(
    readonly reason: PremiumFailureReason,
    options?: ErrorOptions,
  ) {
    super(`Premium request failed with reason ${reason}`, options);
  }
}

export interface PeerOptions {
  /** Gateways drop the previous key immediately, and with it a running tunnel. */
  replacesKey: boolean;
  /** The device gets a new address if it has this one. That too ends a running tunnel. */
  replacedAddress?: string;
}

/** What the connection controller needs from the subscription. */
export interface PremiumAccess {
  /** The gateways that are up. Rejects with `PremiumError`, as `provisionPeer` does. */
  listServers(signal?: AbortSignal): Promise<PremiumServer[]>;
  provisionPeer(serverId: string, options?: PeerOptions): Promise<PeerResponse>;
  /** The key of the last `provisionPeer`, which every gateway accepts. Null unless the status is `active`. */
  getPrivateKey(): Promise<string | null>;
  /** Calls `listener` when the status becomes `active` or leaves it. */
  subscribeToAccess(listener: (isActive: boolean) => void): void;
  /** Verifies once, and again with backoff while a payment can make the subscription active. */
  verifyUntilActive(signal: AbortSignal): Promise<void>;
  /** Keeps this phone from being the least recently used one, which a new phone replaces. */
  verifyHourly(signal: AbortSignal): Promise<void>;
}

/** For a build without Premium, which can still find a paid session of an earlier build. */
export const NO_PREMIUM_ACCESS: PremiumAccess = {
  listServers: () => Promise.reject(new PremiumError('notSubscribed')),
  provisionPeer: () => Promise.reject(new PremiumError('notSubscribed')),
  getPrivateKey: async () => null,
  subscribeToAccess: () => {},
  verifyUntilActive: async () => {},
  verifyHourly: async () => {},
};
