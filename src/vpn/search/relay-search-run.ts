import {
  rankByMeasurement,
  selectCandidateBatches,
  type CandidateBatches,
} from '@/servers/candidate-selection';
import { groupByIndexInCountry, isMarkedFailed, type Server } from '@/servers/server';
import {
  FRESH_LIST_MAX_AGE_MS,
  hasUsableList,
  USABLE_LIST_MAX_AGE_MS,
} from '@/servers/server-list-cache';
import { matchesCountry } from '@/settings/location-selection';
import { sleep } from '@/time/sleep';

import { RelayProbeSet } from './relay-probe-set';
import {
  PROBE_SOFT_TIMEOUT_MS,
  PROBE_TIMEOUT_MS,
  type PassedProbe,
  type RelayServices,
} from './relay-prober';
import {
  expectsNearRelay,
  hasNearRelay,
  NEAR_PROBE_DURATION_MS,
  remeasureUntilNear,
} from './relay-proximity';
import { recheckRelays } from './relay-recheck';
import { getNoServerCause, type SearchFailureCause, type SearchRequest } from './server-search';
import { getProbeAllowanceMs } from '../retry-policy';

/** How long a farther relay waits for a new list, which may hold a nearer one. */
const LIST_WAIT_MS = 3_000;
/** Retries repeat for hours on a network that blocks VPNs, so not each may download the list. */
const RETRY_LIST_MAX_AGE_MS = { unmetered: 10 * 60_000, metered: FRESH_LIST_MAX_AGE_MS };
const REFERENCE_COUNT = 3;

/** A batch starts `delayMs` after the previous one, or as soon as every probe has failed. */
const BATCH_SCHEDULE: { name: keyof CandidateBatches; delayMs: number }[] = [
  { name: 'first', delayMs: 0 },
  { name: 'reserves', delayMs: NEAR_PROBE_DURATION_MS },
  { name: 'second', delayMs: PROBE_SOFT_TIMEOUT_MS },
  { name: 'third', delayMs: PROBE_SOFT_TIMEOUT_MS },
  { name: 'lastResort', delayMs: PROBE_SOFT_TIMEOUT_MS },
];

type RelaySearchResult = PassedProbe | { ok: false; cause: SearchFailureCause };

/** One search. It never waits for the whole list: rows join their batch as they arrive. */
export class RelaySearchRun {
  private readonly probes: RelayProbeSet;
  private readonly startTimeMs: number;
  private readonly expectsNearRelay: boolean;
  private batches: CandidateBatches;
  private startedBatchNames: (keyof CandidateBatches)[] = [];
  /** When the last probe of the first batch started. A new list moves it. */
  private firstBatchTimeMs: number;

  constructor(
    private readonly request: SearchRequest,
    private readonly services: RelayServices,
  ) {
    this.probes = new RelayProbeSet(services, request.signal);
    this.startTimeMs = services.clock.getElapsedMs();
    this.firstBatchTimeMs = this.startTimeMs;
    this.batches = this.selectBatches();
    const cache = services.serverList.cache.getState();
    this.expectsNearRelay = expectsNearRelay(this.batches.first, cache, services.clock.now());
  }

  async findRelay(): Promise<RelaySearchResult> {
    const result = await this.findAnsweringRelay();
    return result.ok && this.request.prefersLastTarget ? this.preferLastRelay(result) : result;
  }

  private async findAnsweringRelay(): Promise<RelaySearchResult> {
    const recentPass = this.request.isFirstSearch ? null : this.findRecentPass();
    if (recentPass) {
      return recentPass;
    }
    const unsubscribe = this.services.serverList.refreshState.subscribe(() => {
      this.batches = this.selectBatches();
      this.startProbes();
      this.probes.notifyChange();
    });
    try {
      await this.probeCandidates();
      await this.waitForNearerRelay();
      return this.probes.bestProbe ?? (await this.diagnoseSilence());
    } finally {
      unsubscribe();
      this.probes.reviewInBackground();
    }
  }

  /**
   * When an outage ends, the relay whose SYN is retransmitted next answers first. Open connections
   * can survive only on the last relay, so that one gets a new probe.
   */
  private async preferLastRelay(bestProbe: PassedProbe): Promise<PassedProbe> {
    const { lastTarget, signal } = this.request;
    const { prober, clock } = this.services;
    const server = this.listEligibleServers().find(({ id }) => id === lastTarget?.serverId);
    if (!lastTarget || !server || server.id === bestProbe.server.id || signal.aborted) {
      return bestProbe;
    }
    const outcome = await Promise.race([
      prober.startProbe(server),
      sleep(clock, getProbeAllowanceMs(lastTarget.latencyMs), signal).then(() => null),
    ]);
    return outcome?.ok ? outcome : bestProbe;
  }

  private get isListLoading(): boolean {
    return this.services.serverList.refreshState.getState().isRefreshing;
  }

  private get isSearching(): boolean {
    return this.probes.bestProbe === null && !this.request.signal.aborted;
  }

  /** Probes the stored list and, if that yields nothing, a new one. */
  private async probeCandidates(): Promise<void> {
    const { serverList, network } = this.services;
    const { isFirstSearch } = this.request;
    if (this.expectsNearRelay) {
      serverList.pauseDownload(NEAR_PROBE_DURATION_MS);
    } else {
      serverList.resumeDownload();
    }
    void serverList.refreshIfStale(isFirstSearch ? FRESH_LIST_MAX_AGE_MS : USABLE_LIST_MAX_AGE_MS);
    const hasRequestedList = this.isListLoading;
    await this.probeBatches();

    if (this.isSearching && !hasRequestedList) {
      const maxAgeMs =
        RETRY_LIST_MAX_AGE_MS[network.getState().isMetered ? 'metered' : 'unmetered'];
      void (isFirstSearch ? serverList.refresh() : serverList.refreshIfStale(maxAgeMs));
      await this.probeBatches();
    }
  }

