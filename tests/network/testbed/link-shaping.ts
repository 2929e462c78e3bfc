import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { ECHO_IP, UPLINKS } from './addresses';
import type { Host } from './host';
import { LINK_PROFILES, type LinkProfile } from './link-profiles';
import type { Router } from './router';
import type { Testbed } from './testbed';
import { waitUntil } from './wait-until';

const ETHERNET_FRAME_BYTES = 1514;
const BURST_MS = 3;

export function getRateLimitCommand(
  deviceName: string,
  { rateMbps, bufferMs }: Pick<LinkProfile, 'rateMbps' | 'bufferMs'>,
): string {
  const bytesPerMs = (rateMbps * 1000) / 8;
  const burstBytes = Math.max(2 * ETHERNET_FRAME_BYTES, Math.round(bytesPerMs * BURST_MS));
  const limits = `rate ${rateMbps}mbit burst ${burstBytes} latency ${bufferMs}ms`;
  return `tc qdisc add dev ${deviceName} root tbf ${limits}`;
}

/**
 * Applies `profile` to the Wi-Fi link, once per testbed. wirefilter adds the delay and the loss,
 * because it works on kernels without netem.
 *
 *     phone ─ wifi ─ wifi_bridge ─ client_side ─ wirefilter ─ router_side ─ router ─ backbone
 */
export async function shapeWifi(testbed: Testbed, profile: LinkProfile): Promise<void> {
  const { host } = testbed.router;
  await host.runScript(`
    ip tuntap add client_side mode tap
    ip tuntap add router_side mode tap
    ip link add wifi_bridge up type bridge
    ip address flush dev wifi
    ip link set wifi master wifi_bridge
    ip link set client_side up master wifi_bridge
    ip link set router_side up
    ip address add ${UPLINKS.wifi.routerIp}/24 dev router_side
    ip address add ${UPLINKS.wifi.ipv6Prefix}1/64 dev router_side
    # Otherwise the bridge answers ARP for the router, and packets skip the delay.
    sysctl -q net.ipv4.conf.all.arp_ignore=1
    ${getRateLimitCommand('client_side', LINK_PROFILES.fast)}
    ${getRateLimitCommand('backbone', profile)}
    ${getRateLimitCommand('router_side', profile)}
  `);

  host.spawn(['vde_switch', '--hub', '--tap', 'client_side', '--sock', '/run/vde']);
  await waitUntil('vde_switch listens', () => existsSync(host.getExternalPath('/run/vde/ctl')));
  host.spawn([
    ...['wirefilter', '--vde-plug', '/run/vde:tap://router_side'],
    ...['--delay', String(profile.roundTripMs / 2), '--loss', String(profile.lossPercent)],
  ]);
  await addStaticArpEntries(testbed.router, testbed.client.host, UPLINKS.wifi.clientIp);

  const roundTripMs = await measureWifiPingMs(testbed.client.host);
  if (roundTripMs < profile.roundTripMs * 0.95) {
    throw new Error(`The round trip takes ${roundTripMs} ms, expected ${profile.roundTripMs} ms`);
  }
}

/** Drops every packet beyond the router while Wi-Fi stays joined. Resolves when the outage ends. */
export async function runOutage(
  { router }: Testbed,
  { outageMs }: Pick<LinkProfile, 'outageMs'>,
): Promise<void> {
  await router.addBlackHole(UPLINKS.wifi.clientIp, outageMs);
  await sleep(outageMs);
}

/** Sends ten pings a second to the echo host, and returns the round-trip time of each reply. */
export async function measurePingsMs({ client }: Testbed, pingCount: number): Promise<number[]> {
  return parsePingTimesMs(await client.host.runScript(`ping -i 0.1 -c ${pingCount} ${ECHO_IP}`));
}

/** Returns the round-trip time between `station` and the router. */
export async function measureWifiPingMs(station: Host): Promise<number> {
  const output = await station.runScript(`ping -I wifi -i 0.2 -c 1 -w 30 ${UPLINKS.wifi.routerIp}`);
  return parsePingTimesMs(output)[0]!;
}

/** A real router answers ARP on the near side of the slow link. */
export async function addStaticArpEntries(
  { host }: Router,
  station: Host,
  stationIp: string,
): Promise<void> {
  const stationMac = await station.readMacAddress('wifi');
  const routerMac = await host.readMacAddress('router_side');
  await host.runScript(`ip neighbor replace ${stationIp} lladdr ${stationMac} dev router_side`);
  await station.runScript(
    `ip neighbor replace ${UPLINKS.wifi.routerIp} lladdr ${routerMac} dev wifi`,
  );
}

function parsePingTimesMs(pingOutput: string): number[] {
  return [...pingOutput.matchAll(/time=([\d.]+)/g)].map((match) => Number(match[1]));
}
