import type { SpeedTestClient } from '@/speed-test/speed-test-client';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import type { FakeVpnEngine } from '../fakes/fake-vpn-engine';

interface SimulatedLink {
  latencyMs: number;
  downMbps: number;
  upMbps: number;
  /** The amplitude of the rate's oscillation, as a fraction of the rate. */
  variation: number;
  isServerReachable: boolean;
}

export const DEFAULT_LINK: SimulatedLink = {
  latencyMs: 38,
  downMbps: 48,
  upMbps: 19,
  variation: 0.25,
  isServerReachable: true,
};

const STEP_MS = 50;
const VARIATION_PERIOD_MS = 5_000;
const RESPONSE_BYTES = 8_000_000;

interface Dependencies {
  engine: Pick<FakeVpnEngine, 'isTrafficBlocked'>;
  clock: Clock;
}

/** Simulates a link that concurrent requests share. The production measurement runs on top of it. */
export class FakeSpeedTestClient implements SpeedTestClient {
  link: SimulatedLink = { ...DEFAULT_LINK };
  activeTransferCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  async download(onChunk: (byteCount: number) => void, signal: AbortSignal): Promise<void> {
    await this.waitForLink(this.link.latencyMs, signal);
    await this.transferBytes(RESPONSE_BYTES, 'downMbps', signal, onChunk);
  }

  async upload(body: Uint8Array, signal: AbortSignal): Promise<void> {
    await this.transferBytes(body.byteLength, 'upMbps', signal);
    await this.waitForLink(this.link.latencyMs, signal);
  }

  private async transferBytes(
    byteCount: number,
    rateName: 'downMbps' | 'upMbps',
    signal: AbortSignal,
    onChunk?: (byteCount: number) => void,
  ): Promise<void> {
    this.activeTransferCount += 1;
    try {
      let remainingBytes = byteCount;
      while (remainingBytes > 0) {
        const startMs = this.dependencies.clock.now();
        await this.waitForLink(STEP_MS, signal);
        const chunkBytes = Math.min(
          remainingBytes,
          this.getBytesSince(startMs, this.link[rateName]),
        );
        remainingBytes -= chunkBytes;
        if (chunkBytes > 0) {
          onChunk?.(chunkBytes);
        }
      }
    } finally {
      this.activeTransferCount -= 1;
    }
  }

  private getBytesSince(startMs: number, mbps: number): number {
    const nowMs = this.dependencies.clock.now();
    const angle = (2 * Math.PI * nowMs) / VARIATION_PERIOD_MS;
    const bytesPerMs = (mbps * 1_000 * (1 + this.link.variation * Math.sin(angle))) / 8;
    return Math.round((bytesPerMs * (nowMs - startMs)) / this.activeTransferCount);
  }

  private async waitForLink(delayMs: number, signal: AbortSignal): Promise<void> {
    await sleep(this.dependencies.clock, delayMs);
    if (signal.aborted) {
      throw new Error('The request was aborted');
    }
    if (!this.link.isServerReachable || this.dependencies.engine.isTrafficBlocked) {
      throw new Error('The simulated speed test server is unreachable');
    }
  }
}

export interface FakeSpeedTestServices {
  speedTestClient: FakeSpeedTestClient;
}

export function createFakeSpeedTestServices(dependencies: Dependencies): FakeSpeedTestServices {
  return { speedTestClient: new FakeSpeedTestClient(dependencies) };
}
