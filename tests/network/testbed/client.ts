import { randomBytes } from 'node:crypto';

import { ECHO_HOST_NAME, ECHO_IP, UPLINK_DNS_IP, type UplinkName, UPLINKS } from './addresses';
import type { Host } from './host';
import { hasExitCode } from './processes';
import { CONGESTION_CONTROL, type Router } from './router';
import { waitUntil } from './wait-until';
import { MAIL_APP } from '../app/installed-apps';
import { ROOT_CERTIFICATE_PATH } from '../app/phone-paths';
import { DEFAULT_PHONE_STATE, type PhoneState, type PhysicalNetwork } from '../app/phone-state';

const CURL_TIMEOUT_EXIT_CODE = 28;

export const CURL_COMMAND = [
  ...['curl', '--disable', '--silent', '--show-error', '--fail'],
  ...['--max-time', '120', '--cacert', ROOT_CERTIFICATE_PATH],
];

/** Ranks an unvalidated uplink below every validated one, as Android does. */
const UNVALIDATED_METRIC = 1000;

/** The phone: a host with two uplinks. Its methods act as its system and its other apps do. */
export class Client {
  /** Tells the app process, while one runs. */
  onStateChange: ((state: PhoneState) => Promise<void>) | null = null;
  private readonly networks = new Map<UplinkName, PhysicalNetwork>();
  private joinCount = 0;

  private constructor(
    readonly host: Host,
    public state: PhoneState,
  ) {}

  static async create(host: Host, router: Router, rootCertificate: string): Promise<Client> {
    const client = new Client(host, DEFAULT_PHONE_STATE);
    await router.attachClient(host);
    await host.writeFile('/run/resolv.conf', `nameserver ${UPLINK_DNS_IP}\n`);
    await host.writeFile(ROOT_CERTIFICATE_PATH, rootCertificate);
    await client.enableUplink('wifi');
    await client.enableUplink('cellular');
    return client;
  }

  async updateState(changes: Partial<PhoneState>): Promise<void> {
    this.state = { ...this.state, ...changes };
    await this.onStateChange?.(this.state);
  }

  /** Advances the app's timers and the phone's date by `durationMs`, without waiting. */
  skipTime(durationMs: number): Promise<void> {
    return this.updateState({ skippedMs: this.state.skippedMs + durationMs });
  }

  async enableUplink(name: UplinkName, properties: Partial<PhysicalNetwork> = {}): Promise<void> {
    const { clientIp, ipv6Prefix } = UPLINKS[name];
    await this.host.runScript(`
      ip link set ${name} up
      ip address replace ${clientIp}/24 dev ${name}
      ip address replace ${ipv6Prefix}2/64 dev ${name}
    `);
    this.networks.set(name, {
      id: `${name}-${++this.joinCount}`,
      isWifi: name === 'wifi',
      isCellular: name === 'cellular',
      isMetered: name === 'cellular',
      hasSignal: true,
      isValidated: true,
      isCaptivePortal: false,
      isOpenWifi: false,
    });
    await this.updateUplink(name, properties);
  }

  async updateUplink(name: UplinkName, changes: Partial<PhysicalNetwork>): Promise<void> {
    const network = { ...this.networks.get(name)!, ...changes };
    const { routerIp, ipv6Prefix } = UPLINKS[name];
    const metric = UPLINKS[name].metric + (network.isValidated ? 0 : UNVALIDATED_METRIC);
    await this.host.runScript(`
      ip route replace default via ${ipv6Prefix}1 dev ${name} metric ${metric}
      ip route replace default via ${routerIp} dev ${name} metric ${metric} congctl ${CONGESTION_CONTROL}
    `);
    this.networks.set(name, network);
    await this.updateState({ networks: [...this.networks.values()] });
  }

  async disableUplink(name: UplinkName): Promise<void> {
    await this.host.runScript(`ip link set ${name} down`);
    this.networks.delete(name);
    await this.updateState({ networks: [...this.networks.values()] });
  }

  getNetworkId(name: UplinkName): string {
    return this.networks.get(name)!.id;
  }

  runCurl(args: string[], uid = MAIL_APP.uid): Promise<string> {
    const switchUserCommand = ['setpriv', `--reuid=${uid}`, '--pdeathsig=keep'];
    return this.host.runCommand([...switchUserCommand, ...CURL_COMMAND, ...args]);
  }

