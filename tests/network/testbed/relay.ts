import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import { ROUTER_IP } from './addresses';
import type { Credentials } from './certificates';
import type { Host } from './host';
import { killChild } from './processes';
import { createSoftEtherConfig, type RelayMode } from './softether-config';
import { waitUntil } from './wait-until';

/** hamcore.se2 must be in the same directory. */
export const SOFTETHER_SERVER_PATH = path.resolve(
  process.env.SOFTETHER_SERVER_PATH ?? '/var/cache/tern/softether/vpnserver',
);
export const SOFTETHER_RESOURCES_PATH = path.join(SOFTETHER_SERVER_PATH, '../hamcore.se2');

// SoftEther overwrites the machine's kernel.threads-max unless /proc/sys is read-only. Version 4
// keeps its files beside the binary, and Debian's build under /var.
const SERVER_SCRIPT = `
  mount --bind -o ro /proc/sys /proc/sys
  for directory in /var/lib /var/log; do
    mount -t tmpfs tmpfs $directory
    ln -s /run/softether $directory/softether
  done
  cd /run/softether
  exec ./vpnserver execsvc
`;

/** One row of the relay list. */
export interface RelayListing {
  hostName: string;
  ip: string;
  port: number;
  countryCode: string;
}

export type RelayFault = 'rejectsLogin' | 'assignsNoAddress' | 'forwardsNothing';

/** A real SoftEther server. Each relay assigns addresses from a subnet of its own. */
export class Relay implements RelayListing {
  readonly hostName: string;
  readonly ip: string;
  readonly port: number;
  readonly countryCode: string;
  private serverProcess: ChildProcess | null = null;

  constructor(
    readonly host: Host,
    listing: RelayListing,
  ) {
    this.hostName = listing.hostName;
    this.ip = listing.ip;
    this.port = listing.port;
    this.countryCode = listing.countryCode;
  }

  async configure(credentials: Credentials, mode: RelayMode, fault?: RelayFault): Promise<void> {
    const subnetPrefix = `198.19.${this.ip.split('.')[3]}`;
    const serverFiles = [SOFTETHER_SERVER_PATH, SOFTETHER_RESOURCES_PATH];
    await this.host.runCommand(['install', '-D', '-t', '/run/softether', ...serverFiles]);
    await this.host.writeFile(
      '/run/softether/vpn_server.config',
      createSoftEtherConfig({
        mode,
        port: this.port,
        credentials,
        subnetPrefix,
        acceptsLogin: fault !== 'rejectsLogin',
        assignsAddress: fault !== 'assignsNoAddress',
      }),
    );
    await this.host.runScript(`
      ip tuntap add tap_hub mode tap
      ip address add ${subnetPrefix}.1/24 dev tap_hub
      sysctl -q net.ipv4.ip_forward=${fault === 'forwardsNothing' ? 0 : 1}
      nft 'table ip nat {
        chain postrouting { type nat hook postrouting priority srcnat; oifname eth0 masquerade; }
      }'
    `);
  }

  async start(): Promise<void> {
    // The server forks a worker, which the PID namespace ends together with its parent.
    const isolateCommand = ['unshare', '--mount', '--pid', '--kill-child'];
    this.serverProcess = this.host.startDaemon([...isolateCommand, 'sh', '-ec', SERVER_SCRIPT]);
    await this.host.waitForListener(this.port);
    await waitUntil(`${this.hostName} has opened its tap device`, async () =>
      (await this.host.runScript('ip link show tap_hub')).includes('LOWER_UP'),
    );
  }

  /** Applies to the connections that clients open from now on. */
  async setCongestionControl(algorithm: string): Promise<void> {
    await this.host.runScript(`ip route replace default via ${ROUTER_IP} congctl ${algorithm}`);
  }

  async kill(): Promise<void> {
    await killChild(this.serverProcess!);
  }
}
