import type { Clock } from '@/time/clock';
import type { TrafficCounters } from '@/vpn/engine/vpn-engine';

/** 8 Mbit/s. */
const MEAN_DOWNLOAD_BYTES_PER_MS = 1_000;
const UPLOAD_SHARE = 0.12;

/** Counts the bytes of someone who browses: a rate that rises and falls every few seconds. */
export class FakeTraffic {
  isIdle = false;

  private isFlowing = false;
  private flowDurationMs = 0;
  private updatedAtMs = 0;

  constructor(private readonly clock: Clock) {}

  setFlowing(isFlowing: boolean): void {
    this.updateDuration();
    this.isFlowing = isFlowing;
  }

  resetCounters(): void {
    this.flowDurationMs = 0;
  }

  readCounters(): TrafficCounters {
    this.updateDuration();
    const timeMs = this.flowDurationMs;
    // The integral of a rate of two sine waves around the mean, so it never decreases.
    const weightedMs = timeMs + 1_500 * Math.sin(timeMs / 3_000) + 400 * Math.sin(timeMs / 1_100);
    const receivedBytes = Math.round(MEAN_DOWNLOAD_BYTES_PER_MS * weightedMs);
    return { receivedBytes, sentBytes: Math.round(UPLOAD_SHARE * receivedBytes) };
  }

  private updateDuration(): void {
    const elapsedMs = this.clock.getElapsedMs();
    if (this.isFlowing && !this.isIdle) {
      this.flowDurationMs += elapsedMs - this.updatedAtMs;
    }
    this.updatedAtMs = elapsedMs;
  }
}
