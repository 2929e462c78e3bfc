import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

import { isRunning } from './processes';

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

/**
 * Calls a child process with one JSON value per line. It writes `{id, method, args}`, and reads
 * `{id, result}`, `{id, error}` or `{event}`.
 */
export class JsonLineClient<Event> {
  /** Stays empty when the child inherits its standard error. */
  errorOutput = '';
  private readonly pendingCalls = new Map<number, PendingCall>();
  private callCount = 0;

  constructor(
    private readonly child: ChildProcess,
    onEvent: (event: Event) => void,
  ) {
    createInterface(child.stdout!).on('line', (line) => {
      const { id, result, error, event } = JSON.parse(line);
      if (event) {
        onEvent(event);
      } else if (error) {
        this.pendingCalls.get(id)?.reject(new Error(error));
      } else {
        this.pendingCalls.get(id)?.resolve(result);
      }
      this.pendingCalls.delete(id);
    });
    child.stderr?.on('data', (text) => (this.errorOutput += text));
    child.stdin!.on('error', () => this.rejectPendingCalls());
    child.on('exit', () => this.rejectPendingCalls());
  }

  callMethod<Result>(method: string, ...args: unknown[]): Promise<Result> {
    const id = ++this.callCount;
    return new Promise<Result>((resolve, reject) => {
      this.pendingCalls.set(id, { resolve, reject });
      if (isRunning(this.child)) {
        this.child.stdin!.write(`${JSON.stringify({ id, method, args })}\n`);
      } else {
        this.rejectPendingCalls();
      }
    });
  }

  private rejectPendingCalls(): void {
    const error = new Error(`Process ${this.child.pid} has ended:\n${this.errorOutput}`);
    this.pendingCalls.forEach((call) => call.reject(error));
    this.pendingCalls.clear();
  }
}
