import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { Clock } from '@/time/clock';

/** Periodic timers never run out, so a failing `advanceUntil` needs a limit. */
const MAX_WAIT_MS = 24 * 3_600_000;

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

/** A `Clock` whose time moves only in `advanceBy` and `advanceUntil`. */
export class ManualClock implements Clock {
  private startTimeMs = Date.parse('2027-01-01T00:00:00Z');
  private elapsedMs = 0;
  private timers: Timer[] = [];

  get pendingTimerCount() {
    return this.timers.length;
  }

  now() {
    return this.startTimeMs + this.elapsedMs;
  }

  getElapsedMs() {
    return this.elapsedMs;
  }

  /** Changes the phone's date, which moves no timer. */
  shiftDate(offsetMs: number) {
    this.startTimeMs += offsetMs;
  }

  setTimer(callback: () => void, delayMs: number) {
    const timer = { dueTimeMs: this.elapsedMs + delayMs, callback };
    this.timers = [...this.timers, timer].sort(
      (first, second) => first.dueTimeMs - second.dueTimeMs,
    );
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  cancelAllTimers() {
    this.timers = [];
  }

  async advanceBy(durationMs: number) {
    const endTimeMs = this.elapsedMs + durationMs;
    await flushMicrotasks();
    while (this.timers[0] && this.timers[0].dueTimeMs <= endTimeMs) {
      await this.runNextTimer();
    }
    this.elapsedMs = endTimeMs;
  }

  async advanceUntil(predicate: () => boolean) {
    const deadlineMs = this.elapsedMs + MAX_WAIT_MS;
    await flushMicrotasks();
    while (!predicate()) {
      if (this.elapsedMs > deadlineMs) {
        throw new Error(`The predicate did not hold within ${MAX_WAIT_MS} ms`);
      }
      await this.runNextTimer();
    }
  }

  private async runNextTimer() {
    const timer = this.timers.shift();
    if (!timer) {
      throw new Error('No timer is pending, so the predicate can never hold');
    }
    this.elapsedMs = timer.dueTimeMs;
    timer.callback();
    await flushMicrotasks();
  }
}
