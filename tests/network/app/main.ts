// The app without its screens. It runs in the client's network namespace, so that its own requests
// take the same routes as any other program's. `AppProcess` is the other end of its standard streams.
import { createInterface } from 'node:readline';

import { createAppRuntime } from '@/runtime/app-runtime';

import { type AppCommands, createAppCommands } from './app-commands';
import { BROWSER_APP, ROOT_CERTIFICATE_PATH } from './app-options';
import { spawnLinuxHost } from './linux-host';
import { createLinuxServices } from './linux-services';
import { createLinuxVpnEngine } from './linux-vpn-engine';
import { UPLINK_DNS_IP } from '../testbed/addresses';

const hostProcess = spawnLinuxHost({
  rootCertificatePath: ROOT_CERTIFICATE_PATH,
  resolvConfPath: '/run/resolv.conf',
  uplinkDnsServer: UPLINK_DNS_IP,
  uidsByPackage: { [BROWSER_APP.packageName]: BROWSER_APP.uid },
});
const engine = createLinuxVpnEngine(hostProcess);
const runtime = createAppRuntime(createLinuxServices(engine, JSON.parse(process.argv[2]!)));
const commands = createAppCommands(runtime, hostProcess.pid!);

function writeMessage(message: object): void {
  process.stdout.write(`${JSON.stringify(message)}\n`);
}

runtime.connection.store.subscribe((state) => writeMessage({ event: state }));

createInterface(process.stdin).on('line', (line) => {
  const { id, method, args } = JSON.parse(line);
  runtime.ready
    .then(() => Reflect.apply(commands[method as keyof AppCommands], undefined, args))
    .then(
      (result) => writeMessage({ id, result }),
      (error: Error) => writeMessage({ id, error: error.stack }),
    );
});
