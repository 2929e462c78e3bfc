import {
  LIST_INACTIVITY_TIMEOUT_MS,
  RelayListError,
  type RelayListClient,
  type RelayListFailureReason,
  type RelayListRequest,
} from '@/api/relay-list-client';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import type { FakeVpnEngine } from './fake-vpn-engine';
import { formatRelayList } from './relay-list-csv';
import { SAMPLE_RELAYS } from './sample-relays';

export interface ListHostBehavior {
  responseText: string;
  /** Until the response begins. */
  delayMs: number;
  /** Between two lines of the response. With zero, the response is one chunk. */
  lineIntervalMs: number;
  /** `timeout` is a host that falls silent. */
  failure: RelayListFailureReason | null;
  /** The number of lines that arrive before `failure`. */
  lineCountBeforeFailure: number;
  /** How long the packets in flight keep arriving after a response is cancelled. */
  drainDurationMs: number;
}

const DEFAULT_BEHAVIOR: ListHostBehavior = {
  responseText: formatRelayList(SAMPLE_RELAYS),
  delayMs: 500,
  lineIntervalMs: 0,
  failure: null,
  lineCountBeforeFailure: 0,
  drainDurationMs: 200,
};

export class FakeRelayListClient implements RelayListClient {
  behavior = { ...DEFAULT_BEHAVIOR };
  /** Overrides `behavior` for single mirrors. */
  behaviorsByUrl: Record<string, Partial<ListHostBehavior>> = {};
  requestCount = 0;

  private openResponseCount = 0;
  private drainedAtMs = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly engine: FakeVpnEngine,
  ) {}

  /** Whether a response occupies the link. */
  get isSending(): boolean {
    return this.openResponseCount > 0 || this.clock.getElapsedMs() < this.drainedAtMs;
  }

  resetBehavior(): void {
    this.behavior = { ...DEFAULT_BEHAVIOR };
    this.behaviorsByUrl = {};
  }

  async downloadList({ url, signal, onText }: RelayListRequest): Promise<void> {
    this.requestCount += 1;
    const behavior = { ...this.behavior, ...this.behaviorsByUrl[url] };
    await this.waitForData(behavior.delayMs, signal);
    this.openResponseCount += 1;
    try {
      for (const chunk of listChunks(behavior)) {
        await onText(chunk);
        await this.waitForData(behavior.lineIntervalMs, signal);
      }
    } finally {
      this.openResponseCount -= 1;
      if (signal.aborted) {
        this.drainedAtMs = this.clock.getElapsedMs() + behavior.drainDurationMs;
      }
    }
    if (behavior.failure) {
      const isSilent = behavior.failure === 'timeout';
      await this.waitForData(isSilent ? LIST_INACTIVITY_TIMEOUT_MS : 0, signal);
      throw new RelayListError(behavior.failure);
    }
  }

  private async waitForData(delayMs: number, signal: AbortSignal): Promise<void> {
    if (delayMs > 0) {
      await sleep(this.clock, delayMs, signal);
    }
    if (signal.aborted || this.engine.network.status !== 'online') {
      throw new RelayListError(signal.aborted ? 'cancelled' : 'unreachable');
    }
  }
}

function listChunks(behavior: ListHostBehavior): string[] {
  const allLines = behavior.responseText.match(/[^\n]*\n|[^\n]+/g) ?? [];
  const lines = behavior.failure ? allLines.slice(0, behavior.lineCountBeforeFailure) : allLines;
  return behavior.lineIntervalMs > 0 ? lines : [lines.join('')];
}
