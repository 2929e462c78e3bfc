import type { ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';

import type { PhoneState } from './phone-state';

interface Timer {
  dueElapsedMs: number;
  callback: () => void;
  timeout?: ReturnType<typeof setTimeout>;
}

/** Runs in real time, plus the time that the test has skipped. */
export class PhoneClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private readonly phone: ReadonlyStore<PhoneState>) {
    phone.subscribe(() => this.timers.forEach((timer) => this.scheduleTimer(timer)));
  }

  now(): number {
    const { skippedMs, dateErrorMs } = this.phone.getState();
    return Date.now() + skippedMs + dateErrorMs;
  }

  getElapsedMs(): number {
    return Math.round(performance.now()) + this.phone.getState().skippedMs;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueElapsedMs: this.getElapsedMs() + delayMs, callback };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => this.removeTimer(timer);
  }

  private scheduleTimer(timer: Timer): void {
    const delayMs = Math.max(0, timer.dueElapsedMs - this.getElapsedMs());
    clearTimeout(timer.timeout);
    timer.timeout = setTimeout(() => {
      this.removeTimer(timer);
      timer.callback();
    }, delayMs);
  }

  private removeTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    this.timers.delete(timer);
  }
}
