import type { WireGuardConfig } from '@/premium/premium-access';
import { FASTEST } from '@/settings/settings-store';

import { ConnectionError } from '../connection-error';
import type { FailureReason, RelayEndpoint, TunnelResult } from '../engine/vpn-engine';
import type { Operation } from '../operation';

/** A server, with everything that is needed to start a tunnel to it. */
export type TunnelTarget = { serverId: string; countryCode: string; latencyMs: number | null } & (
  { source: 'free'; relay: RelayEndpoint } | { source: 'premium'; wireGuard: WireGuardConfig }
);

export function getWireGuardAddress(target: TunnelTarget): string | null {
  return target.source === 'premium' ? target.wireGuard.address : null;
}

export interface SearchRequest {
  operation: Operation;
  selectedCountry: string;
  maxListAgeMs: number;
  /** Called when the list is loaded and a batch of candidates is about to be tested. */
  onBatchStart(candidateCount: number): void;
  /** Called for one target at a time, because relays refuse parallel logins. */
  startTunnel(target: TunnelTarget): Promise<TunnelResult>;
}

/** Finds a working server among the free relays or among the paid gateways. */
export interface ServerSearch {
  /** Tries targets, best first, until a tunnel starts. Otherwise rejects with `ConnectionError`. */
  connectToBest(request: SearchRequest): Promise<void>;
  /** Makes later searches avoid `serverId`. */
  recordFailure(serverId: string): void;
}

export function createNoServerError(
  selectedCountry: string,
  failureReasons: FailureReason[] = [],
): ConnectionError {
  const answeredReasons = failureReasons.filter(
    (reason) => reason !== 'unreachable' && reason !== 'timeout',
  );
  const isEveryAnswerUnverified =
    answeredReasons.length > 0 &&
    answeredReasons.every((reason) => reason === 'certificateInvalid');
  if (isEveryAnswerUnverified) {
    return new ConnectionError('certificateInvalid');
  }
  return new ConnectionError(
    selectedCountry === FASTEST ? 'noServersReachable' : 'noServersInCountry',
  );
}
