import type { PeerResponse, PremiumServer } from '@/api/operator-schemas';
import { FASTEST } from '@/settings/settings-store';

import { isAddressAmong } from '../engine/interface-address';
import type { RelayEndpoint } from '../engine/vpn-engine';

export interface ServerSummary {
  source: 'free' | 'premium';
  serverId: string;
  countryCode: string;
  /** Null for a gateway that did not answer its probe. */
  latencyMs: number | null;
}

/** A server, with what a tunnel to it needs. It is stored, so it holds no secret. */
export type TunnelTarget = ServerSummary &
  (
    | { source: 'free'; relay: RelayEndpoint }
    | { source: 'premium'; gateway: PremiumServer; wireGuard: PeerResponse }
  );

export type SearchFailureCause =
  | 'serverListUnavailable'
  | 'noServersInCountry'
  /** The network blocks VPNs or, with a paid selection, UDP. */
  | 'noServersReachable'
  | 'certificateInvalid'
  | 'operatorUnreachable'
  /** The subscription does not cover this phone. Its status has the reason. */
  | 'subscriptionExpired';

export type SearchResult =
  { ok: true; target: TunnelTarget } | { ok: false; cause: SearchFailureCause };

export interface SearchRequest {
  selectedCountry: string;
  /** Never returned. */
  excludedServerIds: string[];
  /** Tried last, like the servers that are marked failed. */
  avoidedServerIds: string[];
  /** No returned target needs one of these as the interface's address. */
  avoidedAddresses: string[];
  failedLoginCount: number;
  /** The session's last server, if it is in `selectedCountry`. */
  lastTarget: TunnelTarget | null;
  /** True while the link, and not the last server, may be what failed. */
  prefersLastTarget: boolean;
  /** False in a reconnect or retry and after a failed login, when any server beats waiting for a list. */
  isFirstSearch: boolean;
  signal: AbortSignal;
  /** Called when a batch of candidates is about to be tested. */
  onBatchStart(candidateCount: number): void;
}

/** The free relays or the paid gateways. Methods reject only when the engine does. */
export interface ServerSearch {
  /**
   * Returns the best server that answers. It is called again after each failed login, so it reuses
   * probes that are in flight or have just passed.
   */
  findTarget(request: SearchRequest): Promise<SearchResult>;
  /** Always a new probe. Like `probeReference`, it marks no server failed. */
  probeTarget(target: TunnelTarget): Promise<boolean>;
  /** A new probe of another server of `selectedCountry`, in rotation. False when there is none. */
  probeReference(selectedCountry: string, excludedServerId: string | null): Promise<boolean>;
  /** Called with each probe while no server answers. It limits the rate of its own requests. */
  refreshStaleServers(): void;
  /** Does the periodic work of a connected session, until `signal` is aborted. */
  maintainSession(signal: AbortSignal): Promise<void>;
  /** Call only with evidence: another server answered while this one did not. */
  markFailed(serverId: string): void;
}

export function getNoServerCause(selectedCountry: string): SearchFailureCause {
  return selectedCountry === FASTEST ? 'noServersReachable' : 'noServersInCountry';
}

export function needsAvoidedAddress(target: TunnelTarget, avoidedAddresses: string[]): boolean {
  return target.source === 'premium' && isAddressAmong(target.wireGuard.address, avoidedAddresses);
}
