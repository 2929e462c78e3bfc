import {
  BACKBONE_SUBNET,
  ECHO_IP,
  LOCAL_DEVICE_IP,
  ROUTER_IP,
  ROUTER_IPV6,
  UPLINKS,
} from './addresses';
import type { Host } from './host';

/** Android's default. Routes name it, so that results do not depend on this kernel's default. */
export const CONGESTION_CONTROL = 'cubic';

/** The network between the client's uplinks and the servers. It has no route out of the testbed. */
export class Router {
  private constructor(readonly host: Host) {}

  static async create(host: Host): Promise<Router> {
    await host.runScript(`
      sysctl -q net.ipv4.ip_forward=1 net.ipv6.conf.all.forwarding=1
      ip link add backbone up address 02:00:00:00:00:01 type bridge
      ip address add ${ROUTER_IP}/24 dev backbone
      ip address add ${ROUTER_IPV6}/64 dev backbone
      ip route add ${LOCAL_DEVICE_IP} via ${ECHO_IP}
      nft 'table ip faults {
        set black_holes { type ipv4_addr; flags timeout; }
        chain dropped_packets { type filter hook forward priority filter; }
        chain forward {
          type filter hook forward priority filter
          ip saddr @black_holes drop
          ip daddr @black_holes drop
          ip daddr ${LOCAL_DEVICE_IP} ip saddr != ${UPLINKS.wifi.clientIp} drop
        }
      }'
    `);
    return new Router(host);
  }

  async attachServer(server: Host, ip: string): Promise<void> {
    await this.host.runScript(
      `ip link add veth${server.pid} up master backbone type veth peer eth0 netns ${server.pid}`,
    );
    await server.runScript(`
      ip link set eth0 up
      ip address add ${ip}/24 dev eth0
      ip route replace ${BACKBONE_SUBNET} dev eth0 congctl ${CONGESTION_CONTROL}
      ip route replace default via ${ROUTER_IP} congctl ${CONGESTION_CONTROL}
    `);
  }

  async attachClient(client: Host): Promise<void> {
    for (const [name, uplink] of Object.entries(UPLINKS)) {
      await this.host.runScript(`
        ip link add ${name} up type veth peer ${name} netns ${client.pid}
        ip address add ${uplink.routerIp}/24 dev ${name}
        ip address add ${uplink.ipv6Prefix}1/64 dev ${name}
      `);
    }
  }

  /** Silently drops the packets that match `filter`, which is an nftables expression. */
  async dropPackets(filter: string): Promise<void> {
    await this.host.runCommand(['nft', `add rule ip faults dropped_packets ${filter} drop`]);
  }

  async stopDroppingPackets(): Promise<void> {
    await this.host.runCommand(['nft', 'flush chain ip faults dropped_packets']);
  }

  /** Silently drops every packet to and from `ip`. The kernel times `durationMs`, whatever the load. */
  async addBlackHole(ip: string, durationMs?: number): Promise<void> {
    const element = durationMs ? `${ip} timeout ${durationMs}ms` : ip;
    await this.host.runCommand(['nft', `add element ip faults black_holes { ${element} }`]);
  }

  async removeBlackHole(ip: string): Promise<void> {
    await this.host.runCommand(['nft', `delete element ip faults black_holes { ${ip} }`]);
  }
}
