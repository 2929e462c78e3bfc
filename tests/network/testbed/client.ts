import { ECHO_HOST_NAME, ECHO_IP, UPLINK_DNS_IP, type UplinkName, UPLINKS } from './addresses';
import type { Host } from './host';
import { hasExitCode } from './processes';
import { CONGESTION_CONTROL, type Router } from './router';
import { ROOT_CERTIFICATE_PATH } from '../app/app-options';

const CURL_TIMEOUT_EXIT_CODE = 28;

export const CURL_COMMAND = [
  ...['curl', '--disable', '--silent', '--show-error', '--fail'],
  ...['--max-time', '120', '--cacert', ROOT_CERTIFICATE_PATH],
];

/** The phone: a host with two uplinks. Its methods act as the other apps on it do. */
export class Client {
  private constructor(readonly host: Host) {}

  static async create(host: Host, router: Router, rootCertificate: string): Promise<Client> {
    const client = new Client(host);
    await router.attachClient(host);
    await host.writeFile('/run/resolv.conf', `nameserver ${UPLINK_DNS_IP}\n`);
    await host.writeFile(ROOT_CERTIFICATE_PATH, rootCertificate);
    await client.enableUplink('wifi');
    await client.enableUplink('cellular');
    return client;
  }

  async enableUplink(name: UplinkName): Promise<void> {
    const { clientIp, routerIp, ipv6Prefix, metric } = UPLINKS[name];
    await this.host.runScript(`
      ip link set ${name} up
      ip address replace ${clientIp}/24 dev ${name}
      ip address replace ${ipv6Prefix}2/64 dev ${name}
      ip route add default via ${ipv6Prefix}1 dev ${name} metric ${metric}
      ip route add default via ${routerIp} dev ${name} metric ${metric} congctl ${CONGESTION_CONTROL}
    `);
  }

  async disableUplink(name: UplinkName): Promise<void> {
    await this.host.runScript(`ip link set ${name} down`);
  }

  runCurl(args: string[], uid = 0): Promise<string> {
    const switchUserCommand = ['setpriv', `--reuid=${uid}`, '--pdeathsig=keep'];
    return this.host.runCommand([...switchUserCommand, ...CURL_COMMAND, ...args]);
  }

  /** Returns the source address that the echo host sees for a request by user `uid`. */
  fetchVisibleIp({ echoHost = ECHO_HOST_NAME, uid = 0 } = {}): Promise<string> {
    return this.runCurl([`http://${echoHost}/ip`], uid);
  }

  /** Returns true when a request to `echoHost` gets no answer within two seconds. */
  async isRequestBlocked(echoHost = ECHO_IP): Promise<boolean> {
    const request = this.runCurl(['--max-time', '2', `http://${echoHost}/ip`]);
    return hasExitCode(request, CURL_TIMEOUT_EXIT_CODE);
  }

  /** Asks the system's current DNS server for the IPv4 address of `hostName`. */
  resolveHostName(hostName: string): Promise<string> {
    return this.host.runCommand(['dig', '+short', hostName]);
  }

  /** Keeps packets flowing until the testbed stops. */
  startBackgroundPing(): void {
    this.host.spawn(['ping', '-i', '0.1', ECHO_IP], { stdio: 'ignore' });
  }

  /** Counts the TCP segments with a payload on the open connection to `ip`. */
  async countDataSegments(ip: string): Promise<{ sent: number; received: number }> {
    const socketInfo = await this.host.runScript(`ss --tcp --info state established dst ${ip}`);
    return {
      sent: Number(/data_segs_out:(\d+)/.exec(socketInfo)![1]),
      received: Number(/data_segs_in:(\d+)/.exec(socketInfo)![1]),
    };
  }

  /** The kernel never reuses an index, so an equal result means the same devices. */
  async listTunDeviceIndexes(): Promise<number[]> {
    const links: { ifindex?: number }[] = JSON.parse(
      await this.host.runScript('ip -json link show type tun'),
    );
    return links.flatMap((link) => link.ifindex ?? []);
  }
}
