import { createStore } from 'zustand/vanilla';

import type { HttpTransport } from '@/api/http-transport';
import type { RelayListClient } from '@/api/relay-list-client';
import { getErrorCause, type EventLog } from '@/diagnostics/event-log';
import { RepeatedFailureLog } from '@/diagnostics/repeated-failure-log';
import type { ReadonlyStore } from '@/storage/persistent-store';
import { waitForState } from '@/storage/wait-for-state';
import type { Clock } from '@/time/clock';

import { MirrorDownload, type DownloadResult } from './mirror-download';
import { isSameLink, type NetworkLink } from './network-link';
import { removeDuplicateServers, type Server } from './server';
import { TimedGate } from './timed-gate';

/** How long the link may still hold the list's packets after a row, or after a request is closed. */
const DRAIN_DURATION_MS = 1_000;
/** One for a tap and one for its login. Without a limit, a slow download might never finish. */
const MAX_INTERRUPTION_COUNT = 2;

export interface RefreshState {
  isRefreshing: boolean;
  /** Why the last download on this network failed, for each URL. Empty unless it did. */
  failureCauses: string[];
  /** The first rows of the download in progress, or of the last one if it failed. */
  receivedServers: Server[];
}

export interface ListRefresher {
  refreshState: ReadonlyStore<RefreshState>;
  /** Concurrent calls share one download. Never rejects: a failure sets `failureCauses`. */
  refresh(): Promise<void>;
  /**
   * Keeps the list's 1.3 MB off the link for `durationMs`, so that probes and logins do not queue
   * behind it. Replaces the duration of an earlier call. An open request is closed and later sent
   * again: not reading it would stop nothing, because a socket's buffer can hold the whole list.
   */
  pauseDownload(durationMs: number): void;
  resumeDownload(): void;
  /** False if the list may have filled the link's queue after the elapsed time `timeMs`. */
  isLinkIdleSince(timeMs: number): boolean;
  waitUntilLinkIdle(): Promise<void>;
}

export interface ListRefresherDependencies {
  config: { relayListUrls: string[] };
  relayListClient: RelayListClient;
  engine: Pick<HttpTransport, 'getSnapshot'>;
  network: ReadonlyStore<NetworkLink>;
  clock: Clock;
  eventLog: EventLog;
}

export function createListRefresher(
  { config, relayListClient, engine, network, clock, eventLog }: ListRefresherDependencies,
  onList: (servers: Server[]) => void,
): ListRefresher {
  const refreshState = createStore<RefreshState>(() => ({
    isRefreshing: false,
    failureCauses: [],
    receivedServers: [],
  }));
  const requestGate = new TimedGate(clock);
  const idleLinkGate = new TimedGate(clock);
  const failureLog = new RepeatedFailureLog(eventLog, 'listDownload');
  let activeDownload: MirrorDownload | null = null;
  let interruptionCount = 0;

  // A socket of the previous network would stay silent until its timeout.
  network.subscribe((link, previousLink) => {
    if (!isSameLink(link, previousLink)) {
      activeDownload?.cancel();
      requestGate.open();
      refreshState.setState({ failureCauses: [] });
    }
  });

  /** Differs after any change of interface or tunnel, each of which can break a request. */
  async function getRouteKey(): Promise<string> {
    const { interfaceConfig, tunnelId } = await engine.getSnapshot();
    return [interfaceConfig !== null, tunnelId].join();
  }

  /** `earlierServers` are the rows that the interrupted downloads of this refresh have received. */
  async function downloadList(earlierServers: Server[]): Promise<DownloadResult> {
    await requestGate.waitUntilOpen();
    const download = new MirrorDownload({
      relayListClient,
      clock,
      onProgress(servers) {
        idleLinkGate.closeFor(DRAIN_DURATION_MS);
        const receivedServers = removeDuplicateServers([...servers, ...earlierServers]);
        refreshState.setState({ receivedServers });
      },
    });
    activeDownload = download;
    const routeKey = await getRouteKey();
    const { status } = network.getState();
    if (status !== 'online') {
      return { ok: false, causes: [status] };
    }
    const result = await download.run(config.relayListUrls);
    const isInterrupted =
      !result.ok && (routeKey !== (await getRouteKey()) || download.isCancelled);
    return isInterrupted ? downloadList(refreshState.getState().receivedServers) : result;
  }

  function finishRefresh(result: DownloadResult): void {
    activeDownload = null;
    interruptionCount = 0;
    if (result.ok) {
      idleLinkGate.open();
      failureLog.recordSuccess();
      onList(result.servers);
      refreshState.setState(refreshState.getInitialState());
    } else {
      result.causes.forEach((cause) => failureLog.recordFailure(cause));
      refreshState.setState({ isRefreshing: false, failureCauses: result.causes });
    }
  }

  return {
    refreshState,
    resumeDownload: () => requestGate.open(),
    isLinkIdleSince: (timeMs) => idleLinkGate.isOpenSince(timeMs),
    waitUntilLinkIdle: () => idleLinkGate.waitUntilOpen(),

    pauseDownload(durationMs) {
      requestGate.closeFor(durationMs);
      if (activeDownload?.isCancelled === false && interruptionCount < MAX_INTERRUPTION_COUNT) {
        interruptionCount += 1;
        activeDownload.cancel();
        idleLinkGate.closeFor(DRAIN_DURATION_MS);
      }
    },

    async refresh() {
      if (!refreshState.getState().isRefreshing) {
        refreshState.setState({ isRefreshing: true });
        downloadList([]).then(finishRefresh, (error: unknown) =>
          finishRefresh({ ok: false, causes: [getErrorCause(error)] }),
        );
      }
      await waitForState(refreshState, (state) => !state.isRefreshing);
    },
  };
}
