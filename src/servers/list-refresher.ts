import { createStore } from 'zustand/vanilla';

import type { HttpTransport } from '@/api/http-transport';
import type { RelayListClient } from '@/api/relay-list-client';
import { getErrorCause, type EventLog } from '@/diagnostics/event-log';
import { RepeatedFailureLog } from '@/diagnostics/repeated-failure-log';
import type { ReadonlyStore } from '@/storage/persistent-store';
import { waitForState } from '@/storage/wait-for-state';
import type { Clock } from '@/time/clock';

import { DownloadGate } from './download-gate';
import { MirrorDownload, type DownloadResult } from './mirror-download';
import { isSameLink, type NetworkLink } from './network-link';
import type { Server } from './server';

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
   * behind it. Replaces the duration of an earlier call.
   */
  pauseDownload(durationMs: number): void;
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
  const gate = new DownloadGate(clock);
  const failureLog = new RepeatedFailureLog(eventLog, 'listDownload');
  let download: MirrorDownload | null = null;
  let linkChangeCount = 0;

  // A socket of the previous network would stay silent until its timeout.
  network.subscribe((link, previousLink) => {
    if (!isSameLink(link, previousLink)) {
      linkChangeCount += 1;
      download?.cancel();
      gate.closeFor(0);
      refreshState.setState({ failureCauses: [] });
    }
  });

  /** Differs after any change of network, interface or tunnel, each of which can break a request. */
  async function getRouteKey(): Promise<string> {
    const { interfaceConfig, tunnelId } = await engine.getSnapshot();
    return [linkChangeCount, interfaceConfig !== null, tunnelId].join();
  }

  async function downloadList(): Promise<DownloadResult> {
    await gate.waitUntilOpen();
    const routeKey = await getRouteKey();
    const { status } = network.getState();
    if (status !== 'online') {
      return { ok: false, causes: [status] };
    }
    download = new MirrorDownload({
      relayListClient,
      clock,
      gate,
      onProgress: (receivedServers) => refreshState.setState({ receivedServers }),
    });
    const result = await download.run(config.relayListUrls);
    return result.ok || routeKey === (await getRouteKey()) ? result : downloadList();
  }

  function finishRefresh(result: DownloadResult): void {
    if (result.ok) {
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
    pauseDownload: (durationMs) => gate.closeFor(durationMs),

    async refresh() {
      if (!refreshState.getState().isRefreshing) {
        refreshState.setState({ isRefreshing: true });
        downloadList().then(finishRefresh, (error: unknown) =>
          finishRefresh({ ok: false, causes: [getErrorCause(error)] }),
        );
      }
      await waitForState(refreshState, (state) => !state.isRefreshing);
    },
  };
}
