/** The connection setup and TCP slow start, which the rate excludes. */
const WARM_UP_MS = 2_000;

interface Sample {
  /** Time since the start of the transfer. */
  elapsedMs: number;
  totalBytes: number;
}

const START_SAMPLE: Sample = { elapsedMs: 0, totalBytes: 0 };

/** Computes the rate of one stream of requests, in constant memory. */
export class ThroughputMeter {
  private lastSample = START_SAMPLE;
  private lastWarmUpSample = START_SAMPLE;
  private lastIntervalMs = 0;

  recordBytes(byteCount: number, elapsedMs: number): void {
    this.lastIntervalMs = elapsedMs - this.lastSample.elapsedMs;
    this.lastSample = { elapsedMs, totalBytes: this.lastSample.totalBytes + byteCount };
    if (elapsedMs <= WARM_UP_MS) {
      this.lastWarmUpSample = this.lastSample;
    }
  }

  getMbps(elapsedMs: number): number {
    // Early readings include the warm-up, because the interval after it is still too short.
    const firstSample = elapsedMs < 2 * WARM_UP_MS ? START_SAMPLE : this.lastWarmUpSample;
    // An upload reports its bytes only on completion, so a gap as long as the last interval is
    // data in flight. Anything longer is a stall, and lowers the rate.
    const endMs = Math.max(this.lastSample.elapsedMs, elapsedMs - this.lastIntervalMs);
    const durationMs = endMs - firstSample.elapsedMs;
    const bitCount = 8 * (this.lastSample.totalBytes - firstSample.totalBytes);
    return durationMs > 0 ? bitCount / durationMs / 1_000 : 0;
  }
}
