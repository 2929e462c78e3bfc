import type { Clock } from '@/time/clock';

/** Servers that searches try last, although nothing shows that they are dead. */
export class AvoidedServers {
  private readonly expiryTimesMs = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  addServer(serverId: string, durationMs: number): void {
    this.expiryTimesMs.set(serverId, this.clock.getElapsedMs() + durationMs);
  }

  listServerIds(): string[] {
    return [...this.expiryTimesMs]
      .filter(([, expiryTimeMs]) => expiryTimeMs > this.clock.getElapsedMs())
      .map(([serverId]) => serverId);
  }
}
