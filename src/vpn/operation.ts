import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/time/clock';

import type { ConnectionState } from './connection-state';

/**
 * One cancellable run of a connection flow. After `cancel()` every method throws, so a late result
 * changes neither the state nor the engine.
 */
export class Operation {
  private readonly abortController = new AbortController();
  readonly signal: AbortSignal = this.abortController.signal;

  constructor(
    private readonly store: StoreApi<ConnectionState>,
    private readonly clock: Clock,
  ) {}

  get state(): ConnectionState {
    return this.store.getState();
  }

  cancel(): void {
    this.abortController.abort();
  }

  setState(changes: Partial<ConnectionState>): void {
    this.throwIfCancelled();
    this.store.setState(changes);
  }

  async runStep<T>(step: () => Promise<T>): Promise<T> {
    this.throwIfCancelled();
    try {
      return await step();
    } finally {
      this.throwIfCancelled();
    }
  }

  sleep(delayMs: number): Promise<void> {
    return this.runStep(
      () =>
        new Promise((resolve) => {
          const cancelTimer = this.clock.setTimer(resolve, delayMs);
          this.signal.addEventListener('abort', () => {
            cancelTimer();
            resolve();
          });
        }),
    );
  }

  private throwIfCancelled(): void {
    if (this.signal.aborted) {
      throw new Error('The operation was cancelled');
    }
  }
}
