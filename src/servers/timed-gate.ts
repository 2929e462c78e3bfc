import { createStore } from 'zustand/vanilla';

import { waitForState } from '@/storage/wait-for-state';
import type { Clock } from '@/time/clock';

/** A gate that opens by itself at a deadline, which can move while callers wait. */
export class TimedGate {
  private readonly openState = createStore(() => true);
  private cancelTimer: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  get isOpen(): boolean {
    return this.openState.getState();
  }

  /** Replaces the duration of an earlier call. */
  closeFor(durationMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimer(() => this.open(), durationMs);
    this.openState.setState(false);
  }

  open(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.openState.setState(true);
  }

  async waitUntilOpen(): Promise<void> {
    await waitForState(this.openState, (isOpen) => isOpen);
  }
}
