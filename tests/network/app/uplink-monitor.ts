import { execFileSync } from 'node:child_process';

import type { NetworkState } from '@/vpn/engine/vpn-engine';

import { spawnChild } from '../testbed/processes';

/** Describes the device that holds the main table's preferred default route. */
export function readUplink(): NetworkState {
  const json = execFileSync('ip', ['-json', 'route', 'show', 'default'], { encoding: 'utf8' });
  const networkId: string | null = JSON.parse(json)[0]?.dev ?? null;
  return { status: networkId ? 'online' : 'offline', networkId, isMetered: false };
}

export function watchUplink(onChange: (network: NetworkState) => void): void {
  // The kernel announces no route removal when a link goes down, so links are watched too.
  const monitor = spawnChild(['ip', '-oneline', 'monitor', 'link', 'route']);
  let { networkId } = readUplink();

  monitor.stdout!.on('data', () => {
    const network = readUplink();
    if (network.networkId !== networkId) {
      networkId = network.networkId;
      onChange(network);
    }
  });
}