  /** Ends when a probe passes, or when the list is complete and every batch has had its time. */
  private async probeBatches(): Promise<void> {
    const { probes } = this;
    const earlierProbeCount = probes.servers.length;
    this.startedBatchNames = [];
    for (const { name, delayMs } of BATCH_SCHEDULE) {
      await this.waitForPass(
        () => !this.isListLoading && (probes.isSettled || this.batches[name].length === 0),
        probes.lastStartTimeMs + delayMs,
      );
      if (!this.isSearching) {
        return;
      }
      this.startedBatchNames.push(name);
      this.startProbes();
      await this.waitForList(() => probes.servers.length > earlierProbeCount);
    }
    await this.waitForList();
    await this.waitForPass(() => probes.isSettled, probes.lastStartTimeMs + PROBE_SOFT_TIMEOUT_MS);
  }

  /** Gives a list that is downloading, and probes that started after the best one, time to beat it. */
  private async waitForNearerRelay(): Promise<void> {
    const { probes } = this;
    if (!probes.bestProbe || !this.request.isFirstSearch) {
      return;
    }
    const { durationMs, idleLatencyMs } = probes.bestProbe;
    const deadlineMs = this.startTimeMs + LIST_WAIT_MS;
    const mayBeInflated = idleLatencyMs !== undefined;
    if (mayBeInflated && this.expectsNearRelay && this.isListLoading) {
      await remeasureUntilNear(probes, this.services.clock, deadlineMs);
    }
    await probes.waitUntil(() => hasNearRelay(probes) || !this.isListLoading, deadlineMs);
    await probes.waitUntil(
      () => hasNearRelay(probes) || probes.isSettled,
      Math.min(deadlineMs, this.firstBatchTimeMs + durationMs),
    );
  }

  /** Tells a dead country from a dead link by the relays of other countries. */
  private async diagnoseSilence(): Promise<RelaySearchResult> {
    const { probes, services } = this;
    const isCountryDead =
      probes.servers.length === 0 ||
      (this.isSearching && (await recheckRelays(probes.servers, this.listReferences(), services)));
    const passedRecheck = services.prober.findRecentPass(probes.servers);
    if (!isCountryDead && !passedRecheck) {
      await this.waitForPass(() => probes.isSettled, this.firstBatchTimeMs + PROBE_TIMEOUT_MS);
    }
    return (
      passedRecheck ?? probes.bestProbe ?? { ok: false, cause: this.getFailureCause(isCountryDead) }
    );
  }

  private getFailureCause(isCountryDead: boolean): SearchFailureCause {
    const { serverList, clock } = this.services;
    const hasList = hasUsableList(serverList.cache.getState(), clock.now());
    const reasons = this.probes.outcomes.flatMap((outcome) => (outcome.ok ? [] : outcome.reason));
    const hasCertificateFailure =
      reasons.includes('certificateInvalid') ||
      reasons.includes('certificateMismatch') ||
      // For the list's host, a certificate for another name is a filter's block page.
      serverList.refreshState.getState().failureCauses.includes('certificateInvalid');
    if (hasList && isCountryDead) {
      return getNoServerCause(this.request.selectedCountry);
    }
    if (hasCertificateFailure) {
      return 'certificateInvalid';
    }
    return hasList ? 'noServersReachable' : 'serverListUnavailable';
  }

  private startProbes(): void {
    const { probes } = this;
    for (const name of this.startedBatchNames) {
      if (probes.addServers(this.batches[name])) {
        this.request.onBatchStart(probes.servers.length);
        this.firstBatchTimeMs = name === 'first' ? probes.lastStartTimeMs : this.firstBatchTimeMs;
      }
    }
  }

  private waitForPass(canStopEarly: () => boolean, deadlineMs: number): Promise<void> {
    return this.probes.waitUntil(() => !this.isSearching || canStopEarly(), deadlineMs);
  }

  /** Needs no deadline, because the download ends after a period of inactivity. */
  private waitForList(hasEnoughRows: () => boolean = () => false): Promise<void> {
    return this.waitForPass(() => !this.isListLoading || hasEnoughRows(), Infinity);
  }

  private listCandidates(): Server[] {
    const { selectedCountry, excludedServerIds } = this.request;
    const servers = this.services.serverList.listCandidates();
    // Many lists have a relay under two host names.
    const excludedIps = servers.flatMap(({ id, ip }) => (excludedServerIds.includes(id) ? ip : []));
    return servers.filter(
      (server) => matchesCountry(selectedCountry, server) && !excludedIps.includes(server.ip),
    );
  }

  private selectBatches(): CandidateBatches {
    const nowMs = this.services.clock.now();
    return selectCandidateBatches(this.listCandidates(), this.request.avoidedServerIds, nowMs);
  }

  /** The best relays outside the selection, and the best of several countries in case one is blocked. */
  private listReferences(): Server[] {
    const { serverList, clock } = this.services;
    const servers = rankByMeasurement(serverList.listCandidates(), clock.now()).filter(
      (server) => !matchesCountry(this.request.selectedCountry, server),
    );
    const [bestOfCountries = []] = groupByIndexInCountry(servers);
    return [
      ...new Set([servers, bestOfCountries].flatMap((list) => list.slice(0, REFERENCE_COUNT))),
    ];
  }

  private listEligibleServers(): Server[] {
    return this.listCandidates()
      .filter((server) => !this.request.avoidedServerIds.includes(server.id))
      .filter((server) => !isMarkedFailed(server, this.services.clock.now()));
  }

  private findRecentPass(): PassedProbe | null {
    return this.services.prober.findRecentPass(this.listEligibleServers());
  }
}
