import type { Clock } from '@/time/clock';

/** After a smaller step, the clock catches up before a login has sent its last handshake. */
const MAX_CLOCK_STEP_MS = 5_000;

/**
 * Decides when the phone needs a new WireGuard key. A gateway ignores a handshake whose timestamp is
 * older than the last one from the same key, so a key stops working when the clock is set back.
 */
export class GatewayKeyPolicy {
  private isKeySuspect = false;
  private tunnelSignal: AbortSignal | null = null;
  private maxClockOffsetMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Never while a tunnel runs, because the new key would end it. */
  needsNewKey(): boolean {
    this.observeClock();
    const hasClockMovedBack = this.maxClockOffsetMs - this.getClockOffsetMs() > MAX_CLOCK_STEP_MS;
    return !this.isTunnelRunning() && (this.isKeySuspect || hasClockMovedBack);
  }

  markKeySuspect(): void {
    this.isKeySuspect = !this.isTunnelRunning();
  }

  observeClock(): void {
    this.maxClockOffsetMs = Math.max(this.maxClockOffsetMs, this.getClockOffsetMs());
  }

  recordNewKey(): void {
    this.isKeySuspect = false;
    this.maxClockOffsetMs = this.getClockOffsetMs();
  }

  /** The tunnel runs until `signal` is aborted. */
  recordTunnel(signal: AbortSignal): void {
    this.tunnelSignal = signal;
    this.isKeySuspect = false;
  }

  private isTunnelRunning(): boolean {
    return this.tunnelSignal?.aborted === false;
  }

  /** Only a date change moves this. */
  private getClockOffsetMs(): number {
    return this.clock.now() - this.clock.getElapsedMs();
  }
}
