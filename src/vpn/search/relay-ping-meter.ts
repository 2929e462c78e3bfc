import { createStore } from 'zustand/vanilla';

import { rankByMeasurement } from '@/servers/candidate-selection';
import { listCountryCodes, type PingStatuses } from '@/servers/country-summaries';
import { isSameLink } from '@/servers/network-link';
import type { Server } from '@/servers/server';
import { hasUsableList } from '@/servers/server-list-cache';
import type { SettingsStore } from '@/settings/settings-store';
import type { ReadonlyStore } from '@/storage/persistent-store';

import { RelayProbeSet } from './relay-probe-set';
import { PROBE_SOFT_TIMEOUT_MS, type RelayServices } from './relay-prober';

const MEASUREMENT_INTERVAL_MS = 5 * 60_000;
const RELAY_COUNT_PER_COUNTRY = 2;

/** Measures each country's ping for Locations. The latencies go into the server list. */
export interface RelayPingMeter {
  statuses: ReadonlyStore<PingStatuses>;
  /** For a request by the user. */
  measureAllCountries(): void;
  /**
   * Skips the countries that were measured on this network lately. Does nothing with a paid
   * selection, because a probe shows the phone's address to a volunteer.
   */
  measureDueCountries(): void;
}

export function createRelayPingMeter(
  services: RelayServices & { settings: SettingsStore },
): RelayPingMeter {
  const { serverList, settings, network, clock } = services;
  const statuses = createStore<PingStatuses>(() => ({}));
  const dueTimesMs = new Map<string, number>();
  let linkController = new AbortController();

  network.subscribe((link, previousLink) => {
    if (!isSameLink(link, previousLink)) {
      linkController.abort();
      linkController = new AbortController();
      dueTimesMs.clear();
      statuses.setState({}, true);
    }
  });

  function measureCountries(isDue: (countryCode: string) => boolean): void {
    const isOnline = network.getState().status === 'online';
    if (!isOnline || !hasUsableList(serverList.cache.getState(), clock.now())) {
      return;
    }
    const { signal } = linkController;
    const probes = new RelayProbeSet(services, signal);
    const servers = rankByMeasurement(serverList.listCandidates(), clock.now());

    async function measureCountry(countryCode: string): Promise<void> {
      dueTimesMs.set(countryCode, clock.getElapsedMs() + MEASUREMENT_INTERVAL_MS);
      statuses.setState({ [countryCode]: 'measuring' });
      const members = servers.filter((server) => server.countryCode === countryCode);
      const hasAnswer = await probeSequentially(members.slice(0, RELAY_COUNT_PER_COUNTRY), probes);
      if (!signal.aborted) {
        statuses.setState({ [countryCode]: hasAnswer ? undefined : 'notAnswering' });
      }
    }

    const countryCodes = listCountryCodes(servers).filter(
      (countryCode) => statuses.getState()[countryCode] !== 'measuring' && isDue(countryCode),
    );
    Promise.all(countryCodes.map(measureCountry)).then(
      () => probes.reviewInBackground(),
      (error: unknown) => {
        console.warn('Failed to measure the pings of the countries', error);
        statuses.setState({}, true);
      },
    );
  }

  /** Returns whether one of `servers` answered in time. A later answer is still recorded. */
  async function probeSequentially(servers: Server[], probes: RelayProbeSet): Promise<boolean> {
    const hasAnswer = (): boolean => servers.some((server) => probes.getOutcome(server)?.ok);
    for (const server of servers) {
      if (!hasAnswer()) {
        probes.addServers([server]);
        await probes.waitUntil(
          () => hasAnswer() || probes.getOutcome(server) !== null,
          clock.getElapsedMs() + PROBE_SOFT_TIMEOUT_MS,
        );
      }
    }
    await Promise.all(servers.flatMap((server) => probes.getOutcome(server)?.idleLatencyMs ?? []));
    return hasAnswer();
  }

  return {
    statuses,
    measureAllCountries: () => measureCountries(() => true),

    measureDueCountries() {
      // Unread settings hold the default selection, which is free.
      const isLoaded = settings.readStatus.getState() === 'loaded';
      if (isLoaded && settings.getState().selectedSource === 'free') {
        measureCountries((code) => (dueTimesMs.get(code) ?? -Infinity) <= clock.getElapsedMs());
      }
    },
  };
}
