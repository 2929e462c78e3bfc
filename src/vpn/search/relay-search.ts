import { selectCandidateBatches } from '@/servers/candidate-selection';
import type { Server } from '@/servers/server';
import type { ServerList } from '@/servers/server-list';
import {
  FRESH_LIST_MAX_AGE_MS,
  getUsableServers,
  USABLE_LIST_MAX_AGE_MS,
} from '@/servers/server-list-cache';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import {
  getNoServerCause,
  type SearchRequest,
  type SearchResult,
  type ServerSearch,
  type TunnelTarget,
} from './server-search';
import type { FailureReason, ProbeResult, RelayEndpoint, VpnEngine } from '../engine/vpn-engine';

const PROBE_TIMEOUT_MS = 3_000;

interface Dependencies {
  engine: VpnEngine;
  serverList: ServerList;
  clock: Clock;
}

interface FinishedProbe {
  server: Server;
  result: ProbeResult;
}

export function createRelaySearch({ engine, serverList, clock }: Dependencies): ServerSearch {
  let referenceIndex = 0;

  function listServers(excludedServerIds: (string | null)[]): Server[] {
    const servers = getUsableServers(serverList.cache.getState(), clock.now());
    return servers.filter((server) => !excludedServerIds.includes(server.id));
  }

  /** Probes that finish after the tunnel is up still record their latency, to rank the fallbacks. */
  async function probeServer(server: Server): Promise<FinishedProbe> {
    const result = await engine.probeRelay(getRelayEndpoint(server), PROBE_TIMEOUT_MS);
    if (result.ok) {
      serverList.recordProbe(server.id, result.latencyMs);
    }
    return { server, result };
  }

  async function findTarget(request: SearchRequest): Promise<SearchResult> {
    const { selectedCountry, excludedServerIds, avoidedServerIds, signal } = request;
    await serverList.refreshIfStale(
      request.isFirstSearch ? FRESH_LIST_MAX_AGE_MS : USABLE_LIST_MAX_AGE_MS,
    );
    if (listServers([]).length === 0) {
      return { ok: false, cause: 'serverListUnavailable' };
    }
    const batches = [
      listServers([...excludedServerIds, ...avoidedServerIds]),
      listServers(excludedServerIds).filter((server) => avoidedServerIds.includes(server.id)),
    ].flatMap((servers) => selectCandidateBatches(servers, selectedCountry, clock.now()));

    const failureReasons = new Map<string, FailureReason>();
    for (const batch of batches) {
      if (signal.aborted) {
        break;
      }
      request.onBatchStart(batch.length);
      const pendingProbes = new Map(batch.map((server) => [server, probeServer(server)]));

      // The first probe to pass has the lowest latency, so nothing waits for the others.
      while (pendingProbes.size > 0) {
        const { server, result } = await Promise.race([...pendingProbes.values()]);
        if (result.ok) {
          failureReasons.forEach((_, serverId) => serverList.recordFailure(serverId));
          return { ok: true, target: createTarget(server, result.latencyMs) };
        }
        pendingProbes.delete(server);
        failureReasons.set(server.id, result.reason);
      }
    }
    const hasUnverifiedRelay = [...failureReasons.values()].includes('certificateInvalid');
    return {
      ok: false,
      cause: hasUnverifiedRelay ? 'certificateInvalid' : getNoServerCause(selectedCountry),
    };
  }

  return {
    findTarget,
    markFailed: serverList.recordFailure,
    refreshStaleServers: () => void serverList.refreshIfStale(),

    probeTarget: async (target) =>
      target.source === 'free' && (await engine.probeRelay(target.relay, PROBE_TIMEOUT_MS)).ok,

    async probeReference(selectedCountry, excludedServerId) {
      const [batch = []] = selectCandidateBatches(
        listServers([excludedServerId]),
        selectedCountry,
        clock.now(),
      );
      const server = batch[referenceIndex++ % batch.length];
      return server !== undefined && (await probeServer(server)).result.ok;
    },

    async maintainSession(signal) {
      await sleep(clock, FRESH_LIST_MAX_AGE_MS, signal);
      while (!signal.aborted) {
        await serverList.refreshIfStale();
        await sleep(clock, FRESH_LIST_MAX_AGE_MS, signal);
      }
    },
  };
}

function getRelayEndpoint({ ip, port, hostName }: Server): RelayEndpoint {
  return { ip, port, tlsServerName: `${hostName}.opengw.net` };
}

function createTarget(server: Server, latencyMs: number): TunnelTarget {
  return {
    source: 'free',
    serverId: server.id,
    countryCode: server.countryCode,
    latencyMs,
    relay: getRelayEndpoint(server),
  };
}
