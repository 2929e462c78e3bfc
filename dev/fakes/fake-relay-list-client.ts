import type { RelayListClient } from '@/api/relay-list-client';
import type { Clock } from '@/time/clock';

import type { FakeVpnEngine } from './fake-vpn-engine';
import { formatRelayList } from './relay-list-csv';
import { SAMPLE_RELAYS } from './sample-relays';
import { sleep } from '@/time/sleep';

const DEFAULT_BEHAVIOR = { responseText: formatRelayList(SAMPLE_RELAYS), delayMs: 500 };

export class FakeRelayListClient implements RelayListClient {
  behavior = { ...DEFAULT_BEHAVIOR };
  requestCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly engine: FakeVpnEngine,
  ) {}

  resetBehavior(): void {
    this.behavior = { ...DEFAULT_BEHAVIOR };
  }

  async fetchCsv(): Promise<string> {
    this.requestCount += 1;
    await sleep(this.clock, this.behavior.delayMs);
    if (this.engine.network.status !== 'online') {
      throw new Error(`Cannot fetch the list with network status ${this.engine.network.status}`);
    }
    return this.behavior.responseText;
  }
}
