import { RepeatedFailureLog } from '@/diagnostics/repeated-failure-log';
import { rankByMeasurement } from '@/servers/candidate-selection';
import { FRESH_LIST_MAX_AGE_MS } from '@/servers/server-list-cache';
import { matchesCountry } from '@/settings/location-selection';
import { sleep } from '@/time/sleep';

import {
  getRelayEndpoint,
  PROBE_TIMEOUT_MS,
  type PassedProbe,
  type RelayServices,
} from './relay-prober';
import { RelaySearchRun } from './relay-search-run';
import type { ServerSearch, TunnelTarget } from './server-search';
import type { ProbeResult } from '../engine/vpn-engine';

/** Covers a login and the first requests through the tunnel. */
const LOGIN_DURATION = { baseMs: 2_000, roundTripCount: 12 };
/** Web servers close a connection that is not read for about a minute. */
const MAX_DOWNLOAD_PAUSE_MS = 20_000;

const OUTAGE_REFRESH_INTERVAL_MS = 60_000;
/** The apps that were blocked catch up first. */
const FIRST_SESSION_REFRESH_DELAY_MS = 5_000;
const SESSION_REFRESH_INTERVAL_MS = 15 * 60_000;
/** An hourly download would cost 31 MB of mobile data a day. */
const METERED_SESSION_LIST_MAX_AGE_MS = 6 * FRESH_LIST_MAX_AGE_MS;

export function createRelaySearch(services: RelayServices): ServerSearch {
  const { serverList, prober, handshakeBackoff, network, clock, eventLog } = services;
  const failureLog = new RepeatedFailureLog(eventLog, 'probe');
  let referenceIndex = 0;
  let nextOutageRefreshAtMs = -Infinity;

  function pauseDownloadForLogin(latencyMs: number): void {
    const durationMs = LOGIN_DURATION.baseMs + LOGIN_DURATION.roundTripCount * latencyMs;
    serverList.pauseDownload(Math.min(durationMs, MAX_DOWNLOAD_PAUSE_MS));
  }

  function recordPeriodicProbe(result: ProbeResult): void {
    if (result.ok) {
      // The next stall starts with the reference that is most likely to answer.
      referenceIndex = 0;
      failureLog.recordSuccess();
      pauseDownloadForLogin(result.latencyMs);
    } else {
      failureLog.recordFailure(result.reason);
    }
  }

  return {
    markFailed: serverList.markFailed,

    async findTarget(request) {
      const result = await new RelaySearchRun(request, services).findRelay();
      if (!result.ok) {
        return result;
      }
      pauseDownloadForLogin(result.latencyMs);
      return { ok: true, target: createTarget(result) };
    },

    async probeTarget(target) {
      if (target.source !== 'free') {
        return false;
      }
      const result = await prober.probeEndpoint(target.relay, PROBE_TIMEOUT_MS);
      recordPeriodicProbe(result);
      return result.ok;
    },

    async probeReference(selectedCountry, excludedServerId) {
      const servers = rankByMeasurement(serverList.listCandidates(), clock.now())
        .filter(
          (server) => matchesCountry(selectedCountry, server) && server.id !== excludedServerId,
        )
        .filter((server) => handshakeBackoff.isProbeDue(server.ip));
      const server = servers[referenceIndex % servers.length];
      if (!server) {
        return false;
      }
      referenceIndex += 1;
      const result = await prober.startProbe(server);
      recordPeriodicProbe(result);
      return result.ok;
    },

    refreshStaleServers() {
      if (clock.getElapsedMs() >= nextOutageRefreshAtMs) {
        nextOutageRefreshAtMs = clock.getElapsedMs() + OUTAGE_REFRESH_INTERVAL_MS;
        void serverList.refreshIfStale();
      }
    },

    async maintainSession(signal) {
      await sleep(clock, FIRST_SESSION_REFRESH_DELAY_MS, signal);
      while (!signal.aborted) {
        await serverList.refreshIfStale(
          network.getState().isMetered ? METERED_SESSION_LIST_MAX_AGE_MS : FRESH_LIST_MAX_AGE_MS,
        );
        await sleep(clock, SESSION_REFRESH_INTERVAL_MS, signal);
      }
    },
  };
}

function createTarget({ server, latencyMs }: PassedProbe): TunnelTarget {
  return {
    source: 'free',
    serverId: server.id,
    countryCode: server.countryCode,
    latencyMs,
    relay: getRelayEndpoint(server),
  };
}
