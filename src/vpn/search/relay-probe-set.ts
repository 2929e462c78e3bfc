import { createStore } from 'zustand/vanilla';

import type { Server } from '@/servers/server';
import { waitForState } from '@/storage/wait-for-state';

import {
  sortPassedProbes,
  type PassedProbe,
  type ProbeOutcome,
  type RelayServices,
} from './relay-prober';
import { reviewProbes } from './relay-recheck';

/** The probes of one search or measurement, at most one for each relay. */
export class RelayProbeSet {
  readonly servers: Server[] = [];
  readonly outcomes: ProbeOutcome[] = [];
  lastStartTimeMs = -Infinity;

  private readonly probes: Promise<unknown>[] = [];
  private readonly errors: unknown[] = [];
  private readonly changeCount = createStore(() => 0);

  constructor(
    private readonly services: RelayServices,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => this.notifyChange());
  }

  get bestProbe(): PassedProbe | null {
    return sortPassedProbes(this.outcomes)[0] ?? null;
  }

  get isSettled(): boolean {
    return this.outcomes.length === this.servers.length;
  }

  /** Null while the probe is in flight. */
  getOutcome({ id }: Server): ProbeOutcome | null {
    return this.outcomes.find((outcome) => outcome.server.id === id) ?? null;
  }

  /** Probes those of `servers` that the set lacks. Returns whether it started any probe. */
  addServers(servers: Server[]): boolean {
    if (this.signal.aborted) {
      return false;
    }
    const newServers = servers.filter(({ id }) => !this.servers.some((other) => other.id === id));
    for (const server of newServers) {
      this.servers.push(server);
      this.lastStartTimeMs = this.services.clock.getElapsedMs();
      const probe = this.services.prober.joinOrStartProbe(server).then(
        (outcome) => this.addOutcome(outcome),
        (error: unknown) => this.errors.push(error),
      );
      this.probes.push(probe.then(() => this.notifyChange()));
    }
    return newServers.length > 0;
  }

  /**
   * Lowers the latency of `bestProbe`, if a TCP handshake now takes less. That saves the round trips
   * of TLS, but SoftEther blocks an address after 60 connections without TLS, less two for each
   * login. Call it at most twice in a search.
   */
  async remeasureBestProbe(timeoutMs: number): Promise<void> {
    const server = this.bestProbe?.server;
    if (!server || this.signal.aborted) {
      return;
    }
    const { ip, port } = server;
    const result = await this.services.engine.probeGateway({ ip, port }, timeoutMs);
    if (result.ok) {
      this.lowerLatency(server, result.latencyMs);
    }
  }

  /**
   * Resolves when `predicate` holds, at `deadlineMs`, or when the signal is aborted. Rejects when
   * the engine has rejected a probe.
   */
  async waitUntil(predicate: () => boolean, deadlineMs: number): Promise<void> {
    const { clock } = this.services;
    const timeoutMs = deadlineMs - clock.getElapsedMs();
    let hasTimedOut = timeoutMs <= 0;
    const handleTimeout = (): void => {
      hasTimedOut = true;
      this.notifyChange();
    };
    const cancelTimer =
      hasTimedOut || timeoutMs === Infinity ? null : clock.setTimer(handleTimeout, timeoutMs);
    await waitForState(
      this.changeCount,
      () => hasTimedOut || this.signal.aborted || this.errors.length > 0 || predicate(),
    );
    cancelTimer?.();
    if (this.errors.length > 0) {
      throw this.errors[0];
    }
  }

  /** Makes `waitUntil` test its predicate again. */
  notifyChange(): void {
    this.changeCount.setState((count) => count + 1);
  }

  /** The probes outlive the search: they rank the fallbacks, and show which relays are dead. */
  reviewInBackground(): void {
    Promise.all(this.probes)
      .then(() => reviewProbes(this.outcomes, this.services))
      .catch((error: unknown) => console.warn('Failed to review a set of probes', error));
  }

  private addOutcome(outcome: ProbeOutcome): void {
    this.outcomes.push(outcome);
    void outcome.idleLatencyMs?.then((latencyMs) => this.lowerLatency(outcome.server, latencyMs));
  }

  private lowerLatency(server: Server, latencyMs: number): void {
    const outcome = this.getOutcome(server);
    if (outcome?.ok && latencyMs < outcome.latencyMs) {
      this.outcomes[this.outcomes.indexOf(outcome)] = { ...outcome, latencyMs };
      this.notifyChange();
    }
  }
}
