import type { Clock } from '@/time/clock';

import type { FailureReason, ProbeResult } from '../engine/vpn-engine';

/** Leaves 10 of SoftEther's 60 for logins and for searches, which do not wait. */
const MAX_FAILURE_COUNT = 50;
/** SoftEther's 10 minutes, plus the time that it takes to end a silent handshake. */
const FAILURE_EXPIRY_MS = 11 * 60_000;
const FIRST_INTERVAL_MS = 1_000;
/** Makes the interval 3 minutes at `MAX_FAILURE_COUNT`. */
const INTERVAL_GROWTH_FACTOR = 1.11;

const FAILED_HANDSHAKE_COUNTS: Partial<Record<FailureReason, number>> = {
  certificateInvalid: 1,
  connectionClosed: 1,
  protocolError: 1,
  /** The core repeats a silent handshake with small segments. */
  tlsTimeout: 2,
};

interface ProbeHistory {
  lastStartAtMs: number;
  hasLastHandshakeFailed: boolean;
  failureCount: number;
  failuresExpireAtMs: number;
}

/**
 * Spaces the periodic probes of a relay whose TLS handshakes fail, as with a wrong date or a filter.
 * SoftEther 4.x refuses an address after 60 such failures, until it has not connected for 10 minutes.
 */
export class HandshakeBackoff {
  private readonly historiesByIp = new Map<string, ProbeHistory>();

  constructor(private readonly clock: Clock) {}

  isProbeDue(ip: string): boolean {
    const { lastStartAtMs, hasLastHandshakeFailed, failureCount } = this.getHistory(ip);
    if (!hasLastHandshakeFailed) {
      return true;
    }
    const dueAtMs = lastStartAtMs + FIRST_INTERVAL_MS * INTERVAL_GROWTH_FACTOR ** failureCount;
    return failureCount < MAX_FAILURE_COUNT && this.clock.getElapsedMs() >= dueAtMs;
  }

  recordStart(ip: string): void {
    this.getHistory(ip).lastStartAtMs = this.clock.getElapsedMs();
  }

  recordResult(ip: string, result: ProbeResult): void {
    const history = this.getHistory(ip);
    const failureCount = result.ok ? 0 : (FAILED_HANDSHAKE_COUNTS[result.reason] ?? 0);
    history.hasLastHandshakeFailed = failureCount > 0;
    if (history.hasLastHandshakeFailed) {
      history.failureCount += failureCount;
      history.failuresExpireAtMs = this.clock.getElapsedMs() + FAILURE_EXPIRY_MS;
    }
  }

  /** Makes one probe of each relay due, unless it has reached `MAX_FAILURE_COUNT`. */
  skipIntervals(): void {
    for (const history of this.historiesByIp.values()) {
      history.lastStartAtMs = -Infinity;
    }
  }

  private getHistory(ip: string): ProbeHistory {
    const history = this.historiesByIp.get(ip);
    if (history && this.clock.getElapsedMs() < history.failuresExpireAtMs) {
      return history;
    }
    const emptyHistory = {
      lastStartAtMs: -Infinity,
      hasLastHandshakeFailed: false,
      failureCount: 0,
      failuresExpireAtMs: Infinity,
    };
    this.historiesByIp.set(ip, emptyHistory);
    return emptyHistory;
  }
}
