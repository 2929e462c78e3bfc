import type { ChildProcess } from 'node:child_process';
import { EventEmitter } from 'node:events';

import type { HeadlessTaskData, SystemAction } from '@/native/system-integration';

import type { PhoneState } from './phone-state';
import type { BridgeModule } from '../../../modules/vpn-engine/src/bridge-module';
import { JsonLineClient } from '../testbed/json-line-client';

interface HostEvents {
  onEngineEvent: [{ json: string }];
  startRuntime: [];
  startTask: [HeadlessTaskData];
  evictHttpConnections: [];
}

export interface Surfaces {
  isServiceRunning: boolean;
  /** The controller's wake lock. */
  isWakeLockHeld: boolean;
  alertTitle: string | null;
}

/** The native module on Linux. `hostProcess` runs the command of `getLinuxHostCommand`. */
export class LinuxBridge implements BridgeModule {
  readonly events = new EventEmitter<HostEvents>();
  private readonly host: JsonLineClient<{ name: string; payload: unknown }>;

  constructor(hostProcess: ChildProcess) {
    this.host = new JsonLineClient(hostProcess, ({ name, payload }) =>
      (this.events as EventEmitter).emit(name, payload),
    );
  }

  addListener(eventName: 'onEngineEvent', listener: (event: { json: string }) => void) {
    this.events.on(eventName, listener);
    void this.host.callMethod('subscribe');
    return { remove: () => this.events.off(eventName, listener) };
  }

  callEngine(methodName: string, argumentsJson: string): Promise<string> {
    return this.host.callMethod('callEngine', methodName, argumentsJson);
  }

  callSystem(methodName: string, argumentsJson: string): Promise<string> {
    return this.host.callMethod('callSystem', methodName, argumentsJson);
  }

  reportRuntimeReady(): Promise<void> {
    return this.host.callMethod('reportRuntimeReady');
  }

  setPhoneState(state: PhoneState): Promise<void> {
    return this.host.callMethod('setPhoneState', state);
  }

  readSurfaces(): Promise<Surfaces> {
    return this.host.callMethod('readSurfaces');
  }

  tapNotificationAction(command: SystemAction['command'], snoozeMinutes?: number): Promise<void> {
    return this.host.callMethod('tapNotificationAction', command, snoozeMinutes);
  }
}
