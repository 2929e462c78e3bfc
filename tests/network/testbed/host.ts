import type { ChildProcess, StdioOptions } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

import { registerCleanup } from './cleanups';
import { killChild, readOutput, REPOSITORY_ROOT, spawnChild } from './processes';
import { waitUntil } from './wait-until';

// /etc/resolv.conf can be a link into /run, which the new tmpfs hides.
const NAMESPACE_HOLDER_SCRIPT = `
  mount -t tmpfs tmpfs /run
  touch /run/resolv.conf
  [ -e /etc/resolv.conf ] || install -D /dev/null "$(readlink -m /etc/resolv.conf)"
  mount --bind /run/resolv.conf /etc/resolv.conf
  sysctl -q net.ipv4.conf.all.rp_filter=0 net.ipv4.conf.default.rp_filter=0
  sysctl -q net.ipv4.ip_forward=0 net.ipv6.conf.default.accept_dad=0
  ip link set lo up
  exec sleep infinity 2>&-
`;

interface ProcessOptions {
  variables?: Record<string, string>;
  stdio?: StdioOptions;
}

/**
 * One machine of the testbed: a network namespace with its own /run and resolv.conf. The namespaces
 * have no name and live only as long as their processes, so runs cannot collide or leave any behind.
 */
export class Host {
  private readonly children = new Set<ChildProcess>();

  private constructor(private readonly namespaceHolder: ChildProcess) {}

  static async create(): Promise<Host> {
    const holder = spawnChild([
      'unshare',
      '--net',
      '--mount',
      'sh',
      '-ec',
      NAMESPACE_HOLDER_SCRIPT,
    ]);
    const host = new Host(holder);
    registerCleanup(() => host.stop());

    // The script closes its standard error when the namespaces are ready.
    const errorOutput = await text(holder.stderr!);
    if (errorOutput) {
      throw new Error(`Could not create a network namespace: ${errorOutput}`);
    }
    return host;
  }

  /** Identifies the namespaces, as in `ip link set DEVICE netns PID`. */
  get pid(): number {
    return this.namespaceHolder.pid!;
  }

  /** Starts `command` with only PATH and `variables` set, so that no proxy setting applies. */
  spawn(command: string[], { variables, stdio }: ProcessOptions = {}): ChildProcess {
    const enterCommand = ['nsenter', `--target=${this.pid}`, '--net', '--mount'];
    const child = spawnChild([...enterCommand, `--wdns=${REPOSITORY_ROOT}`, ...command], {
      env: { PATH: process.env.PATH, NODE_ENV: 'production', ...variables },
      stdio,
    });
    this.children.add(child);
    child.once('exit', () => this.children.delete(child));
    return child;
  }

  /** Starts a process that runs until it is killed. Its errors go to the test output. */
  startDaemon(command: string[], variables?: Record<string, string>): ChildProcess {
    return this.spawn(command, { variables, stdio: ['ignore', 'ignore', 'inherit'] });
  }

  runCommand(command: string[], variables?: Record<string, string>): Promise<string> {
    return readOutput(this.spawn(command, { variables }));
  }

  runScript(script: string): Promise<string> {
    return this.runCommand(['sh', '-ec', script]);
  }

  /** Returns the path at which the test process reaches `hostPath`. */
  getExternalPath(hostPath: `/run/${string}`): string {
    return `/proc/${this.pid}/root${hostPath}`;
  }

  writeFile(hostPath: `/run/${string}`, content: string | Uint8Array): Promise<void> {
    return writeFile(this.getExternalPath(hostPath), content);
  }

  async readMacAddress(deviceName: string): Promise<string> {
    return JSON.parse(await this.runScript(`ip -json link show ${deviceName}`))[0].address;
  }

  /** Reads one of the kernel's network counters, such as TcpRetransSegs. */
  async readCounter(name: string): Promise<number> {
    const json = await this.runScript(`nstat --ignore --noupdate --zeros --json ${name}`);
    return JSON.parse(json).kernel[name];
  }

  waitForListener(port: number, ip = ''): Promise<void> {
    const command = ['ss', '--no-header', '--listening', '--tcp', 'src', `${ip}:${port}`];
    return waitUntil(`${ip}:${port} listens`, async () => (await this.runCommand(command)) !== '');
  }

  async stop(): Promise<void> {
    await Promise.all([...this.children].map(killChild));
    await killChild(this.namespaceHolder);
  }
}
