import type { EventLog, LogEvent } from './event-log';

type Operation = Extract<LogEvent, { type: 'failure' }>['operation'];

const LOGGED_COUNTS = [1, 10, 100, 1_000];

/** Logs an operation that is repeated throughout an outage, without displacing the other events. */
export class RepeatedFailureLog {
  private readonly countsByCause = new Map<string, number>();

  constructor(
    private readonly eventLog: EventLog,
    private readonly operation: Operation,
  ) {}

  /** Logs the first, tenth, hundredth and thousandth failure with `cause` since the last success. */
  recordFailure(cause: string): void {
    const count = (this.countsByCause.get(cause) ?? 0) + 1;
    this.countsByCause.set(cause, count);
    if (LOGGED_COUNTS.includes(count)) {
      this.eventLog.recordEvent({ type: 'failure', operation: this.operation, cause, count });
    }
  }

  recordSuccess(): void {
    this.countsByCause.clear();
  }
}
