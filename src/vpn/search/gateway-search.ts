import type { PremiumServer } from '@/api/operator-schemas';
import { PremiumError, type PremiumAccess } from '@/premium/premium-access';
import { matchesCountry } from '@/settings/location-selection';
import type { Clock } from '@/time/clock';

import {
  getNoServerCause,
  type SearchRequest,
  type SearchResult,
  type ServerSearch,
  type TunnelTarget,
} from './server-search';

interface Dependencies {
  premium: PremiumAccess;
  clock: Clock;
}

export function createGatewaySearch({ premium, clock }: Dependencies): ServerSearch {
  const failureTimesMs = new Map<string, number>();

  /** Gateways are few, so one that failed is tried last rather than skipped. */
  async function listCandidates(request: SearchRequest): Promise<PremiumServer[]> {
    const { selectedCountry, excludedServerIds, avoidedServerIds, signal } = request;
    const getFailureTimeMs = ({ id }: PremiumServer): number =>
      avoidedServerIds.includes(id) ? clock.now() : (failureTimesMs.get(id) ?? 0);
    return (await premium.listServers(signal))
      .filter(
        (server) =>
          matchesCountry(selectedCountry, server) && !excludedServerIds.includes(server.id),
      )
      .sort((first, second) => getFailureTimeMs(first) - getFailureTimeMs(second));
  }

  async function provisionTarget(
    { id, countryCode }: PremiumServer,
    signal: AbortSignal,
  ): Promise<TunnelTarget | null> {
    try {
      const wireGuard = await premium.provisionPeer(id, signal);
      return { source: 'premium', serverId: id, countryCode, latencyMs: null, wireGuard };
    } catch (error) {
      if (error instanceof PremiumError && error.reason === 'serverUnavailable') {
        return null;
      }
      throw error;
    }
  }

  async function findTarget(request: SearchRequest): Promise<SearchResult> {
    const candidates = await listCandidates(request);
    request.onBatchStart(candidates.length);
    for (const server of candidates) {
      const target = await provisionTarget(server, request.signal);
      if (target) {
        return { ok: true, target };
      }
    }
    return { ok: false, cause: getNoServerCause(request.selectedCountry) };
  }

  return {
    findTarget: (request) => findTarget(request).catch(convertPremiumError),
    markFailed: (serverId) => void failureTimesMs.set(serverId, clock.now()),
    // Gateways answer no probe, and each search requests their list.
    probeTarget: async () => false,
    probeReference: async () => false,
    refreshStaleServers: () => {},
    maintainSession: async () => {},
  };
}

function convertPremiumError(error: unknown): SearchResult {
  if (!(error instanceof PremiumError)) {
    throw error;
  }
  const isRefused = error.reason === 'notSubscribed';
  return { ok: false, cause: isRefused ? 'subscriptionExpired' : 'operatorUnreachable' };
}
