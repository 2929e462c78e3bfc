import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

/** Holds back the list's next request or read. TCP's flow control then stops the sender. */
export class DownloadGate {
  private opensAtMs = -Infinity;
  private changeController = new AbortController();

  constructor(private readonly clock: Clock) {}

  /** Replaces the duration of an earlier call, so zero opens the gate. */
  closeFor(durationMs: number): void {
    this.opensAtMs = this.clock.getElapsedMs() + durationMs;
    this.changeController.abort();
    this.changeController = new AbortController();
  }

  async waitUntilOpen(): Promise<void> {
    while (this.getRemainingMs() > 0) {
      await sleep(this.clock, this.getRemainingMs(), this.changeController.signal);
    }
  }

  private getRemainingMs(): number {
    return Math.ceil(this.opensAtMs - this.clock.getElapsedMs());
  }
}