  /** Returns the source address that the echo host sees for a request by user `uid`. */
  fetchVisibleIp({ echoHost = ECHO_HOST_NAME, uid = MAIL_APP.uid } = {}): Promise<string> {
    return this.runCurl([`http://${echoHost}/ip`], uid);
  }

  /** Returns true when a request to `echoHost` gets no answer within two seconds. */
  async isRequestBlocked({ echoHost = ECHO_IP, uid = MAIL_APP.uid } = {}): Promise<boolean> {
    const request = this.runCurl(['--max-time', '2', `http://${echoHost}/ip`], uid);
    return hasExitCode(request, CURL_TIMEOUT_EXIT_CODE);
  }

  /** Returns how many bytes arrived. */
  async downloadBytes(byteCount: number): Promise<number> {
    const url = `http://${ECHO_IP}/download?byteCount=${byteCount}`;
    return Number(await this.runCurl(['-o', '/dev/null', '--write-out', '%{size_download}', url]));
  }

  /** Returns how many bytes the echo host accepted. */
  async uploadBytes(byteCount: number, { timeoutSeconds = 120 } = {}): Promise<number> {
    await this.host.writeFile('/run/upload', randomBytes(byteCount));
    const args = [
      '--max-time',
      String(timeoutSeconds),
      '--upload-file',
      '/run/upload',
      `http://${ECHO_IP}/upload`,
    ];
    return Number(
      await this.runCurl(['-o', '/dev/null', '--write-out', '%{size_upload}', ...args]),
    );
  }

  /** Asks the system's current DNS server for the IPv4 address of `hostName`. */
  resolveHostName(hostName: string): Promise<string> {
    return this.host.runCommand(['dig', '+short', hostName]);
  }

  /** Keeps packets flowing until the testbed stops. */
  startBackgroundPing(): void {
    this.host.spawn(['ping', '-i', '0.1', ECHO_IP], { stdio: 'ignore' });
  }

  /** Returns the local addresses of the open TCP connections to `ip`, without repeats. */
  async listSourceIps(ip: string): Promise<string[]> {
    const sockets = await this.host.runScript(`ss --no-header --tcp state established dst ${ip}`);
    return [...new Set(sockets.split('\n').map((socket) => /\d+(\.\d+){3}/.exec(socket)![0]))];
  }

  /** Counts the TCP segments with a payload on the open connection to `ip`. */
  async countDataSegments(ip: string): Promise<{ sent: number; received: number }> {
    const socketInfo = await this.host.runScript(`ss --tcp --info state established dst ${ip}`);
    return {
      sent: Number(/data_segs_out:(\d+)/.exec(socketInfo)![1]),
      received: Number(/data_segs_in:(\d+)/.exec(socketInfo)![1]),
    };
  }

  /** For the default settings, under which the interface takes all IPv6 traffic. */
  waitForInterface(expected: 'open' | 'closed'): Promise<void> {
    return waitUntil(`the VPN interface is ${expected}`, async () => {
      // The IPv6 routes are the last to be added, and the DNS server is the last to be restored.
      const output = await this.host.runScript(
        'ip -6 route show table all default; cat /run/resolv.conf',
      );
      return expected === 'open'
        ? output.includes('dev tun')
        : !output.includes('dev tun') && output.endsWith(`nameserver ${UPLINK_DNS_IP}`);
    });
  }

  /** Runs `action`, and resolves once another interface has replaced the open one. */
  async waitForNewInterfaceAfter(action: () => Promise<unknown>): Promise<void> {
    const [oldIndex] = await this.listTunDeviceIndexes();
    await action();
    await waitUntil('the VPN interface is replaced', async () => {
      const indexes = await this.listTunDeviceIndexes();
      return indexes.length > 0 && !indexes.includes(oldIndex!);
    });
  }

  /** The kernel never reuses an index, so an equal result means the same devices. */
  async listTunDeviceIndexes(): Promise<number[]> {
    const links: { ifindex?: number }[] = JSON.parse(
      await this.host.runScript('ip -json link show type tun'),
    );
    return links.flatMap((link) => link.ifindex ?? []);
  }
}
