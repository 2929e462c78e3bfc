import { existsSync } from 'node:fs';

import { ROUTER_IP } from './addresses';
import type { Host } from './host';
import type { Router } from './router';
import { waitUntil } from './wait-until';

/**
 * Moves one server `roundTripMs` away from everything else, once per testbed.
 *
 *     server ─ server_bridge ─ server_side ─ wirefilter ─ backbone_side ─ backbone
 */
export async function delayServer(
  { host }: Router,
  server: Host,
  roundTripMs: number,
): Promise<void> {
  await host.runScript(`
    ip tuntap add server_side mode tap
    ip tuntap add backbone_side mode tap
    ip link add server_bridge up type bridge
    ip link set veth${server.pid} master server_bridge
    ip link set server_side up master server_bridge
    ip link set backbone_side up master backbone
  `);
  host.spawn(['vde_switch', '--hub', '--tap', 'server_side', '--sock', '/run/server-vde']);
  await waitUntil('vde_switch listens', () =>
    existsSync(host.getExternalPath('/run/server-vde/ctl')),
  );
  host.spawn([
    ...['wirefilter', '--vde-plug', '/run/server-vde:tap://backbone_side'],
    ...['--delay', String(roundTripMs / 2)],
  ]);
  await server.runScript(`ping -c 1 -w 30 ${ROUTER_IP}`);
}
