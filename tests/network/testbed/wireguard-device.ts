import { existsSync } from 'node:fs';

import type { Host } from './host';
import { waitUntil } from './wait-until';

export const WIREGUARD_DEVICE = 'tern0';
export const WIREGUARD_PORT = 51820;

/** Starts wireguard-go on `host` with a new key pair, and returns the public key. */
export async function startWireGuardDevice(host: Host): Promise<string> {
  host.spawn(['wireguard-go', '--foreground', WIREGUARD_DEVICE], { stdio: 'ignore' });
  await waitUntil('wireguard-go accepts commands', () =>
    existsSync(host.getExternalPath(`/run/wireguard/${WIREGUARD_DEVICE}.sock`)),
  );
  return host.runScript(`
    wg genkey | wg set ${WIREGUARD_DEVICE} listen-port ${WIREGUARD_PORT} private-key /dev/stdin
    ip link set ${WIREGUARD_DEVICE} up
    wg show ${WIREGUARD_DEVICE} public-key
  `);
}
