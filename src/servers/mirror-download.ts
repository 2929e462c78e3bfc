import { RelayListError, type RelayListClient } from '@/api/relay-list-client';
import { getErrorCause } from '@/diagnostics/event-log';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { RelayListParser } from './relay-list-parser';
import type { Server } from './server';

/** The first row takes about six round trips. */
const NEXT_MIRROR_DELAY_MS = 2_500;

interface Dependencies {
  relayListClient: RelayListClient;
  clock: Clock;
  /** Receives the relays that have arrived so far, whenever there are more. */
  onProgress(servers: Server[]): void;
}

/** `causes` has one entry for each URL that failed, and none for a cancelled request. */
export type DownloadResult = { ok: true; servers: Server[] } | { ok: false; causes: string[] };

/**
 * One download of the relay list. A URL is requested once those before it have failed or are slow to
 * send a relay. A slow request stays open, because the link may be what is slow.
 */
export class MirrorDownload {
  private readonly abortController = new AbortController();
  private readonly causes: string[] = [];
  private servers: Server[] | null = null;
  /** The last request that has sent a relay. Only one at a time reads beyond its first rows. */
  private lastQueuedRequest: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {}

  get isCancelled(): boolean {
    return this.abortController.signal.aborted && this.servers === null;
  }

  async run(urls: string[]): Promise<DownloadResult> {
    const { clock } = this.dependencies;
    const { signal } = this.abortController;
    const requests: Promise<void>[] = [];
    for (const url of urls) {
      await this.lastQueuedRequest;
      if (signal.aborted) {
        break;
      }
      const request: Promise<void> = this.requestList(url, () => this.enqueueRequest(request));
      requests.push(request);
      await Promise.race([request, sleep(clock, NEXT_MIRROR_DELAY_MS, signal)]);
    }
    await Promise.all(requests);
    return this.servers ? { ok: true, servers: this.servers } : { ok: false, causes: this.causes };
  }

  cancel(): void {
    this.abortController.abort();
  }

  /** Resolves when the requests ahead of `request` have ended. */
  private enqueueRequest(request: Promise<void>): Promise<void> {
    const previousRequest = this.lastQueuedRequest;
    this.lastQueuedRequest = request;
    return previousRequest;
  }

  private async requestList(
    url: string,
    waitForEarlierRequests: () => Promise<void>,
  ): Promise<void> {
    const { relayListClient, onProgress } = this.dependencies;
    const { signal } = this.abortController;
    const parser = new RelayListParser();
    let earlierRequests: Promise<void> | undefined;
    let serverCount = 0;

    async function parseText(text: string): Promise<void> {
      const servers = parser.appendText(text);
      if (servers.length > serverCount) {
        serverCount = servers.length;
        await (earlierRequests ??= waitForEarlierRequests());
        if (!signal.aborted) {
          onProgress(servers);
        }
      }
    }

    try {
      await relayListClient.downloadList({ url, signal, onText: parseText });
      const servers = parser.finishList();
      if (servers.length === 0) {
        throw new RelayListError('invalidList', 'The relay list holds no usable relay');
      }
      this.servers = servers;
      this.cancel();
    } catch (error) {
      if (!signal.aborted) {
        this.causes.push(getErrorCause(error));
      }
    }
  }
}
