import type { PremiumServer } from '@/api/operator-schemas';
import { PremiumError, type PremiumAccess } from '@/premium/premium-access';
import { matchesCountry } from '@/settings/location-selection';
import type { Clock } from '@/time/clock';

import { ConnectionError } from '../connection-error';
import { createNoServerError, type SearchRequest, type ServerSearch } from './server-search';

interface Dependencies {
  premium: PremiumAccess;
  clock: Clock;
}

export function createGatewaySearch({ premium, clock }: Dependencies): ServerSearch {
  const failureTimesMs = new Map<string, number>();

  function recordFailure(serverId: string): void {
    failureTimesMs.set(serverId, clock.now());
  }

  /** Gateways are few, so one that failed is tried last rather than skipped. */
  async function listCandidates(request: SearchRequest): Promise<PremiumServer[]> {
    const { operation, selectedCountry } = request;
    const getFailureTimeMs = (server: PremiumServer): number => failureTimesMs.get(server.id) ?? 0;
    const servers = await operation.runStep(() => premium.listServers(operation.signal));
    return servers
      .filter((server) => matchesCountry(selectedCountry, server))
      .sort((first, second) => getFailureTimeMs(first) - getFailureTimeMs(second));
  }

  async function tryGateway(server: PremiumServer, request: SearchRequest): Promise<boolean> {
    const { operation } = request;
    try {
      const result = await request.startTunnel({
        source: 'premium',
        serverId: server.id,
        countryCode: server.countryCode,
        latencyMs: null,
        wireGuard: await operation.runStep(() =>
          premium.provisionPeer(server.id, operation.signal),
        ),
      });
      return result.ok;
    } catch (error) {
      if (error instanceof PremiumError && error.reason === 'serverUnavailable') {
        return false;
      }
      throw error;
    }
  }

  async function tryCandidates(request: SearchRequest): Promise<void> {
    const candidates = await listCandidates(request);
    request.onBatchStart(candidates.length);
    for (const server of candidates) {
      if (await tryGateway(server, request)) {
        return;
      }
      recordFailure(server.id);
    }
    throw createNoServerError(request.selectedCountry);
  }

  return {
    connectToBest: (request) => tryCandidates(request).catch(throwAsConnectionError),
    recordFailure,
  };
}

function throwAsConnectionError(error: unknown): never {
  if (error instanceof PremiumError) {
    const isRefused = error.reason === 'notSubscribed';
    throw new ConnectionError(isRefused ? 'subscriptionExpired' : 'operatorUnreachable');
  }
  throw error;
}
