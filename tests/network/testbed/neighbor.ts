import type { ChildProcess } from 'node:child_process';

import { ECHO_IP, NEIGHBOR_IP, UPLINKS } from './addresses';
import { CURL_COMMAND } from './client';
import { Host } from './host';
import { addStaticArpEntries, measureWifiPingMs } from './link-shaping';
import type { Testbed } from './testbed';

const FLOW_COUNT = 16;
const BYTES_PER_FLOW = 5_000_000;

/** Another device on a Wi-Fi that `shapeWifi` has shaped. It shares the router's queue. */
export class Neighbor {
  private constructor(private readonly host: Host) {}

  static async joinWifi({ router }: Testbed): Promise<Neighbor> {
    const host = await Host.create();
    await router.host.runScript(
      `ip link add neighbor up master wifi_bridge type veth peer wifi netns ${host.pid}`,
    );
    await host.runScript(`
      ip link set wifi up
      ip address add ${NEIGHBOR_IP}/24 dev wifi
      ip route add default via ${UPLINKS.wifi.routerIp}
    `);
    await addStaticArpEntries(router, host, NEIGHBOR_IP);
    return new Neighbor(host);
  }

  startDownload(byteCount: number): ChildProcess {
    const url = `http://${ECHO_IP}/download?byteCount=${byteCount}`;
    return this.host.spawn([...CURL_COMMAND, url], { stdio: 'ignore' });
  }

  startDownloads(): void {
    for (let flowIndex = 0; flowIndex < FLOW_COUNT; flowIndex += 1) {
      this.startDownload(BYTES_PER_FLOW);
    }
  }

  measureWifiPingMs(): Promise<number> {
    return measureWifiPingMs(this.host);
  }

  leaveWifi(): Promise<void> {
    return this.host.stop();
  }
}
