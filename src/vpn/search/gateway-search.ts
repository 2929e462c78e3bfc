import type { PeerResponse, PremiumServer } from '@/api/operator-schemas';
import { PremiumError, type PremiumAccess } from '@/premium/premium-access';
import { matchesCountry } from '@/settings/location-selection';
import type { ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { AvoidedServers } from './avoided-servers';
import { GatewayKeyPolicy } from './gateway-key-policy';
import type { GatewayProbes } from './gateway-probes';
import { rankGateways, type RankedGateway } from './gateway-ranking';
import {
  getNoServerCause,
  needsAvoidedAddress,
  type SearchFailureCause,
  type SearchRequest,
  type SearchResult,
  type ServerSearch,
  type TunnelTarget,
} from './server-search';
import { isAddressAmong } from '../engine/interface-address';
import type { NetworkState, VpnEngine } from '../engine/vpn-engine';
import { PACKET_LOSS_ALLOWANCE_MS } from '../retry-policy';

const FAILURE_DURATION_MS = 30 * 60_000;
const LIST_RETRY_INTERVAL_MS = 10_000;
/** This many unanswered handshakes mean blocked UDP, and each further one would cost 6 s. */
const MAX_FAILED_LOGIN_COUNT = 3;
/** Addresses are assigned in sequence, and so are a router's, a DNS server's and the phone's. */
const MAX_PEER_REQUEST_COUNT = 4;
const API_FAILURE_CAUSES: SearchFailureCause[] = ['operatorUnreachable', 'certificateInvalid'];

type GatewayTarget = Extract<TunnelTarget, { source: 'premium' }>;

interface Dependencies {
  premium: PremiumAccess;
  gatewayProbes: GatewayProbes;
  engine: VpnEngine;
  network: ReadonlyStore<NetworkState>;
  clock: Clock;
}

export function createGatewaySearch(dependencies: Dependencies): ServerSearch {
  const { premium, gatewayProbes, engine, network, clock } = dependencies;
  const keyPolicy = new GatewayKeyPolicy(clock);
  let listedGateways: PremiumServer[] = [];
  let failedServers = new AvoidedServers(clock);
  let lastListRequestAtMs = -Infinity;
  let referenceProbeCount = 0;

  network.subscribe((current, previous) => {
    if (current.networkId !== previous.networkId) {
      failedServers = new AvoidedServers(clock);
    }
  });
  engine.subscribe(({ type }) => type === 'deviceWoke' && keyPolicy.observeClock());

  /** Takes no signal, because a late response can still report that the subscription has ended. */
  async function fetchGateways(): Promise<PremiumServer[]> {
    lastListRequestAtMs = clock.getElapsedMs();
    listedGateways = await premium.listServers();
    return listedGateways;
  }

  /** Each search requests the list, so only a session that a new runtime continues can lack one. */
  function fetchMissingGateways(): void {
    const isDue = clock.getElapsedMs() - lastListRequestAtMs >= LIST_RETRY_INTERVAL_MS;
    if (listedGateways.length === 0 && isDue) {
      void fetchGateways().catch(convertPremiumError);
    }
  }

  function listDemotedServerIds({ avoidedServerIds }: SearchRequest): string[] {
    return [...avoidedServerIds, ...failedServers.listServerIds()];
  }

  /** Returns `target` with a new measurement, or null when another gateway may be better. */
  async function confirmHeldTarget(
    target: GatewayTarget,
    request: SearchRequest,
  ): Promise<GatewayTarget | null> {
    const { serverId } = target;
    if (keyPolicy.needsNewKey() || listDemotedServerIds(request).includes(serverId)) {
      return null;
    }
    const timeoutMs = PACKET_LOSS_ALLOWANCE_MS + 2 * (target.latencyMs ?? 0);
    const latencyMs = await Promise.race([
      gatewayProbes.measureLatencyMs(target.gateway),
      sleep(clock, timeoutMs, request.signal).then(() => null),
    ]);
    const hasFallenSilent = latencyMs === null && target.latencyMs !== null;
    return hasFallenSilent ? null : { ...target, latencyMs };
  }

  /** Tells the operator only of an address that the operator has assigned. */
  async function provisionPeer(
    serverId: string,
    { avoidedAddresses, signal }: SearchRequest,
  ): Promise<PeerResponse> {
    let replacedAddress: string | undefined;
    for (let requestCount = 0; requestCount < MAX_PEER_REQUEST_COUNT; requestCount += 1) {
      const replacesKey = keyPolicy.needsNewKey();
      const peer = await premium.provisionPeer(serverId, { replacesKey, replacedAddress });
      if (replacesKey) {
        keyPolicy.recordNewKey();
      }
      if (signal.aborted || !isAddressAmong(peer.address, avoidedAddresses)) {
        return peer;
      }
      replacedAddress = peer.address;
    }
    throw new PremiumError('unreachable');
  }

  async function provisionTarget(
    { latencyMs, ...gateway }: RankedGateway,
    request: SearchRequest,
  ): Promise<GatewayTarget | null> {
    const { id, countryCode } = gateway;
    try {
      const wireGuard = await provisionPeer(id, request);
      return { source: 'premium', serverId: id, countryCode, latencyMs, gateway, wireGuard };
    } catch (error) {
      if (error instanceof PremiumError && error.reason === 'serverUnavailable') {
        return null;
      }
      throw error;
    }
  }

  async function listCandidates(request: SearchRequest): Promise<RankedGateway[]> {
    const { selectedCountry, excludedServerIds, signal } = request;
    const startedAtMs = clock.getElapsedMs();
    const gateways = (await fetchGateways()).filter(
      (gateway) =>
        matchesCountry(selectedCountry, gateway) && !excludedServerIds.includes(gateway.id),
    );
    if (signal.aborted || request.failedLoginCount >= MAX_FAILED_LOGIN_COUNT) {
      return [];
    }
    // The API responds, so a failed login was not the link's fault. A new connection holds no
    // configuration that a new key could cost it.
    if (request.lastTarget === null || request.failedLoginCount > 0) {
      keyPolicy.markKeySuspect();
    }

    request.onBatchStart(gateways.length);
    // The list took at least one round trip on this link, and a probe takes exactly one.
    const timeoutMs = PACKET_LOSS_ALLOWANCE_MS + clock.getElapsedMs() - startedAtMs;
    const demotedServerIds = listDemotedServerIds(request);
    return rankGateways({ gateways, demotedServerIds, timeoutMs, signal }, dependencies);
  }

  async function searchListedGateways(request: SearchRequest): Promise<SearchResult> {
    for (const gateway of await listCandidates(request)) {
      const target = !request.signal.aborted && (await provisionTarget(gateway, request));
      if (target) {
        return { ok: true, target };
      }
    }
    return { ok: false, cause: getNoServerCause(request.selectedCountry) };
  }

  return {
    async findTarget(request) {
      const heldTarget = getHeldTarget(request);
      const confirmedTarget = heldTarget && (await confirmHeldTarget(heldTarget, request));
      if (confirmedTarget) {
        // A gateway drops an ended subscription silently. The login need not wait to learn that.
        void fetchGateways().catch(convertPremiumError);
        return { ok: true, target: confirmedTarget };
      }

      const result = await searchListedGateways(request).catch(convertPremiumError);
      return heldTarget && !result.ok && API_FAILURE_CAUSES.includes(result.cause)
        ? { ok: true, target: { ...heldTarget, latencyMs: null } }
        : result;
    },

    async probeTarget(target) {
      // An answer leads to a login with the current key.
      const hasAnswered =
        target.source === 'premium' &&
        (await gatewayProbes.measureLatencyMs(target.gateway)) !== null;
      return hasAnswered && !keyPolicy.needsNewKey();
    },

    async probeReference(selectedCountry, excludedServerId) {
      // With a key that must be replaced, the last gateway too is reached only through a search.
      const skippedServerId = keyPolicy.needsNewKey() ? null : excludedServerId;
      const references = listedGateways.filter(
        (gateway) => matchesCountry(selectedCountry, gateway) && gateway.id !== skippedServerId,
      );
      const reference = references[referenceProbeCount++ % references.length];
      return reference !== undefined && (await gatewayProbes.measureLatencyMs(reference)) !== null;
    },

    refreshStaleServers: fetchMissingGateways,

    maintainSession(signal) {
      keyPolicy.recordTunnel(signal);
      fetchMissingGateways();
      return premium.verifyHourly(signal);
    },

    markFailed: (serverId) => failedServers.addServer(serverId, FAILURE_DURATION_MS),
  };
}

/** The peer configuration that the session holds. A login with it needs no request. */
function getHeldTarget(request: SearchRequest): GatewayTarget | null {
  const { lastTarget, excludedServerIds, avoidedAddresses } = request;
  const isUsable =
    lastTarget?.source === 'premium' &&
    !excludedServerIds.includes(lastTarget.serverId) &&
    !needsAvoidedAddress(lastTarget, avoidedAddresses);
  return isUsable ? lastTarget : null;
}

function convertPremiumError(error: unknown): SearchResult {
  if (!(error instanceof PremiumError)) {
    throw error;
  }
  switch (error.reason) {
    case 'notSubscribed':
      return { ok: false, cause: 'subscriptionExpired' };
    case 'certificateInvalid':
      return { ok: false, cause: 'certificateInvalid' };
    default:
      return { ok: false, cause: 'operatorUnreachable' };
  }
}
