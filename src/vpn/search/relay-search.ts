import { selectCandidateBatches } from '@/servers/candidate-selection';
import type { Server } from '@/servers/server';
import type { ServerList } from '@/servers/server-list';
import { getUsableServers } from '@/servers/server-list-cache';
import type { Clock } from '@/time/clock';

import { ConnectionError } from '../connection-error';
import type { Operation } from '../operation';
import {
  createNoServerError,
  type SearchRequest,
  type ServerSearch,
  type TunnelTarget,
} from './server-search';
import type { FailureReason, ProbeResult, RelayEndpoint, VpnEngine } from '../engine/vpn-engine';

const PROBE_TIMEOUT_MS = 3_000;
/** Bounds a search on a network that lets TLS through and breaks every tunnel. */
const MAX_LOGIN_COUNT = 8;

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
  async function loadBatches(request: SearchRequest): Promise<Server[][]> {
    await request.operation.runStep(() => serverList.refreshIfStale(request.maxListAgeMs));
    const servers = getUsableServers(serverList.cache.getState(), clock.now());
    if (servers.length === 0) {
      throw new ConnectionError('serverListUnavailable');
    }
    return selectCandidateBatches(servers, request.selectedCountry, clock.now());
  }

  /** Probes that finish after the tunnel is up still record their result, to rank the fallbacks. */
  async function probeServer(server: Server, operation: Operation): Promise<FinishedProbe> {
    const result = await engine.probeRelay(getRelayEndpoint(server), PROBE_TIMEOUT_MS);
    if (!operation.signal.aborted) {
      if (result.ok) {
        serverList.recordProbe(server.id, result.latencyMs);
      } else {
        serverList.recordFailure(server.id);
      }
    }
    return { server, result };
  }

  async function connectToBest(request: SearchRequest): Promise<void> {
    const { operation, selectedCountry } = request;
    const failureReasons: FailureReason[] = [];
    let loginCount = 0;

    for (const batch of await loadBatches(request)) {
      request.onBatchStart(batch.length);
      const pendingProbes = new Map(
        batch.map((server) => [server, probeServer(server, operation)]),
      );

      // The first probe to pass has the lowest latency, so nothing waits for the others.
      while (pendingProbes.size > 0) {
        const probe = await operation.runStep(() => Promise.race([...pendingProbes.values()]));
        pendingProbes.delete(probe.server);
        if (!probe.result.ok) {
          failureReasons.push(probe.result.reason);
          continue;
        }

        const result = await request.startTunnel(
          createTarget(probe.server, probe.result.latencyMs),
        );
        if (result.ok) {
          return;
        }
        serverList.recordFailure(probe.server.id);
        failureReasons.push(result.reason);
        loginCount += 1;
        if (loginCount === MAX_LOGIN_COUNT) {
          throw createNoServerError(selectedCountry);
        }
      }
    }
    throw createNoServerError(selectedCountry, failureReasons);
  }

  return { connectToBest, recordFailure: serverList.recordFailure };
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
