import type { EventLog } from '@/diagnostics/event-log';
import { isSameLink } from '@/servers/network-link';
import type { Server } from '@/servers/server';
import type { ServerList } from '@/servers/server-list';
import type { ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';

import type { HandshakeBackoff } from './handshake-backoff';
import type { NetworkState, ProbeResult, RelayEndpoint, VpnEngine } from '../engine/vpn-engine';

/** A probe that takes longer is presumed dead, and other relays are tried meanwhile. */
export const PROBE_SOFT_TIMEOUT_MS = 3_000;
/** A late answer still counts, because a probe takes over 5 s on a satellite link. */
export const PROBE_TIMEOUT_MS = 12_000;
/** Half of the time for which the engine keeps a passing probe's socket for the login. */
const REUSE_DURATION_MS = 5_000;
/** A download that ends this soon after a probe's start adds at most as much to its latency. */
const LATENCY_TOLERANCE_MS = 10;

export interface RelayServices {
  engine: VpnEngine;
  serverList: ServerList;
  prober: RelayProber;
  handshakeBackoff: HandshakeBackoff;
  network: ReadonlyStore<NetworkState>;
  clock: Clock;
  eventLog: EventLog;
}

export type ProbeOutcome = ProbeResult & {
  server: Server;
  durationMs: number;
  /**
   * Set when the list's download may have inflated `latencyMs`. Resolves once the relay has been
   * measured again on the idle link, and never rejects.
   */
  idleLatencyMs?: Promise<number>;
};
export type PassedProbe = Extract<ProbeOutcome, { ok: true }>;

interface ReusableProbe {
  outcome: Promise<ProbeOutcome>;
  /** Null while the probe is in flight. */
  passedProbe: PassedProbe | null;
  expiresAtMs: number;
}

/**
 * Probes relays and records their answers in the server list. A failure that could be the link's
 * marks no relay here: see relay-recheck.ts.
 */
export class RelayProber {
  private readonly reusableProbes = new Map<string, ReusableProbe>();

  constructor(private readonly services: Omit<RelayServices, 'prober'>) {
    services.network.subscribe((link, previousLink) => {
      if (!isSameLink(link, previousLink)) {
        this.reusableProbes.clear();
      }
    });
  }

  /** Returns the best probe of `servers` that has passed in the last few seconds. */
  findRecentPass(servers: Server[]): PassedProbe | null {
    const probes = servers.flatMap((server) => this.getReusableProbe(server)?.passedProbe ?? []);
    return sortPassedProbes(probes)[0] ?? null;
  }

  /** Reuses a probe that has started or passed in the last few seconds. */
  joinOrStartProbe(server: Server): Promise<ProbeOutcome> {
    const reusableProbe = this.getReusableProbe(server);
    if (reusableProbe) {
      return reusableProbe.outcome;
    }
    const outcome = this.startProbe(server).finally(() => {
      if (this.reusableProbes.get(server.id)?.outcome === outcome) {
        this.reusableProbes.delete(server.id);
      }
    });
    this.storeReusableProbe(server, outcome, null);
    return outcome;
  }

  /** Always a new probe. It fails with `cancelled` when the network changes meanwhile. */
  async startProbe(server: Server): Promise<ProbeOutcome> {
    const { serverList, network, clock } = this.services;
    const link = network.getState();
    const startedAtMs = clock.getElapsedMs();
    const result = await this.probeEndpoint(getRelayEndpoint(server), PROBE_TIMEOUT_MS);
    const durationMs = clock.getElapsedMs() - startedAtMs;
    if (!isSameLink(link, network.getState())) {
      return { ok: false, reason: 'cancelled', server, durationMs };
    }

    const outcome: ProbeOutcome = { ...result, server, durationMs };
    if (outcome.ok) {
      const isLatencyReliable = serverList.isLinkIdleSince(startedAtMs + LATENCY_TOLERANCE_MS);
      serverList.recordProbe(server.id, isLatencyReliable ? outcome.latencyMs : null);
      if (!isLatencyReliable) {
        outcome.idleLatencyMs = this.recordIdleLatency(outcome, link).catch((error: unknown) => {
          console.warn('Failed to measure a relay on the idle link', error);
          return outcome.latencyMs;
        });
      }
      this.storeReusableProbe(server, Promise.resolve(outcome), outcome);
    } else if (outcome.reason === 'certificateMismatch') {
      serverList.markFailed(server.id);
    }
    return outcome;
  }

  /** A new probe that changes nothing in the server list. */
  async probeEndpoint(relay: RelayEndpoint, timeoutMs: number): Promise<ProbeResult> {
    const { engine, handshakeBackoff } = this.services;
    handshakeBackoff.recordStart(relay.ip);
    const result = await engine.probeRelay(relay, timeoutMs);
    handshakeBackoff.recordResult(relay.ip, result);
    return result;
  }

  private async recordIdleLatency(probe: PassedProbe, link: NetworkState): Promise<number> {
    const { serverList, network } = this.services;
    await serverList.waitUntilLinkIdle();
    if (!isSameLink(link, network.getState())) {
      return probe.latencyMs;
    }
    const result = await this.probeEndpoint(getRelayEndpoint(probe.server), PROBE_TIMEOUT_MS);
    const latencyMs = Math.min(probe.latencyMs, result.ok ? result.latencyMs : Infinity);
    if (isSameLink(link, network.getState())) {
      serverList.recordLatency(probe.server.id, latencyMs);
    }
    return latencyMs;
  }

  private getReusableProbe({ id }: Server): ReusableProbe | null {
    const probe = this.reusableProbes.get(id);
    return probe && probe.expiresAtMs > this.services.clock.getElapsedMs() ? probe : null;
  }

  private storeReusableProbe(
    { id }: Server,
    outcome: Promise<ProbeOutcome>,
    passedProbe: PassedProbe | null,
  ): void {
    const expiresAtMs = this.services.clock.getElapsedMs() + REUSE_DURATION_MS;
    this.reusableProbes.set(id, { outcome, passedProbe, expiresAtMs });
  }
}

export function getRelayEndpoint({ ip, port, hostName }: Server): RelayEndpoint {
  return { ip, port, tlsServerName: `${hostName}.opengw.net` };
}

/** Returns the probes that passed, lowest latency first. */
export function sortPassedProbes(outcomes: ProbeOutcome[]): PassedProbe[] {
  return outcomes
    .filter((outcome) => outcome.ok)
    .sort((first, second) => first.latencyMs - second.latencyMs);
}
