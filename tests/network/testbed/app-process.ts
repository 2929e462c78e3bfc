import type { ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

import type { ConnectionState } from '@/vpn/connection-state';
import type { StartupPlan } from '@/vpn/engine/vpn-engine';

import type { Client } from './client';
import { JsonLineClient } from './json-line-client';
import { getNodeCommand, killChild } from './processes';
import { WAIT_TIMEOUT_MS, waitUntil } from './wait-until';
import type { AppCommands } from '../app/app-commands';
import { ROOT_CERTIFICATE_PATH } from '../app/phone-paths';

const LOG_LINE_COUNT = 30;

/** The production runtime, running on a client host. */
export class AppProcess {
  /** Every state that the controller has published, oldest first. */
  readonly stateHistory: ConnectionState[] = [];
  private readonly stateEvents = new EventEmitter();
  private process: { child: ChildProcess; calls: JsonLineClient<ConnectionState> } | null = null;

  constructor(private readonly client: Client) {}

  /** Starts the process as the system does. The first command of a screen starts the runtime. */
  start(): void {
    const command = getNodeCommand('tests/network/app/main.ts', JSON.stringify(this.client.state));
    const child = this.client.host.spawn(command, {
      variables: { NODE_EXTRA_CA_CERTS: ROOT_CERTIFICATE_PATH },
    });
    const calls = new JsonLineClient<ConnectionState>(child, (state) => {
      this.stateHistory.push(state);
      this.stateEvents.emit('change');
    });
    this.process = { child, calls };
    this.client.onStateChange = (state) => this.sendCommand('setPhoneState', state);
  }

  /** Ends the process with no warning, as the system does. Resolves when its interface is gone. */
  async kill(): Promise<void> {
    this.client.onStateChange = null;
    await killChild(this.process!.child);
    await waitUntil(
      'the killed process has no TUN device',
      async () => (await this.client.listTunDeviceIndexes()).length === 0,
    );
  }

  /** What the current process has written to its standard error. */
  get logLines(): string[] {
    return this.process!.calls.errorOutput.split('\n');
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
    return this.process!.calls.callMethod(name, ...args);
  }

  /**
   * Resolves to the first state with the `expected` fields, searching `stateHistory` from
   * `startIndex`. The default is the current state.
   */
  async waitForState(
    expected: Partial<ConnectionState>,
    startIndex = Math.max(0, this.stateHistory.length - 1),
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
        const log = this.logLines.slice(-LOG_LINE_COUNT).join('\n');
        throw new Error(`Timed out waiting for a state: ${JSON.stringify(details)}\n${log}`);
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

  waitForStartupPlan(predicate: (plan: StartupPlan) => boolean): Promise<void> {
    return waitUntil('the startup plan is stored', async () =>
      predicate((await this.sendCommand('getSnapshot')).startupPlan),
    );
  }

  /** Returns the IP of each relay, and the ID of each gateway, that is marked failed. */
  async listFailedServers(): Promise<string[]> {
    const relayIps = await this.sendCommand('listFailedRelayIps');
    return [...relayIps, ...(await this.sendCommand('listFailedGatewayIds'))];
  }

  connect(): Promise<ConnectionState> {
    return this.waitForTunnelAfter(() => this.sendCommand('connect'));
  }

  async disconnect(): Promise<void> {
    await this.sendCommand('disconnect');
    await this.waitForState({ status: 'idle' });
  }
}
