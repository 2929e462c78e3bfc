import { createStore } from 'zustand/vanilla';

import { waitForState } from '@/storage/wait-for-state';
import type { Clock } from '@/time/clock';

/** A gate that opens by itself at a deadline, which can move while callers wait. */
export class TimedGate {
  /** Null while the gate is closed. */
  private readonly openedAtMs = createStore<number | null>(() => -Infinity);
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  isOpenSince(timeMs: number): boolean {
    return (this.openedAtMs.getState() ?? Infinity) <= timeMs;
  }

  /** Replaces the duration of an earlier call. */
  closeFor(durationMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimer(() => this.open(), durationMs);
    this.openedAtMs.setState(null);
  }

  open(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.openedAtMs.setState((openedAtMs) => openedAtMs ?? this.clock.getElapsedMs());
  }

  async waitUntilOpen(): Promise<void> {
    await waitForState(this.openedAtMs, (openedAtMs) => openedAtMs !== null);
  }
}
