import { EventEmitter, once } from 'node:events';

import type { ConnectionState } from '@/vpn/connection-state';

import type { Host } from './host';
import { JsonLineClient } from './json-line-client';
import { getNodeCommand } from './processes';
import { WAIT_TIMEOUT_MS } from './wait-until';
import type { AppCommands } from '../app/app-commands';
import { type AppOptions, ROOT_CERTIFICATE_PATH } from '../app/app-options';

/** The production runtime, running on a client host. */
export class AppProcess {
  /** Every state that the controller has published, oldest first. */
  readonly stateHistory: ConnectionState[] = [];
  private readonly stateEvents = new EventEmitter();
  private readonly client: JsonLineClient<ConnectionState>;

  constructor(host: Host, options: AppOptions) {
    const child = host.spawn(getNodeCommand('tests/network/app/main.ts', JSON.stringify(options)), {
      variables: { NODE_EXTRA_CA_CERTS: ROOT_CERTIFICATE_PATH },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.client = new JsonLineClient(child, (state) => {
      this.stateHistory.push(state);
      this.stateEvents.emit('change');
    });
  }

  get state(): ConnectionState {
    return this.stateHistory.at(-1)!;
  }

  /** The statuses so far, without consecutive repeats. */
  get statusHistory(): string[] {
    return this.stateHistory
      .map((state) => state.status)
      .filter((status, index, statuses) => status !== statuses[index - 1]);
  }

  sendCommand<Name extends keyof AppCommands>(
    name: Name,
    ...args: Parameters<AppCommands[Name]>
  ): Promise<Awaited<ReturnType<AppCommands[Name]>>> {
    return this.client.callMethod(name, ...args);
  }

  /**
   * Resolves to the first state with the `expected` fields, searching `stateHistory` from
   * `startIndex`. The default is the current state.
   */
  async waitForState(
    expected: Partial<ConnectionState>,
    startIndex = this.stateHistory.length - 1,
  ): Promise<ConnectionState> {
    const keys = Object.keys(expected) as (keyof ConnectionState)[];
    const findState = () =>
      this.stateHistory
        .slice(startIndex)
        .find((state) => keys.every((key) => state[key] === expected[key]));

    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    while (!findState()) {
      await once(this.stateEvents, 'change', { signal }).catch(() => {
        const details = { expected, state: this.state, statusHistory: this.statusHistory };
        throw new Error(`Timed out waiting for a state: ${JSON.stringify(details)}`);
      });
    }
    return findState()!;
  }

  /** Runs `action`, and resolves once a new tunnel is up and its IP lookup has finished. */
  async waitForTunnelAfter(action: () => Promise<unknown>): Promise<ConnectionState> {
    const startIndex = this.stateHistory.length;
    await action();
    const connectedState = await this.waitForState({ isPublicIpPending: true }, startIndex);
    return this.waitForState(
      { status: 'connected', isPublicIpPending: false },
      this.stateHistory.indexOf(connectedState),
    );
  }

  connect(): Promise<ConnectionState> {
    return this.waitForTunnelAfter(() => this.sendCommand('connect'));
  }

  async disconnect(): Promise<void> {
    await this.sendCommand('disconnect');
    await this.waitForState({ status: 'idle' });
  }
}
