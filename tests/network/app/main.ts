// The app's process, without its screens. It runs in the client's network namespace, so that its own
// requests take the same routes as any other program's. `AppProcess` is the other end of its
// standard streams.
import { globalAgent } from 'node:https';
import { createInterface } from 'node:readline';

import { createStore } from 'zustand/vanilla';

import type { LogEntry } from '@/diagnostics/event-log';
import { createAppRuntime } from '@/runtime/app-runtime';
import { runHeadlessTask } from '@/runtime/headless-task';

import { createPhoneCommands, createRuntimeCommands } from './app-commands';
import { LinuxBridge } from './linux-bridge';
import { getLinuxHostCommand } from './linux-host';
import { createLinuxServices } from './linux-services';
import type { PhoneState } from './phone-state';
import { spawnChild } from '../testbed/processes';

const phoneState: PhoneState = JSON.parse(process.argv[2]!);
const hostProcess = spawnChild(getLinuxHostCommand(phoneState), {
  stdio: ['pipe', 'pipe', 'inherit'],
}).on('exit', () => process.exit(1));
const bridge = new LinuxBridge(hostProcess);
const phone = createStore(() => phoneState);
const services = createLinuxServices(bridge, phone);
const phoneCommands = createPhoneCommands(bridge, services.engine, phone, hostProcess.pid!);
let app: ReturnType<typeof startRuntime> | null = null;

function writeMessage(message: object): void {
  process.stdout.write(`${JSON.stringify(message)}\n`);
}

function printLogEntry({ at, event }: LogEntry): void {
  console.error(at, ...Object.values(event));
}

function startRuntime() {
  const runtime = createAppRuntime(services);
  writeMessage({ event: runtime.connection.store.getState() });
  runtime.connection.store.subscribe((state) => writeMessage({ event: state }));
  runtime.eventLog.store.subscribe(({ entries }) => entries.slice(-1).forEach(printLogEntry));
  void bridge.reportRuntimeReady();
  return { runtime, commands: createRuntimeCommands(runtime) };
}

/** As on a phone, JavaScript starts only when native code or the user needs it. */
function getApp() {
  return (app ??= startRuntime());
}

async function runCommand(name: string, args: unknown[]): Promise<unknown> {
  if (name in phoneCommands) {
    return Reflect.get(phoneCommands, name)(...args);
  }
  const { runtime, commands } = getApp();
  await runtime.ready;
  return Reflect.get(commands, name)(...args);
}

bridge.events
  .on('startRuntime', getApp)
  .on('startTask', (data) => void runHeadlessTask(getApp().runtime, data))
  .on('evictHttpConnections', () => {
    for (const socket of Object.values(globalAgent.freeSockets).flat()) {
      socket?.destroy();
    }
  });

createInterface(process.stdin).on('line', (line) => {
  const { id, method, args } = JSON.parse(line);
  runCommand(method, args).then(
    (result) => writeMessage({ id, result }),
    (error: Error) => writeMessage({ id, error: error.stack }),
  );
});
