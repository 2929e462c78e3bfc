import type { PremiumServer } from '@/api/operator-schemas';

export interface WireGuardConfig {
  privateKey: string;
  publicKey: string;
  address: string;
  peerPublicKey: string;
  endpoint: string;
  allowedIps: string;
  dns: string;
}

/**
 * `notSubscribed`: no purchase token, or the operator refused it.
 * `unreachable`: a timeout, a network error or a server error. The stored status is unchanged.
 * `serverUnavailable`: the operator responded, but the requested gateway is down or unknown.
 */
export type PremiumFailureReason = 'notSubscribed' | 'unreachable' | 'serverUnavailable';

export class PremiumError extends Error {
  constructor(
    readonly reason: PremiumFailureReason,
    options?: ErrorOptions,
  ) {
    super(`Premium request failed with reason ${reason}`, options);
  }
}

/** What the connection controller needs from the subscription. Methods reject with `PremiumError`. */
export interface PremiumAccess {
  /** The gateways that are up, in the operator's order of preference. */
  listServers(signal?: AbortSignal): Promise<PremiumServer[]>;
  provisionPeer(serverId: string, signal?: AbortSignal): Promise<WireGuardConfig>;
  /** Calls `listener` when the status becomes `active` or leaves it. */
  subscribeToAccess(listener: (isActive: boolean) => void): void;
  /** Verifies once, and again with backoff while the subscription is not active. Never rejects. */
  verifyUntilActive(signal: AbortSignal): Promise<void>;
}
